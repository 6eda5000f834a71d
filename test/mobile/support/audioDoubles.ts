/** `clip` is the loaded clip. Tests emit native events through `clip.listener`. */
export function createAudioOutputDouble() {
  const output = {
    clip: null,
    isSessionActive: false,
    activateSession: async () => void (output.isSessionActive = true),
    deactivateSession: async () => void (output.isSessionActive = false),
    releasePlayer: () => void (output.clip = null),
    loadClip(uri, metadata, listener) {
      const clip = { uri, title: metadata.title, listener, rate: 1, isPlaying: false };
      output.clip = clip;
      const pause = () => void (clip.isPlaying = false);
      return {
        play: () => void (clip.isPlaying = true),
        pause,
        setRate: (rate) => void (clip.rate = rate),
        dispose: pause,
      };
    },
  };
  return output;
}

/** `utterance` holds the text being spoken, its rate and its callbacks. */
export function createVoiceDouble() {
  const voice = {
    utterance: null,
    isAvailable: jest.fn(async () => true),
    speak: (text, options) => void (voice.utterance = { text, ...options }),
    stop: () => void (voice.utterance = null),
  };
  return voice;
}

export function createMemoryClipStorage() {
  const files = new Map();
  return {
    files,
    list: async () =>
      [...files].map(([fileName, { byteLength }]) => ({ fileName, byteCount: byteLength })),
    findUri: async (fileName) => (files.has(fileName) ? `memory:${fileName}` : null),
    write: jest.fn(async (fileName, content) => void files.set(fileName, content)),
    remove: async (fileName) => void files.delete(fileName),
  };
}

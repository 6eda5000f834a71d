import type { Playback, PlaybackListener } from "@/services/audioOutput";
import type { DeviceVoice } from "@/services/deviceVoice";

const FIRST_SENTENCE = /^[\s\S]*?[.!?]\s+/;

/**
 * Speaks `script` one sentence at a time, since some engines truncate long utterances. A pause
 * stops the voice; `play` resumes at the last reported word, or else at the sentence's start.
 */
export function createVoicePlayback(
  voice: DeviceVoice,
  script: string,
  listener: PlaybackListener,
): Playback {
  let offset = 0;
  let rate = 1;
  /** Defined while speaking. Aborting it ignores the utterance's late callbacks. */
  let utterance: AbortController | undefined;

  function setOffset(nextOffset: number): void {
    offset = nextOffset;
    listener.onProgress({ fraction: offset / script.length, durationSeconds: null });
  }

  function speakNextSentence(): void {
    const startOffset = offset;
    const remainingText = script.slice(startOffset);
    if (remainingText === "") {
      utterance = undefined;
      return listener.onFinish();
    }
    const sentence = FIRST_SENTENCE.exec(remainingText)?.[0] ?? remainingText;
    utterance = new AbortController();
    const { signal } = utterance;
    voice.speak(sentence, {
      rate,
      onWord(characterIndex) {
        if (!signal.aborted) setOffset(startOffset + characterIndex);
      },
      onDone() {
        if (signal.aborted) return;
        setOffset(startOffset + sentence.length);
        speakNextSentence();
      },
      onError() {
        if (!signal.aborted) listener.onError();
      },
    });
  }

  function stopSpeaking(): void {
    if (!utterance) return;
    utterance.abort();
    utterance = undefined;
    voice.stop();
  }

  return {
    play() {
      if (!utterance) speakNextSentence();
    },
    pause: stopSpeaking,
    setRate(nextRate) {
      rate = nextRate;
      if (!utterance) return;
      stopSpeaking();
      speakNextSentence();
    },
    dispose: stopSpeaking,
  };
}

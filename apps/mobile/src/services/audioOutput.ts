import {
  type AudioMetadata,
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from "expo-audio";

const STATUS_INTERVAL_MS = 250;

export interface PlaybackProgress {
  /** From 0 to 1. */
  fraction: number;
  /** Null if unknown, as it is for the device voice. */
  durationSeconds: number | null;
}

export interface PlaybackListener {
  onProgress(progress: PlaybackProgress): void;
  /** Also reports changes made by the lock screen, a headset or a phone call. */
  onPlayingChange(isPlaying: boolean): void;
  onFinish(): void;
  onError(): void;
}

/** One clip or spoken text. It starts paused, and emits no events after `dispose`. */
export interface Playback {
  play(): void;
  pause(): void;
  setRate(rate: number): void;
  dispose(): void;
}

export interface AudioOutput {
  activateSession(): Promise<void>;
  /** Returns audio focus to other apps. */
  deactivateSession(): Promise<void>;
  loadClip(uri: string, metadata: AudioMetadata, listener: PlaybackListener): Playback;
  /** Frees the native player and removes its lock-screen controls. */
  releasePlayer(): void;
}

function createStatusHandler(listener: PlaybackListener): (status: AudioStatus) => void {
  let wasPlaying = false;
  return ({ error, didJustFinish, playing, isBuffering, currentTime, duration }) => {
    if (error) return listener.onError();
    if (didJustFinish) return listener.onFinish();
    if (duration > 0) {
      listener.onProgress({ fraction: currentTime / duration, durationSeconds: duration });
    }
    if (playing !== wasPlaying && !isBuffering) {
      wasPlaying = playing;
      listener.onPlayingChange(playing);
    }
  };
}

export function createAudioOutput(): AudioOutput {
  /** Shared by consecutive clips, so that Android's foreground service outlives each of them. */
  let sharedPlayer: AudioPlayer | undefined;

  function preparePlayer(uri: string, metadata: AudioMetadata): AudioPlayer {
    if (sharedPlayer) {
      sharedPlayer.replace({ uri });
      sharedPlayer.updateLockScreenMetadata(metadata);
      return sharedPlayer;
    }
    // iOS suspends a background app whose audio session is deactivated between two clips.
    const options = { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true };
    sharedPlayer = createAudioPlayer({ uri }, options);
    sharedPlayer.setActiveForLockScreen(true, metadata, {
      showSeekBackward: true,
      showSeekForward: true,
    });
    return sharedPlayer;
  }

  return {
    async activateSession() {
      await Promise.all([
        setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          // Lock-screen controls require exclusive audio focus.
          interruptionMode: "doNotMix",
        }),
        setIsAudioActiveAsync(true),
      ]);
    },

    deactivateSession: () => setIsAudioActiveAsync(false),

    loadClip(uri, metadata, listener) {
      const player = preparePlayer(uri, metadata);
      const subscription = player.addListener(
        "playbackStatusUpdate",
        createStatusHandler(listener),
      );
      return {
        play() {
          try {
            player.play();
          } catch {
            // iOS refuses to activate the audio session during a phone call.
            listener.onPlayingChange(false);
          }
        },
        pause: () => player.pause(),
        // Browsers preserve pitch only at "high" quality.
        setRate: (rate) => player.setPlaybackRate(rate, "high"),
        dispose() {
          subscription.remove();
          player.pause();
        },
      };
    },

    releasePlayer() {
      sharedPlayer?.clearLockScreenControls();
      sharedPlayer?.remove();
      sharedPlayer?.release();
      sharedPlayer = undefined;
    },
  };
}

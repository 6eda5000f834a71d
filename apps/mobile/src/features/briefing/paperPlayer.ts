import type { Paper } from "@lamella/contract";
import type { StoreApi } from "zustand";

import type { Playback } from "@/services/audioOutput";

import {
  type AudioDependencies,
  type AudioSource,
  createPlayback,
  selectAudioSource,
  selectDeviceVoice,
} from "./audioSource";
import { type BriefingState, isPlayingOrLoading } from "./briefingState";

interface PaperPlayerOptions {
  paper: Paper;
  store: StoreApi<BriefingState>;
  onLoaded(signal: AbortSignal): void;
  onFinish(): void;
}

/** Loads `paper`'s audio and plays it, unless it is paused meanwhile. Reports to `store`. */
export function startPaperPlayer(
  dependencies: AudioDependencies,
  { paper, store, onLoaded, onFinish }: PaperPlayerOptions,
): Playback {
  const { audioOutput, clipCache, deviceVoice } = dependencies;
  const controller = new AbortController();
  let playback: Playback | undefined;

  function disposePlayback(): void {
    playback?.dispose();
    playback = undefined;
  }

  function play(): void {
    store.setState({ status: playback ? "playing" : "loading" });
    playback?.play();
  }

  function attachSource(source: AudioSource | null): void {
    if (controller.signal.aborted) return;
    if (!source) {
      audioOutput.releasePlayer();
      return store.setState({ status: "noVoice", sourceType: null });
    }
    playback = createPlayback(
      dependencies,
      { paper, source },
      {
        onProgress: (progress) => store.setState({ progress }),
        onPlayingChange: (isPlaying) =>
          store.setState({ status: isPlaying ? "playing" : "paused" }),
        onFinish,
        onError: () => void recoverFromError(source),
      },
    );
    playback.setRate(store.getState().rate);
    store.setState({ sourceType: source.type });
    if (isPlayingOrLoading(store.getState())) play();
  }

  async function recoverFromError(failedSource: AudioSource): Promise<void> {
    disposePlayback();
    if (failedSource.type === "deviceVoice") return attachSource(null);
    await clipCache.remove(paper);
    attachSource(await selectDeviceVoice(deviceVoice));
  }

  async function loadSource(): Promise<void> {
    const [source] = await Promise.all([
      selectAudioSource(dependencies, paper),
      // Activation fails during a phone call. The native player retries it on `play`.
      audioOutput.activateSession().catch(() => undefined),
    ]);
    attachSource(source);
    onLoaded(controller.signal);
  }

  void loadSource();
  return {
    play,
    pause() {
      store.setState({ status: "paused" });
      playback?.pause();
    },
    setRate: (rate) => playback?.setRate(rate),
    dispose() {
      controller.abort();
      disposePlayback();
    },
  };
}

import { createStore, type StoreApi } from "zustand";

import type { KeyValueStorage } from "@/services/appServices";
import type { Playback } from "@/services/audioOutput";

import type { AudioDependencies } from "./audioSource";
import {
  type Briefing,
  type BriefingState,
  hasNextPaper,
  IDLE_STATE,
  isPlayingOrLoading,
  ZERO_PROGRESS,
} from "./briefingState";
import { startPaperPlayer } from "./paperPlayer";
import {
  DEFAULT_RATE,
  type PlaybackRate,
  readPlaybackRate,
  writePlaybackRate,
} from "./playbackRate";

/** Covers the rest of a weekly briefing from its first paper. */
const PREFETCH_COUNT = 9;
/** Beyond this fraction of a paper, `skipBackward` restarts it. */
const RESTART_THRESHOLD = 0.15;

export interface BriefingPlayer {
  store: StoreApi<BriefingState>;
  start(briefing: Briefing): void;
  /** Resumes, retries after a failure, or replays a finished briefing. */
  play(): void;
  pause(): void;
  playPaperAt(index: number): void;
  skipForward(): void;
  skipBackward(): void;
  setRate(rate: PlaybackRate): void;
  restoreRate(): Promise<void>;
  close(): void;
}

export function createBriefingPlayer(
  dependencies: AudioDependencies & { storage: KeyValueStorage },
): BriefingPlayer {
  const { audioOutput, clipCache, storage } = dependencies;
  const store = createStore<BriefingState>(() => ({ ...IDLE_STATE, rate: DEFAULT_RATE }));
  let paperPlayer: Playback | undefined;

  function releaseAudio(): void {
    if (!paperPlayer) return;
    paperPlayer.dispose();
    paperPlayer = undefined;
    audioOutput.releasePlayer();
    // iOS refuses while output is still draining, and then deactivates on suspension.
    audioOutput.deactivateSession().catch(() => undefined);
  }

  async function prefetchClips(signal: AbortSignal): Promise<void> {
    const { papers, index } = store.getState();
    for (const paper of papers.slice(index + 1, index + 1 + PREFETCH_COUNT)) {
      if (signal.aborted || !(await clipCache.fetchUri(paper))) return;
    }
  }

  function finishBriefing(): void {
    releaseAudio();
    store.setState(({ progress }) => ({
      status: "finished",
      progress: { ...progress, fraction: 1 },
    }));
  }

  function playPaperAt(index: number): void {
    const paper = store.getState().papers[index];
    if (!paper) return finishBriefing();
    paperPlayer?.dispose();
    store.setState({ index, status: "loading", progress: ZERO_PROGRESS });
    paperPlayer = startPaperPlayer(dependencies, {
      paper,
      store,
      onLoaded: (signal) => void prefetchClips(signal),
      onFinish: () => playPaperAt(index + 1),
    });
  }

  async function loadBriefing(briefing: Briefing): Promise<void> {
    const isCurrent = (): boolean => store.getState().briefing === briefing;
    releaseAudio();
    store.setState({ ...IDLE_STATE, briefing, status: "loading" });
    try {
      const papers = await briefing.loadPapers();
      if (!isCurrent()) return;
      store.setState({ papers });
      playPaperAt(0);
    } catch (error) {
      if (isCurrent()) store.setState({ status: "failed", error });
    }
  }

  function play(): void {
    const { briefing, status, index } = store.getState();
    if (status === "paused") paperPlayer?.play();
    else if (status === "noVoice") playPaperAt(index);
    else if (status === "finished") playPaperAt(0);
    else if (status === "failed" && briefing) void loadBriefing(briefing);
  }

  return {
    store,
    play,
    playPaperAt,
    start(briefing) {
      const isInProgress = paperPlayer && store.getState().briefing?.id === briefing.id;
      if (isInProgress) play();
      else void loadBriefing(briefing);
    },
    pause() {
      if (isPlayingOrLoading(store.getState())) paperPlayer?.pause();
    },
    skipForward() {
      const state = store.getState();
      if (hasNextPaper(state)) playPaperAt(state.index + 1);
    },
    skipBackward() {
      const { index, progress } = store.getState();
      playPaperAt(progress.fraction > RESTART_THRESHOLD ? index : Math.max(index - 1, 0));
    },
    setRate(rate) {
      store.setState({ rate });
      paperPlayer?.setRate(rate);
      writePlaybackRate(storage, rate);
    },
    restoreRate: async () => store.setState({ rate: await readPlaybackRate(storage) }),
    close() {
      releaseAudio();
      store.setState(IDLE_STATE);
    },
  };
}

import type { Paper } from "@lamella/contract";

import type { PlaybackProgress } from "@/services/audioOutput";

import type { AudioSource } from "./audioSource";
import type { PlaybackRate } from "./playbackRate";

export interface Briefing {
  /** Starting a briefing whose `id` equals the current one's resumes it. */
  id: string;
  title: string;
  loadPapers(): Promise<Paper[]>;
}

export interface BriefingState {
  briefing: Briefing | null;
  status: "idle" | "loading" | "playing" | "paused" | "finished" | "noVoice" | "failed";
  /** Why `loadPapers` rejected, if `status` is "failed". */
  error: unknown;
  papers: Paper[];
  index: number;
  progress: PlaybackProgress;
  sourceType: AudioSource["type"] | null;
  rate: PlaybackRate;
}

export const ZERO_PROGRESS: PlaybackProgress = { fraction: 0, durationSeconds: null };

export const IDLE_STATE: Omit<BriefingState, "rate"> = {
  briefing: null,
  status: "idle",
  error: null,
  papers: [],
  index: 0,
  progress: ZERO_PROGRESS,
  sourceType: null,
};

export function isPlayingOrLoading({ status }: BriefingState): boolean {
  return status === "playing" || status === "loading";
}

export function hasPapers({ papers }: BriefingState): boolean {
  return papers.length > 0;
}

export function hasNextPaper({ papers, index }: BriefingState): boolean {
  return index + 1 < papers.length;
}

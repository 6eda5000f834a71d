import { z } from "zod";

import type { KeyValueStorage } from "@/services/appServices";
import { readStored } from "@/services/readStored";

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;
export type PlaybackRate = (typeof PLAYBACK_RATES)[number];
export const DEFAULT_RATE: PlaybackRate = 1;

const RATE_KEY = "lamella.playbackRate.v1";

export async function readPlaybackRate(storage: KeyValueStorage): Promise<PlaybackRate> {
  return (await readStored(storage, RATE_KEY, z.literal(PLAYBACK_RATES))) ?? DEFAULT_RATE;
}

export function writePlaybackRate(storage: KeyValueStorage, rate: PlaybackRate): void {
  // On a full device the rate still applies until the app closes.
  storage.setItem(RATE_KEY, JSON.stringify(rate)).catch(() => undefined);
}

import { eq, sql } from "drizzle-orm";

import { audioClips } from "../db/schema/audio";
import type { Services } from "../services";
import { HOUR_MS } from "../time";

const BYTES_PER_MB = 1024 * 1024;
/** `lastUsedAt` is updated at most this often, so that most cache hits write nothing. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export async function readCachedClip(services: Services, cacheKey: string): Promise<Buffer | null> {
  const { db } = services;
  const matchesKey = eq(audioClips.cacheKey, cacheKey);
  const [clip] = await db.select().from(audioClips).where(matchesKey);
  if (!clip) return null;
  const now = services.now();
  if (now.getTime() - clip.lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS) {
    await db.update(audioClips).set({ lastUsedAt: now }).where(matchesKey);
  }
  return clip.audio;
}

/** Stores `audio`, then evicts the least recently used clips that exceed AUDIO_CACHE_MB. */
export async function storeClip(
  services: Services,
  cacheKey: string,
  audio: Buffer,
): Promise<void> {
  const { db, settings, now } = services;
  const maxBytes = Math.floor(settings.AUDIO_CACHE_MB * BYTES_PER_MB);
  await db.insert(audioClips).values({ cacheKey, audio, lastUsedAt: now() }).onConflictDoNothing();
  await db.execute(sql`
    with ranked as (
      select cache_key,
        sum(octet_length(audio)) over (order by last_used_at desc, cache_key) as cumulative_bytes
      from audio_clips)
    delete from audio_clips
    where cache_key in (select cache_key from ranked where cumulative_bytes > ${maxBytes})`);
}

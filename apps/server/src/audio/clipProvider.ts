import { hash } from "node:crypto";

import { Refusal } from "../http/refusal";
import { type RateLimit, refundAllowance, spendAllowance } from "../limits/rateLimit";
import type { Services } from "../services";
import { HOUR_MS } from "../time";
import { readCachedClip, storeClip } from "./clipCache";
import type { SpeechEngine } from "./speechEngine";
import { createSpeechQueue } from "./speechQueue";

export interface ClipProvider {
  /** Returns `script` as MP3. A cache miss counts against the rate limit of `userId`. */
  getClip(script: string, userId: string): Promise<Buffer>;
}

/** An hour of playback at 2× speed is about 200 clips. */
export const CLIP_RENDERS: RateLimit = {
  name: "Audio clips rendered for a user",
  allowed: 400,
  windowMs: HOUR_MS,
  complaint: "That is a lot of audio in a short time.",
};

export function createClipProvider(services: Services, engine: SpeechEngine): ClipProvider {
  const queue = createSpeechQueue(engine);
  const pendingRenders = new Map<string, Promise<Buffer>>();

  async function renderClip(cacheKey: string, script: string): Promise<Buffer> {
    // Another render can have finished since the caller's cache miss.
    const cachedClip = await readCachedClip(services, cacheKey);
    if (cachedClip) return cachedClip;
    const clip = await queue.enqueueScript(script).catch((err: unknown) => {
      services.log.warn({ err }, "Speech synthesis failed");
      throw new Refusal("speech_unavailable", "Audio isn't available right now.");
    });
    await storeClip(services, cacheKey, clip);
    return clip;
  }

  function getOrStartRender(cacheKey: string, script: string): Promise<Buffer> {
    let render = pendingRenders.get(cacheKey);
    if (!render) {
      render = renderClip(cacheKey, script).finally(() => pendingRenders.delete(cacheKey));
      pendingRenders.set(cacheKey, render);
    }
    return render;
  }

  async function getClip(script: string, userId: string): Promise<Buffer> {
    const cacheKey = hash("sha256", `${engine.id}\n${script}`, "base64url");
    const cachedClip = await readCachedClip(services, cacheKey);
    if (cachedClip) return cachedClip;
    await spendAllowance(services, CLIP_RENDERS, userId);
    try {
      return await getOrStartRender(cacheKey, script);
    } catch (error) {
      await refundAllowance(services, CLIP_RENDERS, userId);
      throw error;
    }
  }

  return { getClip };
}

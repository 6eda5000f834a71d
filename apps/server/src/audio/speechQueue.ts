import pLimit from "p-limit";

import { MINUTE_MS } from "../time";
import type { SpeechEngine } from "./speechEngine";

export interface QueueLimits {
  concurrency: number;
  maxQueueLength: number;
  /** Includes the time spent in the queue. */
  timeoutMs: number;
}

export interface SpeechQueue {
  /** Resolves to the MP3. Rejects when the queue is full, the timeout expires or the engine fails. */
  enqueueScript(script: string): Promise<Buffer>;
}

const DEFAULT_LIMITS: QueueLimits = { concurrency: 2, maxQueueLength: 100, timeoutMs: MINUTE_MS };

export function createSpeechQueue(
  engine: SpeechEngine,
  limits: QueueLimits = DEFAULT_LIMITS,
): SpeechQueue {
  const limit = pLimit(limits.concurrency);

  async function enqueueScript(script: string): Promise<Buffer> {
    if (limit.pendingCount >= limits.maxQueueLength) {
      throw new Error(`The speech queue is full (maxQueueLength = ${limits.maxQueueLength})`);
    }
    const signal = AbortSignal.timeout(limits.timeoutMs);
    return limit(() => {
      signal.throwIfAborted();
      return engine.synthesizeSpeech(script, signal);
    });
  }

  return { enqueueScript };
}

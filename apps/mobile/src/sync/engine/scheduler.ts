import { RefusalError } from "@/api/errors";

import type { SyncEngine } from "./types";

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface Scheduler extends Pick<SyncEngine, "flush" | "requestSync"> {
  /** Enables `requestSync` and syncs. Returns `stop`. */
  start: () => () => void;
  stop: () => void;
}

function getRetryAfterMs(error: unknown): number {
  return error instanceof RefusalError ? (error.reply.retryAfterSeconds ?? 0) * 1_000 : 0;
}

/** Runs `runSync` one call at a time. Requests that arrive during a run share the next one. */
export function createScheduler(runSync: () => Promise<void>): Scheduler {
  let isStarted = false;
  let lastRun = Promise.resolve();
  let nextRun: Promise<void> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(error: unknown): void {
    retryTimer = setTimeout(requestSync, Math.max(retryDelayMs, getRetryAfterMs(error)));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function startNextRun(): Promise<void> {
    nextRun = undefined;
    clearTimeout(retryTimer);
    try {
      await runSync();
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch (error) {
      if (isStarted) scheduleRetry(error);
      throw error;
    }
  }

  function flush(): Promise<void> {
    nextRun ??= lastRun.then(startNextRun, startNextRun);
    lastRun = nextRun;
    return nextRun;
  }

  function requestSync(): void {
    // A failed run has already scheduled its retry.
    if (isStarted) flush().catch(() => undefined);
  }

  function stop(): void {
    isStarted = false;
    clearTimeout(retryTimer);
  }

  function start(): () => void {
    isStarted = true;
    requestSync();
    return stop;
  }

  return { flush, requestSync, start, stop };
}

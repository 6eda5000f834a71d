import { setTimeout as sleep } from "node:timers/promises";

import { withAdvisoryLock } from "../db/advisoryLock";
import type { Services } from "../services";
import { releaseOrphanedJobs } from "./orphanedJobs";
import { PRIORITY, queueJobs } from "./queue";
import { startRunner } from "./runner";

const ORPHAN_CHECK_INTERVAL_MS = 3000;
const RESTART_DELAY_MS = 2000;

export interface Worker {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

function sleepUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return sleep(delayMs, undefined, { signal }).catch(() => {});
}

/** Runs jobs until `stopSignal` aborts, the runner stops, or its advisory lock is lost. */
async function processJobs(services: Services, stopSignal: AbortSignal): Promise<void> {
  const { db } = services;
  await queueJobs(db, "ingest", [{}], PRIORITY.schedule);
  await queueJobs(db, "refreshPapers", [{}]);
  const runner = await startRunner(services);
  try {
    await withAdvisoryLock(db, runner.id, "wait", async (lockLostSignal) => {
      const signal = AbortSignal.any([stopSignal, runner.stopSignal, lockLostSignal]);
      while (!signal.aborted) {
        await db.transaction(releaseOrphanedJobs).catch((err) => {
          services.log.warn({ err }, "Could not release orphaned jobs");
        });
        await sleepUnlessAborted(ORPHAN_CHECK_INTERVAL_MS, signal);
      }
      // Inside the lock, so that no other worker takes the jobs that are still running.
      await runner.stop();
    });
  } catch (error) {
    await runner.stop();
    throw error;
  }
}

async function superviseRunner(services: Services, stopSignal: AbortSignal): Promise<void> {
  while (!stopSignal.aborted) {
    services.log.info("Starting the job runner");
    await processJobs(services, stopSignal).catch((err) => {
      services.log.error({ err }, "The job runner failed");
    });
    await sleepUnlessAborted(RESTART_DELAY_MS, stopSignal);
  }
}

/** Keeps one job runner active, and replaces it after a database failure. */
export function startWorker(services: Services): Worker {
  const stopController = new AbortController();
  const stopped = superviseRunner(services, stopController.signal);
  return {
    stop() {
      stopController.abort();
      return stopped;
    },
  };
}

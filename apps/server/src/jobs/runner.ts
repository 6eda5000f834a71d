import { EventEmitter, once } from "node:events";

import { Logger, parseCronItems, run, type Task, type TaskList } from "graphile-worker";

import { unwrapError } from "../log";
import type { Services } from "../services";
import { PRIORITY } from "./queue";
import { SCHEDULE, tasksFor } from "./tasks";

const CONCURRENT_JOBS = 4;

/**
 * Without batching, graphile-worker never awaits the query that records a job's result: shutdown
 * does not wait for it, and its failure is an unhandled rejection.
 */
export const QUEUE_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

export interface QueueRunner {
  /** The `locked_by` value of this runner's jobs. */
  id: string;
  /** Aborts when the runner stops taking jobs, as it does after failing to record a result. */
  stopSignal: AbortSignal;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

/** The queue logs and stores a failed job's message, which must not quote what users sent. */
function withPlainErrors(tasks: TaskList): TaskList {
  const entries = Object.entries(tasks).map(([name, task]): [string, Task] => [
    name,
    async (payload, helpers) => {
      try {
        await task?.(payload, helpers);
      } catch (error) {
        throw unwrapError(error);
      }
    },
  ]);
  return Object.fromEntries(entries);
}

export async function startRunner(services: Services): Promise<QueueRunner> {
  const events = new EventEmitter();
  const poolCreated = once(events, "pool:create");
  const jobsFinished = once(events, "pool:gracefulShutdown:complete");
  const batchFailed = once(events, "pool:fatalError");
  const stopController = new AbortController();
  events.once("pool:gracefulShutdown", () => stopController.abort());

  const runner = await run({
    pgPool: services.pool,
    preset: QUEUE_PRESET,
    events,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    taskList: withPlainErrors(tasksFor(services) as TaskList),
    parsedCronItems: parseCronItems(
      Object.entries(SCHEDULE).map(([task, match]) => ({
        task,
        match,
        options: { jobKey: task, priority: PRIORITY.schedule, backfillPeriod: 0 },
      })),
    ),
    logger: new Logger(() => (level, message) => {
      services.log[level === "error" ? "error" : "debug"](message);
    }),
  });
  const [{ workerPool }] = await poolCreated;

  async function stop(): Promise<void> {
    // Rejects if the runner has already stopped by itself.
    runner.stop().catch(() => {});
    // In graphile-worker 0.17, `runner.promise` may never settle after a failed batch.
    await Promise.race([runner.promise, Promise.all([batchFailed, jobsFinished])]);
  }

  return { id: workerPool.id, stopSignal: stopController.signal, stop };
}

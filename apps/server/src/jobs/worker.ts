import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type Task,
  type TaskList,
} from "graphile-worker";

import { unwrapError } from "../log";
import type { Services } from "../services";
import { PRIORITY, queueJobs } from "./queue";
import { SCHEDULE, tasksFor } from "./tasks";

const CONCURRENT_JOBS = 4;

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

export async function startWorker(services: Services): Promise<Runner> {
  await queueJobs(services.db, "ingest", [{}], PRIORITY.schedule);
  await queueJobs(services.db, "refreshPapers", [{}]);
  return run({
    pgPool: services.pool,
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
}

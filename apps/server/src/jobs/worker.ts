import { Logger, parseCronItems, run, type Runner, type TaskList } from "graphile-worker";

import type { Services } from "../services";
import { PRIORITY, queueJobs } from "./queue";
import { SCHEDULE, tasksFor } from "./tasks";

const CONCURRENT_JOBS = 4;

export async function startWorker(services: Services): Promise<Runner> {
  await queueJobs(services.db, "ingest", [{}], PRIORITY.schedule);
  return run({
    pgPool: services.pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    taskList: tasksFor(services) as TaskList,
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

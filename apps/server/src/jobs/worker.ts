import { Logger, parseCronItems, run, type Runner, type TaskList } from "graphile-worker";

import { ingest } from "../ingest/ingest";
import type { Services } from "../services";
import { runSearch } from "../topics/runSearch";
import { queueDueSearches } from "../topics/searchSchedule";
import { PRIORITY, queueJobs, type Jobs } from "./queue";
import { sweep } from "./sweep";

const CONCURRENT_JOBS = 4;

const SCHEDULE: Partial<Record<keyof Jobs, string>> = {
  ingest: "5 */6 * * *",
  queueDueSearches: "* * * * *",
  sweep: "35 * * * *",
};

function tasksFor(services: Services): {
  [Name in keyof Jobs]: (job: Jobs[Name]) => Promise<void>;
} {
  return {
    ingest: () => ingest(services),
    queueDueSearches: () => queueDueSearches(services),
    runSearch: ({ searchId }) => runSearch(services, searchId),
    sweep: () => sweep(services),
  };
}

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

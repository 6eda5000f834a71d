import { withAdvisoryLock } from "@lamella/server/db/advisoryLock";
import { releaseOrphanedJobs } from "@lamella/server/jobs/orphanedJobs";
import { queueJobs } from "@lamella/server/jobs/queue";
import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

async function startWithLockedJob() {
  const { services, sql, tasks } = await startTestServer();
  await queueJobs(services.db, "ingest", [{}]);
  await sql(`update graphile_worker._private_jobs
             set locked_by = 'runner-1', locked_at = now() - interval '1 hour'`);
  return { db: services.db, sql, tasks };
}

test("a live runner keeps a long-running job", async () => {
  const { db, sql } = await startWithLockedJob();
  await withAdvisoryLock(db, "runner-1", "wait", () => db.transaction(releaseOrphanedJobs));
  expect(await sql("select locked_by from graphile_worker.jobs")).toEqual([
    { locked_by: "runner-1" },
  ]);
});

test("the sweep deletes a superseded job that failed, and keeps its replacement", async () => {
  const { db, sql, tasks } = await startWithLockedJob();
  await queueJobs(db, "ingest", [{}]);
  await sql("select graphile_worker.force_unlock_workers(array['runner-1'])");
  await tasks.sweep();
  expect(await sql("select key from graphile_worker.jobs")).toEqual([{ key: "ingest{}" }]);
});

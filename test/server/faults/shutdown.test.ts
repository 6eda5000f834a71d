import { expect, test } from "vitest";

import { buildHideBody } from "../../support/edits";
import {
  INGEST_PMIDS,
  listPmids,
  stallFetch,
  startIngestServer,
  waitForFetch,
} from "./ingestScenario";
import { PROCESS_TEST_OPTIONS, startProcess, waitUntil } from "./serverProcess";
import { lockTable } from "./tableLock";

/** Sends SIGTERM while `lock` blocks the process, then releases it. Returns the exit code. */
async function terminateWhileBlocked(lamella, lock) {
  await lock.waitForBlockedWriter();
  const exitCode = lamella.stopWithSignal("SIGTERM");
  await waitUntil(() => lamella.hasLogged("Shutting down"));
  await lock.release();
  return exitCode;
}

test("SIGTERM lets a request on a keep-alive connection finish", PROCESS_TEST_OPTIONS, async () => {
  const server = await startIngestServer();
  const [api, user] = await Promise.all([startProcess(server, "api"), server.signIn()]);
  const lock = await lockTable(server.database, "sync_records");
  const reply = api.sendRequest(user, "POST", "/sync", buildHideBody(1));

  expect(await terminateWhileBlocked(api, lock)).toBe(0);
  expect((await reply).body.results).toMatchObject([{ status: "applied" }]);
});

test("SIGTERM lets a running job finish", PROCESS_TEST_OPTIONS, async () => {
  const server = await startIngestServer();
  const lock = await lockTable(server.database, "ingested_weeks");
  const worker = await startProcess(server, "worker");

  expect(await terminateWhileBlocked(worker, lock)).toBe(0);
  expect(await listPmids(server.database, "papers")).toEqual(INGEST_PMIDS);
  expect(await server.sql("select from graphile_worker.jobs where attempts > 0")).toEqual([]);
});

test("a job that outlasts the shutdown timeout stays queued", PROCESS_TEST_OPTIONS, async () => {
  const server = await startIngestServer();
  stallFetch(server, INGEST_PMIDS[0]);
  const worker = await startProcess(server, "worker", { shutdownTimeoutMs: 100 });
  await waitForFetch(server, INGEST_PMIDS[0]);

  expect(await worker.stopWithSignal("SIGTERM")).toBe(1);
  expect(await server.sql("select task_identifier from graphile_worker.jobs")).toContainEqual({
    task_identifier: "ingest",
  });
});

import { expect, test } from "vitest";

import {
  INGEST_PMIDS,
  listFetchedPmids,
  listPmids,
  stallFetch,
  startIngestServer,
  TOPIC,
  TOPIC_PMID,
  waitForEmptyQueue,
  waitForFetch,
} from "./ingestScenario";
import { PROCESS_TEST_OPTIONS, startProcess, waitUntil } from "./serverProcess";

async function startStalledWorker(server, pmid) {
  stallFetch(server, pmid);
  const worker = await startProcess(server, "worker");
  await waitForFetch(server, pmid);
  return worker;
}

test("a running worker finishes the ingest of a killed one", PROCESS_TEST_OPTIONS, async () => {
  const server = await startIngestServer();
  const [storedPmid, stalledPmid, pendingPmid] = INGEST_PMIDS;
  const worker = await startStalledWorker(server, stalledPmid);
  await startProcess(server, "worker");
  // The second worker's startup ingest supersedes the running one, and is then skipped.
  await waitUntil(async () => {
    const jobs = await server.sql(
      "select key from graphile_worker.jobs where task_identifier = 'ingest'",
    );
    return jobs.every(({ key }) => key === null);
  });

  await worker.stopWithSignal("SIGKILL");
  await waitForEmptyQueue(server.database);

  expect(await listPmids(server.database, "papers")).toEqual(INGEST_PMIDS);
  expect(listFetchedPmids(server)).toEqual([storedPmid, stalledPmid, stalledPmid, pendingPmid]);
});

test(
  "a restarted worker finishes the topic search that it was killed in",
  PROCESS_TEST_OPTIONS,
  async () => {
    const server = await startIngestServer();
    const user = await server.signIn();
    await user.post("/topics", TOPIC);
    const worker = await startStalledWorker(server, TOPIC_PMID);

    await worker.stopWithSignal("SIGKILL");
    await startProcess(server, "worker");
    await waitForEmptyQueue(server.database);

    expect(await listPmids(server.database, "search_matches")).toEqual([TOPIC_PMID]);
  },
);

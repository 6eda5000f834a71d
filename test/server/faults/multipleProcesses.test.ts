import { expect, test } from "vitest";

import { buildHideBody } from "../../support/edits";
import {
  INGEST_PMIDS,
  listFetchedPmids,
  listPmids,
  startIngestServer,
  TOPIC,
  TOPIC_PMID,
  waitForEmptyQueue,
  waitForIngest,
} from "./ingestScenario";
import { PROCESS_TEST_OPTIONS, signInOverHttp, startProcess } from "./serverProcess";
import { auditRecordWrites } from "./syncLoad";

test(
  "two servers and two workers started at once on an empty database do everything once",
  PROCESS_TEST_OPTIONS,
  async () => {
    const server = await startIngestServer();
    const { database } = server;
    await server.sql("drop schema public, drizzle, graphile_worker cascade; create schema public");
    const processes = await Promise.all(
      ["api", "api", "worker", "worker"].map((role) => startProcess(server, role)),
    );
    const [firstApi, secondApi] = processes;
    const listWrittenKeys = await auditRecordWrites(database);

    const user = await signInOverHttp(server, firstApi, secondApi);
    await firstApi.sendRequest(user, "POST", "/topics", TOPIC);
    const edit = buildHideBody(1);
    await Promise.all(
      [firstApi, secondApi].map((api) => api.sendRequest(user, "POST", "/sync", edit)),
    );
    await waitForIngest(database);
    await waitForEmptyQueue(database);

    expect(listFetchedPmids(server)).toEqual([...INGEST_PMIDS, TOPIC_PMID]);
    expect(await listPmids(database, "search_matches")).toEqual([TOPIC_PMID]);
    expect(await listWrittenKeys()).toEqual(["1"]);
    expect(processes.filter(({ hasLogged }) => hasLogged('"level":50'))).toEqual([]);
  },
);

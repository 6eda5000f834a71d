import { openDatabase } from "@lamella/server/db/database";
import { expect, test } from "vitest";

import { startDatabaseProxy } from "./databaseProxy";
import {
  INGEST_PMIDS,
  listPmids,
  startIngestServer,
  TOPIC,
  TOPIC_PMID,
  waitForEmptyQueue,
  waitForIngest,
} from "./ingestScenario";
import { BINARY_DIRECTORY, createCluster } from "./postgresCluster";
import { PROCESS_TEST_OPTIONS, signInOverHttp, startProcess, waitUntil } from "./serverProcess";
import { auditRecordWrites, startSyncLoad } from "./syncLoad";
import { lockTable } from "./tableLock";

async function expectRecoveryUnderLoad(server, database) {
  const lamella = await startProcess(server, "all", { env: { DATABASE_URL: database.url } });
  const listWrittenKeys = await auditRecordWrites(database);
  const load = startSyncLoad(lamella, await signInOverHttp(server, lamella));
  await load.waitForSuccesses();
  await database.startOutage();
  await load.waitForErrors();
  await database.endOutage();
  await load.waitForSuccesses();
  const { acknowledgedKeys, errorReplies } = await load.stop();
  await waitForIngest(database);

  for (const { status, body } of errorReplies) {
    expect(status).toBeGreaterThanOrEqual(500);
    expect(body.message).toContain("Try again");
  }
  expect(await listWrittenKeys()).toEqual(acknowledgedKeys.sort());
  expect(await listPmids(database, "papers")).toEqual(INGEST_PMIDS);
  expect(await lamella.stopWithSignal("SIGTERM")).toBe(0);
}

test("dropped connections under load lose and repeat no edit", PROCESS_TEST_OPTIONS, async () => {
  const server = await startIngestServer();
  const proxy = await startDatabaseProxy(server.database);
  await expectRecoveryUnderLoad(server, { ...proxy, pool: server.database.pool });
});

test.runIf(BINARY_DIRECTORY).each(["fast", "immediate"])(
  "a PostgreSQL restart (mode: %s) under load loses and repeats no edit",
  PROCESS_TEST_OPTIONS,
  async (mode) => {
    const { url, pool, start, stop } = await createCluster();
    const server = await startIngestServer();
    await expectRecoveryUnderLoad(server, {
      url,
      pool,
      startOutage: () => stop(mode),
      endOutage: start,
    });
  },
);

test("jobs whose failure could not be recorded run again", PROCESS_TEST_OPTIONS, async () => {
  const server = await startIngestServer();
  const { database } = server;
  await (await server.signIn()).post("/topics", TOPIC);
  const locks = [
    await lockTable(database, "ingested_weeks"),
    await lockTable(database, "search_matches"),
  ];
  const proxy = await startDatabaseProxy(database);
  const worker = await startProcess(server, "worker", { env: { DATABASE_URL: proxy.url } });
  for (const lock of locks) await lock.waitForBlockedWriter();

  proxy.startOutage();
  await waitUntil(() => worker.hasLogged("The job runner failed"));
  for (const lock of locks) await lock.release();
  proxy.endOutage();
  await waitForEmptyQueue(database);

  expect(await listPmids(database, "papers")).toEqual([...INGEST_PMIDS, TOPIC_PMID]);
  expect(await listPmids(database, "search_matches")).toEqual([TOPIC_PMID]);
});

test("a transaction that fails at BEGIN releases its connection", async () => {
  const proxy = await startDatabaseProxy((await startIngestServer()).database);
  const db = openDatabase(proxy.url);
  db.$client.on("acquire", proxy.startOutage);
  await expect(db.transaction(async () => {})).rejects.toThrow("begin");
  expect(db.$client.totalCount).toBe(0);
});

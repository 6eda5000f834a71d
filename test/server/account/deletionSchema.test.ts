import { expect, test } from "vitest";

import { createPopulatedAccount, startDeletionServer } from "./populatedAccount";

/** Every table that is not listed here counts as user-owned. */
const SHARED_TABLES = [
  "audio_clips",
  "author_papers",
  "completed_runs",
  "conference_subspecialties",
  "conferences",
  "ingested_weeks",
  "journals",
  "outside_call_slots",
  "paper_index",
  "papers",
  // Also holds counters by IP address. deletion.test.ts covers the user's own counters.
  "rate_counters",
  "researcher_papers",
  "researchers",
  "seeded_rows",
  "subspecialties",
  "topic_suggestions",
];

/** The rows of each table in `schema` as sorted text, by table name. */
async function dumpSchema(server, schema, excludedTables = []) {
  const tables = await server.sql(
    "select tablename as name from pg_tables where schemaname = $1 and tablename <> all($2)",
    [schema, excludedTables],
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await server.sql(`select t::text from ${schema}.${name} t order by 1`);
  }
  return rowsByTable;
}

const dumpUserTables = (server) => dumpSchema(server, "public", SHARED_TABLES);

test("deleting the only user empties every table that is not listed as shared", async () => {
  const server = await startDeletionServer();
  const { user } = await createPopulatedAccount(server);
  const before = await dumpUserTables(server);
  const tableNames = Object.keys(before);
  expect(tableNames).toContain("users");
  expect(
    tableNames.filter((name) => before[name].length === 0),
    "Fill these tables in createPopulatedAccount, or list them in SHARED_TABLES",
  ).toEqual([]);

  await user.delete("/me");

  const after = await dumpUserTables(server);
  expect(
    tableNames.filter((name) => after[name].length > 0),
    "Give these tables ownedByUser, clear them in deleteAccount, or list them in SHARED_TABLES",
  ).toEqual([]);
});

test("no row or queued job mentions the deleted user's id, email or query", async () => {
  const server = await startDeletionServer();
  const query = "stiffness OR unpublishedhypothesis";
  const { user } = await createPopulatedAccount(server, query);
  server.clock.advance({ days: 2 });
  await server.tasks.queueDueProfiles({});
  expect(JSON.stringify(await dumpSchema(server, "graphile_worker"))).toContain(user.id);

  await user.delete("/me");

  const dump = JSON.stringify([
    await dumpSchema(server, "public"),
    await dumpSchema(server, "graphile_worker"),
  ]);
  expect([user.id, user.email, query].filter((value) => dump.includes(value))).toEqual([]);
});

test("another user's rows are unchanged", async () => {
  const server = await startDeletionServer();
  await createPopulatedAccount(server, "arthroplasty");
  const expectedRows = await dumpUserTables(server);

  const { user } = await createPopulatedAccount(server, "stiffness");
  await user.delete("/me");

  expect(await dumpUserTables(server)).toEqual(expectedRows);
});

import { MAX_SEARCHES_PER_RUN } from "@lamella/server/topics/searchSchedule";
import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

/** Stores one due search more than a run queues. "topic1" is the least overdue. */
async function startServerWithBacklog() {
  const server = await startTestServer();
  const user = await server.signIn();
  await server.sql(
    `with due_searches as (
       insert into searches (query, due_at)
       select 'topic' || minutes, $1::timestamptz - minutes * interval '1 minute'
       from generate_series(1, $2) minutes returning id, query)
     insert into topics (user_id, name, query, search_id)
     select $3, query, query, id from due_searches`,
    [server.clock.now(), MAX_SEARCHES_PER_RUN + 1, user.id],
  );
  return server;
}

function listDueSearches({ sql, clock }) {
  return sql("select query from searches where due_at <= $1", [clock.now()]);
}

test("a run queues the most overdue searches, up to its limit", async () => {
  const server = await startServerWithBacklog();
  await server.tasks.queueDueSearches();
  expect(await listDueSearches(server)).toEqual([{ query: "topic1" }]);
});

test("the next run queues the rest of a backlog", async () => {
  const server = await startServerWithBacklog();
  await server.tasks.queueDueSearches();
  await server.tasks.queueDueSearches();
  const jobs = await server.sql("select from graphile_worker.jobs");
  expect(jobs).toHaveLength(MAX_SEARCHES_PER_RUN + 1);
});

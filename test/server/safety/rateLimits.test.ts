import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { createAccount, sendRequest, serializeRequest, startSafetyServer } from "./safetyServer";
import { VALID_REQUESTS } from "./validRequests";

const LIMIT_ROW = /^\| (`.+`) +\| +([\d,]+) \| +([\d,]+) \|/gm;

function describeLimit(routeName, requestCount, minutes) {
  return `${routeName}: ${requestCount} in ${minutes} minutes`.replaceAll(",", "");
}

function readDocumentedLimits() {
  const rows = [...readFileSync("docs/api.md", "utf8").matchAll(LIMIT_ROW)];
  return rows.flatMap(([, names, requestCount, minutes]) =>
    names.match(/\w+/g).map((name) => describeLimit(name, requestCount, minutes)),
  );
}

/** Also deletes cached results, since a request that they answer is not counted. */
function resetCounters(server) {
  return server.sql(`
    delete from rate_counters; delete from audio_clips; delete from follows;
    delete from researchers; update users set orcid_id = null`);
}

/** Exhausts each counter that `send` increments, and reads its limit from the refusal. */
async function measureLimits(server, routeName, send) {
  await send();
  const limits = [];
  for (const { key, resets_at: resetsAt } of await server.sql("select * from rate_counters")) {
    await resetCounters(server);
    await server.sql("insert into rate_counters (key, used, resets_at) values ($1, 1000000, $2)", [
      key,
      resetsAt,
    ]);
    const reply = await send();
    if (reply.statusCode !== 429) continue;
    // A counter saturates at one past its limit.
    const [{ used }] = await server.sql("select used from rate_counters where key = $1", [key]);
    limits.push(describeLimit(routeName, used - 1, reply.headers["retry-after"] / 60));
  }
  return limits;
}

test("docs/api.md lists exactly the rate limits that the routes enforce", async () => {
  const server = await startSafetyServer();
  const account = await createAccount(server);
  const enforcedLimits = new Set();

  for (const { name, route, buildInput } of VALID_REQUESTS) {
    await resetCounters(server);
    const request = serializeRequest(route, await buildInput(account, server));
    const send = () => sendRequest(server, request, account.user.token);
    for (const limit of await measureLimits(server, name, send)) enforcedLimits.add(limit);
  }
  expect([...enforcedLimits].sort()).toEqual(readDocumentedLimits().sort());
});

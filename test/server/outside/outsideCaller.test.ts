import { once } from "node:events";
import { createServer } from "node:http";

import { createOutsideCaller } from "@lamella/server/outside/outsideCaller";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { createTestDatabase } from "../../support/database";

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

/** Each `call` comes from a caller of its own, as if from another process. */
async function serviceAnswering(status, headers) {
  const paths = [];
  const server = createServer((request, response) => {
    paths.push(request.url);
    response.writeHead(status, { connection: "close", ...headers }).end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  const url = new URL(`http://127.0.0.1:${server.address().port}/`);
  const settings = {
    pool: database.pool,
    service: crypto.randomUUID(),
    spacingMs: 0,
    retryDelayMs: 1,
    timeoutMs: 10_000,
    giveUp: (reason) => new Error(reason),
  };
  const call = (priority) =>
    createOutsideCaller(settings)({ url, request: {}, priority, read: (reply) => reply.text() });
  return { paths, call };
}

test.each([
  ["interactive", 3],
  ["background", 5],
])("an %s call is tried %i times", async (priority, tries) => {
  const { paths, call } = await serviceAnswering(503);
  await expect(call(priority)).rejects.toThrow("answered HTTP 503");
  expect(paths).toHaveLength(tries);
});

test.each([
  ["seconds", "900"],
  ["a date", new Date(Date.now() + 900_000).toUTCString()],
])("Retry-After as %s holds back every process", async (_, retryAfter) => {
  const { paths, call } = await serviceAnswering(429, { "retry-after": retryAfter });
  await expect(call("interactive")).rejects.toThrow("allows no more calls for now");
  await expect(call("background")).rejects.toThrow("allows no more calls for now");
  expect(paths).toHaveLength(1);
});

test("an unreadable Retry-After leaves the usual back-off", async () => {
  const { paths, call } = await serviceAnswering(429, { "retry-after": "soon" });
  await expect(call("interactive")).rejects.toThrow("answered HTTP 429");
  expect(paths).toHaveLength(3);
});

test("a redirect is neither followed nor tried again", async () => {
  const { paths, call } = await serviceAnswering(307, { location: "/elsewhere" });
  await expect(call("background")).rejects.toThrow("HTTP 307");
  expect(paths).toEqual(["/"]);
});

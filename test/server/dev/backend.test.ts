import { afterEach, beforeEach, expect, test } from "vitest";

import { signInCodeOf } from "../../../dev/mail/signInCode";
import { startBackend } from "../../../dev/run/startBackend";
import { createTestDatabase } from "../../support/database";
import { buildHideBody } from "../../support/edits";

const PATIENCE = { timeout: 50_000, interval: 200 };

let database, backend, clock, token;

async function call(method, path, body) {
  const response = await fetch(backend.url + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && { "content-type": "application/json" }),
    },
    body: JSON.stringify(body),
  });
  expect(response.ok, `${method} ${path}`).toBe(true);
  return response.status === 204 ? undefined : response.json();
}

async function start() {
  backend = await startBackend({ databaseUrl: database.url, now: () => new Date(clock) });
}

async function readFeed() {
  const { weekStart, items } = await call("GET", "/feed?limit=100");
  return {
    weekStart,
    cards: items.map(({ paper, reasons }) => `${paper.pmid} ${reasons[0].type}`).sort(),
  };
}

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(async () => {
  await backend?.stop();
  await database.drop();
});

test("samples follow the clock past midnight and a restart, and users lose nothing", async () => {
  clock = "2026-12-27T23:59:00Z";
  await start();
  const email = "reader@example.org";
  await call("POST", "/auth/start", { email });
  ({ token } = await call("POST", "/auth/verify", {
    email,
    code: signInCodeOf(backend.mail.messages[0]),
  }));
  await call("PATCH", "/me", { subspecialties: ["knee"] });
  await call("POST", "/topics", { name: "Grafts", query: "graft" });
  await expect.poll(() => call("GET", "/feed"), PATIENCE).toMatchObject({ backfillProgress: null });
  await expect
    .poll(() => call("GET", "/topics"), PATIENCE)
    .toMatchObject({ items: [{ lastRunAt: expect.any(String) }] });

  const { items } = await call("GET", "/feed");
  expect(items.some(({ paper }) => paper.journal.impactFactor > 0)).toBe(true);
  await call("POST", "/sync", buildHideBody(items[0].paper.pmid));
  const { cards } = await readFeed();
  expect(cards).toContainEqual(expect.stringContaining("topic"));

  clock = "2026-12-28T00:00:00Z";
  await expect.poll(readFeed, PATIENCE).toEqual({ weekStart: "2026-12-28", cards });

  await backend.stop();
  clock = "2027-02-03T12:00:00Z";
  await start();
  expect(await readFeed()).toEqual({ weekStart: "2027-02-01", cards });
}, 180_000);

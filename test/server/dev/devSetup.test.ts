import { once } from "node:events";
import { createServer } from "node:net";

import { afterEach, expect, test, vi } from "vitest";

import { ensureDatabase } from "../../../dev/run/devDatabase";
import { planDevRun } from "../../../dev/run/devPlan";
import { readFreePort } from "../../../dev/run/ports";
import { createTestDatabase } from "../../support/database";

afterEach(() => vi.unstubAllEnvs());

async function startHangingUpServer(onTestFinished) {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return server.address().port;
}

test("each kind of run has a database of its own", () => {
  expect(planDevRun(false, {}).databaseUrl).toMatch(/:5432\/lamella_dev$/);
  expect(planDevRun(false, { PUBMED_CORPUS: "." }).databaseUrl).toMatch(/\/lamella_dev_corpus$/);
  expect(
    planDevRun(true, { PUBMED_EMAIL: "a@example.org", DATABASE_URL: "postgres://db/mine?ssl=1" })
      .databaseUrl,
  ).toBe("postgres://db/mine_live?ssl=1");
});

test("a missing database is created, and an existing one is left alone", async ({
  onTestFinished,
}) => {
  const { url, pool, drop } = await createTestDatabase();
  const address = new URL(url);
  address.pathname += "_new";
  const name = address.pathname.slice(1);
  onTestFinished(() => pool.query(`drop database if exists ${name}`).finally(drop));
  const find = async () =>
    (await pool.query("select oid from pg_database where datname = $1", [name])).rows;

  await ensureDatabase(address.href);
  const created = await find();
  await ensureDatabase(address.href);

  expect(created).toHaveLength(1);
  expect(await find()).toEqual(created);
});

test("a database that can't be reached names the setting", async ({ onTestFinished }) => {
  const port = await startHangingUpServer(onTestFinished);
  await expect(ensureDatabase(`postgres://me@127.0.0.1:${port}/db`)).rejects.toThrow(
    "set DATABASE_URL",
  );
});

test("a port in use names the setting", async ({ onTestFinished }) => {
  const port = await startHangingUpServer(onTestFinished);
  vi.stubEnv("INBOX_PORT", String(port));
  await expect(readFreePort("INBOX_PORT", port)).rejects.toThrow(
    `Port ${port} is in use. Set INBOX_PORT`,
  );
});

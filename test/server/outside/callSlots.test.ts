import { createCallSlots } from "@lamella/server/outside/callSlots";
import pg from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";

import { createTestDatabase } from "../../support/database";

const PATIENT_MS = 50_000;

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

/** Each stands for a process: they share nothing but the database. */
const slotsFor = (service, spacingMs) =>
  createCallSlots({ pool: database.pool, service, spacingMs });

test("of many processes that ask at once, one gets the slot", async () => {
  const priorities = ["interactive", "background"].flatMap((priority) => Array(4).fill(priority));
  const granted = await Promise.all(
    priorities.map((priority) => slotsFor("scarce", 3_600_000).take(priority, PATIENT_MS)),
  );
  expect(granted.filter(Boolean)).toHaveLength(1);
});

test("people go before another process's waiting background calls", async () => {
  const [worker, api] = [slotsFor("queue", 20), slotsFor("queue", 20)];
  await worker.pause(1_000);
  const order = [];
  const take = async (slots, priority) =>
    order.push((await slots.take(priority, PATIENT_MS)) && priority);
  await Promise.all([
    ...Array.from({ length: 8 }, () => take(worker, "background")),
    take(api, "interactive"),
  ]);
  expect(order).toEqual(["interactive", ...Array(8).fill("background")]);
});

test("a pause holds every process, is never shortened, and spares other services", async () => {
  await slotsFor("paused", 0).pause(3_600_000);
  await slotsFor("paused", 0).pause(1);
  expect(await slotsFor("paused", 0).take("interactive", PATIENT_MS)).toBe(false);
  expect(await slotsFor("paused", 0).take("background", PATIENT_MS)).toBe(false);
  expect(await slotsFor("other", 0).take("background", PATIENT_MS)).toBe(true);
});

test("patience also runs out while the database is busy", async () => {
  const pool = new pg.Pool({ connectionString: database.url, max: 1 });
  const onlyConnection = await pool.connect();
  const slots = createCallSlots({ pool, service: "busy", spacingMs: 0 });
  expect(await slots.take("interactive", 20)).toBe(false);
  onlyConnection.release();
  expect(await slots.take("interactive", PATIENT_MS)).toBe(true);
  await pool.end();
});

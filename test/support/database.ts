import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";

import { openDatabase } from "@lamella/server/db/database";
import { migrateDatabase } from "@lamella/server/db/migrate";
import { loadEnvironment } from "@lamella/server/settings";
import pg from "pg";

function addressOf(name) {
  const url = new URL(
    loadEnvironment().DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432`,
  );
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(statement) {
  const client = new pg.Client(addressOf("postgres"));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A migrated, empty database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `lamella_test_${randomBytes(6).toString("hex")}`;
  const template = process.env.TEST_DATABASE_TEMPLATE;
  await administer(`create database ${name} template ${template ?? "template1"}`);
  const url = addressOf(name);
  const db = openDatabase(url);
  if (!template) await migrateDatabase(db);
  const drop = async () => {
    if (!db.$client.ended) await db.$client.end();
    await administer(`drop database ${name} with (force)`);
  };
  return { name, url, pool: db.$client, db, drop };
}

import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import { openDatabase } from "@lamella/server/db/database";
import { migrateDatabase } from "@lamella/server/db/migrate";
import pg from "pg";

if (existsSync(".env")) process.loadEnvFile(".env");

function addressOf(name) {
  const url = new URL(
    process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432`,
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
  await administer(`create database ${name}`);
  const url = addressOf(name);
  const db = openDatabase(url);
  await migrateDatabase(db);
  const drop = async () => {
    await db.$client.end();
    await administer(`drop database ${name} with (force)`);
  };
  return { url, pool: db.$client, db, drop };
}

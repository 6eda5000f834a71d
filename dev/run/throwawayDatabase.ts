import { randomBytes } from "node:crypto";

import { type Database, openDatabase } from "@lamella/server/db/database";
import { migrateDatabase } from "@lamella/server/db/migrate";
import { loadEnvironment } from "@lamella/server/settings";
import pg from "pg";

import { localDatabaseUrl } from "./devDatabase";

export interface ThrowawayDatabase {
  name: string;
  url: string;
  pool: pg.Pool;
  db: Database;
  drop(): Promise<void>;
}

function addressOf(name: string): string {
  const url = new URL(loadEnvironment().DATABASE_URL || localDatabaseUrl(name));
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(addressOf("postgres"));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`PostgreSQL won't open (${reason}). Start it, or set DATABASE_URL.`, { cause });
  });
  await client.query(statement).finally(() => client.end());
}

/** A migrated, empty database on the server that DATABASE_URL names, or a copy of `template`. */
export async function createThrowawayDatabase(template?: string): Promise<ThrowawayDatabase> {
  const name = `lamella_test_${randomBytes(6).toString("hex")}`;
  await administer(`create database ${name} template ${template ?? "template1"}`);
  const url = addressOf(name);
  const db = openDatabase(url);
  if (!template) await migrateDatabase(db);

  async function drop(): Promise<void> {
    if (!db.$client.ended) await db.$client.end();
    await administer(`drop database ${name} with (force)`);
  }

  return { name, url, pool: db.$client, db, drop };
}

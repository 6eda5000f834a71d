import { userInfo } from "node:os";

import pg from "pg";

const NO_SUCH_DATABASE = "3D000";

export function localDatabaseUrl(name: string): string {
  return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/${name}`;
}

async function runOnce(url: URL, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createIfMissing(url: URL): Promise<void> {
  try {
    await runOnce(url, "select 1");
  } catch (error) {
    if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    await runOnce(new URL(`/postgres${url.search}`, url), `create database ${name}`);
  }
}

export async function ensureDatabase(address: string): Promise<void> {
  try {
    await createIfMissing(new URL(address));
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Its database won't open (${message || code}). Start PostgreSQL 15 or later, or set ` +
        "DATABASE_URL, in the environment or in .env, to an address such as " +
        "postgres://USER:PASSWORD@127.0.0.1:5432/lamella_dev whose user may create databases.",
      { cause },
    );
  }
}

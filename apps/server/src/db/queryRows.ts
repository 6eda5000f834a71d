import { hash } from "node:crypto";

import type { SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type pg from "pg";

import type { Database } from "./database";

const dialect = new PgDialect({ casing: "snake_case" });

export function buildPreparedQuery(query: SQL): pg.QueryConfig {
  const { sql: text, params: values } = dialect.sqlToQuery(query);
  return { name: hash("sha1", text), text, values };
}

/** Runs SQL as a prepared statement, since planning the feed costs as much as running it. */
export async function queryRows<Row extends object>(db: Database, query: SQL): Promise<Row[]> {
  const result = await db.$client.query<Row>(buildPreparedQuery(query));
  return result.rows;
}

/** For a statement that always gives a row, such as an aggregate or an upsert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row.");
  return row;
}

import { hash } from "node:crypto";

import type { SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";

import type { Database } from "./database";

const dialect = new PgDialect({ casing: "snake_case" });

/** Runs SQL as a prepared statement, since planning the feed costs as much as running it. */
export async function queryRows<Row extends object>(db: Database, query: SQL): Promise<Row[]> {
  const { sql: text, params: values } = dialect.sqlToQuery(query);
  const result = await db.$client.query<Row>({ name: hash("sha1", text), text, values });
  return result.rows;
}

/** For a statement that always gives a row, such as an aggregate or an upsert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row.");
  return row;
}

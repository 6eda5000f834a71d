import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Queryable } from "./database";

/**
 * Upserts by primary key, leaving the `keep` columns of a row that exists. The rows travel as one
 * JSON parameter, which is several times faster than a parameter for each value.
 * Returns the primary keys of the rows that already existed.
 */
export async function upsertRows<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: Table["$inferInsert"][],
  keep: (keyof Table["$inferInsert"])[] = [],
): Promise<string[]> {
  const columns = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated)
    .map(([key, column]) => ({ key, name: toSnakeCase(column.name), column }));
  const names = columns.map(({ name }) => name).join();
  const shape = columns.map(({ key, column }) => `"${key}" ${column.getSQLType()}`).join();
  const primary = columns.find(({ column }) => column.primary);
  const changes = columns
    .filter(({ key }) => !keep.some((kept) => kept === key))
    .map(({ name }) => `${name} = excluded.${name}`);
  // Writers that take rows in the same order can't deadlock. `xmax` is 0 for an inserted row.
  const result = await db.execute<{ key: string; existed: boolean }>(sql`
    insert into ${table} (${sql.raw(names)})
    select * from jsonb_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(shape)})
    ${sql.raw(`order by "${primary?.key}" on conflict (${primary?.name})`)}
    do update set ${sql.raw(changes.join())}
    returning ${sql.raw(`${primary?.name}`)}::text as key, xmax <> 0 as existed`);
  return result.rows.filter(({ existed }) => existed).map(({ key }) => key);
}

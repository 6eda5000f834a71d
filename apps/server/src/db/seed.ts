import { getTableName } from "drizzle-orm";
import type { PgInsertValue, PgTable } from "drizzle-orm/pg-core";

import { SEED_TAXONOMY } from "../taxonomy/seedTaxonomy";
import { SEED_SUGGESTIONS } from "../topics/suggestions/seedSuggestions";
import type { Database, Queryable } from "./database";
import { seededRows } from "./schema/bookkeeping";
import { journals, subspecialties } from "./schema/taxonomy";
import { topicSuggestions } from "./schema/topics";

/** Plants each row once in a database's life, so the operator's edits and deletions stand. */
async function plant<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: readonly (PgInsertValue<Table> & { id: string })[],
): Promise<void> {
  const unplanted = await db
    .insert(seededRows)
    .values(rows.map((row) => ({ tableName: getTableName(table), rowId: row.id })))
    .onConflictDoNothing()
    .returning();
  const ids = new Set(unplanted.map((entry) => entry.rowId));
  if (ids.size === 0) return;
  await db
    .insert(table)
    .values(rows.filter((row) => ids.has(row.id)))
    .onConflictDoNothing();
}

export async function seedDatabase(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    await plant(tx, subspecialties, SEED_TAXONOMY.subspecialties);
    await plant(tx, journals, SEED_TAXONOMY.journals);
    await plant(tx, topicSuggestions, SEED_SUGGESTIONS);
  });
}

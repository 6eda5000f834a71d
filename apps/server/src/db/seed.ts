import { getTableName } from "drizzle-orm";
import type { PgInsertValue, PgTable } from "drizzle-orm/pg-core";

import { linkSubspecialties } from "../conferences/linkSubspecialties";
import { SEED_CONFERENCES } from "../conferences/seed/seedConferences";
import { SEED_TAXONOMY } from "../taxonomy/seedTaxonomy";
import { SEED_SUGGESTIONS } from "../topics/suggestions/seedSuggestions";
import type { Database, Queryable } from "./database";
import { seededRows } from "./schema/bookkeeping";
import { conferences } from "./schema/conferences";
import { journals, subspecialties } from "./schema/taxonomy";
import { topicSuggestions } from "./schema/topics";

/**
 * Inserts each row once per database, so the operator's edits and deletions persist.
 * Returns the ids that had not been seeded before.
 */
async function seedRows<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: readonly (PgInsertValue<Table> & { id: string })[],
): Promise<Set<string>> {
  const newEntries = await db
    .insert(seededRows)
    .values(rows.map((row) => ({ tableName: getTableName(table), rowId: row.id })))
    .onConflictDoNothing()
    .returning();
  const ids = new Set(newEntries.map((entry) => entry.rowId));
  if (ids.size === 0) return ids;
  await db
    .insert(table)
    .values(rows.filter((row) => ids.has(row.id)))
    .onConflictDoNothing();
  return ids;
}

export async function seedDatabase(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    await seedRows(tx, subspecialties, SEED_TAXONOMY.subspecialties);
    await seedRows(tx, journals, SEED_TAXONOMY.journals);
    await seedRows(tx, topicSuggestions, SEED_SUGGESTIONS);
    const conferenceIds = await seedRows(tx, conferences, SEED_CONFERENCES);
    await linkSubspecialties(
      tx,
      SEED_CONFERENCES.filter(({ id }) => conferenceIds.has(id)),
    );
  });
}

import type { RecordKind, RecordValue } from "@lamella/contract";
import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { syncRecords } from "../db/schema/sync";
import { Refusal } from "../http/refusal";

function matchLiveRecords(userId: string, kind: RecordKind): SQL | undefined {
  return and(
    eq(syncRecords.userId, userId),
    eq(syncRecords.kind, kind),
    isNotNull(syncRecords.value),
  );
}

export async function countCollections(db: Queryable, userId: string): Promise<number> {
  return db.$count(syncRecords, matchLiveRecords(userId, "collection"));
}

/** Throws `not_found` unless `userId` owns a collection with this id. */
export async function requireCollection(
  db: Queryable,
  userId: string,
  collectionId: string,
): Promise<RecordValue<"collection">> {
  const [row] = await db
    .select({ value: syncRecords.value })
    .from(syncRecords)
    .where(and(matchLiveRecords(userId, "collection"), eq(syncRecords.key, collectionId)));
  if (!row) throw new Refusal("not_found", "That collection isn't in your library.");
  return row.value as RecordValue<"collection">;
}

/** A subquery of `(pmid, added_at)`: one collection's papers, or all saved papers without `collectionId`. */
export function selectLibraryPapers(userId: string, collectionId?: string): SQL {
  if (!collectionId) {
    return sql`(
      select key::integer as pmid, value ->> 'savedAt' as added_at
      from sync_records where ${matchLiveRecords(userId, "saved")})`;
  }
  // A paper needs both its `saved` and its `membership` record. Grouping stays linear, whereas a
  // join turns quadratic when the planner underestimates the account's row count.
  return sql`(
    select split_part(key, ':', -1)::integer as pmid, max(value ->> 'addedAt') as added_at
    from sync_records
    where user_id = ${userId} and value is not null
      and (kind = 'saved' or (kind = 'membership' and starts_with(key, ${collectionId})))
    group by pmid having count(*) = 2)`;
}

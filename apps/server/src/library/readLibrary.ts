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
  return sql`(
    select saved.key::integer as pmid, membership.value ->> 'addedAt' as added_at
    from sync_records membership
    join sync_records saved on saved.user_id = membership.user_id and saved.kind = 'saved'
      and saved.key = split_part(membership.key, ':', 2) and saved.value is not null
    where membership.user_id = ${userId} and membership.kind = 'membership'
      and starts_with(membership.key, ${collectionId}) and membership.value is not null)`;
}

import type { RecordChange, SyncedRecord } from "@lamella/contract";
import { and, eq, gt, max, sql } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { syncRecords } from "../db/schema/sync";

export type RecordState = RecordChange & { editId: string; editedAt: Date };
export type StoredRecord = RecordState & { version: number };

const { kind, key, value, editId, editedAt, version } = syncRecords;

export async function readRecords(
  db: Queryable,
  userId: string,
  references: Pick<RecordChange, "kind" | "key">[],
): Promise<StoredRecord[]> {
  if (references.length === 0) return [];
  const kinds = sql.param(references.map((reference) => reference.kind));
  const keys = sql.param(references.map((reference) => reference.key));
  const rows = await db
    .select({ kind, key, value, editId, editedAt, version })
    .from(syncRecords)
    .where(
      and(
        eq(syncRecords.userId, userId),
        sql`(${kind}, ${key}) in (select * from unnest(${kinds}::text[], ${keys}::text[]))`,
      ),
    );
  return rows as StoredRecord[];
}

export function listRecordsAfter(
  db: Queryable,
  userId: string,
  cursor: number,
  limit: number,
): Promise<SyncedRecord[]> {
  return db
    .select({ kind, key, value, editId, version })
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), gt(version, cursor)))
    .orderBy(version)
    .limit(limit);
}

/** Starts at the clock, so that versions pass every device's cursor even after a backup is restored. */
async function getNextVersion(tx: Queryable, userId: string, now: Date): Promise<number> {
  const { latest } = await tx
    .select({ latest: max(version) })
    .from(syncRecords)
    .where(eq(syncRecords.userId, userId))
    .then(onlyRow);
  return Math.max((latest ?? 0) + 1, now.getTime());
}

/** Call under `lockUser`, which makes an account's versions commit in rising order. */
export async function writeRecords(
  tx: Queryable,
  userId: string,
  records: RecordState[],
  now: Date,
): Promise<void> {
  if (records.length === 0) return;
  const firstVersion = await getNextVersion(tx, userId, now);
  await tx
    .insert(syncRecords)
    .values(records.map((record, index) => ({ ...record, userId, version: firstVersion + index })))
    .onConflictDoUpdate({
      target: [syncRecords.userId, kind, key],
      set: {
        value: sql`excluded.value`,
        editId: sql`excluded.edit_id`,
        editedAt: sql`excluded.edited_at`,
        version: sql`excluded.version`,
      },
    });
}

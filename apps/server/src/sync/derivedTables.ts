import { DEFAULT_DIGEST_SCHEDULE, type RecordChange, type RecordKind } from "@lamella/contract";
import { and, eq, inArray } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { favoriteJournals, hiddenPapers } from "../db/schema/interests";
import { shares } from "../db/schema/shares";

type KeyHandler = (tx: Queryable, userId: string, keys: string[]) => Promise<unknown>;

/** The feed query reads hides and favorites from narrow tables, with index-only scans. */
const ON_WRITE: Partial<Record<RecordKind, KeyHandler>> = {
  hidden: (tx, userId, pmids) =>
    tx
      .insert(hiddenPapers)
      .values(pmids.map((pmid) => ({ userId, pmid })))
      .onConflictDoNothing(),
  favoriteJournal: (tx, userId, ids) =>
    tx
      .insert(favoriteJournals)
      .values(ids.map((journalId) => ({ userId, journalId })))
      .onConflictDoNothing(),
};

const ON_DELETE: Partial<Record<RecordKind, KeyHandler>> = {
  hidden: (tx, userId, pmids) =>
    tx
      .delete(hiddenPapers)
      .where(and(eq(hiddenPapers.userId, userId), inArray(hiddenPapers.pmid, pmids))),
  favoriteJournal: (tx, userId, ids) =>
    tx
      .delete(favoriteJournals)
      .where(and(eq(favoriteJournals.userId, userId), inArray(favoriteJournals.journalId, ids))),
  collection: (tx, userId, ids) =>
    tx.delete(shares).where(and(eq(shares.userId, userId), inArray(shares.collectionId, ids))),
};

/** Updates the tables that depend on `records`, which holds each record at most once. */
export async function updateDerivedTables(
  tx: Queryable,
  userId: string,
  records: RecordChange[],
): Promise<void> {
  const keysByHandler = new Map<KeyHandler, string[]>();
  for (const { kind, key, value } of records) {
    const handler = value ? ON_WRITE[kind] : ON_DELETE[kind];
    if (handler) keysByHandler.set(handler, [...(keysByHandler.get(handler) ?? []), key]);
  }
  for (const [handler, keys] of keysByHandler) await handler(tx, userId, keys);

  const scheduleRecord = records.find((record) => record.kind === "digestSchedule");
  if (scheduleRecord) {
    const { day, hour } = scheduleRecord.value ?? DEFAULT_DIGEST_SCHEDULE;
    await tx.update(users).set({ digestDay: day, digestHour: hour }).where(eq(users.id, userId));
  }
}

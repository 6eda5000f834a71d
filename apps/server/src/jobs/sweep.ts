import { DAY_MS } from "@lamella/contract";
import { and, eq, inArray, lte, notExists } from "drizzle-orm";

import { sweepAssistant } from "../assistant/sweepAssistant";
import { SESSION_IDLE_LIMIT_MS } from "../auth/sessions";
import type { Queryable } from "../db/database";
import { sessions, signInCodes } from "../db/schema/accounts";
import { rateCounters } from "../db/schema/bookkeeping";
import { passkeyChallenges } from "../db/schema/passkeys";
import { processedEdits } from "../db/schema/sync";
import { searches, topics } from "../db/schema/topics";
import type { Services } from "../services";
import { shiftMoment } from "../time";
import { removeJobs } from "./queue";

/** An edit that is replayed even later still loses to every newer edit, by its timestamp. */
const PROCESSED_EDIT_RETENTION_MS = 180 * DAY_MS;

/**
 * Deletes the searches that no topic references, with their matches and queued jobs.
 * With `searchIds`, only those searches are checked.
 */
export async function deleteUntrackedSearches(tx: Queryable, searchIds?: number[]): Promise<void> {
  const isUntracked = notExists(tx.select().from(topics).where(eq(topics.searchId, searches.id)));
  // Locking first makes the delete see a topic that a concurrent transaction is inserting.
  const lockedRows = await tx
    .select({ id: searches.id })
    .from(searches)
    .where(and(isUntracked, searchIds && inArray(searches.id, searchIds)))
    .orderBy(searches.id)
    .for("update");
  const lockedIds = lockedRows.map(({ id }) => id);
  const payloads = await tx
    .delete(searches)
    .where(and(inArray(searches.id, lockedIds), isUntracked))
    .returning({ searchId: searches.id });
  await removeJobs(tx, "runSearch", payloads);
}

/** Deletes what has lapsed, and the searches that nobody tracks. */
export async function sweep(services: Services): Promise<void> {
  const { db, now } = services;
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now()));
  await db.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now()));
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now()));
  await db
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, shiftMoment(now(), -SESSION_IDLE_LIMIT_MS)));
  await db
    .delete(processedEdits)
    .where(lte(processedEdits.processedAt, shiftMoment(now(), -PROCESSED_EDIT_RETENTION_MS)));
  await db.transaction(deleteUntrackedSearches);
  await sweepAssistant(services);
}

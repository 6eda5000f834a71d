import { DAY_MS } from "@lamella/contract";
import { eq, lte, notExists } from "drizzle-orm";

import { sweepAssistant } from "../assistant/sweepAssistant";
import { SESSION_IDLE_LIMIT_MS } from "../auth/sessions";
import { sessions, signInCodes } from "../db/schema/accounts";
import { rateCounters } from "../db/schema/bookkeeping";
import { processedEdits } from "../db/schema/sync";
import { searches, topics } from "../db/schema/topics";
import type { Services } from "../services";
import { shiftMoment } from "../time";

/** An edit that is replayed even later still loses to every newer edit, by its timestamp. */
const PROCESSED_EDIT_RETENTION_MS = 180 * DAY_MS;

/** Deletes what has lapsed, and the searches that nobody tracks. */
export async function sweep(services: Services): Promise<void> {
  const { db, now } = services;
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now()));
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now()));
  await db
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, shiftMoment(now(), -SESSION_IDLE_LIMIT_MS)));
  await db
    .delete(processedEdits)
    .where(lte(processedEdits.processedAt, shiftMoment(now(), -PROCESSED_EDIT_RETENTION_MS)));
  await db
    .delete(searches)
    .where(notExists(db.select().from(topics).where(eq(topics.searchId, searches.id))));
  await sweepAssistant(services);
}

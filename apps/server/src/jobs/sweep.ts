import { eq, lte, notExists } from "drizzle-orm";

import { SESSION_IDLE_LIMIT_MS } from "../auth/sessions";
import { sessions, signInCodes } from "../db/schema/accounts";
import { rateCounters } from "../db/schema/bookkeeping";
import { searches, topics } from "../db/schema/topics";
import type { Services } from "../services";
import { shiftMoment } from "../time";

/** Deletes what has lapsed, and the searches that nobody tracks. */
export async function sweep({ db, now }: Services): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now()));
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now()));
  await db
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, shiftMoment(now(), -SESSION_IDLE_LIMIT_MS)));
  await db
    .delete(searches)
    .where(notExists(db.select().from(topics).where(eq(topics.searchId, searches.id))));
}

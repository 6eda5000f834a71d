import type { User } from "@lamella/contract";
import { eq } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { profiles, publications } from "../db/schema/profiles";
import { Refusal } from "../http/refusal";
import { PRIORITY, queueJobs } from "../jobs/queue";
import { type RateLimit, spendAllowance } from "../limits/rateLimit";
import { ORCID_FAULT_MESSAGES, OrcidError } from "../orcid/errors";
import type { Services } from "../services";
import { HOUR_MS, shiftMoment } from "../time";
import { RETRY_INTERVAL_MS } from "./profileSchedule";

/** All users share one ORCID quota. */
const ORCID_LINKS: RateLimit = {
  name: "ORCID links by a user",
  allowed: 30,
  windowMs: HOUR_MS,
  complaint: "That is a lot of ORCID iDs in a short time.",
};

/**
 * Returns the iD to store: `orcidId`, or the one it was merged into. Refuses an unreadable record.
 * During an outage it accepts `orcidId`, and the sync reports any fault later.
 */
export async function resolveOrcidId(
  services: Services,
  user: User,
  orcidId: string,
): Promise<string> {
  if (orcidId === user.orcidId) return orcidId;
  await spendAllowance(services, ORCID_LINKS, user.id);
  try {
    return (await services.orcid.fetchPerson(orcidId, "interactive")).orcid;
  } catch (error) {
    if (!(error instanceof OrcidError)) throw error;
    if (error.fault === "unavailable") return orcidId;
    throw new Refusal("invalid_input", ORCID_FAULT_MESSAGES[error.fault], { field: "orcidId" });
  }
}

/** Deletes the previous iD's rows and queues a sync of the new iD, if any. Needs the user's lock. */
export async function replaceProfile(
  tx: Queryable,
  { id: userId, orcidId }: Pick<User, "id" | "orcidId">,
  now: Date,
): Promise<void> {
  await tx.delete(publications).where(eq(publications.userId, userId));
  await tx.delete(profiles).where(eq(profiles.userId, userId));
  if (!orcidId) return;
  await tx.insert(profiles).values({ userId, dueAt: shiftMoment(now, RETRY_INTERVAL_MS) });
  await queueJobs(tx, "syncProfile", [{ userId }], PRIORITY.someoneWaits);
}

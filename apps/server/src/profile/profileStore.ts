import type { OrcidFault } from "@lamella/contract";
import { and, eq } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { profiles, publications } from "../db/schema/profiles";
import type { OrcidPerson } from "../orcid/orcidClient";
import { splitIntoBatches } from "../outside/splitIntoBatches";
import type { Services } from "../services";
import { shiftMoment } from "../time";
import type { PublicationRow } from "./buildPublications";
import { RETRY_INTERVAL_MS, SYNC_INTERVAL_MS } from "./profileSchedule";

/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1_000;

/** The link as it was when a sync began. */
export interface OrcidLink {
  userId: string;
  orcidId: string;
}

export interface FetchedProfile {
  person: OrcidPerson;
  rows: PublicationRow[];
  /** False if PubMed failed, so that some PMIDs or papers may be missing. */
  isComplete: boolean;
}

/** Locks the user's row. Returns false if the iD was unlinked or replaced, or the user deleted. */
async function lockLink(tx: Queryable, { userId, orcidId }: OrcidLink): Promise<boolean> {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.orcidId, orcidId)))
    .for("no key update");
  return rows.length > 0;
}

/** Replaces every row, because a group's put-code changes with its preferred source. */
export async function saveProfile(
  { db, now }: Services,
  link: OrcidLink,
  { person, rows, isComplete }: FetchedProfile,
): Promise<void> {
  const { userId } = link;
  const dueAt = shiftMoment(now(), isComplete ? SYNC_INTERVAL_MS : RETRY_INTERVAL_MS);
  await db.transaction(async (tx) => {
    if (!(await lockLink(tx, link))) return;
    if (person.orcid !== link.orcidId) {
      await tx.update(users).set({ orcidId: person.orcid }).where(eq(users.id, userId));
    }
    await tx.delete(publications).where(eq(publications.userId, userId));
    for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
      await tx.insert(publications).values(batch.map((row) => ({ ...row, userId })));
    }
    await tx
      .update(profiles)
      .set({ name: person.name, syncedAt: now(), fault: null, dueAt })
      .where(eq(profiles.userId, userId));
  });
}

/** Keeps the publications of the last successful sync. */
export async function saveFault(
  { db, now }: Services,
  link: OrcidLink,
  fault: OrcidFault,
): Promise<void> {
  const dueAt = shiftMoment(now(), fault === "unavailable" ? RETRY_INTERVAL_MS : SYNC_INTERVAL_MS);
  await db.transaction(async (tx) => {
    if (!(await lockLink(tx, link))) return;
    await tx.update(profiles).set({ fault, dueAt }).where(eq(profiles.userId, link.userId));
  });
}

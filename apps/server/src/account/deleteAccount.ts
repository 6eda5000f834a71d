import type { User } from "@lamella/contract";
import { eq } from "drizzle-orm";

import { signInCodes, users } from "../db/schema/accounts";
import { topics } from "../db/schema/topics";
import { removeJobs } from "../jobs/queue";
import { deleteUntrackedSearches } from "../jobs/sweep";
import { deleteRateCounters } from "../limits/rateLimit";
import type { Services } from "../services";

export async function deleteAccount({ db }: Services, user: User): Promise<void> {
  await db.transaction(async (tx) => {
    const userTopics = await tx.select().from(topics).where(eq(topics.userId, user.id));
    // Cascades to every table with `ownedByUser`, including sessions and shares.
    await tx.delete(users).where(eq(users.id, user.id));
    await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await deleteRateCounters(tx, user.id);
    await deleteRateCounters(tx, user.email);
    await removeJobs(tx, "syncProfile", [{ userId: user.id }]);
    await deleteUntrackedSearches(
      tx,
      userTopics.map((topic) => topic.searchId),
    );
  });
}

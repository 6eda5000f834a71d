import { type Follow, MAX_FOLLOWS } from "@lamella/contract";
import { and, eq, ne } from "drizzle-orm";

import { lockUser } from "../account/users";
import type { Database } from "../db/database";
import { follows, researchers } from "../db/schema/interests";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { requestResearcherSync } from "./researcherSchedule";

export function listFollows(db: Database, userId: string): Promise<Follow[]> {
  return db
    .select({
      orcid: follows.researcherOrcid,
      name: follows.researcherName,
      institutions: researchers.institutions,
      syncStatus: researchers.syncStatus,
    })
    .from(follows)
    .innerJoin(researchers, eq(researchers.orcid, follows.researcherOrcid))
    .where(eq(follows.userId, userId))
    .orderBy(follows.researcherName, follows.researcherOrcid);
}

/** Idempotent. `name` is shown to this follower only, so following needs no call to ORCID. */
export async function followResearcher(
  services: Services,
  userId: string,
  { orcid, name }: Pick<Follow, "orcid" | "name">,
): Promise<Follow> {
  const researcher = await requestResearcherSync(services, userId, orcid);
  await services.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const otherFollowCount = await tx.$count(
      follows,
      and(eq(follows.userId, userId), ne(follows.researcherOrcid, orcid)),
    );
    if (otherFollowCount >= MAX_FOLLOWS) {
      const message = `You can follow up to ${MAX_FOLLOWS} researchers. Unfollow someone first.`;
      throw new Refusal("invalid_input", message);
    }
    await tx
      .insert(follows)
      .values({ userId, researcherOrcid: orcid, researcherName: name, createdAt: services.now() })
      .onConflictDoUpdate({
        target: [follows.userId, follows.researcherOrcid],
        set: { researcherName: name },
      });
  });
  return { ...researcher, name };
}

export async function unfollowResearcher(
  db: Database,
  userId: string,
  orcid: string,
): Promise<void> {
  await db
    .delete(follows)
    .where(and(eq(follows.userId, userId), eq(follows.researcherOrcid, orcid)));
}

import type { TopicDraft, User } from "@lamella/contract";
import { and, eq, type SQL } from "drizzle-orm";

import { lockUser } from "../account/users";
import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { topics } from "../db/schema/topics";
import { Refusal } from "../http/refusal";
import { requireRoomInPlan } from "../limits/planLimit";
import type { Services } from "../services";
import { requireSubspecialties } from "../taxonomy/taxonomyStore";
import { startSearch } from "./searchSchedule";

export function topicNotFound(): Refusal {
  return new Refusal("not_found", "That topic no longer exists.");
}

function ownTopic(user: User, id: string): SQL | undefined {
  return and(eq(topics.id, id), eq(topics.userId, user.id));
}

async function checkSubspecialty(
  tx: Queryable,
  { subspecialtyId }: Partial<TopicDraft>,
): Promise<void> {
  if (subspecialtyId) await requireSubspecialties(tx, [subspecialtyId], "subspecialtyId");
}

export function createTopic({ db, now }: Services, user: User, draft: TopicDraft): Promise<string> {
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    requireRoomInPlan(user, "topics", await tx.$count(topics, eq(topics.userId, user.id)));
    await checkSubspecialty(tx, draft);
    const searchId = await startSearch(tx, draft.query, now());
    const rows = await tx
      .insert(topics)
      .values({ ...draft, userId: user.id, searchId })
      .returning();
    return onlyRow(rows).id;
  });
}

export function updateTopic(
  { db, now }: Services,
  user: User,
  id: string,
  changes: Partial<TopicDraft>,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [topic] = await tx.select().from(topics).where(ownTopic(user, id)).for("update");
    if (!topic) throw topicNotFound();
    await checkSubspecialty(tx, changes);
    const searchId = await startSearch(tx, changes.query ?? topic.query, now());
    await tx
      .update(topics)
      .set({ ...changes, searchId })
      .where(ownTopic(user, id));
  });
}

export async function deleteTopic({ db }: Services, user: User, id: string): Promise<void> {
  const [deleted] = await db.delete(topics).where(ownTopic(user, id)).returning();
  if (!deleted) throw topicNotFound();
}

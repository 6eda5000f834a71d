import type { TopicChanges, TopicDraft, User } from "@lamella/contract";
import { and, eq, sql, type SQL } from "drizzle-orm";

import { lockUser } from "../account/users";
import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { topics } from "../db/schema/topics";
import { Refusal } from "../http/refusal";
import { requirePlanCapacity } from "../limits/planLimit";
import { PubmedUnavailableError } from "../pubmed/errors";
import type { Services } from "../services";
import { requireSubspecialties } from "../taxonomy/taxonomyStore";
import { refuseTooBroad } from "./query/breadth";
import { refuseBrokenQuery } from "./query/checkSyntax";
import { startSearch } from "./searchSchedule";

export function topicNotFound(): Refusal {
  return new Refusal("not_found", "That topic no longer exists.");
}

function ownTopic(user: User, id: string): SQL | undefined {
  return and(eq(topics.id, id), eq(topics.userId, user.id));
}

async function checkFields(
  services: Services,
  { query, subspecialtyId }: TopicChanges,
): Promise<void> {
  if (subspecialtyId) await requireSubspecialties(services.db, [subspecialtyId], "subspecialtyId");
  if (!query) return;
  refuseBrokenQuery(query);
  await refuseTooBroad(services, query, "interactive").catch((error) => {
    // An outage doesn't stop a save: the first run checks again.
    if (!(error instanceof PubmedUnavailableError)) throw error;
  });
}

async function requireRoom(db: Queryable, user: User): Promise<void> {
  requirePlanCapacity(user, "topics", await db.$count(topics, eq(topics.userId, user.id)));
}

/** Matrix columns and feed reasons identify a topic by `name` alone. Requires the user's row lock. */
async function requireUniqueName(tx: Queryable, user: User, name: string): Promise<void> {
  const duplicateCount = await tx.$count(
    topics,
    and(eq(topics.userId, user.id), sql`lower(${topics.name}) = lower(${name})`),
  );
  if (duplicateCount === 0) return;
  throw new Refusal("invalid_input", "You already have a topic with this name.", { field: "name" });
}

export async function createTopic(
  services: Services,
  user: User,
  draft: TopicDraft,
): Promise<string> {
  // Once here to spare PubMed a call, and again under the lock, where it is certain.
  await requireRoom(services.db, user);
  await checkFields(services, draft);
  return services.db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    await requireRoom(tx, user);
    await requireUniqueName(tx, user, draft.name);
    const searchId = await startSearch(tx, draft.query, services.now());
    const rows = await tx
      .insert(topics)
      .values({ ...draft, userId: user.id, searchId })
      .returning();
    return onlyRow(rows).id;
  });
}

export async function updateTopic(
  services: Services,
  user: User,
  id: string,
  { status, ...fields }: TopicChanges,
): Promise<void> {
  const [topic] = await services.db.select().from(topics).where(ownTopic(user, id));
  if (!topic) throw topicNotFound();
  const { query = topic.query, name = topic.name, subspecialtyId } = fields;
  const isNewQuery = query !== topic.query;
  const isNewName = name.toLowerCase() !== topic.name.toLowerCase();
  await checkFields(services, { subspecialtyId, ...(isNewQuery && { query }) });

  // Writing a new query is asking for its papers, so it also ends a pause.
  const starts = isNewQuery || status === "active";
  await services.db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    if (isNewName) await requireUniqueName(tx, user, name);
    const changes = {
      name,
      subspecialtyId,
      ...(starts && {
        query,
        searchId: await startSearch(tx, query, services.now()),
        pausedAt: null,
      }),
      ...(status === "paused" && { pausedAt: sql`coalesce(paused_at, now())` }),
    };
    await tx.update(topics).set(changes).where(ownTopic(user, id));
  });
}

export async function deleteTopic({ db }: Services, user: User, id: string): Promise<void> {
  const [deleted] = await db.delete(topics).where(ownTopic(user, id)).returning();
  if (!deleted) throw topicNotFound();
}

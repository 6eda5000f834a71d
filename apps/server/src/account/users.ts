import type { User, UserChanges } from "@lamella/contract";
import { eq } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { users } from "../db/schema/accounts";
import { Refusal } from "../http/refusal";
import { replaceProfile, resolveOrcidId } from "../profile/orcidLink";
import type { Services } from "../services";
import { requireSubspecialties } from "../taxonomy/taxonomyStore";

export function toUser(row: typeof users.$inferSelect, now: Date): User {
  const hasLapsed = row.planExpiresAt !== null && row.planExpiresAt <= now;
  return {
    ...row,
    plan: hasLapsed ? "free" : row.plan,
    planExpiresAt: row.planExpiresAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function findOrCreateUser({ db, now }: Services, email: string): Promise<User> {
  const rows = await db
    .insert(users)
    .values({ email, createdAt: now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return toUser(onlyRow(rows), now());
}

export async function updateUser(
  services: Services,
  user: User,
  changes: UserChanges,
): Promise<User> {
  const { db, now } = services;
  if (Object.keys(changes).length === 0) return user;
  const subspecialties = changes.subspecialties && [...new Set(changes.subspecialties)];
  await requireSubspecialties(db, subspecialties ?? [], "subspecialties");
  const orcidId = changes.orcidId && (await resolveOrcidId(services, user, changes.orcidId));

  return db.transaction(async (tx) => {
    const isUser = eq(users.id, user.id);
    const [previous] = await tx.select().from(users).where(isUser).for("no key update");
    // The account can be deleted while ORCID is answering.
    if (!previous) throw new Refusal("not_found", "This account no longer exists.");
    const updated = await tx
      .update(users)
      .set({ ...changes, orcidId, subspecialties, onboarded: subspecialties && true })
      .where(isUser)
      .returning()
      .then(onlyRow);
    if (updated.orcidId !== previous.orcidId) await replaceProfile(tx, updated, now());
    return toUser(updated, now());
  });
}

/** Makes one user's transactions take turns, so that counts against a limit stay true. */
export async function lockUser(tx: Queryable, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
}

import type { User, UserChanges } from "@lamella/contract";
import { eq } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { users } from "../db/schema/accounts";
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
  { db, now }: Services,
  user: User,
  changes: UserChanges,
): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
  const subspecialties = changes.subspecialties && [...new Set(changes.subspecialties)];
  await requireSubspecialties(db, subspecialties ?? [], "subspecialties");
  const rows = await db
    .update(users)
    .set({ ...changes, subspecialties, onboarded: subspecialties && true })
    .where(eq(users.id, user.id))
    .returning();
  return toUser(onlyRow(rows), now());
}

/** Makes one user's transactions take turns, so that counts against a limit stay true. */
export async function lockUser(tx: Queryable, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
}

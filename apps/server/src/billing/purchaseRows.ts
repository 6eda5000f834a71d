import { and, eq, max, type SQL, sql } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { users } from "../db/schema/accounts";
import { purchases } from "../db/schema/billing";

export type Purchase = typeof purchases.$inferSelect;
export type PurchaseKey = Pick<Purchase, "store" | "environment" | "purchaseId">;

export function matchPurchase({ store, environment, purchaseId }: PurchaseKey): SQL | undefined {
  return and(
    eq(purchases.store, store),
    eq(purchases.environment, environment),
    eq(purchases.purchaseId, purchaseId),
  );
}

/** Locks `key`, whether or not its row exists yet, and reads the row. Call before `lockUser`. */
export async function lockPurchase(tx: Queryable, key: PurchaseKey): Promise<Purchase | undefined> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext(${key.store}), hashtext(${key.purchaseId}))`,
  );
  const [purchase] = await tx.select().from(purchases).where(matchPurchase(key));
  return purchase;
}

export async function upsertPurchase(tx: Queryable, purchase: Purchase): Promise<void> {
  await tx
    .insert(purchases)
    .values(purchase)
    .onConflictDoUpdate({
      target: [purchases.store, purchases.environment, purchases.purchaseId],
      set: purchase,
    });
}

/** Sets the plan from the longest entitlement among the user's purchases. Call under `lockUser`. */
export async function updatePlan(tx: Queryable, userId: string): Promise<void> {
  const { planExpiresAt } = await tx
    .select({ planExpiresAt: max(purchases.entitledUntil) })
    .from(purchases)
    .where(eq(purchases.userId, userId))
    .then(onlyRow);
  await tx
    .update(users)
    .set({ plan: planExpiresAt ? "premium" : "free", planExpiresAt })
    .where(eq(users.id, userId));
}

import { eq } from "drizzle-orm";
import { z } from "zod";

import { lockUser } from "../account/users";
import type { Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import type { Services } from "../services";
import { getEntitlementEnd, getNextCheckTime } from "./entitlement";
import { lockPurchase, type Purchase, updatePlan, upsertPurchase } from "./purchaseRows";
import type { Subscription } from "./storeClient";

const REPLACED_COLUMNS = {
  replaced: true,
  state: "inactive",
  entitledUntil: null,
  needsAcknowledgement: false,
  nextCheckAt: null,
} satisfies Partial<Purchase>;

/** Undefined if the purchase has no binding, or its account was deleted. */
async function findBoundUserId(tx: Queryable, accountId?: string): Promise<string | undefined> {
  const userId = z.uuid().safeParse(accountId).data;
  if (!userId) return undefined;
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId));
  return user?.id;
}

/**
 * Stores `subscription` and updates every plan that it affects. Its owner is the account it is
 * bound to, else its current owner, else `claimantId`.
 */
export function saveSubscription(
  { db, now }: Services,
  subscription: Subscription,
  claimantId: string,
): Promise<Purchase> {
  const { accountId, linkedPurchaseId, ...columns } = subscription;
  return db.transaction(async (tx) => {
    const stored = await lockPurchase(tx, subscription);
    const linked = linkedPurchaseId
      ? await lockPurchase(tx, { ...subscription, purchaseId: linkedPurchaseId })
      : undefined;
    const ownerId = (await findBoundUserId(tx, accountId)) ?? stored?.userId ?? claimantId;
    // Sorted, so that concurrent transactions can't deadlock.
    const affectedUserIds = [...new Set([ownerId, stored?.userId, linked?.userId])]
      .filter((userId) => userId !== undefined)
      .sort();
    for (const userId of affectedUserIds) await lockUser(tx, userId);

    const purchase: Purchase = {
      ...columns,
      userId: ownerId,
      replaced: false,
      entitledUntil: getEntitlementEnd(subscription, now()),
      nextCheckAt: getNextCheckTime(subscription, now()),
      ...(stored?.replaced && REPLACED_COLUMNS),
    };
    await upsertPurchase(tx, purchase);
    if (linkedPurchaseId) {
      // Stored even if it was never presented, so that a second account can't claim it later.
      const predecessor = linked ?? { ...purchase, purchaseId: linkedPurchaseId };
      await upsertPurchase(tx, { ...predecessor, ...REPLACED_COLUMNS });
    }
    for (const userId of affectedUserIds) await updatePlan(tx, userId);
    return purchase;
  });
}

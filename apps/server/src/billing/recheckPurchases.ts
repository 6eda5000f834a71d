import { lte } from "drizzle-orm";

import { lockUser } from "../account/users";
import { withAdvisoryLock } from "../db/advisoryLock";
import { purchases } from "../db/schema/billing";
import { CallFailure } from "../outside/callFailure";
import type { Services } from "../services";
import { shiftMoment } from "../time";
import { acknowledgePurchase } from "./acknowledgePurchase";
import {
  getEntitlementEnd,
  getNextCheckTime,
  getRejectionReason,
  RETRY_INTERVAL_MS,
} from "./entitlement";
import {
  lockPurchase,
  type Purchase,
  type PurchaseKey,
  updatePlan,
  upsertPurchase,
} from "./purchaseRows";
import { saveSubscription } from "./saveSubscription";

/** The job runs every minute, so this allows 288,000 checks a day. */
const MAX_CHECKS_PER_RUN = 200;
const CONCURRENT_CHECKS = 4;

async function refreshPurchase(services: Services, purchase: Purchase): Promise<void> {
  const client = services.stores[purchase.store];
  if (!client) throw new CallFailure("has no credentials in the settings");
  const subscription = await client.fetchSubscription(purchase.purchaseId);
  if (!subscription) throw new CallFailure("no longer lists a stored purchase");

  const state = getRejectionReason(services.settings, subscription)
    ? "inactive"
    : subscription.state;
  const saved = await saveSubscription(services, { ...subscription, state }, purchase.userId);
  await acknowledgePurchase(services, saved);
}

/** Keeps the store's last answer in force, including the leeway for a renewal that is now due. */
function scheduleRetry({ db, now }: Services, key: PurchaseKey): Promise<void> {
  return db.transaction(async (tx) => {
    const purchase = await lockPurchase(tx, key);
    if (!purchase || purchase.replaced) return;
    await lockUser(tx, purchase.userId);
    const canChange = getNextCheckTime(purchase, now()) !== null;
    await upsertPurchase(tx, {
      ...purchase,
      entitledUntil: getEntitlementEnd(purchase, now()),
      nextCheckAt: canChange ? shiftMoment(now(), RETRY_INTERVAL_MS) : null,
    });
    await updatePlan(tx, purchase.userId);
  });
}

async function recheckPurchase(services: Services, purchase: Purchase): Promise<void> {
  try {
    await refreshPurchase(services, purchase);
  } catch (error) {
    services.log.warn({ err: error, store: purchase.store }, "Could not re-check a purchase");
    await scheduleRetry(services, purchase);
  }
}

/** Picks up renewals, refunds and missed acknowledgements for purchases past their `nextCheckAt`. */
export function recheckPurchases(services: Services): Promise<void> {
  return withAdvisoryLock(services.db, "recheckPurchases", "skip", async () => {
    const duePurchases = await services.db
      .select()
      .from(purchases)
      .where(lte(purchases.nextCheckAt, services.now()))
      .orderBy(purchases.nextCheckAt)
      .limit(MAX_CHECKS_PER_RUN);
    for (let offset = 0; offset < duePurchases.length; offset += CONCURRENT_CHECKS) {
      const batch = duePurchases.slice(offset, offset + CONCURRENT_CHECKS);
      await Promise.all(batch.map((purchase) => recheckPurchase(services, purchase)));
    }
  });
}

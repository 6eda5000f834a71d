import type { PurchaseReceipt, Store, User } from "@lamella/contract";
import { eq } from "drizzle-orm";

import { toUser } from "../account/users";
import { onlyRow } from "../db/queryRows";
import { users } from "../db/schema/accounts";
import { Refusal } from "../http/refusal";
import { CallFailure } from "../outside/callFailure";
import type { Services } from "../services";
import { acknowledgePurchase } from "./acknowledgePurchase";
import { getRejectionReason } from "./entitlement";
import type { Purchase } from "./purchaseRows";
import { saveSubscription } from "./saveSubscription";
import type { Subscription } from "./storeClient";

const STORE_NAMES: Record<Store, string> = { apple: "the App Store", google: "Google Play" };

async function lookUpReceipt(
  { stores, log }: Services,
  { store, receipt }: PurchaseReceipt,
): Promise<Subscription> {
  const client = stores[store];
  const storeName = STORE_NAMES[store];
  if (!client) {
    throw new Refusal(
      "store_unavailable",
      `This server isn't set up for purchases from ${storeName}.`,
    );
  }
  try {
    const purchaseId = client.parsePurchaseId(receipt);
    const subscription = purchaseId && (await client.fetchSubscription(purchaseId));
    if (subscription) return subscription;
  } catch (error) {
    if (!(error instanceof CallFailure)) throw error;
    log.warn({ err: error, store }, "Could not verify a purchase");
    throw new Refusal(
      "store_unavailable",
      `Lamella can't reach ${storeName} to confirm your purchase. Try again in a few minutes.`,
    );
  }
  throw new Refusal("invalid_purchase", `That purchase wasn't found in ${storeName}.`);
}

function requireEntitlement(purchase: Purchase, user: User): void {
  if (purchase.userId !== user.id) {
    throw new Refusal(
      "purchase_in_use",
      "That subscription belongs to another Lamella account. Sign in to that account to use it.",
    );
  }
  if (purchase.state === "pending") {
    throw new Refusal(
      "invalid_purchase",
      "Your payment is still pending. Premium starts once it goes through.",
    );
  }
  if (!purchase.entitledUntil) {
    throw new Refusal("invalid_purchase", "That subscription is no longer active.");
  }
}

/** Sets the plan from the store's record of `receipt`, and returns the updated user. Idempotent. */
export async function verifyPurchase(
  services: Services,
  user: User,
  receipt: PurchaseReceipt,
): Promise<User> {
  const subscription = await lookUpReceipt(services, receipt);
  const rejectionReason = getRejectionReason(services.settings, subscription);
  if (rejectionReason) throw new Refusal("invalid_purchase", rejectionReason);

  const purchase = await saveSubscription(services, subscription, user.id);
  await acknowledgePurchase(services, purchase);
  requireEntitlement(purchase, user);
  const rows = await services.db.select().from(users).where(eq(users.id, user.id));
  return toUser(onlyRow(rows), services.now());
}

import { z } from "zod";

import type { Subscription, SubscriptionState } from "./storeClient";

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

export const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema).min(1),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});
type SubscriptionPurchase = z.infer<typeof subscriptionPurchaseSchema>;

/** Every other state is inactive. A canceled subscription is paid for until its `expiryTime`. */
const STATES = new Map<string, SubscriptionState>([
  ["SUBSCRIPTION_STATE_ACTIVE", "active"],
  ["SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "active"],
  ["SUBSCRIPTION_STATE_CANCELED", "active"],
  ["SUBSCRIPTION_STATE_PENDING", "pending"],
]);

const NEVER_PAID_STATES = [
  "SUBSCRIPTION_STATE_PENDING",
  "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED",
];

export function toSubscription(purchaseId: string, purchase: SubscriptionPurchase): Subscription {
  const { subscriptionState, lineItems } = purchase;
  const state = STATES.get(subscriptionState) ?? "inactive";
  const isAcknowledged = purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
  const wasPaid = !NEVER_PAID_STATES.includes(subscriptionState);
  // A deferred plan change lists both the old and the new product.
  const { productId, expiryTime } = lineItems.reduce((latest, item) =>
    (item.expiryTime ?? 0) > (latest.expiryTime ?? 0) ? item : latest,
  );
  return {
    store: "google",
    environment: purchase.testPurchase ? "sandbox" : "production",
    purchaseId,
    productId,
    state,
    expiresAt: expiryTime ? new Date(expiryTime) : null,
    willRenew: lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
    needsAcknowledgement: state === "active" && !isAcknowledged,
    accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    linkedPurchaseId: wasPaid ? purchase.linkedPurchaseToken : undefined,
  };
}

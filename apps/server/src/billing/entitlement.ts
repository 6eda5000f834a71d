import { DAY_MS } from "@lamella/contract";

import type { Settings } from "../settings";
import { MINUTE_MS, shiftMoment } from "../time";
import type { Subscription } from "./storeClient";

/** Longer than the daily interval, so that a check always falls inside it before the expiry. */
const RENEWAL_WINDOW_MS = 2 * DAY_MS;
/** How long a renewing subscription outlasts its expiry while the store has not reported on it. */
const RENEWAL_LEEWAY_MS = 3 * DAY_MS;
/** Both stores can recover a failed payment for this long after the expiry. */
const RECOVERY_PERIOD_MS = 60 * DAY_MS;
export const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

type SubscriptionStatus = Pick<
  Subscription,
  "state" | "expiresAt" | "willRenew" | "needsAcknowledgement"
>;

/** The user-facing reason why `settings` exclude `subscription`, or null if they accept it. */
export function getRejectionReason(settings: Settings, subscription: Subscription): string | null {
  if (!settings.PREMIUM_PRODUCT_IDS.includes(subscription.productId)) {
    return "That purchase isn't a Lamella Premium subscription.";
  }
  if (subscription.environment === "sandbox" && !settings.ALLOW_SANDBOX_PURCHASES) {
    return "That is a test purchase, and this server doesn't accept those.";
  }
  return null;
}

/** When access ends, or null if the subscription grants none at `now`. */
export function getEntitlementEnd(status: SubscriptionStatus, now: Date): Date | null {
  const { state, expiresAt, willRenew } = status;
  if (state !== "active" || !expiresAt) return null;
  const isRenewalDue = willRenew && expiresAt <= shiftMoment(now, RENEWAL_WINDOW_MS);
  const end = isRenewalDue ? shiftMoment(expiresAt, RENEWAL_LEEWAY_MS) : expiresAt;
  return end > now ? end : null;
}

/** Null once the subscription can no longer change. */
export function getNextCheckTime(status: SubscriptionStatus, now: Date): Date | null {
  const { state, expiresAt, needsAcknowledgement } = status;
  const retryAt = shiftMoment(now, RETRY_INTERVAL_MS);
  const dailyCheckAt = shiftMoment(now, DAY_MS);
  if (state === "pending") return retryAt;
  if (!expiresAt || shiftMoment(expiresAt, RECOVERY_PERIOD_MS) <= now) return null;
  if (!getEntitlementEnd(status, now)) return dailyCheckAt;
  if (needsAcknowledgement || expiresAt <= now) return retryAt;
  return expiresAt < dailyCheckAt ? expiresAt : dailyCheckAt;
}

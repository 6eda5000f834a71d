import { DAY_MS } from "@lamella/contract";
import { shiftMoment } from "@lamella/server/time";

const BILLING_PERIOD_MS = 30 * DAY_MS;

export interface StoreSubscription {
  id: string;
  productId: string;
  /** An active subscription is reported as expired once `expiresAt` has passed, unless it renews. */
  status: "active" | "pending" | "gracePeriod" | "onHold" | "expired" | "refunded";
  expiresAt: Date;
  willRenew: boolean;
  isSandbox: boolean;
  isAcknowledged: boolean;
  accountId?: string;
  linkedPurchaseToken?: string;
  gracePeriodEndsAt?: Date;
}

export interface SubscriptionRegistry {
  addSubscription(id: string, fields?: Partial<StoreSubscription>): StoreSubscription;
  findSubscription(id: string): StoreSubscription | undefined;
  updateSubscription(id: string, changes: Partial<StoreSubscription>): void;
  renewSubscription(id: string): void;
  refundSubscription(id: string): void;
}

export function createSubscriptionRegistry(now: () => Date): SubscriptionRegistry {
  const subscriptions = new Map<string, StoreSubscription>();

  function getSubscription(id: string): StoreSubscription {
    const subscription = subscriptions.get(id);
    if (!subscription) throw new Error(`No subscription has the id ${id}.`);
    return subscription;
  }

  function updateSubscription(id: string, changes: Partial<StoreSubscription>): void {
    subscriptions.set(id, { ...getSubscription(id), ...changes });
  }

  return {
    updateSubscription,
    addSubscription(id, fields) {
      subscriptions.set(id, {
        id,
        productId: "lamella.premium.monthly",
        status: "active",
        expiresAt: shiftMoment(now(), BILLING_PERIOD_MS),
        willRenew: true,
        isSandbox: false,
        isAcknowledged: false,
        ...fields,
      });
      return getSubscription(id);
    },
    findSubscription(id) {
      const subscription = subscriptions.get(id);
      if (subscription?.status !== "active" || subscription.willRenew) return subscription;
      return subscription.expiresAt <= now()
        ? { ...subscription, status: "expired" }
        : subscription;
    },
    renewSubscription(id) {
      const expiresAt = shiftMoment(getSubscription(id).expiresAt, BILLING_PERIOD_MS);
      updateSubscription(id, { status: "active", expiresAt, gracePeriodEndsAt: undefined });
    },
    refundSubscription: (id) => updateSubscription(id, { status: "refunded", willRenew: false }),
  };
}

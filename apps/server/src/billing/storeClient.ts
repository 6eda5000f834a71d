import type { Store } from "@lamella/contract";

export const STORE_ENVIRONMENTS = ["production", "sandbox"] as const;
export type StoreEnvironment = (typeof STORE_ENVIRONMENTS)[number];

/** `pending` awaits its first payment. `inactive` is expired, refunded, paused or on hold. */
export const SUBSCRIPTION_STATES = ["active", "pending", "inactive"] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

/** A store's current record of one subscription. */
export interface Subscription {
  store: Store;
  environment: StoreEnvironment;
  purchaseId: string;
  productId: string;
  state: SubscriptionState;
  expiresAt: Date | null;
  willRenew: boolean;
  needsAcknowledgement: boolean;
  /** The user id that the app passed to the store at purchase. */
  accountId?: string;
  /** The earlier purchase that this one replaces. */
  linkedPurchaseId?: string;
}

/** The asynchronous methods throw a `CallFailure` when the store gives no usable response. */
export interface StoreClient {
  /** Extracts the id to look up, which proves nothing by itself. Null for a malformed `receipt`. */
  parsePurchaseId(receipt: string): string | null;
  /** Null if the store has no such purchase. */
  fetchSubscription(purchaseId: string): Promise<Subscription | null>;
  /** Only Google Play requires acknowledgement. */
  acknowledgePurchase?(subscription: Subscription): Promise<void>;
}

export interface StoreClientOptions {
  /** The iOS bundle id and Android package name. */
  appId: string;
  now: () => Date;
  /** For one request, up to the last byte of the response. */
  timeoutMs: number;
}

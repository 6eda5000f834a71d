import type { KeyObject } from "node:crypto";

import { SignJWT } from "jose";

import { failureOfStatus } from "../outside/callFailure";
import { MINUTE_MS, shiftMoment } from "../time";
import {
  type LastTransaction,
  receiptSchema,
  statusResponseSchema,
  unknownTransactionSchema,
} from "./appStoreSchemas";
import type {
  StoreClient,
  StoreClientOptions,
  StoreEnvironment,
  Subscription,
} from "./storeClient";
import { parseStoreReply, sendStoreRequest, type StoreReply } from "./storeRequest";

interface AppStoreOptions extends StoreClientOptions {
  apiUrls: Record<StoreEnvironment, string>;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const TOKEN_LIFETIME_MS = 5 * MINUTE_MS;
const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;

function toSubscription(entry: LastTransaction, environment: StoreEnvironment): Subscription {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = entry;
  const isInGracePeriod = status === STATUS_GRACE_PERIOD;
  const isRevoked = transaction.revocationDate !== undefined || transaction.isUpgraded;
  const gracePeriodEnd = isInGracePeriod ? renewal.gracePeriodExpiresDate : undefined;
  return {
    store: "apple",
    environment,
    purchaseId: entry.originalTransactionId,
    productId: transaction.productId,
    state: (status === STATUS_ACTIVE || isInGracePeriod) && !isRevoked ? "active" : "inactive",
    expiresAt: new Date(gracePeriodEnd ?? transaction.expiresDate),
    willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
    needsAcknowledgement: false,
    accountId: transaction.appAccountToken,
  };
}

/** A client of the App Store Server API's Get All Subscription Statuses. */
export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  const { appId, now } = options;

  async function requestStatuses(
    environment: StoreEnvironment,
    purchaseId: string,
  ): Promise<StoreReply> {
    const token = await new SignJWT({ bid: appId })
      .setProtectedHeader({ alg: "ES256", kid: options.keyId, typ: "JWT" })
      .setIssuer(options.issuerId)
      .setAudience("appstoreconnect-v1")
      .setIssuedAt(now())
      .setExpirationTime(shiftMoment(now(), TOKEN_LIFETIME_MS))
      .sign(options.privateKey);
    return sendStoreRequest(
      new URL(`/inApps/v1/subscriptions/${purchaseId}`, options.apiUrls[environment]),
      { headers: { authorization: `Bearer ${token}` } },
      options.timeoutMs,
    );
  }

  function findTransaction(reply: StoreReply, purchaseId: string): LastTransaction | undefined {
    if (unknownTransactionSchema.safeParse(reply.body).success) return undefined;
    return parseStoreReply(reply, statusResponseSchema)
      .data.flatMap((group) => group.lastTransactions)
      .filter((entry) => entry.signedTransactionInfo.bundleId === appId)
      .find((entry) => entry.originalTransactionId === purchaseId);
  }

  return {
    parsePurchaseId: (receipt) =>
      receiptSchema.safeParse(receipt).data?.originalTransactionId ?? null,

    async fetchSubscription(purchaseId) {
      const productionReply = await requestStatuses("production", purchaseId);
      // Production can answer 401, rather than 404, for a sandbox transaction.
      const isUnauthorized = productionReply.response.status === 401;
      const entry = isUnauthorized ? undefined : findTransaction(productionReply, purchaseId);
      if (entry) return toSubscription(entry, "production");

      const sandboxEntry = findTransaction(
        await requestStatuses("sandbox", purchaseId),
        purchaseId,
      );
      if (sandboxEntry) return toSubscription(sandboxEntry, "sandbox");
      if (isUnauthorized) throw failureOfStatus(productionReply.response);
      return null;
    },
  };
}

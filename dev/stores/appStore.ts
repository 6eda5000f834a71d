import { generateKeyPairSync, randomInt, randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";

import { isValidJwt, signJws } from "./jwt";
import {
  createStoreServer,
  getBearerToken,
  LOOPBACK,
  type StoreFailure,
  type StoreStandIn,
  type StoreStandInOptions,
} from "./storeServer";
import { createSubscriptionRegistry, type StoreSubscription } from "./subscriptions";

const KEY_ID = "LOOPBACK01";
const STATUS_CODES = { active: 1, expired: 2, onHold: 3, gracePeriod: 4, refunded: 5 };

/** Loopback servers for the production and sandbox hosts of the App Store Server API. */
export async function startAppStoreStandIn({
  appId,
  now,
}: StoreStandInOptions): Promise<StoreStandIn> {
  const apiKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const signingKey = generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey;
  const issuerId = randomUUID();
  const expectedClaims = {
    alg: "ES256",
    typ: "JWT",
    kid: KEY_ID,
    iss: issuerId,
    aud: "appstoreconnect-v1",
    bid: appId,
  };
  const registry = createSubscriptionRegistry(now);
  let failure: StoreFailure | null = null;

  function signTransaction(subscription: StoreSubscription): string {
    const transaction = {
      originalTransactionId: subscription.id,
      bundleId: appId,
      productId: subscription.productId,
      environment: subscription.isSandbox ? "Sandbox" : "Production",
      expiresDate: subscription.expiresAt.getTime(),
      appAccountToken: subscription.accountId,
      revocationDate: subscription.status === "refunded" ? now().getTime() : undefined,
    };
    return signJws(transaction, signingKey);
  }

  function createHost({ isSandbox }: { isSandbox: boolean }): FastifyInstance {
    const app = createStoreServer(() => failure);
    app.get<{ Params: { id: string } }>("/inApps/v1/subscriptions/:id", async (request, reply) => {
      if (!isValidJwt(getBearerToken(request), apiKey.publicKey, expectedClaims, now())) {
        return reply.status(401).send("Unauthenticated");
      }
      const subscription = registry.findSubscription(request.params.id);
      // Apple creates no transaction until the payment completes.
      if (subscription?.isSandbox !== isSandbox || subscription.status === "pending") {
        return reply
          .status(404)
          .send({ errorCode: 4040010, errorMessage: "Transaction id not found." });
      }
      const renewal = {
        autoRenewStatus: Number(subscription.willRenew),
        gracePeriodExpiresDate: subscription.gracePeriodEndsAt?.getTime(),
      };
      const lastTransaction = {
        status: STATUS_CODES[subscription.status],
        originalTransactionId: subscription.id,
        signedTransactionInfo: signTransaction(subscription),
        signedRenewalInfo: signJws(renewal, signingKey),
      };
      return { bundleId: appId, data: [{ lastTransactions: [lastTransaction] }] };
    });
    return app;
  }

  const production = createHost({ isSandbox: false });
  const sandbox = createHost({ isSandbox: true });
  return {
    ...registry,
    settings: {
      APP_STORE_URL: await production.listen(LOOPBACK),
      APP_STORE_SANDBOX_URL: await sandbox.listen(LOOPBACK),
      APP_STORE_ISSUER_ID: issuerId,
      APP_STORE_KEY_ID: KEY_ID,
      APP_STORE_PRIVATE_KEY: apiKey.privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    },
    createPurchase(fields) {
      const id = String(randomInt(1e14, 2e14));
      const receipt = signTransaction(registry.addSubscription(id, fields));
      return { id, receipt: { store: "apple", receipt } };
    },
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    close: () => Promise.all([production.close(), sandbox.close()]),
  };
}

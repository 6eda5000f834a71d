import { randomBytes } from "node:crypto";

import type { FastifyReply } from "fastify";

import { serveAccessTokens, SERVICE_ACCOUNT_SETTINGS } from "./googleOAuth";
import {
  createStoreServer,
  getBearerToken,
  LOOPBACK,
  type StoreFailure,
  type StoreStandIn,
  type StoreStandInOptions,
} from "./storeServer";
import { createSubscriptionRegistry, type StoreSubscription } from "./subscriptions";

const BASE_PATH = "/androidpublisher/v3/applications/:packageName/purchases";

/** The dev app's purchase service can't reach this server, so its token names the account. */
const DEV_TOKEN_PATTERN = /^dev-purchase\.(.+)$/;

const STATE_NAMES = {
  active: "ACTIVE",
  pending: "PENDING",
  gracePeriod: "IN_GRACE_PERIOD",
  onHold: "ON_HOLD",
  expired: "EXPIRED",
  refunded: "EXPIRED",
};

interface PurchaseRoute {
  Params: { packageName?: string; productId?: string; token: string };
}

function sendError(reply: FastifyReply, code: number, reason: string): FastifyReply {
  return reply.status(code).send({ error: { code, errors: [{ reason }] } });
}

function serializeSubscription(subscription: StoreSubscription): object {
  const { status, willRenew, accountId, isAcknowledged } = subscription;
  const stateName = status === "active" && !willRenew ? "CANCELED" : STATE_NAMES[status];
  const expiresAt = subscription.gracePeriodEndsAt ?? subscription.expiresAt;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${stateName}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? "ACKNOWLEDGED" : "PENDING"}`,
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: status === "pending" ? undefined : expiresAt.toISOString(),
        autoRenewingPlan: willRenew ? { autoRenewEnabled: true } : {},
      },
    ],
    linkedPurchaseToken: subscription.linkedPurchaseToken,
    testPurchase: subscription.isSandbox ? {} : undefined,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
  };
}

/** A loopback server for the Google Play Developer API and its OAuth token endpoint. */
export async function startGooglePlayStandIn({
  appId,
  now,
}: StoreStandInOptions): Promise<StoreStandIn> {
  const registry = createSubscriptionRegistry(now);
  let failure: StoreFailure | null = null;
  const app = createStoreServer(() => failure);
  const isValidAccessToken = serveAccessTokens(app, now);

  function addDevSubscription(token: string): StoreSubscription | undefined {
    const accountId = token.match(DEV_TOKEN_PATTERN)?.[1];
    return accountId ? registry.addSubscription(token, { accountId }) : undefined;
  }

  app.addHook<PurchaseRoute>("preHandler", async (request, reply) => {
    const { packageName } = request.params;
    if (!packageName) return;
    if (!isValidAccessToken(getBearerToken(request))) return sendError(reply, 401, "authError");
    if (packageName !== appId) return sendError(reply, 404, "applicationNotFound");
  });
  app.get<PurchaseRoute>(
    `${BASE_PATH}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => {
      const subscription =
        registry.findSubscription(params.token) ?? addDevSubscription(params.token);
      return subscription ? serializeSubscription(subscription) : sendError(reply, 400, "invalid");
    },
  );
  app.post<PurchaseRoute>(
    `${BASE_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    async ({ params }, reply) => {
      const subscription = registry.findSubscription(params.token);
      if (subscription?.productId !== params.productId || subscription?.status === "pending") {
        return sendError(reply, 400, "invalid");
      }
      registry.updateSubscription(params.token, { isAcknowledged: true });
      return reply.status(204).send();
    },
  );

  const url = await app.listen(LOOPBACK);
  return {
    ...registry,
    settings: {
      ...SERVICE_ACCOUNT_SETTINGS,
      GOOGLE_PLAY_URL: url,
      GOOGLE_PLAY_TOKEN_URL: `${url}/token`,
    },
    createPurchase(fields) {
      const { id } = registry.addSubscription(randomBytes(96).toString("base64url"), fields);
      return { id, receipt: { store: "google", receipt: id } };
    },
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    close: () => app.close(),
  };
}

import { z } from "zod";

import { failureOfStatus } from "../outside/callFailure";
import { createAccessTokenCache, type ServiceAccountOptions } from "./googleAccessToken";
import { subscriptionPurchaseSchema, toSubscription } from "./googlePlaySubscription";
import type { StoreClient } from "./storeClient";
import { parseStoreReply, sendStoreRequest, type StoreReply } from "./storeRequest";

interface GooglePlayOptions extends ServiceAccountOptions {
  apiUrl: string;
}

/** Also guarantees that a token is exactly one URL path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const errorResponseSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).default([]) }),
});

/** A proxy's error page, or a 404 for a wrong package name, says nothing about the token. */
function isUnknownToken({ response, body }: StoreReply): boolean {
  const errors = errorResponseSchema.safeParse(body).data?.error.errors;
  if (!errors || !UNKNOWN_TOKEN_STATUSES.includes(response.status)) return false;
  return errors.every(({ reason }) => reason !== "applicationNotFound");
}

/** A client of the Google Play Developer API's subscription purchases. */
export function createGooglePlayClient(options: GooglePlayOptions): StoreClient {
  const accessTokens = createAccessTokenCache(options);
  const basePath = `/androidpublisher/v3/applications/${options.appId}/purchases`;

  async function sendRequest(path: string, request: RequestInit = {}): Promise<StoreReply> {
    const headers = {
      "authorization": `Bearer ${await accessTokens.getToken()}`,
      "content-type": "application/json",
    };
    const url = new URL(basePath + path, options.apiUrl);
    const reply = await sendStoreRequest(url, { ...request, headers }, options.timeoutMs);
    if (reply.response.status === 401) accessTokens.clearToken();
    return reply;
  }

  return {
    parsePurchaseId: (receipt) => (PURCHASE_TOKEN_PATTERN.test(receipt) ? receipt : null),

    async fetchSubscription(purchaseId) {
      const reply = await sendRequest(`/subscriptionsv2/tokens/${purchaseId}`);
      if (isUnknownToken(reply)) return null;
      return toSubscription(purchaseId, parseStoreReply(reply, subscriptionPurchaseSchema));
    },

    async acknowledgePurchase({ productId, purchaseId }) {
      const path = `/subscriptions/${productId}/tokens/${purchaseId}:acknowledge`;
      const { response } = await sendRequest(path, { method: "POST", body: "{}" });
      if (!response.ok) throw failureOfStatus(response);
    },
  };
}

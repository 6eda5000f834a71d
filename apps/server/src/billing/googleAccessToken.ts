import type { KeyObject } from "node:crypto";

import { SignJWT } from "jose";
import { z } from "zod";

import { MINUTE_MS, shiftMoment } from "../time";
import type { StoreClientOptions } from "./storeClient";
import { parseStoreReply, sendStoreRequest } from "./storeRequest";

export interface ServiceAccountOptions extends StoreClientOptions {
  tokenUrl: string;
  clientEmail: string;
  privateKey: KeyObject;
}

interface AccessTokenCache {
  getToken(): Promise<string>;
  clearToken(): void;
}

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const ASSERTION_LIFETIME_MS = 30 * MINUTE_MS;
const REFRESH_MARGIN_MS = 5 * MINUTE_MS;

const tokenResponseSchema = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.number(),
});

/** OAuth 2.0 for a service account: exchanges a signed assertion for an access token. */
export function createAccessTokenCache(options: ServiceAccountOptions): AccessTokenCache {
  const { tokenUrl, now, timeoutMs } = options;
  let cached: { token: string; refreshAt: Date } | undefined;

  async function getToken(): Promise<string> {
    if (cached && now() < cached.refreshAt) return cached.token;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(options.clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt(now())
      .setExpirationTime(shiftMoment(now(), ASSERTION_LIFETIME_MS))
      .sign(options.privateKey);
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    });
    const reply = await sendStoreRequest(new URL(tokenUrl), { method: "POST", body }, timeoutMs);
    const grant = parseStoreReply(reply, tokenResponseSchema);
    cached = {
      token: grant.access_token,
      refreshAt: shiftMoment(now(), grant.expires_in * 1000 - REFRESH_MARGIN_MS),
    };
    return cached.token;
  }

  function clearToken(): void {
    cached = undefined;
  }

  return { getToken, clearToken };
}

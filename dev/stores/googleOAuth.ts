import { generateKeyPairSync, randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";

import { isValidJwt } from "./jwt";

const TOKEN_LIFETIME_SECONDS = 3599;

/** One key for the process, since RSA key generation is slow. */
const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

export const SERVICE_ACCOUNT_SETTINGS = {
  GOOGLE_PLAY_CLIENT_EMAIL: "billing@lamella.example.org",
  GOOGLE_PLAY_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
};

/** Serves `POST /token`, and returns a predicate for the unexpired access tokens that it issued. */
export function serveAccessTokens(
  app: FastifyInstance,
  now: () => Date,
): (token: string) => boolean {
  const expiryTimes = new Map<string, number>();
  app.addContentTypeParser<string>(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_, body, done) => done(null, new URLSearchParams(body)),
  );
  app.post<{ Body: URLSearchParams }>("/token", async ({ body }, reply) => {
    const expectedClaims = {
      alg: "RS256",
      iss: SERVICE_ACCOUNT_SETTINGS.GOOGLE_PLAY_CLIENT_EMAIL,
      aud: `${app.listeningOrigin}/token`,
      scope: "https://www.googleapis.com/auth/androidpublisher",
    };
    const isValidGrant =
      body.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
      isValidJwt(body.get("assertion") ?? "", publicKey, expectedClaims, now());
    if (!isValidGrant) return reply.status(400).send({ error: "invalid_grant" });
    const token = randomUUID();
    expiryTimes.set(token, now().getTime() + TOKEN_LIFETIME_SECONDS * 1000);
    return { access_token: token, expires_in: TOKEN_LIFETIME_SECONDS, token_type: "Bearer" };
  });
  return (token) => (expiryTimes.get(token) ?? 0) > now().getTime();
}

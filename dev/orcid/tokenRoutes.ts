import { randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";

import { getBearerToken } from "../stores/storeServer";

export const TOKEN_PATH = "/oauth/token";

export interface TokenIssuer {
  /** The only client credentials that are accepted, as server settings. */
  credentials: { ORCID_CLIENT_ID: string; ORCID_CLIENT_SECRET: string };
  /** The valid access tokens. Delete one to revoke it. */
  tokens: Set<string>;
}

/** Issues access tokens, and rejects a request that has an unknown one. Anonymous requests pass. */
export function serveTokens(app: FastifyInstance): TokenIssuer {
  const credentials = { ORCID_CLIENT_ID: "APP-LAMELLA", ORCID_CLIENT_SECRET: randomUUID() };
  const tokens = new Set<string>();

  app.addHook("onRequest", async (request, reply) => {
    const token = getBearerToken(request);
    if (!token || tokens.has(token)) return;
    return reply
      .status(401)
      .send({ error: "invalid_token", error_description: `Invalid access token: ${token}` });
  });
  app.addContentTypeParser<string>(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_, body, done) => done(null, new URLSearchParams(body)),
  );
  app.post<{ Body: URLSearchParams }>(TOKEN_PATH, async ({ body }, reply) => {
    const isValid =
      body.get("client_id") === credentials.ORCID_CLIENT_ID &&
      body.get("client_secret") === credentials.ORCID_CLIENT_SECRET &&
      body.get("grant_type") === "client_credentials" &&
      body.get("scope") === "/read-public";
    if (!isValid) return reply.status(401).send({ error: "invalid_client" });
    const token = randomUUID();
    tokens.add(token);
    return { access_token: token, token_type: "bearer", scope: "/read-public" };
  });
  return { credentials, tokens };
}

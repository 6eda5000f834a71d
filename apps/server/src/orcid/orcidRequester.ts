import type { Pool } from "pg";
import { z } from "zod";

import type { CallPriority } from "../outside/callSlots";
import { createOutsideCaller } from "../outside/outsideCaller";
import { OrcidError } from "./errors";
import { EXPECTED_STATUSES, type OrcidResponse, readResponse } from "./readResponse";
import { parseReply } from "./replySchemas";

/** The public API allows 12 requests a second. */
const SPACING_MS = 100;
/** ORCID replies in XML by default. */
const JSON_HEADERS = { accept: "application/json" };

/** `fetch` quotes an invalid header value in its error, so the token's characters are checked. */
const tokenReplySchema = z.object({ access_token: z.string().regex(/^[\x21-\x7e]+$/) });

export interface OrcidSettings {
  /** Includes the version, as in `https://pub.orcid.org/v3.0/`. */
  baseUrl: string;
  tokenUrl: string;
  /** Requests are anonymous unless both `clientId` and `clientSecret` are set. */
  clientId?: string;
  clientSecret?: string;
  pool: Pool;
  spacingMs?: number;
  retryDelayMs?: number;
  timeoutMs?: number;
}

export type OrcidRequester = <Reply>(
  path: string,
  schema: z.ZodType<Reply>,
  priority: CallPriority,
) => Promise<Exclude<OrcidResponse<Reply>, { kind: "unauthorized" }>>;

/** Sends rate-limited GET requests. The access token is kept in memory only. */
export function createOrcidRequester({
  baseUrl,
  tokenUrl,
  clientId,
  clientSecret,
  pool,
  spacingMs = SPACING_MS,
  retryDelayMs = 1_000,
  timeoutMs = 60_000,
}: OrcidSettings): OrcidRequester {
  const call = createOutsideCaller({
    service: "orcid",
    pool,
    spacingMs,
    retryDelayMs,
    timeoutMs,
    giveUp: (reason) => new OrcidError("unavailable", `ORCID ${reason}.`),
  });
  let accessToken: string | undefined;

  async function buildHeaders(priority: CallPriority): Promise<Record<string, string>> {
    if (!clientId || !clientSecret) return JSON_HEADERS;
    const body = new URLSearchParams({
      client_id: clientId,
      client_secret: clientSecret,
      grant_type: "client_credentials",
      scope: "/read-public",
    });
    accessToken ??= await call({
      url: new URL(tokenUrl),
      request: { method: "POST", headers: JSON_HEADERS, body },
      priority,
      read: async (response) => parseReply(tokenReplySchema, await response.text()).access_token,
    });
    return { ...JSON_HEADERS, authorization: `Bearer ${accessToken}` };
  }

  async function sendRequest<Reply>(
    path: string,
    schema: z.ZodType<Reply>,
    priority: CallPriority,
  ): Promise<OrcidResponse<Reply>> {
    return call({
      url: new URL(`${baseUrl.replace(/\/+$/, "")}/${path}`),
      request: { headers: await buildHeaders(priority) },
      priority,
      expectedStatuses: EXPECTED_STATUSES,
      read: (response) => readResponse(response, schema),
    });
  }

  return async (path, schema, priority) => {
    const response = await sendRequest(path, schema, priority);
    if (response.kind !== "unauthorized") return response;
    accessToken = undefined;
    const retried = await sendRequest(path, schema, priority);
    if (retried.kind !== "unauthorized") return retried;
    throw new OrcidError(
      "unavailable",
      "ORCID answered HTTP 401; check ORCID_URL, ORCID_CLIENT_ID and ORCID_CLIENT_SECRET.",
    );
  };
}

import type { OrcidFault } from "@lamella/contract";
import { z } from "zod";

import { CallFailure, failureOfStatus } from "../outside/callFailure";
import { HOUR_MS } from "../time";
import { OrcidError } from "./errors";
import { parseReply } from "./replySchemas";

export type OrcidResponse<Reply> =
  | { kind: "success"; reply: Reply }
  | { kind: "merged"; primaryOrcid: string }
  | { kind: "unauthorized" };

/** The statuses besides 2xx that `readResponse` handles. */
export const EXPECTED_STATUSES = [301, 401, 404, 409, 429];

const QUOTA_PERIOD_MS = 24 * HOUR_MS;
const ORCID_IN_URL = /(?:\d{4}-){3}\d{3}[\dX]/;
const FAULTS_BY_ERROR_CODE: Partial<Record<number, OrcidFault>> = {
  9011: "notFound",
  9016: "notFound",
  9018: "locked",
  9036: "unclaimed",
  9044: "deactivated",
};

const errorReplySchema = z.object({ "error-code": z.number() });

function buildQuotaFailure(): CallFailure {
  const untilUtcMidnightMs = QUOTA_PERIOD_MS - (Date.now() % QUOTA_PERIOD_MS);
  return new CallFailure("reported that the daily quota is spent", {
    isFinal: true,
    holdOffMs: untilUtcMidnightMs,
  });
}

/** Throws `OrcidError` for an unreadable record, and `CallFailure` for a failure of the service. */
export async function readResponse<Reply>(
  response: Response,
  schema: z.ZodType<Reply>,
): Promise<OrcidResponse<Reply>> {
  const { status, headers } = response;
  const body = await response.text();
  if (response.ok) return { kind: "success", reply: parseReply(schema, body) };
  if (status === 401) return { kind: "unauthorized" };
  if (status === 429) {
    throw headers.has("retry-after") ? failureOfStatus(response) : buildQuotaFailure();
  }
  if (status === 301) {
    // Only the iD is read from `Location`, so the token never goes to another host.
    const primaryOrcid = headers.get("location")?.match(ORCID_IN_URL)?.[0];
    if (!primaryOrcid) throw failureOfStatus(response);
    return { kind: "merged", primaryOrcid };
  }
  // A 404 without ORCID's error code comes from a proxy or a wrong ORCID_URL, not from the record.
  const errorCode = parseReply(errorReplySchema, body)["error-code"];
  const fault = FAULTS_BY_ERROR_CODE[errorCode];
  if (!fault) throw failureOfStatus(response);
  throw new OrcidError(fault, `ORCID answered HTTP ${status} with error code ${errorCode}.`);
}

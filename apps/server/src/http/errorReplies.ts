import { ERROR_STATUS } from "@lamella/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { ORCID_FAULT_MESSAGES, OrcidError } from "../orcid/errors";
import { PubmedQueryError, PubmedUnavailableError } from "../pubmed/errors";
import { Refusal } from "./refusal";

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof PubmedQueryError) {
    return new Refusal("invalid_query", error.message, { field: "query" });
  }
  if (error instanceof PubmedUnavailableError) {
    return new Refusal("pubmed_unavailable", "PubMed isn't answering. Try again in a minute.");
  }
  if (error instanceof OrcidError) {
    const errorCode = error.fault === "unavailable" ? "orcid_unavailable" : "not_found";
    return new Refusal(errorCode, ORCID_FAULT_MESSAGES[error.fault]);
  }
  const { statusCode = 500, code } = error as FastifyError;
  if (statusCode === 413) return new Refusal("too_large", "That request is too large.");
  if (statusCode >= 500) {
    return new Refusal("server_error", "Something went wrong on our side. Try again.");
  }
  const isBodyFault = code?.startsWith("FST_ERR_CTP");
  const message = isBodyFault ? "Send the body as valid JSON." : "That request can't be read.";
  return new Refusal("invalid_input", message);
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  const { code, details } = refusal;
  if (code === "server_error") request.log.error({ err: error }, "Request failed");
  if (details.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds);
  reply.status(ERROR_STATUS[code]).send(refusal.toReply());
}

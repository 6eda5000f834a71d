import { z } from "zod";

/** Every refusal the API can give, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_code: 400,
  invalid_query: 400,
  invalid_passkey: 400,
  invalid_purchase: 400,
  unauthorized: 401,
  plan_limit: 402,
  forbidden: 403,
  not_found: 404,
  purchase_in_use: 409,
  too_large: 413,
  quota_exceeded: 429,
  rate_limited: 429,
  server_error: 500,
  mail_unavailable: 503,
  orcid_unavailable: 503,
  pubmed_unavailable: 503,
  speech_unavailable: 503,
  store_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  code: z.string(),
  /** Plain words, fit to show to the user. */
  message: z.string(),
  /** The input at fault, where there is one. */
  field: z.string().optional(),
  /** With `plan_limit` and `quota_exceeded`: which limit was reached. */
  limit: z.string().optional(),
  retryAfterSeconds: z.number().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

import { MINUTE_MS } from "../time";
import type { RateLimit } from "./rateLimit";

/** Everyone shares one allowance at PubMed, so no single user may spend it. */
export const PUBMED_CALLS: RateLimit = {
  name: "PubMed calls by a user",
  allowed: 100,
  windowMs: 10 * MINUTE_MS,
  complaint: "That is a lot of PubMed searches in a short time.",
};

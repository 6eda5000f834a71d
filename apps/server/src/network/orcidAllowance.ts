import { type RateLimit, spendAllowance } from "../limits/rateLimit";
import type { Services } from "../services";
import { HOUR_MS, MINUTE_MS } from "../time";

export const RESEARCHER_LOOKUPS: RateLimit = {
  name: "Researcher lookups by a user",
  allowed: 150,
  windowMs: 10 * MINUTE_MS,
  complaint: "That is a lot of researcher searches in a short time.",
};

/** ORCID's daily quota is shared by all users. */
const DAILY_RESEARCHER_LOOKUPS: RateLimit = {
  name: "Daily researcher lookups by a user",
  allowed: 1000,
  windowMs: 24 * HOUR_MS,
  complaint: "That is a lot of researcher searches for one day.",
};

/** Counts one search or one requested sync. Throws `rate_limited` past either limit. */
export async function spendOrcidAllowance(services: Services, userId: string): Promise<void> {
  await spendAllowance(services, RESEARCHER_LOOKUPS, userId);
  await spendAllowance(services, DAILY_RESEARCHER_LOOKUPS, userId);
}

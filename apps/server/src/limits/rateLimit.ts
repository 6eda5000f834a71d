import { hash } from "node:crypto";

import { eq, sql } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { rateCounters } from "../db/schema/bookkeeping";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { shiftMoment } from "../time";

export interface RateLimit {
  name: string;
  allowed: number;
  windowMs: number;
  /** What the user did too often, as a sentence. */
  complaint: string;
}

/** Hashed, since a subject can be an email or IP address. */
function buildKeyPrefix(subject: string): string {
  return `${hash("sha256", subject, "base64url")}:`;
}

function buildCounterKey(limit: RateLimit, subject: string): string {
  return buildKeyPrefix(subject) + limit.name;
}

function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes > 1 ? `${minutes} minutes` : "a minute";
}

/** Counts one use, for all processes together, and refuses past the limit. */
export async function spendAllowance(
  services: Services,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = services.now();
  const hasReset = sql`${rateCounters.resetsAt} <= ${now}`;
  const counter = await services.db
    .insert(rateCounters)
    .values({
      key: buildCounterKey(limit, subject),
      used: 1,
      resetsAt: shiftMoment(now, limit.windowMs),
    })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        used: sql`case when ${hasReset} then 1 else least(${rateCounters.used}, ${limit.allowed}) + 1 end`,
        resetsAt: sql`case when ${hasReset} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
  if (counter.used <= limit.allowed) return;
  const retryAfterSeconds = Math.ceil((counter.resetsAt.getTime() - now.getTime()) / 1000);
  const message = `${limit.complaint} Try again in ${describeWait(retryAfterSeconds)}.`;
  throw new Refusal("rate_limited", message, { retryAfterSeconds });
}

/** Gives back a use that failed through no fault of the user. */
export async function refundAllowance(
  { db }: Services,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await db
    .update(rateCounters)
    .set({ used: sql`greatest(${rateCounters.used} - 1, 0)` })
    .where(eq(rateCounters.key, buildCounterKey(limit, subject)));
}

/** Deletes the counters of `subject` under every limit. */
export async function deleteRateCounters(db: Queryable, subject: string): Promise<void> {
  await db
    .delete(rateCounters)
    .where(sql`starts_with(${rateCounters.key}, ${buildKeyPrefix(subject)})`);
}

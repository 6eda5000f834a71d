import {
  PLAN_LIMITS,
  shiftDate,
  utcDateOf,
  type AssistantQuota,
  type User,
} from "@lamella/contract";
import { and, eq, lt, sql, type SQL } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { usageCounters } from "../db/schema/assistant";
import { Refusal } from "../http/refusal";
import { describePlanLimit } from "../limits/planLimit";
import type { Services } from "../services";

function getResetTime(now: Date): Date {
  return new Date(shiftDate(utcDateOf(now), 1));
}

function matchCounter(userId: string, moment: Date): SQL | undefined {
  return and(eq(usageCounters.userId, userId), eq(usageCounters.day, utcDateOf(moment)));
}

export async function readQuota(services: Services, user: User): Promise<AssistantQuota> {
  const now = services.now();
  const [counter] = await services.db
    .select()
    .from(usageCounters)
    .where(matchCounter(user.id, now));
  return {
    used: counter?.assistantQuestions ?? 0,
    limit: PLAN_LIMITS[user.plan].questions,
    resetsAt: getResetTime(now).toISOString(),
  };
}

/** Checks the limit and counts one question in a single statement, or throws `quota_exceeded`. */
export async function chargeQuota(db: Queryable, user: User, now: Date): Promise<void> {
  const [counter] = await db
    .insert(usageCounters)
    .values({ userId: user.id, day: utcDateOf(now), assistantQuestions: 1 })
    .onConflictDoUpdate({
      target: [usageCounters.userId, usageCounters.day],
      set: { assistantQuestions: sql`${usageCounters.assistantQuestions} + 1` },
      setWhere: lt(usageCounters.assistantQuestions, PLAN_LIMITS[user.plan].questions),
    })
    .returning();
  if (counter) return;
  throw new Refusal("quota_exceeded", describePlanLimit(user.plan, "questions"), {
    limit: "questions",
    retryAfterSeconds: Math.ceil((getResetTime(now).getTime() - now.getTime()) / 1000),
  });
}

/** Refunds one question to the UTC day of `chargedAt`. */
export async function refundQuota(db: Queryable, userId: string, chargedAt: Date): Promise<void> {
  await db
    .update(usageCounters)
    .set({ assistantQuestions: sql`${usageCounters.assistantQuestions} - 1` })
    .where(matchCounter(userId, chargedAt));
}

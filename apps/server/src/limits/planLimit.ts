import {
  hasPlanCapacity,
  PLAN_LIMITS,
  type Plan,
  type PlanLimitName,
  type User,
} from "@lamella/contract";

import { Refusal } from "../http/refusal";

const LIMIT_LABELS: Record<PlanLimitName, string> = {
  topics: "tracked topics",
  collections: "collections",
  questions: "questions a day",
  exports: "exports",
};

export function describePlanLimit(plan: Plan, limit: PlanLimitName): string {
  const planLabel = plan === "free" ? "The free plan" : "Premium";
  return `${planLabel} includes ${PLAN_LIMITS[plan][limit] || "no"} ${LIMIT_LABELS[limit]}.`;
}

/** Throws `plan_limit` if `usedCount` has reached the limit. Read `usedCount` under `lockUser`. */
export function requirePlanCapacity(user: User, limit: PlanLimitName, usedCount: number): void {
  if (hasPlanCapacity(user.plan, limit, usedCount)) return;
  throw new Refusal("plan_limit", describePlanLimit(user.plan, limit), { limit });
}

import { PLAN_LIMITS, type PlanLimits, type User } from "@lamella/contract";

import { Refusal } from "../http/refusal";

const LIMITED_THINGS: Record<keyof PlanLimits, string> = { topics: "tracked topics" };

/** Refuses one more where the plan is full. Count `held` under `lockUser`. */
export function requireRoomInPlan(user: User, limit: keyof PlanLimits, held: number): void {
  const allowed = PLAN_LIMITS[user.plan][limit];
  if (held < allowed) return;
  const plan = user.plan === "free" ? "The free plan" : "Premium";
  throw new Refusal("plan_limit", `${plan} includes ${allowed} ${LIMITED_THINGS[limit]}.`, {
    limit,
  });
}

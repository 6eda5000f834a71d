export const PLANS = ["free", "premium"] as const;
export type Plan = (typeof PLANS)[number];

export interface PlanLimits {
  topics: number;
  collections: number;
  /** Assistant questions per UTC day. */
  questions: number;
  exports: number;
}
export type PlanLimitName = keyof PlanLimits;

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { topics: 3, collections: 5, questions: 5, exports: 0 },
  premium: { topics: 25, collections: Infinity, questions: 100, exports: Infinity },
};

/** Whether `plan` allows one more item when the user already has `usedCount`. */
export function hasPlanCapacity(plan: Plan, limit: PlanLimitName, usedCount: number): boolean {
  return usedCount < PLAN_LIMITS[plan][limit];
}

export const PLANS = ["free", "premium"] as const;
export type Plan = (typeof PLANS)[number];

export interface PlanLimits {
  topics: number;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { topics: 3 },
  premium: { topics: 25 },
};

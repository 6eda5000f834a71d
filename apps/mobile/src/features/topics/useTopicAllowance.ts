import { PLAN_LIMITS } from "@lamella/contract";

import { useMe } from "@/features/account/useMe";

import { useTopics } from "./useTopics";

export interface TopicAllowance {
  used: number;
  limit: number;
}

/** Undefined until the plan and the topics are known. */
export function useTopicAllowance(): TopicAllowance | undefined {
  const plan = useMe().data?.plan;
  const topics = useTopics().data;
  return plan && topics ? { used: topics.length, limit: PLAN_LIMITS[plan].topics } : undefined;
}

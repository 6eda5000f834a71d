import { type AssistantQuota, PLAN_LIMITS } from "@lamella/contract";
import { useQuery } from "@tanstack/react-query";
import { isBefore } from "date-fns/isBefore";

import { queryKeys } from "@/api/queryKeys";
import { useMe } from "@/features/account/useMe";
import { useApi } from "@/hooks/useApi";

/** A cached count expires at `resetsAt`. */
export function getUsedCount({ used, resetsAt }: AssistantQuota, now = new Date()): number {
  return isBefore(now, resetsAt) ? used : 0;
}

export function useQuota(): AssistantQuota | undefined {
  const api = useApi();
  const plan = useMe().data?.plan;
  const { data: quota } = useQuery({
    queryKey: queryKeys.assistantQuota,
    queryFn: () => api.readAssistantQuota(),
  });
  // A purchase changes `plan` before the quota is refetched.
  return quota && plan ? { ...quota, limit: PLAN_LIMITS[plan].questions } : quota;
}

import { hasPlanCapacity, PLAN_LIMITS, type PlanLimitName } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";

import { RefusalError } from "@/api/errors";
import { queryKeys } from "@/api/queryKeys";
import { useMe } from "@/features/account/useMe";

export function isPlanLimitName(name: string | undefined): name is PlanLimitName {
  return name !== undefined && Object.hasOwn(PLAN_LIMITS.free, name);
}

/** Returns a check that is true if the plan allows one more item, and otherwise opens the Paywall. */
export function usePlanGate(): (limit: PlanLimitName, usedCount: number) => boolean {
  const navigation = useNavigation();
  const plan = useMe().data?.plan;
  return (limit, usedCount) => {
    // While `plan` is unknown, enforcement is left to the server.
    if (!plan || hasPlanCapacity(plan, limit, usedCount)) return true;
    navigation.navigate("Paywall", { limit });
    return false;
  };
}

/** Returns a handler that opens the Paywall, and is true, if `error` is a refusal with a `limit`. */
export function usePlanRefusalHandler(): (error: unknown) => boolean {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (error) => {
    const limit = error instanceof RefusalError ? error.reply.limit : undefined;
    if (!isPlanLimitName(limit)) return false;
    // The client-side check passed, so the cached plan may be stale.
    void queryClient.invalidateQueries({ queryKey: queryKeys.me });
    navigation.navigate("Paywall", { limit });
    return true;
  };
}

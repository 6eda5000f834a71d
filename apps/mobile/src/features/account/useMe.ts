import type { User } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

export function useMe(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.me, queryFn: () => api.readMe() });
}

import type { Conference } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

export function useConferences(): UseQueryResult<Conference[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.conferences,
    queryFn: async () => (await api.listConferences()).items,
  });
}

import type { Share } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

/** The user's active shares, at most one for each collection. */
export function useShares(): UseQueryResult<Share[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.shares,
    queryFn: async () => (await api.listShares()).items,
  });
}

import type { Subspecialty } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

export function useSubspecialties(): UseQueryResult<Subspecialty[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.subspecialties,
    queryFn: async () => (await api.listSubspecialties()).items,
  });
}

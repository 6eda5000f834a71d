import type { IsoDate, Matrix } from "@lamella/contract";
import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

/** The current week by default. Read on every visit, so that a cell agrees with its feed. */
export function useMatrix(week: IsoDate | undefined): UseQueryResult<Matrix> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.matrix, { week }],
    queryFn: () => api.readMatrix({ query: { week } }),
    staleTime: 0,
    enabled: useIsFocused(),
  });
}

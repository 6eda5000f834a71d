import type { ListedJournal } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

export function useJournals(): UseQueryResult<ListedJournal[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.journals,
    queryFn: async () => (await api.listJournals()).items,
  });
}

import type { Coauthor, Researcher, SyncedResearcher } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

import { getPollInterval } from "./networkCache";
import { getResearcherPapersKey } from "./paperQueries";

const SEARCH_CACHE_TIME_MS = 10 * 60_000;

/** Requests a sync of `orcid`, polls it, and invalidates the researcher's papers when it ends. */
export function useResearcher(orcid: string): UseQueryResult<SyncedResearcher> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.researcher, "record", orcid],
    async queryFn({ client, queryKey }): Promise<SyncedResearcher> {
      const researcher = await api.syncResearcher({ params: { orcid } });
      const cached = client.getQueryData<SyncedResearcher>(queryKey);
      if (cached && cached.syncStatus !== researcher.syncStatus) {
        await client.invalidateQueries({ queryKey: getResearcherPapersKey(orcid) });
      }
      return researcher;
    },
    refetchInterval: ({ state }) => !state.error && getPollInterval([state.data?.syncStatus]),
  });
}

export function useResearcherSearch(text: string): UseQueryResult<Researcher[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.search, "researchers", text],
    queryFn: async () => (await api.searchResearchers({ query: { q: text } })).items,
    enabled: text !== "",
    staleTime: SEARCH_CACHE_TIME_MS,
    gcTime: SEARCH_CACHE_TIME_MS,
  });
}

/** Refetches on mount and not after a follow, so a row stays in place when its button is pressed. */
export function useCoauthors(): UseQueryResult<Coauthor[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.network, "coauthors"],
    queryFn: async () => (await api.listCoauthors()).items,
    refetchOnMount: "always",
  });
}

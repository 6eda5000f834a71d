import type { Follow } from "@lamella/contract";
import {
  type QueryClient,
  QueryObserver,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Api } from "@/api/apiClient";
import { useApi } from "@/hooks/useApi";

import { FOLLOWS_KEY, getPollInterval, invalidateNetworkPapers } from "./networkCache";

function hasSyncStatusChanged(previous: Follow[], current: Follow[]): boolean {
  const previousStatuses = new Map(previous.map(({ orcid, syncStatus }) => [orcid, syncStatus]));
  return current.some(({ orcid, syncStatus }) => previousStatuses.get(orcid) !== syncStatus);
}

function sortByName(follows: Follow[]): Follow[] {
  return [...follows].sort(
    (a, b) => a.name.localeCompare(b.name) || a.orcid.localeCompare(b.orcid),
  );
}

function createFollowsQuery(api: Api): UseQueryOptions<Follow[]> {
  return {
    queryKey: FOLLOWS_KEY,
    async queryFn({ client }): Promise<Follow[]> {
      const { items } = await api.listFollows();
      const cached = client.getQueryData<Follow[]>(FOLLOWS_KEY);
      if (!cached) return items;
      // A response that predates a pending mutation would revert its optimistic update.
      if (client.isMutating({ mutationKey: FOLLOWS_KEY }) > 0) return cached;
      if (hasSyncStatusChanged(cached, items)) invalidateNetworkPapers(client);
      return items;
    },
    select: sortByName,
    refetchInterval: ({ state: { data = [], error } }) =>
      !error && getPollInterval(data.map(({ syncStatus }) => syncStatus)),
  };
}

/** Polls until no sync is pending, so the feed refreshes even after the screen has been closed. */
export function watchPendingSyncs(queryClient: QueryClient, api: Api): void {
  const observer = new QueryObserver(queryClient, createFollowsQuery(api));
  observer.subscribe(({ data = [], isError }) => {
    if (isError || data.every(({ syncStatus }) => syncStatus !== "pending")) observer.destroy();
  });
}

/** The user's follows. Polls while a sync is pending, then invalidates the feed and its counts. */
export function useFollows(): UseQueryResult<Follow[]> {
  return useQuery(createFollowsQuery(useApi()));
}

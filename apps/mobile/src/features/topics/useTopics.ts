import type { Topic } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";
import { useIsOnline } from "@/hooks/useIsOnline";

const SEARCH_POLL_MS = 1_000;

function hasEndedSearch(before: Topic[], after: Topic[]): boolean {
  const searched = new Set(before.filter((topic) => topic.searching).map((topic) => topic.id));
  return after.some((topic) => searched.has(topic.id) && !topic.searching);
}

/** The user's topics. It follows a running search, and renews the feed when that ends. */
export function useTopics(): UseQueryResult<Topic[]> {
  const api = useApi();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: queryKeys.topics,
    async queryFn({ client }): Promise<Topic[]> {
      const { items } = await api.listTopics();
      if (hasEndedSearch(client.getQueryData(queryKeys.topics) ?? [], items)) {
        void client.invalidateQueries({ queryKey: queryKeys.feed });
      }
      return items;
    },
    refetchInterval: ({ state }) =>
      isOnline && state.data?.some((topic) => topic.searching) ? SEARCH_POLL_MS : false,
  });
}

import type { Topic } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";
import { useIsOnline } from "@/hooks/useIsOnline";

import { storeTopics } from "./storeTopics";

const SEARCH_POLL_MS = 1_000;
const OUTAGE_POLL_MS = 30_000;

function hasEndedSearch(before: Topic[], after: Topic[]): boolean {
  return after.some(({ id, searching, lastRunAt }) => {
    const known = before.find((topic) => topic.id === id);
    return known && !searching && (known.searching || known.lastRunAt !== lastRunAt);
  });
}

function pollInterval(topics: Topic[] = []): number | false {
  if (topics.some((topic) => topic.searching)) return SEARCH_POLL_MS;
  return topics.some((topic) => topic.fault?.kind === "outage") && OUTAGE_POLL_MS;
}

/** The user's topics. It follows a running search, and renews feeds and counts when that ends. */
export function useTopics(): UseQueryResult<Topic[]> {
  const api = useApi();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: queryKeys.topics,
    async queryFn({ client }): Promise<Topic[]> {
      const { items } = await api.listTopics();
      if (hasEndedSearch(client.getQueryData(queryKeys.topics) ?? [], items)) {
        storeTopics(client, () => items);
      }
      return items;
    },
    refetchInterval: ({ state }) => isOnline && pollInterval(state.data),
  });
}

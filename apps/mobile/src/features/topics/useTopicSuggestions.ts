import type { TopicSuggestion } from "@lamella/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

import { useTopics } from "./useTopics";

/** The ready-made topics that the user doesn't track yet. */
export function useTopicSuggestions(): UseQueryResult<TopicSuggestion[]> {
  const api = useApi();
  const tracked = new Set(useTopics().data?.map((topic) => topic.query));
  return useQuery({
    queryKey: queryKeys.topicSuggestions,
    queryFn: async () => (await api.listTopicSuggestions()).items,
    select: (suggestions) => suggestions.filter(({ query }) => !tracked.has(query)),
  });
}

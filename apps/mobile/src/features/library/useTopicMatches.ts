import type { Paper } from "@lamella/contract";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

interface TopicMatchPage {
  items: Paper[];
  total: number;
}

/** Refetches on mount, and whenever `lastRunAt` changes. */
export function useTopicMatches(
  topicId: string,
  lastRunAt?: string | null,
): UseInfiniteQueryResult<InfiniteData<TopicMatchPage>> {
  const api = useApi();
  const matches = useInfiniteQuery({
    queryKey: [...queryKeys.topicMatches, topicId],
    queryFn: ({ pageParam }) =>
      api.listTopicMatches({ params: { id: topicId }, query: { offset: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });
  const { refetch } = matches;

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [lastRunAt, refetch]);

  return matches;
}

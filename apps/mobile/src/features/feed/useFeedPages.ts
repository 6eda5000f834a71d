import type { FeedPage, IsoDate } from "@lamella/contract";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

import type { FeedFilters } from "./useFeedFilters";

const BACKFILL_POLL_MS = 3_000;
const QUIET_POLL_MS = 15 * 60_000;

export interface FeedScope extends FeedFilters {
  /** The current week, by the server's clock, if left out. */
  week?: IsoDate;
}

export function useFeedPages({
  week,
  levels,
  designs,
}: FeedScope): UseInfiniteQueryResult<InfiniteData<FeedPage>> {
  const api = useApi();
  const query = { week, levels: levels.join() || undefined, designs: designs.join() || undefined };
  return useInfiniteQuery({
    queryKey: [...queryKeys.feed, "pages", query],
    queryFn: ({ pageParam }) =>
      api.readFeed({ query: { ...query, cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) =>
      typeof state.data?.pages[0]?.backfillProgress === "number" ? BACKFILL_POLL_MS : QUIET_POLL_MS,
  });
}

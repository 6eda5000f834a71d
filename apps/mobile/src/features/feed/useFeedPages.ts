import type { FeedPage, IsoDate } from "@lamella/contract";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";
import { useSyncEngine } from "@/sync";

import type { FeedSubject } from "./feedSubject";
import type { FeedFilters } from "./useFeedFilters";

/** Numbered apart from `queryKeys.feed`, which also holds what the user chose. */
const PAGES_KEY = [...queryKeys.feed, "pages", 2];
const BACKFILL_POLL_MS = 3_000;
const QUIET_POLL_MS = 15 * 60_000;

export interface FeedScope extends FeedFilters {
  /** The current week, by the server's clock, if left out. */
  week?: IsoDate;
  subject?: FeedSubject;
}

export function useFeedPages({
  week,
  levels,
  designs,
  favoritesOnly,
  subject,
}: FeedScope): UseInfiniteQueryResult<InfiniteData<FeedPage>> {
  const api = useApi();
  const engine = useSyncEngine();
  const query = {
    week,
    levels: levels.join() || undefined,
    designs: designs.join() || undefined,
    favoritesOnly: favoritesOnly ? "true" : undefined,
    ...subject,
  };
  return useInfiniteQuery({
    queryKey: [...PAGES_KEY, query],
    queryFn: ({ pageParam }) => {
      // The device's hides filter these pages, so they must be as fresh as the pages.
      if (!pageParam) engine.requestSync();
      return api.readFeed({ query: { ...query, cursor: pageParam ?? undefined } });
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnMount: subject ? "always" : true,
    refetchInterval: ({ state }) =>
      typeof state.data?.pages[0]?.backfillProgress === "number" ? BACKFILL_POLL_MS : QUIET_POLL_MS,
  });
}

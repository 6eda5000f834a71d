import type { SearchPage } from "@lamella/contract";
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

const DEBOUNCE_MS = 250;
const CACHE_TIME_MS = 5 * 60_000;

/** An empty query's page is null, so `keepPreviousData` can't restore cleared results. */
export type Search = UseInfiniteQueryResult<InfiniteData<SearchPage | null>>;

export function useSearch(text: string): Search {
  const api = useApi();
  const [query, setQuery] = useState("");

  useEffect(() => {
    const trimmed = text.trim();
    const timer = setTimeout(() => setQuery(trimmed), trimmed ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return useInfiniteQuery({
    queryKey: [...queryKeys.search, "pages", query],
    queryFn: ({ pageParam }) =>
      query ? api.searchPapers({ query: { q: query, offset: pageParam } }) : null,
    initialPageParam: 0,
    getNextPageParam: (page) => page?.nextOffset,
    placeholderData: keepPreviousData,
    gcTime: CACHE_TIME_MS,
  });
}

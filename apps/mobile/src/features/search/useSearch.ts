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

const TYPING_PAUSE_MS = 250;
const KEPT_MS = 5 * 60_000;

/** An empty field's page is null, so that a cleared list doesn't return under the next search. */
export type Search = UseInfiniteQueryResult<InfiniteData<SearchPage | null>>;

export function useSearch(text: string): Search {
  const api = useApi();
  const [q, setQ] = useState("");

  useEffect(() => {
    const typed = text.trim();
    const timer = setTimeout(() => setQ(typed), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return useInfiniteQuery({
    queryKey: [...queryKeys.search, "pages", q],
    queryFn: ({ pageParam }) => (q ? api.searchPapers({ query: { q, offset: pageParam } }) : null),
    initialPageParam: 0,
    getNextPageParam: (page) => page?.nextOffset,
    placeholderData: keepPreviousData,
    gcTime: KEPT_MS,
  });
}

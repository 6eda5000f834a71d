import type { Paper, SharedListPage } from "@lamella/contract";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useState } from "react";

import type { Api } from "@/api/apiClient";
import { isRefusal } from "@/api/errors";
import { createQueryClient } from "@/api/queryClient";
import { useApi } from "@/hooks/useApi";

export type SharedList = Pick<SharedListPage, "name" | "mode" | "total"> & { papers: Paper[] };

export interface SharedListQuery {
  /** Undefined until the first page loads, and after revocation. */
  list: SharedList | undefined;
  isRevoked: boolean;
  error: Error | null;
  hasNextPage: boolean;
  loadNextPage: () => void;
  /** Repeats the request that failed, or reloads the list if none did. */
  reload: () => void;
}

/** Resolves to null for a revoked token. As query data, unlike an error, that outlasts later failures. */
async function fetchPage(api: Api, token: string, offset: number): Promise<SharedListPage | null> {
  try {
    return await api.readSharedList({ params: { token }, query: { offset } });
  } catch (error) {
    if (isRefusal(error, "not_found")) return null;
    throw error;
  }
}

function mergePages(pages: (SharedListPage | null)[]): SharedList | undefined {
  const lastPage = pages.at(-1);
  if (!lastPage) return undefined;
  // Deduplicate by PMID: an insert between two page requests shifts the offsets.
  const papers = new Map(
    pages.flatMap((page) => page?.items ?? []).map((paper) => [paper.pmid, paper]),
  );
  const { name, mode, total } = lastPage;
  return { name, mode, total, papers: [...papers.values()] };
}

/** Uses a private query client, because the account's client persists its queries to the device. */
export function useSharedList(token: string): SharedListQuery {
  const api = useApi();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    // Mounting enables the refetch on foreground and on reconnect, which detects a revocation.
    queryClient.mount();
    return () => queryClient.unmount();
  }, [queryClient]);

  const {
    data,
    error,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery(
    {
      queryKey: ["sharedList", token],
      queryFn: ({ pageParam }) => fetchPage(api, token, pageParam),
      initialPageParam: 0,
      getNextPageParam: (page) => page?.nextOffset,
      staleTime: 0,
      gcTime: 0,
    },
    queryClient,
  );

  const list = useMemo(() => mergePages(data?.pages ?? []), [data]);
  const loadNextPage = useCallback(() => {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }, [fetchNextPage, hasNextPage, isFetchingNextPage]);

  return {
    list,
    isRevoked: data?.pages.at(-1) === null,
    error,
    hasNextPage,
    loadNextPage,
    reload: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}

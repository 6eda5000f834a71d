import type { RouteReply, routes } from "@lamella/contract";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import { isRefusal } from "@/api/errors";
import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

import { buildPendingKey, buildThreadKey } from "./threadCache";
import { useThreadSelection } from "./useThreadSelection";

type ThreadPages = InfiniteData<RouteReply<typeof routes.listThreads>>;

export function useThreadHistory(): UseInfiniteQueryResult<ThreadPages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.threads,
    queryFn: ({ pageParam }) => api.listThreads({ query: { offset: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
  });
}

export function useDeleteThread(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [, updateSelection] = useThreadSelection();
  return useMutation({
    async mutationFn(threadId) {
      try {
        await api.deleteThread({ params: { id: threadId } });
      } catch (error) {
        // Another device may have deleted it first.
        if (!isRefusal(error, "not_found")) throw error;
      }
    },
    onSuccess(_result, threadId) {
      updateSelection((selection) => (selection.threadId === threadId ? {} : selection));
      queryClient.removeQueries({ queryKey: buildThreadKey(threadId) });
      queryClient.removeQueries({ queryKey: buildPendingKey(threadId) });
      queryClient.setQueryData<ThreadPages>(
        queryKeys.threads,
        (history) => history && omitThread(history, threadId),
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.threads });
    },
  });
}

function omitThread(history: ThreadPages, threadId: string): ThreadPages {
  const pages = history.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== threadId),
  }));
  return { ...history, pages };
}

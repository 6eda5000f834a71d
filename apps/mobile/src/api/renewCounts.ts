import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";

/** Reads again every number that stands for the length of a feed. */
export function renewCounts(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.topics, queryKeys.matrix, queryKeys.journals]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

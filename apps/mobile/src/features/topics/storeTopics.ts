import type { Topic } from "@lamella/contract";
import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { renewCounts } from "@/api/renewCounts";

/** Shows changed topics at once, and reads again all that their matches feed into. */
export function storeTopics(queryClient: QueryClient, change: (topics: Topic[]) => Topic[]): void {
  queryClient.setQueryData<Topic[]>(queryKeys.topics, (topics = []) => change(topics));
  void queryClient.invalidateQueries({ queryKey: queryKeys.feed });
  renewCounts(queryClient);
}

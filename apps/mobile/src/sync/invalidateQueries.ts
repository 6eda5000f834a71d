import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { renewCounts } from "@/api/renewCounts";

import type { ConfirmedChange } from "./engine/types";

/** Invalidates the queries whose data the server derives from synced records. */
export function invalidateDerivedQueries(
  queryClient: QueryClient,
  changes: ConfirmedChange[],
): void {
  if (changes.some(({ kind, value }) => kind === "collection" && value === null)) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.shares });
  }

  if (changes.some(({ kind }) => kind === "digestSchedule")) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.digest });
  }

  const feedChanges = changes.filter(({ kind }) => kind === "hidden" || kind === "favoriteJournal");
  if (feedChanges.length === 0) return;

  // A feed on screen already omits the row that the user hid, so its pages need no refetch yet.
  const hasOnlyLocalHides = feedChanges.every(
    ({ kind, value, isLocal }) => kind === "hidden" && value !== null && isLocal,
  );
  const refetchType = hasOnlyLocalHides ? "none" : "active";
  void queryClient.invalidateQueries({ queryKey: queryKeys.feed, refetchType });
  renewCounts(queryClient);
}

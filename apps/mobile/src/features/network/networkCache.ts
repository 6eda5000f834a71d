import type { ResearcherSyncStatus } from "@lamella/contract";
import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { renewCounts } from "@/api/renewCounts";

export const FOLLOWS_KEY = [...queryKeys.network, "follows"];
export const NEW_WORK_KEY = [...queryKeys.network, "newWork"];

const PENDING_POLL_MS = 1_000;
const OUTAGE_POLL_MS = 60_000;

export function getPollInterval(statuses: (ResearcherSyncStatus | undefined)[]): number | false {
  if (statuses.includes("pending")) return PENDING_POLL_MS;
  return statuses.includes("outage") && OUTAGE_POLL_MS;
}

/** Invalidates every query that lists or counts the papers of followed researchers. */
export function invalidateNetworkPapers(queryClient: QueryClient): void {
  for (const queryKey of [NEW_WORK_KEY, queryKeys.feed, queryKeys.digest]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  renewCounts(queryClient);
}

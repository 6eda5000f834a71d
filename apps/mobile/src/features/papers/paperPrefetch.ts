import { focusManager, matchQuery, onlineManager } from "@tanstack/react-query";

import type { Api } from "@/api/apiClient";
import type { AccountCache } from "@/api/cache/accountCache";
import { FEED_PAGES_FILTER, listCurrentFeedPmids } from "@/api/cache/currentFeed";
import type { SyncEngine } from "@/sync";

/** Lets the screen render first, and merges a burst of changes into one run. */
const DEBOUNCE_MS = 500;

/**
 * Prefetches at start, when the saved papers or the feed change, on reconnect and on foreground.
 * Returns a function that stops it.
 */
export function startPaperPrefetch(
  api: Api,
  { papers, queryClient, retention }: AccountCache,
  engine: Pick<SyncEngine, "getRecords" | "subscribe">,
): () => void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let savedRecords = engine.getRecords("saved");

  function runPrefetch(): void {
    if (!onlineManager.isOnline()) return;
    // After a failure, the next run resumes with the papers that are still missing.
    papers.prefetch(api, controller.signal).catch(() => undefined);
  }

  function schedulePrefetch(): void {
    clearTimeout(timer);
    timer = setTimeout(runPrefetch, DEBOUNCE_MS);
  }

  function updateSaved(): void {
    savedRecords = engine.getRecords("saved");
    retention.setSaved(savedRecords);
    schedulePrefetch();
  }

  function updateFeed(): void {
    retention.setFeed(listCurrentFeedPmids(queryClient));
    schedulePrefetch();
  }

  const unsubscribes = [
    engine.subscribe(() => {
      if (engine.getRecords("saved") !== savedRecords) updateSaved();
    }),
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      const canChangeFeed = type === "updated" || type === "observerAdded";
      if (canChangeFeed && matchQuery(FEED_PAGES_FILTER, query)) updateFeed();
    }),
    onlineManager.subscribe(schedulePrefetch),
    focusManager.subscribe(schedulePrefetch),
  ];
  updateSaved();
  updateFeed();

  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
    controller.abort();
  };
}

import { useCallback, useEffect, useEffectEvent, useState } from "react";

import { useIsOnline } from "@/hooks/useIsOnline";

import type { Feed } from "./useFeed";

/**
 * Returns the list's `onEndReached`. The list calls it only once, so the wish is kept until it can
 * be met: after a refetch that is under way, or when the connection is back.
 */
export function useLoadMore(feed: Feed): () => void {
  const isOnline = useIsOnline();
  const [endReachedAt, setEndReachedAt] = useState(0);
  const { length } = feed.items;
  const isWanted = feed.hasMore && (length === 0 || length === endReachedAt);
  const isPossible = isOnline && !feed.isFetching && !feed.moreError;
  const loadMore = useEffectEvent(feed.loadMore);

  useEffect(() => {
    if (isWanted && isPossible) loadMore();
  }, [isWanted, isPossible, length]);

  return useCallback(() => setEndReachedAt(length), [length]);
}

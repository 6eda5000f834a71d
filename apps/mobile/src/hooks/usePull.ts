import { useState } from "react";

/** The props of a `PullToRefresh` that spins for a pull, and not for reads in the background. */
export function usePull(read: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void read().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}

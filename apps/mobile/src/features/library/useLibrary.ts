import { useMemo } from "react";

import { useIsOnline } from "@/hooks/useIsOnline";
import { useHasSynced, useRecords } from "@/sync";

import { type Collection, listCollections, listSavedPmids } from "./libraryRecords";

export function useSavedPmids(): string[] {
  const saved = useRecords("saved");
  return useMemo(() => listSavedPmids(saved), [saved]);
}

export function useCollections(): Collection[] {
  const collection = useRecords("collection");
  const collectionOrder = useRecords("collectionOrder");
  const membership = useRecords("membership");
  const saved = useRecords("saved");
  return useMemo(
    () => listCollections({ collection, collectionOrder, membership, saved }),
    [collection, collectionOrder, membership, saved],
  );
}

/** True during the device's first pull, when a missing record may still arrive. */
export function useIsLibraryLoading(): boolean {
  const isOnline = useIsOnline();
  const hasSynced = useHasSynced();
  return isOnline && !hasSynced;
}

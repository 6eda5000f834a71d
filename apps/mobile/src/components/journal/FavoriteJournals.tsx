import { weekStartOf } from "@lamella/contract";
import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";

import { CountsFrame } from "@/components/matrix/CountsFrame";
import { SkeletonRows } from "@/components/shared";
import { useJournals } from "@/features/journals/useJournals";
import { useSyncEngine } from "@/sync";

import { JournalList } from "./JournalList";

export function FavoriteJournals(): ReactElement {
  const query = useJournals();
  const { refetch } = query;
  const engine = useSyncEngine();
  const refreshJournals = useCallback(() => {
    engine.requestSync();
    return refetch({ cancelRefetch: false });
  }, [engine, refetch]);
  // Read on every visit, so that a count agrees with the feed that it opens.
  useFocusEffect(useCallback(() => void refreshJournals(), [refreshJournals]));
  return (
    <CountsFrame query={query} skeleton={<SkeletonRows />}>
      {(journals) => (
        <JournalList
          journals={journals}
          week={weekStartOf(new Date(query.dataUpdatedAt))}
          onRefresh={refreshJournals}
        />
      )}
    </CountsFrame>
  );
}

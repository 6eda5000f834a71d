import type { ListedJournal } from "@lamella/contract";
import { useCallback, useMemo } from "react";

import { useServices } from "@/hooks/useServices";
import { useRecords, useSyncEngine } from "@/sync";

interface Favorites {
  favoriteIds: ReadonlySet<string>;
  setFavorite: (journal: ListedJournal, favorite: boolean) => void;
}

export function useFavorites(): Favorites {
  const { haptics } = useServices();
  const engine = useSyncEngine();
  const records = useRecords("favoriteJournal");
  const favoriteIds = useMemo(() => new Set(records.keys()), [records]);

  const setFavorite = useCallback(
    ({ id }: ListedJournal, favorite: boolean) => {
      haptics.tick();
      void engine.write([{ kind: "favoriteJournal", key: id, value: favorite ? {} : null }]);
    },
    [engine, haptics],
  );

  return { favoriteIds, setFavorite };
}

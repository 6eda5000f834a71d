import type { ListedJournal } from "@lamella/contract";
import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { queryKeys } from "@/api/queryKeys";
import { showToast } from "@/components/shared";
import { useApi } from "@/hooks/useApi";
import { useServices } from "@/hooks/useServices";

import { favoriteIdsOf } from "./journalLines";

interface FavoriteChange {
  journal: ListedJournal;
  favorite: boolean;
}

interface Favorites {
  favoriteIds: ReadonlySet<string>;
  setFavorite: (journal: ListedJournal, favorite: boolean) => void;
}

function applyChange(
  journals: ListedJournal[],
  { journal, favorite }: FavoriteChange,
): ListedJournal[] {
  return journals.map((other) => (other.id === journal.id ? { ...other, favorite } : other));
}

/** A change shows while it is on its way, and is stored only once the server has it. */
export function useFavorites(journals: ListedJournal[]): Favorites {
  const { t } = useTranslation(["journals", "common"]);
  const api = useApi();
  const { haptics } = useServices();
  const queryClient = useQueryClient();

  const { mutate } = useMutation<void, Error, FavoriteChange>({
    mutationKey: queryKeys.journals,
    // One at a time, so that the last tap wins.
    scope: { id: "favoriteJournals" },
    mutationFn: ({ journal, favorite }) =>
      (favorite ? api.favorJournal : api.unfavorJournal)({ params: { id: journal.id } }),
    onSuccess: (_, change) => {
      queryClient.setQueryData<ListedJournal[]>(
        queryKeys.journals,
        (stored) => stored && applyChange(stored, change),
      );
      // Replaces any read that began before the change.
      void queryClient.invalidateQueries({ queryKey: queryKeys.journals });
      void queryClient.invalidateQueries({ queryKey: queryKeys.feed });
    },
    onError: (error, change) =>
      showToast({
        message: t(change.favorite ? "favorFailed" : "unfavorFailed", {
          journal: change.journal.abbreviation,
          cause: describeError(error),
        }),
        action: { label: t("common:retry"), onPress: (): void => mutate(change) },
      }),
  });

  const pending = useMutationState({
    filters: { mutationKey: queryKeys.journals, status: "pending" },
    select: ({ state }) => state.variables as FavoriteChange,
  });
  const favoriteIds = useMemo(
    () => favoriteIdsOf(pending.reduce(applyChange, journals)),
    [journals, pending],
  );

  const setFavorite = useCallback(
    (journal: ListedJournal, favorite: boolean) => {
      haptics.tick();
      mutate({ journal, favorite });
    },
    [haptics, mutate],
  );

  return { favoriteIds, setFavorite };
}

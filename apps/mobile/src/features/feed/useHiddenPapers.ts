import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { queryKeys } from "@/api/queryKeys";
import { renewCounts } from "@/api/renewCounts";
import { showToast } from "@/components/shared";
import { useApi } from "@/hooks/useApi";

import { useAccountValue } from "./useAccountValue";

const HIDDEN_KEY = [...queryKeys.feed, "hidden"];
const NONE: string[] = [];

/** The server keeps every hide. The device only needs those newer than its stored feeds. */
const REMEMBERED_HIDES = 1_000;

interface HideChange {
  pmid: string;
  isHidden: boolean;
}

interface HiddenPapers {
  hidden: ReadonlySet<string>;
  hide: (pmid: string) => void;
}

function applyChange(pmids: string[], { pmid, isHidden }: HideChange): string[] {
  const others = pmids.filter((other) => other !== pmid);
  return isHidden ? [...others, pmid].slice(-REMEMBERED_HIDES) : others;
}

/** A change shows while it is on its way, and is stored only once the server has it. */
export function useHiddenPapers(): HiddenPapers {
  const { t } = useTranslation(["feed", "common"]);
  const api = useApi();
  const queryClient = useQueryClient();
  const [confirmed, updateConfirmed] = useAccountValue(HIDDEN_KEY, NONE);

  const { mutate } = useMutation<void, Error, HideChange>({
    mutationKey: HIDDEN_KEY,
    // One at a time, so that an Undo never overtakes its hide.
    scope: { id: "hidden" },
    mutationFn: ({ pmid, isHidden }) =>
      (isHidden ? api.hidePaper : api.unhidePaper)({ params: { pmid } }),
    onSuccess: (_, change) => {
      updateConfirmed((pmids) => applyChange(pmids, change));
      const refetchType = change.isHidden ? "none" : "active";
      void queryClient.invalidateQueries({ queryKey: queryKeys.feed, refetchType });
      renewCounts(queryClient);
    },
    onError: (error, change) =>
      showToast({
        message: t(change.isHidden ? "hide.failed" : "hide.undoFailed", {
          cause: describeError(error),
        }),
        action: { label: t("common:retry"), onPress: (): void => mutate(change) },
      }),
  });

  const pending = useMutationState({
    filters: { mutationKey: HIDDEN_KEY, status: "pending" },
    select: ({ state }) => state.variables as HideChange,
  });
  const hidden = useMemo(
    () => new Set(pending.reduce(applyChange, confirmed)),
    [confirmed, pending],
  );

  const hide = useCallback(
    (pmid: string) => {
      mutate({ pmid, isHidden: true });
      showToast({
        message: t("hide.done"),
        action: { label: t("common:undo"), onPress: () => mutate({ pmid, isHidden: false }) },
      });
    },
    [mutate, t],
  );

  return { hidden, hide };
}

import type { Paper, PaperDetail } from "@lamella/contract";
import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { isPaperDetail } from "@/api/cache/storedPaper";
import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

import { useAccountCache } from "./useAccountCache";

/** What each pressed row knew. It would not fit in the route, which is also the paper's link. */
const pressedPapers = new Map<string, Paper>();

export interface PaperReading {
  /** Known at once when the paper was opened from a list. */
  paper: Paper | undefined;
  detail: PaperDetail | undefined;
  error: Error | null;
  retry: () => void;
}

/** `from` names the list that the paper is in. One paper takes another's place, so Back leads there. */
export function useOpenPaper(from?: string): (paper: Paper) => void {
  const navigation = useNavigation();
  const isReading = useRoute().name === "PaperDetail";
  return useCallback(
    (paper) => {
      pressedPapers.set(paper.pmid, paper);
      const params = { pmid: paper.pmid, ...(from && { from }) };
      if (isReading) navigation.dispatch(StackActions.replace("PaperDetail", params));
      else navigation.navigate("PaperDetail", params);
    },
    [from, isReading, navigation],
  );
}

/** Shows the device's copy first, then the server's, which replaces it on the device. */
export function usePaper(pmid: string): PaperReading {
  const api = useApi();
  const { papers } = useAccountCache();
  const stored = useQuery({
    queryKey: [...queryKeys.paper, "stored", pmid],
    queryFn: () => papers.readPaper(pmid),
    gcTime: 0,
  });
  const fetched = useQuery({
    queryKey: [...queryKeys.paper, "fetched", pmid],
    queryFn: async () => {
      const detail = await api.readPaper({ params: { pmid } });
      void papers.saveDetails([detail]);
      return detail;
    },
    gcTime: 0,
  });
  const paper = fetched.data ?? stored.data ?? pressedPapers.get(pmid);
  return {
    paper,
    detail: paper && isPaperDetail(paper) ? paper : undefined,
    error: stored.isPending ? null : fetched.error,
    retry: () => void fetched.refetch(),
  };
}

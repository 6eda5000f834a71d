import type { Paper, PaperDetail } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

/** What each pressed row knew. It would not fit in the route, which is also the paper's link. */
const openedPapers = new Map<string, Paper>();

export interface PaperReading {
  /** Known at once when the paper was opened from a list. */
  paper: Paper | undefined;
  detail: PaperDetail | undefined;
  error: Error | null;
  retry: () => void;
}

export function useOpenPaper(): (paper: Paper) => void {
  const navigation = useNavigation();
  return useCallback(
    (paper) => {
      openedPapers.set(paper.pmid, paper);
      navigation.navigate("PaperDetail", { pmid: paper.pmid });
    },
    [navigation],
  );
}

export function usePaper(pmid: string): PaperReading {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: [...queryKeys.paper, pmid],
    queryFn: () => api.readPaper({ params: { pmid } }),
  });
  return {
    paper: data ?? openedPapers.get(pmid),
    detail: data,
    error,
    retry: () => void refetch(),
  };
}

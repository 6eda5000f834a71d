import type { Paper } from "@lamella/contract";
import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { create } from "zustand";

import { useOpenPaper } from "./usePaper";

const NEXT_PAPERS = 3;

interface PaperList {
  papers: Paper[];
  onEndReached?: () => void;
}

/** The lists on the stack, by route key. */
const useListStore = create<Record<string, PaperList | undefined>>(() => ({}));

/** Returns a way to open one of a screen's papers, with those after it as "Up next". */
export function usePaperList(papers: Paper[], onEndReached?: () => void): (paper: Paper) => void {
  const { key } = useRoute();
  useEffect(() => {
    useListStore.setState({ [key]: { papers, onEndReached } });
    return () => useListStore.setState({ [key]: undefined });
  }, [key, onEndReached, papers]);
  return useOpenPaper(key);
}

export function useNextPapers(pmid: string, from: string): Paper[] {
  const { papers = [], onEndReached } = useListStore((lists) => lists[from]) ?? {};
  const start = papers.findIndex((paper) => paper.pmid === pmid) + 1;
  const isNearEnd = start > 0 && start + NEXT_PAPERS > papers.length;
  useEffect(() => {
    if (isNearEnd) onEndReached?.();
  }, [isNearEnd, onEndReached]);
  return start > 0 ? papers.slice(start, start + NEXT_PAPERS) : [];
}

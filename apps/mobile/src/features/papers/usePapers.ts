import type { Paper } from "@lamella/contract";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";
import { useSessionStore } from "@/stores/sessionStore";

import { useAccountCache } from "./useAccountCache";

/** The cards of `pmids`, from the device. Missing ones are downloaded, and then appear. */
export function usePapers(pmids: readonly string[]): ReadonlyMap<string, Paper> {
  const api = useApi();
  const { papers } = useAccountCache();
  // The query holds no data. It retries the load on reconnect, and cancels it on unmount.
  useQuery({
    queryKey: [...queryKeys.paper, "cards", pmids.join()],
    queryFn: ({ signal }) => papers.loadCards(api, pmids, signal).then(() => null),
    gcTime: 0,
    notifyOnChangeProps: [],
  });
  return useStore(
    papers.cards,
    useShallow((cards) => pickCards(cards, pmids)),
  );
}

/** Stores the card of a paper that is being saved, so that the Library can show it offline. */
export function useRememberPaper(): (paper: Paper) => void {
  const papers = useSessionStore(({ session }) => session?.cache.papers);
  return useCallback((paper) => void papers?.saveCard(paper), [papers]);
}

function pickCards(
  cards: ReadonlyMap<string, Paper>,
  pmids: readonly string[],
): Map<string, Paper> {
  const picked = new Map<string, Paper>();
  for (const pmid of pmids) {
    const card = cards.get(pmid);
    if (card) picked.set(pmid, card);
  }
  return picked;
}

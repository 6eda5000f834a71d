import type { Paper } from "@lamella/contract";

import { useAccountCache } from "@/features/papers/useAccountCache";
import { useApi } from "@/hooks/useApi";

import { useStartBriefing } from "./useBriefing";

/** Returns a function that plays the papers of `pmids` in order and opens the Briefing screen. */
export function usePlayBriefing(): (briefing: { title: string; pmids: readonly string[] }) => void {
  const api = useApi();
  const paperCache = useAccountCache().papers;
  const startBriefing = useStartBriefing();

  function listLoadedPapers(pmids: readonly string[]): Paper[] {
    return pmids.flatMap((pmid) => paperCache.cards.getState().get(pmid) ?? []);
  }

  async function loadPapers(pmids: readonly string[]): Promise<Paper[]> {
    try {
      await paperCache.loadCards(api, pmids);
    } catch (error) {
      // Offline, the papers that are on the device still play.
      if (listLoadedPapers(pmids).length === 0) throw error;
    }
    return listLoadedPapers(pmids);
  }

  return ({ title, pmids }) =>
    startBriefing({ id: [title, ...pmids].join(), title, loadPapers: () => loadPapers(pmids) });
}

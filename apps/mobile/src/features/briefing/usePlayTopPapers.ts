import { useTranslation } from "react-i18next";

import { useFeedPages } from "@/features/feed/useFeedPages";
import { useHiddenPapers } from "@/features/feed/useHiddenPapers";

import { loadTopPapers, selectTopPapers, TOP_PAPER_COUNT } from "./topPapers";
import { useStartBriefing } from "./useBriefing";

/** Subscribes to the unfiltered feed, which keeps it available offline while filters are set. */
export function usePlayTopPapers(): () => void {
  const { t } = useTranslation("briefing");
  const feed = useFeedPages({ levels: [], designs: [] });
  const { hidden } = useHiddenPapers();
  const startBriefing = useStartBriefing();
  const pmids = selectTopPapers(feed, hidden).map(({ pmid }) => pmid);
  return () =>
    startBriefing({
      id: pmids.join(),
      title: t("topPapers", { count: TOP_PAPER_COUNT }),
      loadPapers: () => loadTopPapers(feed, hidden),
    });
}

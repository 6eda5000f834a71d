import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/shared";
import { useResearcherSearch } from "@/features/network/researcherQueries";

import { ResearcherList } from "./ResearcherList";

/** Longer than the paper search's delay, because each search spends ORCID quota. */
const DEBOUNCE_MS = 500;

export function ResearcherSearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation("network");
  const [debouncedText, setDebouncedText] = useState("");
  const search = useResearcherSearch(debouncedText);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <ResearcherList
      query={search}
      emptyState={
        <EmptyState picture="papers" title={t("search.empty")} message={t("search.emptyHint")} />
      }
    />
  );
}

import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { displayTitle } from "@/components/paper/displayTitle";
import { Text } from "@/components/primitives";
import { usePapers } from "@/features/papers/usePapers";

/** Identifies a note's paper by title, or by PMID until the paper is on the device. */
export function PaperCaption({ pmid }: { pmid: string }): ReactElement {
  const { t } = useTranslation("library");
  const pmids = useMemo(() => [pmid], [pmid]);
  const paper = usePapers(pmids).get(pmid);
  return (
    <Text variant="small" tone="secondary" numberOfLines={2}>
      {paper ? displayTitle(paper.title) : t("paper.pmid", { pmid })}
    </Text>
  );
}

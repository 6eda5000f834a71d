import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/primitives";
import { formatDate } from "@/utils/dates";
import { formatImpactFactor } from "@/utils/numbers";

const NO_BREAK_SPACE = "\u00a0";

interface SourceLineProps {
  paper: Paper;
  isOpened?: boolean;
}

export function SourceLine({ paper, isOpened }: SourceLineProps): ReactElement {
  const { t } = useTranslation("paper");
  return (
    <Text variant="meta" tone="quiet">
      {t("source", {
        journal: paper.journal.abbreviation,
        date: formatDate(paper.pubDate, paper.pubDatePrecision).replaceAll(" ", NO_BREAK_SPACE),
        impactFactor: formatImpactFactor(paper.journal.impactFactor),
      })}
      {isOpened && t("opened")}
    </Text>
  );
}

import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/primitives";
import { formatDate } from "@/utils/dates";
import { formatImpactFactor } from "@/utils/numbers";

export function SourceLine({ paper }: { paper: Paper }): ReactElement {
  const { t } = useTranslation("paper");
  return (
    <Text variant="meta" tone="quiet">
      {t("source", {
        journal: paper.journal.abbreviation,
        date: formatDate(paper.pubDate, paper.pubDatePrecision),
        impactFactor: formatImpactFactor(paper.journal.impactFactor),
      })}
    </Text>
  );
}

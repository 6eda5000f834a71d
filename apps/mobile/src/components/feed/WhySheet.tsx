import { type FeedItem, SCORE_TERMS } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { displayTitle } from "@/components/paper/displayTitle";
import { Text } from "@/components/primitives";
import { Banner, Sheet } from "@/components/shared";
import { toPoints } from "@/features/feed/scorePoints";

import { ScorePart } from "./ScorePart";

interface WhySheetProps {
  item: FeedItem;
  onClosed: () => void;
}

export function WhySheet({ item, onClosed }: WhySheetProps): ReactElement {
  const { t } = useTranslation("feed");
  const [isOpen, setOpen] = useState(true);
  const { paper, scoreParts, newlyIndexed } = item;
  const terms = [...SCORE_TERMS].sort((a, b) => scoreParts[b] - scoreParts[a]);
  // Summed after rounding, so that the lines add up to the total.
  const total = terms.reduce((sum, term) => sum + toPoints(scoreParts[term]), 0);
  return (
    <Sheet
      visible={isOpen}
      title={t("why.title")}
      onClose={() => setOpen(false)}
      onClosed={onClosed}
    >
      <Text variant="small" tone="secondary" numberOfLines={2}>
        {displayTitle(paper.title)}
      </Text>
      <Text variant="figure" tone="accent">
        {total}{" "}
        <Text variant="small" tone="quiet">
          {t("why.outOf")}
        </Text>
      </Text>
      {newlyIndexed && <Banner inset tone="accent" message={t("why.newlyIndexed")} />}
      {terms.map((term) => (
        <ScorePart key={term} item={item} term={term} />
      ))}
      <Text variant="meta" tone="quiet">
        {t("why.note")}
      </Text>
    </Sheet>
  );
}

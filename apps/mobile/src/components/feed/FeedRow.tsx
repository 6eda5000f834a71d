import type { FeedItem, Paper } from "@lamella/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SaveButton } from "@/components/library/SaveButton";
import { PaperRow } from "@/components/paper/PaperRow";
import { IconButton } from "@/components/primitives";
import { useIsOpened } from "@/features/feed/openedPapers";

import { ReasonTag } from "./ReasonTag";

interface FeedRowProps {
  item: FeedItem;
  onOpen: (paper: Paper) => void;
  onExplain: (item: FeedItem) => void;
  onHide: (pmid: string) => void;
}

export const FeedRow = memo(function FeedRow({
  item,
  onOpen,
  onExplain,
  onHide,
}: FeedRowProps): ReactElement {
  const { t } = useTranslation("feed");
  const { paper, reasons, newlyIndexed } = item;
  const isOpened = useIsOpened(paper.pmid);
  return (
    <PaperRow
      paper={paper}
      onOpen={onOpen}
      isOpened={isOpened}
      isNewlyIndexed={newlyIndexed}
      reason={<ReasonTag reason={reasons[0]} onPress={() => onExplain(item)} />}
      actions={
        <>
          <IconButton
            icon="eye-off-outline"
            size="md"
            tone="quiet"
            label={t("hide.action")}
            onPress={() => onHide(paper.pmid)}
          />
          <SaveButton paper={paper} />
        </>
      }
    />
  );
});

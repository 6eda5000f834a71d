import type { FeedItem, Paper } from "@lamella/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaperRow } from "@/components/paper/PaperRow";
import { IconButton } from "@/components/primitives";

import { ReasonTag } from "./ReasonTag";

interface FeedRowProps {
  item: FeedItem;
  onOpen: (paper: Paper) => void;
  onHide: (pmid: string) => void;
}

export const FeedRow = memo(function FeedRow({
  item: { paper, reasons },
  onOpen,
  onHide,
}: FeedRowProps): ReactElement {
  const { t } = useTranslation("feed");
  return (
    <PaperRow
      paper={paper}
      onOpen={onOpen}
      reason={reasons[0] && <ReasonTag reason={reasons[0]} />}
      actions={
        <IconButton
          icon="eye-off-outline"
          size="md"
          tone="quiet"
          label={t("hide.action")}
          onPress={() => onHide(paper.pmid)}
        />
      }
    />
  );
});

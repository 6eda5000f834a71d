import type { Paper } from "@lamella/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaperRow } from "@/components/paper/PaperRow";
import { IconButton } from "@/components/primitives";

import { NotePreview } from "./NotePreview";

interface SavedPaperRowProps {
  paper: Paper;
  onOpen: (paper: Paper) => void;
  onOpenMenu: (paper: Paper) => void;
}

export const SavedPaperRow = memo(function SavedPaperRow({
  paper,
  onOpen,
  onOpenMenu,
}: SavedPaperRowProps): ReactElement {
  const { t } = useTranslation("library");
  return (
    <PaperRow
      paper={paper}
      onOpen={onOpen}
      maxSummaryLines={2}
      reason={<NotePreview pmid={paper.pmid} />}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          size="md"
          tone="quiet"
          label={t("paper.menu")}
          onPress={() => onOpenMenu(paper)}
        />
      }
    />
  );
});

import type { Paper } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives";
import { ConfirmDialog } from "@/components/shared";
import { hasNoteOrCollection } from "@/features/library/libraryChanges";
import { usePaperActions } from "@/features/library/usePaperActions";
import { useRecord, useSyncEngine } from "@/sync";

const VARIANTS = {
  row: { size: "md", tone: "quiet" },
  header: { size: "lg", tone: "main" },
} as const;

interface SaveButtonProps {
  paper: Paper;
  variant?: keyof typeof VARIANTS;
}

/** Subscribes to one record, so a save re-renders this button and not its list. */
export function SaveButton({ paper, variant = "row" }: SaveButtonProps): ReactElement {
  const { t } = useTranslation("library");
  const isSaved = useRecord("saved", paper.pmid) !== undefined;
  const { savePaper, unsavePaper } = usePaperActions(paper.pmid, paper);
  const engine = useSyncEngine();
  // A PMID instead of a boolean: a recycled row must not confirm the removal of another paper.
  const [confirmingPmid, setConfirmingPmid] = useState<string>();
  const isConfirming = confirmingPmid === paper.pmid;
  const { size, tone } = VARIANTS[variant];

  /** Saving again does not restore the note or the memberships, so their removal is confirmed. */
  function requestUnsave(): void {
    if (hasNoteOrCollection(engine, paper.pmid)) setConfirmingPmid(paper.pmid);
    else unsavePaper();
  }

  function confirmUnsave(): void {
    // A second tap during the exit animation would replace the Undo with an empty one.
    if (isConfirming) unsavePaper();
    setConfirmingPmid(undefined);
  }

  return (
    <>
      <IconButton
        icon={isSaved ? "bookmark" : "bookmark-outline"}
        size={size}
        tone={isSaved ? "accent" : tone}
        label={t(isSaved ? "paper.unsave" : "paper.save")}
        onPress={isSaved ? requestUnsave : savePaper}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t("unsave.title")}
        message={t("unsave.message")}
        confirmLabel={t("unsave.confirm")}
        onConfirm={confirmUnsave}
        onClose={() => setConfirmingPmid(undefined)}
      />
    </>
  );
}

import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives";
import { usePaperActions } from "@/features/library/usePaperActions";
import { useRecord } from "@/sync";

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
  const { size, tone } = VARIANTS[variant];
  return (
    <IconButton
      icon={isSaved ? "bookmark" : "bookmark-outline"}
      size={size}
      tone={isSaved ? "accent" : tone}
      label={t(isSaved ? "paper.unsave" : "paper.save")}
      onPress={isSaved ? unsavePaper : savePaper}
    />
  );
}

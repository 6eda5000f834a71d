import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCollections } from "@/features/library/useLibrary";
import { usePaperActions } from "@/features/library/usePaperActions";

import { CollectionPicker } from "./CollectionPicker";

interface SaveToCollectionSheetProps {
  paper: Paper;
  visible: boolean;
  onClose: () => void;
}

export function SaveToCollectionSheet({
  paper,
  ...sheet
}: SaveToCollectionSheetProps): ReactElement {
  const { t } = useTranslation("library");
  const collections = useCollections();
  const { setMembership } = usePaperActions(paper.pmid, paper);
  const selectedIds = collections
    .filter(({ pmids }) => pmids.includes(paper.pmid))
    .map(({ id }) => id);
  return (
    <CollectionPicker
      {...sheet}
      title={t("paper.saveToCollection")}
      collections={collections}
      selectedIds={selectedIds}
      onSelect={({ id }) => setMembership(id, !selectedIds.includes(id))}
    />
  );
}

import type { Paper } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives";

import { SaveToCollectionSheet } from "./SaveToCollectionSheet";

/** Keeps Save to collection reachable from a header at any scroll offset. */
export function CollectionsButton({ paper }: { paper: Paper }): ReactElement {
  const { t } = useTranslation("library");
  const [isPickerOpen, setPickerOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="folder-outline"
        label={t("paper.chooseCollections")}
        onPress={() => setPickerOpen(true)}
      />
      <SaveToCollectionSheet
        paper={paper}
        visible={isPickerOpen}
        onClose={() => setPickerOpen(false)}
      />
    </>
  );
}

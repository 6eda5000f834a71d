import type { Paper } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { displayTitle } from "@/components/paper/displayTitle";
import { ActionMenu } from "@/components/shared";
import type { MenuAction } from "@/components/shared/ActionMenu";
import type { Collection } from "@/features/library/libraryRecords";
import { useCollections } from "@/features/library/useLibrary";
import { usePaperActions } from "@/features/library/usePaperActions";
import { useRecord } from "@/sync";

import { CollectionPicker } from "./CollectionPicker";
import { SaveToCollectionSheet } from "./SaveToCollectionSheet";

interface SavedPaperMenuProps {
  paper: Paper;
  /** The collection being viewed, if any. */
  collection?: Collection;
  visible: boolean;
  onClose: () => void;
}

export function SavedPaperMenu({ paper, collection, ...menu }: SavedPaperMenuProps): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const collections = useCollections();
  const hasNote = useRecord("note", paper.pmid) !== undefined;
  const { unsavePaper, removeFromCollection, moveToCollection } = usePaperActions(paper.pmid);
  const [picker, setPicker] = useState<"save" | "move">();
  const closePicker = (): void => setPicker(undefined);

  const collectionActions: MenuAction[] = collection
    ? [
        { label: t("paper.move"), icon: "arrow-forward", onPress: () => setPicker("move") },
        {
          label: t("paper.remove"),
          icon: "remove-circle-outline",
          onPress: () => removeFromCollection(collection),
        },
      ]
    : [];

  return (
    <>
      <ActionMenu
        {...menu}
        title={displayTitle(paper.title)}
        actions={[
          {
            label: t(hasNote ? "note.edit" : "note.add"),
            icon: "create-outline",
            onPress: () => navigation.navigate("NoteEditor", { pmid: paper.pmid }),
          },
          {
            label: t("paper.saveToCollection"),
            icon: "folder-outline",
            onPress: () => setPicker("save"),
          },
          ...collectionActions,
          {
            label: t("paper.unsave"),
            icon: "trash-outline",
            destructive: true,
            onPress: unsavePaper,
          },
        ]}
      />
      <SaveToCollectionSheet paper={paper} visible={picker === "save"} onClose={closePicker} />
      {collection && (
        <CollectionPicker
          visible={picker === "move"}
          title={t("paper.moveTitle")}
          collections={collections.filter(({ id }) => id !== collection.id)}
          onSelect={(target) => {
            moveToCollection(collection, target);
            closePicker();
          }}
          onClose={closePicker}
        />
      )}
    </>
  );
}

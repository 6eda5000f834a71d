import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, ConfirmDialog } from "@/components/shared";
import type { MenuAction } from "@/components/shared/ActionMenu";
import { usePlayBriefing } from "@/features/briefing/usePlayBriefing";
import type { Collection } from "@/features/library/libraryRecords";
import { useCollectionActions } from "@/features/library/useCollectionActions";
import { useOpenExport } from "@/features/library/useOpenExport";

import { CollectionNameSheet } from "./CollectionNameSheet";

interface CollectionMenuProps {
  collection: Collection;
  visible: boolean;
  leadingActions?: MenuAction[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function CollectionMenu({
  collection,
  visible,
  leadingActions = [],
  onClose,
  onDeleted,
}: CollectionMenuProps): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const { renameCollection, deleteCollection } = useCollectionActions();
  const openExport = useOpenExport(collection.id);
  const playBriefing = usePlayBriefing();
  const [dialog, setDialog] = useState<"rename" | "delete">();
  const [isDeleteConfirmed, setDeleteConfirmed] = useState(false);
  const closeDialog = (): void => setDialog(undefined);
  const playAction: MenuAction = {
    label: t("collection.play"),
    icon: "headset-outline",
    onPress: () => playBriefing({ title: collection.name, pmids: collection.pmids }),
  };

  function confirmDelete(): void {
    setDeleteConfirmed(true);
    closeDialog();
  }

  // The deletion unmounts this component, so it waits for the dialog's exit animation.
  async function deleteIfConfirmed(): Promise<void> {
    if (!isDeleteConfirmed) return;
    setDeleteConfirmed(false);
    if (await deleteCollection(collection.id)) onDeleted?.();
  }

  return (
    <>
      <ActionMenu
        visible={visible}
        title={collection.name}
        onClose={onClose}
        actions={[
          ...leadingActions,
          ...(collection.pmids.length > 0 ? [playAction] : []),
          {
            label: t("collection.rename"),
            icon: "create-outline",
            onPress: () => setDialog("rename"),
          },
          {
            label: t("collection.share"),
            icon: "share-outline",
            onPress: () => navigation.navigate("ShareCollection", { collectionId: collection.id }),
          },
          { label: t("collection.export"), icon: "download-outline", onPress: openExport },
          {
            label: t("collection.delete"),
            icon: "trash-outline",
            destructive: true,
            onPress: () => setDialog("delete"),
          },
        ]}
      />
      <CollectionNameSheet
        visible={dialog === "rename"}
        title={t("name.renameTitle")}
        submitLabel={t("name.save")}
        initialName={collection.name}
        onSubmit={(name) => renameCollection(collection, name)}
        onClose={closeDialog}
      />
      <ConfirmDialog
        destructive
        visible={dialog === "delete"}
        title={t("delete.title", { name: collection.name })}
        message={t("delete.message")}
        confirmLabel={t("delete.confirm")}
        onConfirm={confirmDelete}
        onClose={closeDialog}
        onClosed={() => void deleteIfConfirmed()}
      />
    </>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Icon, Text } from "@/components/primitives";
import { OptionList, Sheet } from "@/components/shared";
import type { OverlayProps } from "@/components/shared/Overlay";
import { SheetRow } from "@/components/shared/SheetRow";
import type { Collection } from "@/features/library/libraryRecords";
import { useCollectionActions } from "@/features/library/useCollectionActions";
import { useCollectionNameForm } from "@/features/library/useCollectionNameForm";

import { CollectionNameFields } from "./CollectionNameFields";

interface CollectionPickerProps extends OverlayProps {
  collections: Collection[];
  /** Makes the picker multi-select, with a Done button. */
  selectedIds?: string[];
  /** Also called with a collection that was created in the picker. */
  onSelect: (collection: Collection) => void;
}

export function CollectionPicker({
  collections,
  selectedIds,
  onSelect,
  ...sheet
}: CollectionPickerProps): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const { checkCollectionLimit, createCollection } = useCollectionActions();
  const [isCreating, setCreating] = useState(false);

  const form = useCollectionNameForm(async (name) => {
    const collection = await createCollection(name);
    if (!collection) return false;
    setCreating(false);
    onSelect(collection);
    return true;
  });

  function startCreating(): void {
    if (checkCollectionLimit()) setCreating(true);
    else sheet.onClose();
  }

  function selectById(collectionId: string): void {
    const collection = collections.find(({ id }) => id === collectionId);
    if (collection) onSelect(collection);
  }

  if (isCreating) {
    return (
      <Sheet {...sheet} title={t("newCollection")}>
        <CollectionNameFields form={form} submitLabel={t("name.create")} />
        <Button kind="plain" label={t("common:cancel")} onPress={() => setCreating(false)} />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheet}
      footer={selectedIds && <Button label={t("common:done")} onPress={sheet.onClose} />}
    >
      <View>
        <SheetRow onPress={startCreating}>
          <Icon name="add" tone="accent" />
          <Text variant="button" tone="accent">
            {t("newCollection")}
          </Text>
        </SheetRow>
        <OptionList
          multiple={selectedIds !== undefined}
          options={collections.map(({ id, name, pmids }) => ({
            value: id,
            label: name,
            description: t("paperCount", { count: pmids.length }),
          }))}
          selected={selectedIds ?? []}
          onSelect={selectById}
        />
      </View>
    </Sheet>
  );
}

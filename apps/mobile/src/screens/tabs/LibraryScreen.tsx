import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CollectionList } from "@/components/library/CollectionList";
import { CollectionNameSheet } from "@/components/library/CollectionNameSheet";
import { LibraryOfflineBanner } from "@/components/library/LibraryOfflineBanner";
import { NoteConflictBanner } from "@/components/library/NoteConflictBanner";
import { IconButton } from "@/components/primitives";
import { Header, LargeTitle, Screen } from "@/components/shared";
import { useCollectionActions } from "@/features/library/useCollectionActions";

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const { checkCollectionLimit, createCollection } = useCollectionActions();
  const [isCreating, setCreating] = useState(false);

  function startCreating(): void {
    if (checkCollectionLimit()) setCreating(true);
  }

  return (
    <Screen>
      <Header leading={<LargeTitle title={t("title")} />}>
        <IconButton
          icon="search-outline"
          label={t("search.label")}
          onPress={() => navigation.navigate("LibrarySearch")}
        />
        <IconButton icon="add" label={t("newCollection")} onPress={startCreating} />
      </Header>
      <LibraryOfflineBanner />
      <NoteConflictBanner />
      <CollectionList onCreate={startCreating} />
      <CollectionNameSheet
        visible={isCreating}
        title={t("newCollection")}
        submitLabel={t("name.create")}
        onSubmit={async (name) => (await createCollection(name)) !== null}
        onClose={() => setCreating(false)}
      />
    </Screen>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives";
import { Header, Screen } from "@/components/shared";
import type { Collection } from "@/features/library/libraryRecords";
import { useCollectionSummary } from "@/features/library/useCollectionSummary";
import { useBack } from "@/navigation/useBack";
import { useRecords } from "@/sync";

import { CollectionEmpty } from "./CollectionEmpty";
import { CollectionMenu } from "./CollectionMenu";
import { LibraryOfflineBanner } from "./LibraryOfflineBanner";
import { ListTitle } from "./ListTitle";
import { SavedPaperList } from "./SavedPaperList";

export function CollectionView({ collection }: { collection: Collection }): ReactElement {
  const { t } = useTranslation("library");
  const back = useBack();
  const summary = useCollectionSummary(collection);
  const hasSavedPapers = useRecords("saved").size > 0;
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <Screen>
      <Header {...back}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t("collection.menu")}
          onPress={() => setMenuOpen(true)}
        />
      </Header>
      <LibraryOfflineBanner />
      <SavedPaperList
        pmids={collection.pmids}
        collection={collection}
        header={<ListTitle title={collection.name} meta={summary} />}
        emptyState={<CollectionEmpty reason={hasSavedPapers ? "noMembers" : "nothingSaved"} />}
      />
      <CollectionMenu
        collection={collection}
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        onDeleted={back.onBack}
      />
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives";
import { Header, Screen } from "@/components/shared";
import { useSavedPmids } from "@/features/library/useLibrary";
import { useOpenExport } from "@/features/library/useOpenExport";
import { useBack } from "@/navigation/useBack";

import { CollectionEmpty } from "./CollectionEmpty";
import { LibraryOfflineBanner } from "./LibraryOfflineBanner";
import { ListTitle } from "./ListTitle";
import { SavedPaperList } from "./SavedPaperList";

export function AllSavedView(): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const back = useBack();
  const pmids = useSavedPmids();
  const openExport = useOpenExport();
  return (
    <Screen>
      <Header {...back}>
        {pmids.length > 0 && (
          <>
            <IconButton
              icon="search-outline"
              label={t("search.label")}
              onPress={() => navigation.navigate("LibrarySearch")}
            />
            <IconButton
              icon="download-outline"
              label={t("collection.export")}
              onPress={openExport}
            />
          </>
        )}
      </Header>
      <LibraryOfflineBanner />
      <SavedPaperList
        pmids={pmids}
        header={<ListTitle title={t("allSaved")} meta={t("paperCount", { count: pmids.length })} />}
        emptyState={<CollectionEmpty reason="nothingSaved" />}
      />
    </Screen>
  );
}

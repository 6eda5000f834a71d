import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportForm } from "@/components/exporting/ExportForm";
import { EmptyState, Header, Screen, ScrollBody, SkeletonRows } from "@/components/shared";
import { useCollections, useIsLibraryLoading, useSavedPmids } from "@/features/library/useLibrary";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function ExportScreen({ route }: RootScreenProps<"Export">): ReactElement {
  const { t } = useTranslation("exporting");
  const back = useBack();
  const isLoading = useIsLibraryLoading();
  const collections = useCollections();
  const savedPmids = useSavedPmids();
  const collectionId = route.params?.collectionId;
  const list = collectionId
    ? collections.find(({ id }) => id === collectionId)
    : { name: t("allSaved"), pmids: savedPmids };
  const emptyReason = list ? "empty" : "missing";

  return (
    <Screen>
      <Header {...back} />
      {list && list.pmids.length > 0 ? (
        <ExportForm
          collectionId={collectionId}
          listName={list.name}
          paperCount={list.pmids.length}
        />
      ) : (
        <ScrollBody>
          {isLoading ? (
            <SkeletonRows />
          ) : (
            <EmptyState
              picture="papers"
              title={t(`${emptyReason}.title`)}
              message={t(`${emptyReason}.message`)}
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}

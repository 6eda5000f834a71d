import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/connection/OfflineBanner";
import {
  EmptyState,
  Header,
  LargeTitle,
  PendingList,
  Screen,
  ScrollBody,
} from "@/components/shared";
import { ActiveShare } from "@/components/sharing/ActiveShare";
import { NewShareForm } from "@/components/sharing/NewShareForm";
import { useShares } from "@/features/sharing/useShares";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";
import { useRecord, useHasSynced } from "@/sync";

export function ShareCollectionScreen({ route }: RootScreenProps<"ShareCollection">): ReactElement {
  const { collectionId } = route.params;
  const { t } = useTranslation("sharing");
  const back = useBack();
  const isOnline = useIsOnline();
  const collection = useRecord("collection", collectionId);
  const hasSynced = useHasSynced();
  const sharesQuery = useShares();
  const { data: shares, refetch: refetchShares } = sharesQuery;

  useEffect(() => {
    // Another device may have revoked the cached link.
    void refetchShares({ cancelRefetch: false });
  }, [refetchShares]);

  function renderContent(): ReactElement {
    if (!collection && hasSynced) {
      return <EmptyState picture="papers" title={t("missingCollection")} />;
    }
    const heading = <LargeTitle title={t("title")} subtitle={collection?.name} />;
    if (!collection || !shares) {
      return (
        <ScrollBody>
          {heading}
          {isOnline && <PendingList query={sharesQuery} />}
        </ScrollBody>
      );
    }
    const share = shares.find((candidate) => candidate.collectionId === collectionId);
    if (!share) return <NewShareForm collectionId={collectionId} heading={heading} />;
    return <ActiveShare share={share} collectionName={collection.name} heading={heading} />;
  }

  return (
    <Screen>
      <Header {...back} />
      <OfflineBanner message={t("offline")} />
      {renderContent()}
    </Screen>
  );
}

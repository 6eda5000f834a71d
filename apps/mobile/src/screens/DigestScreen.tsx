import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { DigestIssue } from "@/components/digest/DigestIssue";
import {
  Banner,
  EmptyState,
  Header,
  LargeTitle,
  PendingList,
  Screen,
  ScrollBody,
} from "@/components/shared";
import { useDigest } from "@/features/digest/useDigest";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useBack } from "@/navigation/useBack";

export function DigestScreen(): ReactElement {
  const { t } = useTranslation(["digest", "common"]);
  const back = useBack();
  const isOnline = useIsOnline();
  const query = useDigest();

  if (!query.data) {
    return (
      <Screen>
        <Header {...back} />
        <ScrollBody>
          <LargeTitle title={t("title")} />
          {isOnline ? (
            <PendingList query={query} />
          ) : (
            <EmptyState
              picture="offline"
              title={t("notStored.title")}
              message={t("notStored.message")}
            />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <Header {...back} />
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("offline")} />}
      {isOnline && query.error && !query.isFetching && (
        <Banner
          tone="error"
          message={describeError(query.error)}
          action={{ label: t("common:retry"), onPress: () => void query.refetch() }}
        />
      )}
      <DigestIssue digest={query.data} onRefresh={() => query.refetch()} />
    </Screen>
  );
}

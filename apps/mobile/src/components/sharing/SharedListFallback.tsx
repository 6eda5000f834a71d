import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { PaperRowsSkeleton } from "@/components/paper/PaperRowsSkeleton";
import { Button } from "@/components/primitives";
import { EmptyState, ScrollBody } from "@/components/shared";
import { useEnterApp } from "@/features/sharing/useEnterApp";
import type { SharedListQuery } from "@/features/sharing/useSharedList";

/** The loading, revoked and error states of a shared list. */
export function SharedListFallback({ query }: { query: SharedListQuery }): ReactElement {
  const { t } = useTranslation(["sharing", "common"]);
  const enterApp = useEnterApp();
  if (!query.isRevoked && !query.error) return <PaperRowsSkeleton />;
  return (
    <ScrollBody>
      {query.isRevoked ? (
        <EmptyState
          picture="papers"
          title={t("list.revoked.title")}
          message={t("list.revoked.message")}
        >
          <Button label={t("list.revoked.action")} onPress={enterApp} />
        </EmptyState>
      ) : (
        <EmptyState
          picture="offline"
          title={t("list.unavailable")}
          message={describeError(query.error)}
        >
          <Button label={t("common:retry")} onPress={query.reload} />
        </EmptyState>
      )}
    </ScrollBody>
  );
}

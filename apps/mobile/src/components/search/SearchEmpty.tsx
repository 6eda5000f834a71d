import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { UnreachableError } from "@/api/errors";
import { PaperRowsSkeleton } from "@/components/paper/PaperRowsSkeleton";
import { Button } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import type { Search } from "@/features/search/useSearch";

/** The result list's error, loading and no-results states. */
export function SearchEmpty({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation(["search", "common"]);
  if (search.error) {
    const isOffline = search.error instanceof UnreachableError;
    return (
      <EmptyState
        picture={isOffline ? "offline" : "waiting"}
        title={t(isOffline ? "offline" : "failed")}
        message={describeError(search.error)}
      >
        <Button kind="secondary" label={t("common:retry")} onPress={() => void search.refetch()} />
      </EmptyState>
    );
  }
  const readAs = search.data?.pages[0]?.readAs;
  if (!readAs) return <PaperRowsSkeleton />;
  return (
    <EmptyState
      picture="papers"
      title={t(`none.${readAs}`)}
      message={t(readAs === "words" ? "none.wordsAdvice" : "none.referenceAdvice")}
    />
  );
}

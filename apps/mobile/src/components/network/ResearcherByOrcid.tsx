import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RefusalError } from "@/api/errors";
import { ListSectionLabel } from "@/components/list/ListSectionLabel";
import { PagedPaperList } from "@/components/list/PagedPaperList";
import { Banner, EmptyState, InlineError, SkeletonRows } from "@/components/shared";
import { usePapersByOrcid } from "@/features/network/paperQueries";
import { useResearcher } from "@/features/network/researcherQueries";

import { ResearcherActions } from "./ResearcherActions";
import { ResearcherHeading } from "./ResearcherHeading";

interface ResearcherByOrcidProps {
  orcid: string;
  /** Shown until ORCID supplies a public name. */
  fallbackName: string | null;
}

export function ResearcherByOrcid({ orcid, fallbackName }: ResearcherByOrcidProps): ReactElement {
  const { t } = useTranslation("network");
  const { data: record, error, refetch } = useResearcher(orcid);
  const papers = usePapersByOrcid(orcid);
  const name = record?.name ?? fallbackName;
  const institutions = record?.institutions ?? [];
  const syncStatus = record?.syncStatus ?? "pending";
  const isSyncing = syncStatus === "pending" && !error;

  return (
    <PagedPaperList
      query={papers}
      header={
        <>
          <ResearcherHeading name={name} institutions={institutions}>
            <ResearcherActions researcher={{ orcid, name, institutions }} />
            {error instanceof RefusalError && (
              <InlineError message={error.message} onRetry={() => void refetch()} />
            )}
            {(syncStatus === "outage" || syncStatus === "noRecord") && (
              <Banner inset icon="warning-outline" message={t(`researcher.${syncStatus}`)} />
            )}
          </ResearcherHeading>
          <ListSectionLabel
            label={t("researcher.papers")}
            detail={isSyncing ? t("following.status.pending") : undefined}
          />
        </>
      }
      emptyState={
        isSyncing ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            picture="papers"
            title={t("researcher.empty")}
            message={t("researcher.emptyHint")}
          />
        )
      }
    />
  );
}

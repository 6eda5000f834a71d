import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListSectionLabel } from "@/components/list/ListSectionLabel";
import { PagedPaperList } from "@/components/list/PagedPaperList";
import { Banner, EmptyState } from "@/components/shared";
import { usePapersByName } from "@/features/network/paperQueries";

import { OrcidCandidates } from "./OrcidCandidates";
import { ResearcherHeading } from "./ResearcherHeading";

export function ResearcherByName({ name }: { name: string }): ReactElement {
  const { t } = useTranslation("network");
  const papers = usePapersByName(name);
  return (
    <PagedPaperList
      query={papers}
      header={
        <>
          <ResearcherHeading name={name}>
            <Banner
              inset
              tone="accent"
              icon="information-circle-outline"
              message={t("byName.notice")}
            />
          </ResearcherHeading>
          <ListSectionLabel label={t("byName.candidates")} />
          <OrcidCandidates name={name} />
          <ListSectionLabel label={t("byName.papers")} />
        </>
      }
      emptyState={
        <EmptyState
          picture="papers"
          title={t("researcher.empty")}
          message={t("byName.emptyHint")}
        />
      }
    />
  );
}

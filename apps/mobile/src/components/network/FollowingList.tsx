import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import { useFollows } from "@/features/network/useFollows";

import { ResearcherList } from "./ResearcherList";

export function FollowingList({ onShowCoauthors }: { onShowCoauthors: () => void }): ReactElement {
  const { t } = useTranslation("network");
  const follows = useFollows();
  return (
    <ResearcherList
      query={follows}
      getCaption={({ syncStatus }) =>
        syncStatus === "synced" ? undefined : t(`following.status.${syncStatus}`)
      }
      emptyState={
        <EmptyState
          picture="papers"
          title={t("following.empty")}
          message={t("following.emptyHint")}
        >
          <Button label={t("following.showCoauthors")} onPress={onShowCoauthors} />
        </EmptyState>
      }
    />
  );
}

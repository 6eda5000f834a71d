import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useCoauthors } from "@/features/network/researcherQueries";

import { ResearcherList } from "./ResearcherList";

export function CoauthorList(): ReactElement {
  const { t } = useTranslation("network");
  const navigation = useNavigation();
  const coauthors = useCoauthors();
  const isLinked = Boolean(useMe().data?.orcidId);
  return (
    <ResearcherList
      query={coauthors}
      getCaption={({ sharedPaperCount }) => t("coauthors.shared", { count: sharedPaperCount })}
      emptyState={
        isLinked ? (
          <EmptyState
            picture="papers"
            title={t("coauthors.empty")}
            message={t("coauthors.emptyHint")}
          />
        ) : (
          <EmptyState
            picture="papers"
            title={t("coauthors.unlinked")}
            message={t("coauthors.unlinkedHint")}
          >
            <Button
              label={t("coauthors.link")}
              onPress={() => navigation.navigate("Tabs", { screen: "You" }, { pop: true })}
            />
          </EmptyState>
        )
      }
    />
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isRefusal } from "@/api/errors";
import { PaperReader } from "@/components/paper/PaperReader";
import { Button } from "@/components/primitives";
import { ActionBar, EmptyState, Header, Screen } from "@/components/shared";
import { pubmedUrl } from "@/features/papers/citation";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { usePaper } from "@/features/papers/usePaper";
import type { RootScreenProps } from "@/navigation/types";

export function PaperDetailScreen({
  navigation,
  route,
}: RootScreenProps<"PaperDetail">): ReactElement {
  const { t } = useTranslation(["paper", "feed"]);
  const openLink = useOpenLink();
  const reading = usePaper(route.params.pmid);
  const { paper, error } = reading;
  const isMissing = !paper && (isRefusal(error, "not_found") || isRefusal(error, "invalid_input"));

  return (
    <Screen>
      <Header backLabel={t("feed:title")} onBack={navigation.goBack} />
      {isMissing ? (
        <EmptyState picture="papers" title={t("missing.title")} message={t("missing.message")}>
          <Button
            label={t("missing.action")}
            onPress={() => navigation.popTo("Tabs", { screen: "Feed" })}
          />
        </EmptyState>
      ) : (
        <PaperReader {...reading} />
      )}
      {paper && (
        <ActionBar>
          <Button
            label={t("pubmed")}
            trailingIcon="open-outline"
            onPress={() => openLink(pubmedUrl(paper.pmid))}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

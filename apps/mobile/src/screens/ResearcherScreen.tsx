import { orcidSchema } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { ResearcherByName } from "@/components/network/ResearcherByName";
import { ResearcherByOrcid } from "@/components/network/ResearcherByOrcid";
import { Button } from "@/components/primitives";
import { EmptyState, Header, Screen } from "@/components/shared";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function ResearcherScreen({
  navigation,
  route,
}: RootScreenProps<"Researcher">): ReactElement {
  const { t } = useTranslation("network");
  const back = useBack();
  // A deep link can omit the params or hold an invalid iD.
  const orcid = orcidSchema.safeParse(route.params?.orcid).data;
  const name = route.params?.name?.trim() || null;

  function renderContent(): ReactElement {
    if (orcid) return <ResearcherByOrcid orcid={orcid} fallbackName={name} />;
    if (name) return <ResearcherByName name={name} />;
    return (
      <EmptyState picture="papers" title={t("researcher.notFound")}>
        <Button label={t("researcher.search")} onPress={() => navigation.replace("Network")} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <Header {...back} />
      <OfflineBanner message={t("offline")} />
      {renderContent()}
    </Screen>
  );
}

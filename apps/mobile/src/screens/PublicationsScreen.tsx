import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoPublications } from "@/components/profile/NoPublications";
import { PublicationList } from "@/components/profile/PublicationList";
import { Header, Screen } from "@/components/shared";
import { useProfile } from "@/features/profile/useProfile";
import { useBack } from "@/navigation/useBack";

export function PublicationsScreen(): ReactElement {
  const { t } = useTranslation("profile");
  const back = useBack();
  const publications = useProfile().data?.publications ?? [];
  return (
    <Screen>
      <Header {...back} />
      {publications.length > 0 ? (
        <PublicationList publications={publications} />
      ) : (
        <NoPublications title={t("publications.title")} />
      )}
    </Screen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoPublications } from "@/components/profile/NoPublications";
import { SnapshotSharing } from "@/components/profile/SnapshotSharing";
import { Header, Screen } from "@/components/shared";
import { useProfile } from "@/features/profile/useProfile";
import { useBack } from "@/navigation/useBack";

export function SnapshotScreen(): ReactElement {
  const { t } = useTranslation("profile");
  const back = useBack();
  const profile = useProfile().data;
  return (
    <Screen>
      <Header {...back} />
      {profile?.publications.length ? (
        <SnapshotSharing profile={profile} />
      ) : (
        <NoPublications title={t("snapshot.title")} />
      )}
    </Screen>
  );
}

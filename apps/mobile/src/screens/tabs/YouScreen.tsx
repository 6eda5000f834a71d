import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { IconButton } from "@/components/primitives";
import { ProfileCard } from "@/components/profile/ProfileCard";
import { ProfileLinks } from "@/components/profile/ProfileLinks";
import { Header, LargeTitle, PullToRefresh, Screen, ScrollBody } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { usePull } from "@/hooks/usePull";
import { useProfile } from "@/features/profile/useProfile";

export function YouScreen(): ReactElement {
  const { t } = useTranslation(["profile", "navigation"]);
  const navigation = useNavigation();
  const { refetch: refetchUser } = useMe();
  const { refetch: refetchProfile } = useProfile();
  const refreshProps = usePull(() => Promise.all([refetchUser(), refetchProfile()]));
  return (
    <Screen>
      <Header leading={<LargeTitle title={t("navigation:You")} />}>
        <IconButton
          icon="settings-outline"
          label={t("navigation:Settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Header>
      <OfflineBanner message={t("offline")} />
      <ScrollBody refreshControl={<PullToRefresh {...refreshProps} />}>
        <ProfileCard />
        <ProfileLinks />
      </ScrollBody>
    </Screen>
  );
}

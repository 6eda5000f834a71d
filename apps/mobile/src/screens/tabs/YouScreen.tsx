import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives";
import { ProfileCard } from "@/components/profile/ProfileCard";
import { ProfileLinks } from "@/components/profile/ProfileLinks";
import { Banner, Header, LargeTitle, PullToRefresh, Screen, ScrollBody } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useProfile } from "@/features/profile/useProfile";
import { useIsOnline } from "@/hooks/useIsOnline";

export function YouScreen(): ReactElement {
  const { t } = useTranslation(["profile", "navigation"]);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { refetch: refetchUser } = useMe();
  const { refetch: refetchProfile } = useProfile();
  const refresh = useMutation({ mutationFn: () => Promise.all([refetchUser(), refetchProfile()]) });
  return (
    <Screen>
      <Header leading={<LargeTitle title={t("navigation:You")} />}>
        <IconButton
          icon="settings-outline"
          label={t("navigation:Settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Header>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("offline")} />}
      <ScrollBody
        refreshControl={
          <PullToRefresh refreshing={refresh.isPending} onRefresh={() => refresh.mutate()} />
        }
      >
        <ProfileCard />
        <ProfileLinks />
      </ScrollBody>
    </Screen>
  );
}

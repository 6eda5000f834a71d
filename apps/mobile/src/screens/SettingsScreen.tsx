import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppearanceRow } from "@/components/account/AppearanceRow";
import { SignOutRow } from "@/components/account/SignOutRow";
import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { AppVersion } from "@/components/settings/AppVersion";
import { DigestSettings } from "@/components/settings/DigestSettings";
import { NotificationSettings } from "@/components/settings/NotificationSettings";
import { SettingsSection } from "@/components/settings/SettingsSection";
import { Header, LargeTitle, ListGroup, ListRow, Screen, ScrollBody } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation("settings");
  const back = useBack();
  const user = useMe().data;
  return (
    <Screen>
      <Header {...back} />
      <OfflineBanner message={t("offline")} />
      <ScrollBody>
        <LargeTitle title={t("title")} />
        <DigestSettings />
        <NotificationSettings />
        <SettingsSection title={t("app")}>
          <AppearanceRow />
          <ListRow
            icon="information-circle-outline"
            label={t("credits.title")}
            onPress={() => navigation.navigate("Credits")}
          />
        </SettingsSection>
        <SettingsSection
          title={t("account")}
          footer={user && t("signedInAs", { email: user.email })}
        >
          <ListRow
            icon="key-outline"
            label={t("passkeys")}
            onPress={() => navigation.navigate("Passkeys")}
          />
          <ListRow
            icon="ribbon-outline"
            label={t("plan.title")}
            value={user && t(`plan.${user.plan}`)}
            onPress={() => navigation.navigate("Paywall")}
          />
        </SettingsSection>
        <ListGroup>
          <SignOutRow />
          <ListRow
            destructive
            icon="trash-outline"
            label={t("deleteAccount")}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </ListGroup>
        <AppVersion />
      </ScrollBody>
    </Screen>
  );
}

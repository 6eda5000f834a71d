import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ListRow } from "@/components/shared";
import { useNotificationPermission } from "@/features/notifications/useNotificationPermission";
import { useNotificationToggle } from "@/features/settings/useNotificationToggle";

import { SettingsSection } from "./SettingsSection";
import { SwitchRow } from "./SwitchRow";

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "notifications" });
  const permission = useNotificationPermission();
  const digestToggle = useNotificationToggle("digest");
  const deadlineToggle = useNotificationToggle("deadlines");
  const { status } = permission;
  return (
    <SettingsSection title={t("title")}>
      <SwitchRow
        icon="newspaper-outline"
        label={t("digest.label")}
        description={t("digest.description")}
        {...digestToggle}
      />
      <SwitchRow
        icon="alarm-outline"
        label={t("deadlines.label")}
        description={t("deadlines.description")}
        {...deadlineToggle}
      />
      {(status === "denied" || status === "unsupported") && (
        <Banner
          tone={status === "denied" ? "warning" : "accent"}
          icon="notifications-off-outline"
          message={t(status)}
        />
      )}
      {status === "denied" && (
        <ListRow
          icon="settings-outline"
          trailingIcon="open-outline"
          label={t("openSystemSettings")}
          onPress={() => permission.openSystemSettings()}
        />
      )}
    </SettingsSection>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HeaderBanner } from "@/components/connection/HeaderBanner";
import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { useNotificationStore } from "@/features/notifications/notificationStore";
import { useNotificationPermission } from "@/features/notifications/useNotificationPermission";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRecord, useRecords, useSyncEngine } from "@/sync";

/** Explains why starred meetings get no reminder or, failing that, why the list may be stale. */
export function ConferencesBanner({
  hasRefreshFailed,
}: {
  hasRefreshFailed: boolean;
}): ReactElement | null {
  const { t } = useTranslation("conferences");
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const { status, openSystemSettings } = useNotificationPermission();
  const hasStars = useRecords("reminder").size > 0;
  const isDisabled = useRecord("notificationSetting", "deadlines")?.enabled === false;
  const hasUpdateFailed = useNotificationStore((state) => state.hasUpdateFailed);

  function enableReminders(): void {
    void engine.write([
      { kind: "notificationSetting", key: "deadlines", value: { enabled: true } },
    ]);
  }

  if (hasStars && isDisabled) {
    const action = { label: t("banner.turnOn"), onPress: enableReminders };
    return (
      <HeaderBanner
        icon="notifications-off-outline"
        message={t("banner.disabled")}
        action={action}
      />
    );
  }
  if (hasStars && status === "denied") {
    const action = { label: t("banner.openSettings"), onPress: openSystemSettings };
    return (
      <HeaderBanner icon="notifications-off-outline" message={t("banner.denied")} action={action} />
    );
  }
  if (hasStars && hasUpdateFailed)
    return <HeaderBanner tone="error" message={t("banner.schedulingFailed")} />;
  if (!isOnline) return <OfflineBanner message={t("banner.offline")} />;
  return hasRefreshFailed ? <HeaderBanner message={t("banner.refreshFailed")} /> : null;
}

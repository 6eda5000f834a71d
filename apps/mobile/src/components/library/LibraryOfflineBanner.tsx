import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/shared";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSyncStatus } from "@/sync";

export function LibraryOfflineBanner(): ReactElement | null {
  const { t } = useTranslation("library");
  const isOnline = useIsOnline();
  const { pendingCount, hasSynced } = useSyncStatus();
  if (isOnline) return null;

  const idleMessage = t(hasSynced ? "offline.synced" : "offline.neverSynced");
  return (
    <Banner
      icon="cloud-offline-outline"
      message={pendingCount > 0 ? t("offline.pending") : idleMessage}
    />
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { useSyncStatus } from "@/sync";

export function LibraryOfflineBanner(): ReactElement {
  const { t } = useTranslation("library");
  const { pendingCount, hasSynced } = useSyncStatus();

  const idleMessage = t(hasSynced ? "offline.synced" : "offline.neverSynced");
  return <OfflineBanner message={pendingCount > 0 ? t("offline.pending") : idleMessage} />;
}

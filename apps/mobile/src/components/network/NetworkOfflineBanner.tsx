import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/shared";
import { useIsOnline } from "@/hooks/useIsOnline";

export function NetworkOfflineBanner(): ReactElement | null {
  const { t } = useTranslation("network");
  return useIsOnline() ? null : <Banner icon="cloud-offline-outline" message={t("offline")} />;
}

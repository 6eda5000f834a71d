import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/primitives";
import { getUsedCount, useQuota } from "@/features/assistant/useQuota";

export function QuotaLine(): ReactElement | null {
  const { t } = useTranslation("assistant");
  const quota = useQuota();
  if (!quota) return null;
  const remaining = Math.max(0, quota.limit - getUsedCount(quota));
  return (
    <Text variant="meta" tone={remaining === 0 ? "warning" : "quiet"} centered>
      {t("quota", { remaining, limit: quota.limit })}
    </Text>
  );
}

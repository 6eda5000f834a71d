import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

/** Replaces content that is neither cached nor reachable. */
export function OfflineState(): ReactElement {
  const { t } = useTranslation("common");
  return <EmptyState picture="offline" title={t("offline.title")} message={t("offline.message")} />;
}

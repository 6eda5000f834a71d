import { useTranslation } from "react-i18next";

import { showToast } from "@/components/shared";
import { useServices } from "@/hooks/useServices";

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation("paper");
  const { links } = useServices();
  return (url) => void links.open(url).catch(() => showToast({ message: t("linkFailed") }));
}

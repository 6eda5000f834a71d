import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectRow } from "@/components/settings/SelectRow";
import { APPEARANCES, useAppearanceStore } from "@/stores/appearanceStore";

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { appearance, setAppearance } = useAppearanceStore();
  return (
    <SelectRow
      icon="contrast-outline"
      label={t("appearance.title")}
      options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
      value={appearance}
      onChange={setAppearance}
    />
  );
}

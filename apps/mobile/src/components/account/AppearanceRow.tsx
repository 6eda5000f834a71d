import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, OptionList, Sheet } from "@/components/shared";
import { APPEARANCES, useAppearanceStore } from "@/stores/appearanceStore";

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation("you");
  const { appearance, setAppearance } = useAppearanceStore();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        label={t("appearance.title")}
        value={t(`appearance.${appearance}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t("appearance.title")} onClose={() => setOpen(false)}>
        <OptionList
          options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          selected={[appearance]}
          onSelect={setAppearance}
        />
      </Sheet>
    </>
  );
}

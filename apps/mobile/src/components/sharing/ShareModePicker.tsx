import { SHARE_MODES, type ShareMode } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionCard } from "@/components/list/OptionCard";

interface ShareModePickerProps {
  mode: ShareMode;
  onChange: (mode: ShareMode) => void;
}

export function ShareModePicker({ mode, onChange }: ShareModePickerProps): ReactElement {
  const { t } = useTranslation("sharing");
  const options = SHARE_MODES.map((value) => ({
    value,
    label: t(`mode.${value}.label`),
    description: t(`mode.${value}.description`),
  }));
  return <OptionCard label={t("permission")} options={options} value={mode} onChange={onChange} />;
}

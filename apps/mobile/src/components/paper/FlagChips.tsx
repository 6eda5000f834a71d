import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/shared";
import { flagsOf } from "@/features/papers/flags";

export function FlagChips({ paper }: { paper: Paper }): ReactElement[] {
  const { t } = useTranslation("paper");
  return flagsOf(paper).map(({ name, tone }) => (
    <Chip key={name} tone={tone} label={t(`flag.${name}.chip`)} />
  ));
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { COLOR_OF_TONE, type Tone, useTheme } from "@/theme";

export function Spinner({ tone = "accent" }: { tone?: Tone }): ReactElement {
  const { t } = useTranslation("common");
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t("loading")} color={colors[COLOR_OF_TONE[tone]]} />;
}

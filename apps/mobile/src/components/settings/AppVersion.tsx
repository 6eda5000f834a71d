import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/primitives";

export function AppVersion(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Text variant="meta" tone="quiet" centered>
      {t("version", { version: Constants.expoConfig?.version })}
    </Text>
  );
}

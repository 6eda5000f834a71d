import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { ProgressBar } from "@/components/shared";
import { themedStyles } from "@/theme";

export function StepProgress({ step, total }: { step: number; total: number }): ReactElement {
  const { t } = useTranslation("onboarding");
  const styles = useStyles();
  const label = t("progress", { step, total });
  return (
    <View style={styles.block}>
      <ProgressBar progress={step / total} label={label} />
      <Text aria-hidden variant="section" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  block: { gap: space.xxl, marginBottom: -space.sm },
}));

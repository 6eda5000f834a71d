import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { ProgressBar } from "@/components/shared";
import { themedStyles } from "@/theme";

export function BackfillProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  const label = t("backfill", { percent: Math.round(progress * 100) });
  return (
    <View style={styles.block}>
      <Text aria-hidden variant="meta" tone="accent">
        {label}
      </Text>
      <ProgressBar progress={progress} label={label} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  block: { gap: space.sm, paddingBottom: space.sm },
}));

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import type { DeadlineStatus } from "@/features/conferences/deadlines";
import { themedStyles } from "@/theme";

const URGENT_DAY_COUNT = 14;

export function DeadlineBadge({ status }: { status: DeadlineStatus }): ReactElement {
  const { t } = useTranslation("conferences");
  const styles = useStyles();
  if (status.kind !== "open") {
    return (
      <View style={styles.badge}>
        <Text variant="label" tone="quiet">
          {t(`badge.${status.kind}`)}
        </Text>
      </View>
    );
  }

  const { daysLeft } = status;
  const tone = daysLeft <= URGENT_DAY_COUNT ? "warning" : "accent";
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant={daysLeft === 0 ? "button" : "figure"} tone={tone}>
        {daysLeft === 0 ? t("badge.today") : daysLeft}
      </Text>
      <Text variant="columnHead" tone={tone}>
        {daysLeft === 0 ? t("badge.lastDay") : t("badge.daysLeft", { count: daysLeft })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  badge: {
    minWidth: size.row + space.sm,
    minHeight: size.row + space.sm,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  warning: { backgroundColor: colors.warningSoft },
  accent: { backgroundColor: colors.accentSoft },
}));

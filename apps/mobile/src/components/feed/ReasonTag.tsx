import type { Reason } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName, Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

const ICONS: Record<Reason["type"], IconName> = {
  topic: "pricetag-outline",
  network: "people-outline",
  subspecialty: "body-outline",
  journal: "star-outline",
};

export function ReasonTag({ reason: { type, label } }: { reason: Reason }): ReactElement {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Icon name={ICONS[type]} size="sm" tone="accent" />
      <Text variant="label" tone="accent" style={styles.words}>
        {t(`reason.${type}`, { label })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  tag: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.xs + space.xxs },
  words: { flexShrink: 1 },
}));

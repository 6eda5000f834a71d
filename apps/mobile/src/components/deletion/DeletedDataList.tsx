import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { SettingsSection } from "@/components/settings/SettingsSection";
import { themedStyles } from "@/theme";

const DATA_CATEGORIES = [
  { key: "library", icon: "bookmark-outline" },
  { key: "shares", icon: "link-outline" },
  { key: "interests", icon: "pricetag-outline" },
  { key: "assistant", icon: "chatbubble-outline" },
  { key: "profile", icon: "person-outline" },
] as const;

export function DeletedDataList(): ReactElement {
  const { t } = useTranslation("deletion");
  const styles = useStyles();
  return (
    <SettingsSection title={t("data.heading")}>
      {DATA_CATEGORIES.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <Icon name={icon} tone="quiet" />
          <View style={styles.text}>
            <Text variant="bodyStrong">{t(`data.${key}.title`)}</Text>
            <Text variant="small" tone="secondary">
              {t(`data.${key}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </SettingsSection>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
}));

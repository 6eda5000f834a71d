import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

export const TOP_PAPERS = 10;

export function TopPapersMarker(): ReactElement {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <Icon name="checkmark" size="sm" tone="quiet" />
      <Text variant="meta" tone="quiet" style={styles.words}>
        {t("topPapers", { count: TOP_PAPERS })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  marker: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.lg,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  words: { flexShrink: 1 },
}));

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { TOP_PAPER_COUNT } from "@/features/briefing/topPapers";
import { themedStyles } from "@/theme";

export function TopPapersMarker(): ReactElement {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <Icon name="checkmark" size="sm" tone="quiet" />
      <Text variant="meta" tone="quiet" style={styles.words}>
        {t("topPapers", { count: TOP_PAPER_COUNT })}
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

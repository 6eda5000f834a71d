import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

export function CitationBadge({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="chip" tone="accent" centered>
        {number}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  badge: {
    minWidth: size.icon.lg,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: colors.accentSoft,
  },
}));

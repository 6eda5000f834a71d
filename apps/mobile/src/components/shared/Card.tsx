import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { themedStyles } from "@/theme";

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...rest} />;
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    backgroundColor: colors.surface,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.lg,
  },
}));

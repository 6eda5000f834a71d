import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

function getInitials(name: string): string {
  const [first = "", ...others] = name.split(" ").map(([letter]) => letter);
  return `${first}${others.pop() ?? ""}`.toUpperCase();
}

export function Avatar({ name, large }: { name: string | null; large?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, large && styles.large]}>
      {name ? (
        <Text allowFontScaling={false} variant={large ? "heading" : "button"} tone="accent">
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person-outline" tone="accent" />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  circle: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  large: { width: size.mark.lg, height: size.mark.lg },
}));

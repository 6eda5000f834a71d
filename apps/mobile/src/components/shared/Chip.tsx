import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface ChipProps extends Omit<ViewProps, "children"> {
  label: ReactNode;
  tone?: "secondary" | "accent" | "warning" | "error";
}

/** A small fact that can't be pressed. */
export function Chip({ label, tone = "secondary", style, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.chip, styles[tone], style]} {...rest}>
      <Text variant="chip" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  chip: {
    flexShrink: 1,
    paddingHorizontal: space.sm - size.hairline,
    paddingVertical: space.xxs,
    borderWidth: size.hairline,
    borderColor: "transparent",
    borderRadius: radius.sm,
  },
  secondary: { backgroundColor: colors.fill },
  accent: { backgroundColor: colors.accentSoft },
  warning: { backgroundColor: colors.warningSoft },
  error: { backgroundColor: colors.errorSoft },
}));

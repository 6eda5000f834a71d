import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { COLOR_OF_TONE, type TextVariant, themedStyles, type Tone, useTheme } from "@/theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = "body",
  tone = "main",
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors[COLOR_OF_TONE[tone]];
  return (
    <NativeText
      style={[styles.base, styles[variant], { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ typography }) => ({
  ...typography,
  // Lets a browser break a long DOI or address inside a row, as phones do.
  base: { minWidth: 0 },
  centered: { textAlign: "center" },
}));

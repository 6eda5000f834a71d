import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { themedStyles } from "@/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  /** Controls dim when pressed; rows are highlighted. */
  feedback?: "dim" | "highlight";
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = "dim", style, ...rest }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.focusRing, style, pressed && styles[feedback]]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors, opacity, size }) => ({
  // The platform decides when focus came from a keyboard; this only colors and places its ring.
  focusRing: { outlineColor: colors.accent, outlineOffset: -size.hairline },
  dim: { opacity: opacity.pressed },
  highlight: { backgroundColor: colors.fill },
}));

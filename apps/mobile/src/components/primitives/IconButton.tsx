import type { ReactElement } from "react";

import { themedStyles } from "@/theme";

import { Icon, type IconName, type IconProps } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps extends Omit<IconProps, "name"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  disabled,
  onPress,
  size = "lg",
  tone,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isOnAccent = tone === "onAccent";
  return (
    <Touchable
      aria-label={label}
      feedback={isOnAccent ? "dim" : "highlight"}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isOnAccent && styles.onAccent, disabled && styles.disabled]}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, opacity, radius, size }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  onAccent: { outlineColor: colors.onAccent },
  disabled: { opacity: opacity.disabled },
}));

import type { ReactElement } from "react";

import { themedStyles } from "@/theme";

import { Icon, type IconName, type IconProps } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps extends Omit<IconProps, "name"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = "lg",
  tone,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} feedback="highlight" onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ radius, size }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
}));

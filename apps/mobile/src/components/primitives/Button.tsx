import type { ReactElement } from "react";

import { themedStyles, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const TONE_OF_KIND = {
  primary: "onAccent",
  secondary: "accent",
  plain: "accent",
  destructive: "error",
} as const satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, "children" | "feedback"> {
  label: string;
  kind?: keyof typeof TONE_OF_KIND;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  kind = "primary",
  icon,
  trailingIcon,
  loading = false,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const tone = TONE_OF_KIND[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={loading || disabled}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
      {...rest}
    >
      {loading ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant="button" tone={tone} centered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="sm" tone={tone} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, opacity, radius, size, space }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, outlineOffset: size.focusRing },
  secondary: { backgroundColor: colors.accentSoft },
  plain: { minHeight: size.target, paddingHorizontal: space.md },
  destructive: { backgroundColor: colors.errorSoft },
  disabled: { opacity: opacity.disabled },
}));

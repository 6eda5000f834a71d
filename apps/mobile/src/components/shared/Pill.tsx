import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName, Text, Touchable, type TouchableProps } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface PillProps extends Omit<TouchableProps, "children" | "style" | "role"> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Adds a chevron, for a pill that opens a sheet. */
  opensSheet?: boolean;
  /** A checkbox or radio pill tells screen readers whether it is selected. */
  role?: "button" | "checkbox" | "radio";
}

export function Pill({
  label,
  selected = false,
  icon,
  opensSheet,
  role = "button",
  ...rest
}: PillProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? "onAccent" : "main";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {opensSheet && <Icon name="chevron-down" size="sm" tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: "center",
    borderRadius: radius.round,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: size.pill,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
}));

import type { ReactElement } from "react";

import { Icon, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A form field that opens a sheet of options. */
export function SelectField({ label, value, onPress }: SelectFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.field}>
      <Text tone="secondary">{label}</Text>
      <Text style={styles.value}>{value}</Text>
      <Icon name="chevron-down" size="sm" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    borderRadius: radius.md,
  },
  value: { flex: 1, textAlign: "right" },
}));

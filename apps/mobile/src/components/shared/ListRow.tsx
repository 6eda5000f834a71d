import type { ReactElement } from "react";

import { Icon, type IconName, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface ListRowProps {
  label: string;
  icon?: IconName;
  /** Takes the chevron's place in a row that opens no screen. */
  trailingIcon?: IconName;
  /** The current setting or count. */
  value?: string;
  /** An action that ends something: red, with no chevron. */
  destructive?: boolean;
  onPress: () => void;
}

export function ListRow({
  label,
  icon,
  trailingIcon = "chevron-forward",
  value,
  destructive,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} tone={destructive ? "error" : "accent"} />}
      <Text
        tone={destructive ? "error" : "main"}
        style={value === undefined ? styles.fullWidthLabel : styles.label}
      >
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="meta" tone="quiet" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {!destructive && <Icon name={trailingIcon} size="sm" tone="quiet" />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
  fullWidthLabel: { flex: 1 },
  value: { flex: 1, minWidth: size.target, textAlign: "right" },
}));

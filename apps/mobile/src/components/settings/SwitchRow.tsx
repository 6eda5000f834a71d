import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName, SwitchIndicator, Text, Touchable } from "@/components/primitives";
import { useServices } from "@/hooks/useServices";
import { themedStyles } from "@/theme";

interface SwitchRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value: boolean;
  disabled: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control, because a native switch is smaller than a touch target. */
export function SwitchRow({
  icon,
  label,
  description,
  value,
  disabled,
  onValueChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleValue(): void {
    haptics.tick();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      feedback="highlight"
      disabled={disabled}
      onPress={toggleValue}
      style={styles.row}
    >
      <Icon name={icon} tone={disabled ? "quiet" : "accent"} />
      <View style={styles.text}>
        <Text tone={disabled ? "quiet" : "main"}>{label}</Text>
        {description !== undefined && (
          <Text variant="meta" tone="quiet">
            {description}
          </Text>
        )}
      </View>
      <View aria-hidden style={[styles.indicator, disabled && styles.disabled]}>
        <SwitchIndicator value={value} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ opacity, size, space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: "none" },
  disabled: { opacity: opacity.disabled },
}));

import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface BannerProps {
  message: string;
  tone?: "warning" | "error" | "accent";
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Rounded, for use inside the page's margins. Otherwise it runs from edge to edge. */
  inset?: boolean;
}

export function Banner({
  message,
  tone = "warning",
  icon,
  action,
  inset,
}: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      style={[styles.banner, styles[tone], inset && styles.inset]}
    >
      {icon && <Icon name={icon} size={inset ? "md" : "sm"} tone={tone} />}
      <Text variant="small" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  inset: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.md },
  warning: { backgroundColor: colors.warningSoft },
  error: { backgroundColor: colors.errorSoft },
  accent: { backgroundColor: colors.accentSoft },
  message: { flex: 1, paddingVertical: space.sm },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
}));

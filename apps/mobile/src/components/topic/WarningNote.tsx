import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface WarningNoteProps {
  badge?: { label: string; icon: IconName };
  message: string;
  fix?: { label: string; onPress: () => void };
}

/** What is wrong, with the way to put it right on a line of its own. */
export function WarningNote({ badge, message, fix }: WarningNoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge.icon} size="sm" tone="warning" />
          <Text variant="label" tone="warning">
            {badge.label}
          </Text>
        </View>
      )}
      <Text variant="small" tone="warning">
        {message}
      </Text>
      {fix && (
        <Touchable onPress={fix.onPress} style={styles.fix}>
          <Text variant="label" tone="warning" style={styles.fixLabel}>
            {fix.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  note: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.warningSoft,
  },
  badge: { flexDirection: "row", alignItems: "center", gap: space.xs },
  fix: { minHeight: size.target, justifyContent: "center", marginVertical: -space.md },
  fixLabel: { textDecorationLine: "underline" },
}));

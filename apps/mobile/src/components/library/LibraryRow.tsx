import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface LibraryRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** A control that replaces the chevron. */
  accessory?: ReactNode;
}

export function LibraryRow({
  icon,
  title,
  subtitle,
  accessory,
  onPress,
  onLongPress,
}: LibraryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        feedback="highlight"
        style={styles.body}
        onPress={onPress}
        onLongPress={onLongPress}
      >
        <View style={styles.tile}>
          <Icon name={icon} tone="accent" />
        </View>
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="meta" tone="quiet">
            {subtitle}
          </Text>
        </View>
        <View style={styles.trailing}>
          {!accessory && <Icon name="chevron-forward" size="sm" tone="quiet" />}
        </View>
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  row: {
    backgroundColor: colors.page,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  body: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  tile: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  labels: { flex: 1, marginLeft: space.md },
  trailing: { width: size.row, alignItems: "center" },
  // Overlaps the body, so that the whole row highlights without nesting two controls.
  accessory: { position: "absolute", top: 0, right: 0, bottom: 0, width: size.row },
}));

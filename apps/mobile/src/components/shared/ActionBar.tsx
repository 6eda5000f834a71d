import { Children, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles, useTheme } from "@/theme";

/** A screen's main buttons. They share the width, and stack when large text needs the room. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, useTheme().space.md);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {Children.map(children, (button) => button && <View style={styles.slot}>{button}</View>)}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colors.page,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
  slot: { flexGrow: 1, flexShrink: 1 },
}));

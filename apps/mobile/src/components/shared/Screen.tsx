import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "@/theme";

/**
 * The frame of every screen. The bottom inset belongs to whatever ends the screen: the tab bar,
 * an `ActionBar` or a `ScrollBody`.
 */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.column}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: "100%", maxWidth: size.column, alignSelf: "center" },
}));

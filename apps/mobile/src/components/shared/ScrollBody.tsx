import type { ComponentPropsWithRef, ReactElement } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles, useTheme } from "@/theme";

/** The scrolling middle of a screen, with the page's margins and a gap between its children. */
export function ScrollBody({
  contentContainerStyle,
  ...rest
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + useTheme().space.xxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
}));

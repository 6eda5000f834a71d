import { type ComponentPropsWithRef, type ReactElement, useState } from "react";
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
  const [isScrolled, setScrolled] = useState(false);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      style={[styles.frame, isScrolled && styles.scrolled]}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  frame: { borderTopWidth: size.hairline, borderColor: colors.page },
  scrolled: { borderColor: colors.hairline },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
}));

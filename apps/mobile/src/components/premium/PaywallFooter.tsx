import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles, useTheme } from "@/theme";

/** Keeps the price in view on small screens. Unlike `ActionBar`, it scrolls at large font scales. */
export function PaywallFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, useTheme().space.md);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.footer}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: "55%",
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
  content: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.lg },
}));

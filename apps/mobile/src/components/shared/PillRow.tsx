import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { themedStyles } from "@/theme";

/** Sits inside the page's margins. It scrolls out to the screen's edges, or wraps if asked. */
export function PillRow({ wrap, children }: PropsWithChildren<{ wrap?: boolean }>): ReactElement {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
}));

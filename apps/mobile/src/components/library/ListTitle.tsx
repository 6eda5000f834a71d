import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

/** A longer title takes more than three lines at the screen title size on a 320-point screen. */
const MAX_LARGE_TITLE_LENGTH = 40;

export function ListTitle({
  title,
  meta,
  children,
}: PropsWithChildren<{ title: string; meta?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "screenTitle"}
      >
        {title}
      </Text>
      {meta !== undefined && (
        <Text variant="meta" tone="quiet">
          {meta}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  container: {
    gap: space.xs,
    padding: space.lg,
    paddingTop: space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));

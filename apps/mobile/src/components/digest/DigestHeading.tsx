import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface DigestHeadingProps {
  /** The kind of section, shown above `title`. */
  label?: string;
  title: string;
  detail: string;
}

export function DigestHeading({ label, title, detail }: DigestHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {label !== undefined && (
        <Text variant="section" tone="accent">
          {label}
        </Text>
      )}
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text variant="meta" tone="quiet">
        {detail}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  container: {
    gap: space.xxs,
    marginHorizontal: space.lg,
    paddingTop: space.xxxl,
    paddingBottom: space.md,
    borderBottomWidth: size.hairline,
    borderColor: colors.text,
  },
}));

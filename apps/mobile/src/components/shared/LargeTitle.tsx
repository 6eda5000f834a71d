import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

interface LargeTitleProps {
  title: string;
  /** A sentence that introduces the screen. */
  subtitle?: string;
  /** A quiet line of facts, such as counts and dates. */
  meta?: string;
}

export function LargeTitle({ title, subtitle, meta }: LargeTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      {subtitle !== undefined && <Text tone="secondary">{subtitle}</Text>}
      {meta !== undefined && (
        <Text variant="meta" tone="quiet">
          {meta}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ block: { gap: space.xs } }));

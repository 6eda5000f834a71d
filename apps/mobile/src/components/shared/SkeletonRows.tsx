import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/theme";

import { Skeleton, SkeletonLine } from "./Skeleton";

interface SkeletonRowsProps {
  count?: number;
  /** The lines of one row. A title and a line of detail by default. */
  children?: ReactNode;
}

export function SkeletonRows({ count = 3, children }: SkeletonRowsProps): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          {children ?? (
            <>
              <SkeletonLine thick width="45%" />
              <SkeletonLine width="80%" />
            </>
          )}
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));

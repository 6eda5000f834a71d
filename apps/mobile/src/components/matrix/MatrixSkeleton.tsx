import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonLine } from "@/components/shared";
import { themedStyles } from "@/theme";

const ROWS = 7;
const COLUMNS = 3;

export function MatrixSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <Skeleton>
        {Array.from({ length: ROWS }, (_, row) => (
          <View key={row} style={styles.row}>
            <View style={styles.name}>
              <SkeletonLine width={row % 2 ? "80%" : "55%"} />
            </View>
            {Array.from({ length: COLUMNS }, (_, column) => (
              <View key={column} style={styles.cell} />
            ))}
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  grid: {
    flex: 1,
    overflow: "hidden",
    paddingHorizontal: space.lg,
    paddingTop: size.target + space.xl,
  },
  row: { flexDirection: "row", height: size.matrix.row },
  name: { width: size.matrix.names, justifyContent: "center" },
  cell: {
    flex: 1,
    margin: space.xxs,
    borderRadius: radius.md - space.xxs,
    backgroundColor: colors.fill,
  },
}));

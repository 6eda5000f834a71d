import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import { heatOf } from "@/features/matrix/columns";
import { themedStyles, useTheme } from "@/theme";
import { formatCount } from "@/utils/numbers";

interface MatrixCellProps {
  label: string;
  count: number;
  peak: number;
  width: number;
  /** A column that stands alone has the room to show its counts by length too. */
  asBar: boolean;
  onPress: () => void;
}

export function MatrixCell({
  label,
  count,
  peak,
  width,
  asBar,
  onPress,
}: MatrixCellProps): ReactElement {
  const styles = useStyles();
  const { ground, text } = useTheme().colors.heat[heatOf(count, peak)];

  if (count === 0) {
    return (
      <View accessible role="img" aria-label={label} style={[styles.cell, { width }]}>
        <View style={styles.track}>
          <View style={[styles.shade, asBar && styles.emptyBar]}>
            <View style={styles.dot} />
          </View>
        </View>
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.cell, { width }]}>
      <View style={styles.track}>
        <View
          style={[
            styles.shade,
            { backgroundColor: ground },
            asBar && [styles.bar, { minWidth: `${(100 * count) / peak}%` }],
          ]}
        >
          <Text variant="button" numberOfLines={1} style={{ color: text }}>
            {formatCount(count)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  cell: { padding: space.xxs, borderRadius: radius.md },
  track: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radius.md - space.xxs,
    backgroundColor: colors.noHeat,
  },
  shade: { flex: 1, alignItems: "center", justifyContent: "center" },
  bar: { alignSelf: "flex-start", alignItems: "flex-start", paddingHorizontal: space.sm },
  emptyBar: { width: space.xxl },
  dot: {
    width: space.xxs,
    height: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.textQuiet,
  },
}));

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import type { MatrixColumn } from "@/features/matrix/columns";
import type { GridLayout } from "@/features/matrix/gridLayout";
import { themedStyles } from "@/theme";

const OPPOSITE = { inputRange: [0, 1], outputRange: [0, -1] };

interface ColumnHeadsProps {
  columns: MatrixColumn[];
  layout: GridLayout;
  /** How far the cells have scrolled sideways. */
  scrollX: Animated.Value;
  onOpenTopic: (topicId: string) => void;
}

export function ColumnHeads({
  columns,
  layout,
  scrollX,
  onOpenTopic,
}: ColumnHeadsProps): ReactElement {
  const { t } = useTranslation("matrix");
  const styles = useStyles();
  return (
    <View style={[styles.window, { marginLeft: layout.namesWidth }]}>
      <Animated.View
        style={[styles.heads, { transform: [{ translateX: scrollX.interpolate(OPPOSITE) }] }]}
      >
        {columns.map(({ topicId, name }) => {
          const headStyle = [styles.head, { width: layout.getColumnWidth(name) }];
          const words = (
            <Text variant="columnHead" tone="secondary" centered numberOfLines={3}>
              {name}
            </Text>
          );
          return topicId === undefined ? (
            <View key="all" style={[headStyle, columns.length === 1 && styles.overBars]}>
              {words}
            </View>
          ) : (
            <Touchable
              key={topicId}
              // Keyboard focus on a head out of view would scroll the heads off their cells.
              tabIndex={-1}
              aria-label={t("openTopic", { topic: name })}
              onPress={() => onOpenTopic(topicId)}
              style={headStyle}
            >
              {words}
            </Touchable>
          );
        })}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  window: { flexDirection: "row", overflow: "hidden" },
  heads: { flexDirection: "row" },
  head: {
    minHeight: size.target,
    justifyContent: "flex-end",
    paddingVertical: space.xs,
    paddingHorizontal: space.xxs,
  },
  overBars: { minHeight: space.xxxl, alignItems: "flex-start" },
}));

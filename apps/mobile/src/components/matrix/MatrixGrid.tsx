import type { Matrix } from "@lamella/contract";
import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Platform, ScrollView, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/primitives";
import { PullToRefresh } from "@/components/shared";
import { columnsOf } from "@/features/matrix/columns";
import { layOutGrid } from "@/features/matrix/gridLayout";
import { sectionsOf } from "@/features/matrix/sections";
import { usePull } from "@/hooks/usePull";
import { themedStyles, useTheme } from "@/theme";

import { ColumnHeads } from "./ColumnHeads";
import { MatrixCells } from "./MatrixCells";
import { RowNames } from "./RowNames";

interface MatrixGridProps {
  matrix: Matrix;
  onRefresh: () => Promise<unknown>;
}

/** Cells scroll both ways. The heads follow them only sideways, and the names only up and down. */
export function MatrixGrid({ matrix, onRefresh }: MatrixGridProps): ReactElement {
  const { t } = useTranslation("matrix");
  const styles = useStyles();
  const { size, space } = useTheme();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const pull = usePull(onRefresh);
  const body = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [isScrolled, setScrolled] = useState(false);
  useScrollToTop(body);

  const columns = columnsOf(matrix, t("allPapers"));
  const sections = sectionsOf(matrix.rows);
  const layout = layOutGrid(
    columns.map(({ name }) => name),
    { width: Math.min(width, size.column) - 2 * space.lg, fontScale, sizes: size.matrix },
  );

  function open(scope: { subspecialty?: string; topic?: string }): void {
    navigation.navigate("FilteredFeed", { week: matrix.weekStart, ...scope });
  }

  return (
    <>
      <View style={[styles.heads, isScrolled && styles.overCells]}>
        <ColumnHeads
          columns={columns}
          layout={layout}
          scrollX={scrollX}
          onOpenTopic={(topic) => open({ topic })}
        />
      </View>
      <ScrollView
        ref={body}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        refreshControl={<PullToRefresh {...pull} />}
      >
        <View style={styles.grid}>
          <RowNames sections={sections} layout={layout} />
          <Animated.ScrollView
            horizontal
            alwaysBounceHorizontal={false}
            scrollEventThrottle={1}
            onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
              useNativeDriver: Platform.OS !== "web",
            })}
          >
            <View style={styles.cells}>
              {sections.map((section) => (
                <MatrixCells
                  key={section.kind}
                  section={section}
                  columns={columns}
                  layout={layout}
                  onOpen={open}
                />
              ))}
            </View>
          </Animated.ScrollView>
        </View>
        <Text variant="meta" tone="quiet" style={styles.legend}>
          {t("legend")}
        </Text>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  heads: { paddingLeft: space.lg, borderBottomWidth: size.hairline, borderColor: colors.page },
  overCells: { borderColor: colors.hairline },
  grid: { flexDirection: "row", overflow: "hidden", paddingLeft: space.lg },
  cells: { paddingRight: space.lg - space.xxs },
  legend: { padding: space.lg, paddingBottom: space.xxl },
}));

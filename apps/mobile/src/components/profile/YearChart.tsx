import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { findPeakYear, padYearCounts, type YearCount } from "@/features/profile/yearCounts";
import { themedStyles, useTheme } from "@/theme";

/** The most bars that can each have a label on a 320-point screen. */
const MAX_BARS_WITH_YEAR = 6;
const MAX_BARS_WITH_COUNT = 12;
const MAX_LABELED_COUNT = 99;
/** Beyond this, the gaps would be wider than the bars. */
const MAX_BARS_WITH_GAP = 60;

export function YearChart({ countsByYear }: { countsByYear: YearCount[] }): ReactElement | null {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  const chartHeight = useTheme().size.chart.height;
  if (countsByYear.length === 0) return null;

  const bars = padYearCounts(countsByYear);
  const peak = findPeakYear(bars);
  const hasYearPerBar = bars.length <= MAX_BARS_WITH_YEAR;
  const hasCountPerBar = bars.length <= MAX_BARS_WITH_COUNT && peak.count <= MAX_LABELED_COUNT;
  const ticks = bars.filter(
    (_, index) => hasYearPerBar || index === 0 || index === bars.length - 1,
  );
  const entries = bars.filter(({ count }) => count > 0).map((bar) => t("chart.entry", bar));

  return (
    <View
      accessible
      role="img"
      aria-label={t("chart.description", { entries: entries.join(", ") })}
      style={styles.chart}
    >
      <View style={styles.caption}>
        <Text variant="section" tone="quiet">
          {t("chart.title")}
        </Text>
        {!hasCountPerBar && (
          <Text variant="meta" tone="quiet">
            {t("chart.peak", peak)}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.bars,
          bars.length <= MAX_BARS_WITH_GAP && styles.narrowGap,
          hasCountPerBar && styles.wideGap,
        ]}
      >
        {bars.map(({ year, count }) => (
          <View key={year} style={styles.column}>
            {hasCountPerBar && count > 0 && (
              <Text variant="meta" tone="secondary" centered numberOfLines={1} adjustsFontSizeToFit>
                {count}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                count === 0 ? styles.emptyBar : { height: (chartHeight * count) / peak.count },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {ticks.map(({ year }) => (
          <Text
            key={year}
            variant="meta"
            tone="quiet"
            centered
            numberOfLines={1}
            adjustsFontSizeToFit
            style={hasYearPerBar && styles.column}
          >
            {year}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  chart: { gap: space.xs },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: space.xs,
  },
  bars: { flexDirection: "row", alignItems: "flex-end" },
  narrowGap: { gap: space.xxs },
  wideGap: { gap: space.xs },
  column: { flex: 1 },
  bar: {
    minHeight: size.chart.emptyBar,
    backgroundColor: colors.accent,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
  },
  emptyBar: { backgroundColor: colors.hairline },
  axis: { flexDirection: "row", justifyContent: "space-between", gap: space.xs },
}));

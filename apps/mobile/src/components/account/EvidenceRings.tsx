import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";

import { themedStyles, useTheme } from "@/theme";

/** Angles are in degrees, clockwise from three o'clock. */
const RINGS = [
  { level: 1, numeral: "I", radius: 42, from: 90, to: 360, badgeAt: 360, opacity: 1 },
  { level: 2, numeral: "II", radius: 70, from: 20, to: 270, badgeAt: 270, opacity: 0.7 },
  { level: 3, numeral: "III", radius: 98, from: 150, to: 410, badgeAt: 150, opacity: 0.42 },
  { level: 4, numeral: "IV", radius: 126, from: 52, to: 300, badgeAt: 52, opacity: 0.24 },
  { level: 5, numeral: "V", radius: 154, from: 212, to: 480, badgeAt: 212, opacity: 0.12 },
] as const;

function pointAt(radius: number, degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  return [Math.cos(angle), Math.sin(angle)].map((part) => (part * radius).toFixed(2)).join(" ");
}

/** The mark grown to five layers, a level of evidence each. It takes whatever height is spare. */
export function EvidenceRings(): ReactElement {
  const { colors, typography } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="-166 -166 332 332" style={StyleSheet.absoluteFill}>
        <Circle r={15} fill={colors.accent} />
        {RINGS.map(({ level, radius, from, to, opacity }) => (
          <Path
            key={level}
            d={`M${pointAt(radius, from)}A${radius} ${radius} 0 1 1 ${pointAt(radius, to)}`}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={opacity}
            strokeWidth={10}
            strokeLinecap="round"
          />
        ))}
        {RINGS.map(({ level, numeral, radius, badgeAt }) => (
          <G key={level} transform={`translate(${pointAt(radius, badgeAt)})`}>
            <Circle r={18} fill={colors.level[level].ground} stroke={colors.page} strokeWidth={4} />
            <Text
              y={5}
              textAnchor="middle"
              fontFamily={typography.chip.fontFamily}
              fontSize={14}
              fill={colors.level[level].text}
            >
              {numeral}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(({ size }) => ({
  frame: { flexGrow: 1, minHeight: size.textArea, maxHeight: size.dialog },
}));

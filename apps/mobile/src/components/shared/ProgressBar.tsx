import type { ReactElement } from "react";
import { View } from "react-native";

import { themedStyles } from "@/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  track: { height: space.xs, borderRadius: radius.round, backgroundColor: colors.hairline },
  done: { height: "100%", borderRadius: radius.round, backgroundColor: colors.accent },
}));

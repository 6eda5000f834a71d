import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, type DimensionValue, Platform, View } from "react-native";

import { useReducedMotion } from "@/stores/motionStore";
import { themedStyles } from "@/theme";

const PULSE = { duration: 800, useNativeDriver: Platform.OS !== "web" };

/** Pulses its `SkeletonLine`s while content loads. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation("common");
  const reducesMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reducesMotion) return;
    const steps = [0.5, 1].map((toValue) => Animated.timing(opacity, { toValue, ...PULSE }));
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducesMotion]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t("loading")} style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

interface SkeletonLineProps {
  width?: DimensionValue;
  thick?: boolean;
}

export function SkeletonLine({ width = "100%", thick }: SkeletonLineProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, thick && styles.thick, { width }]} />;
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  line: {
    height: space.md,
    marginVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
  thick: { height: space.xl },
}));

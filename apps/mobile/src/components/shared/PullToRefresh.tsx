import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, RefreshControl, type RefreshControlProps, View } from "react-native";

import { Icon, Spinner } from "@/components/primitives";
import { themedStyles, useTheme } from "@/theme";

import { watchPull } from "./watchPull";

function PhonePull(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}

/** In a browser, a scroll view hands itself to its refresh control as the only child. */
function BrowserPull({ refreshing, onRefresh, children }: RefreshControlProps): ReactElement {
  const styles = useStyles();
  const threshold = useTheme().size.control;
  const frame = useRef<View & HTMLElement>(null);
  const [pulled, setPulled] = useState(0);

  const release = useEffectEvent((distance: number) => {
    setPulled(0);
    if (distance >= threshold && !refreshing) onRefresh?.();
  });

  useEffect(() => {
    const scroller = frame.current?.lastElementChild;
    if (!(scroller instanceof HTMLElement)) return;
    return watchPull(scroller, { onPull: setPulled, onRelease: (distance) => release(distance) });
  }, []);

  return (
    <View ref={frame} style={styles.frame}>
      <View style={[styles.gap, { height: refreshing ? threshold : pulled }]}>
        {refreshing && <Spinner />}
        {!refreshing && pulled > 0 && (
          <Icon name={pulled >= threshold ? "refresh" : "arrow-down"} tone="accent" />
        )}
      </View>
      {children}
    </View>
  );
}

/** A list's `refreshControl`. React Native's own does nothing in a browser. */
export const PullToRefresh = Platform.OS === "web" ? BrowserPull : PhonePull;

const useStyles = themedStyles(({ size }) => ({
  frame: { flex: 1 },
  gap: {
    maxHeight: 2 * size.control,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
}));

import { type PropsWithChildren, type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { WindowInsetsContext } from "@/components/shared/windowInsets";
import { hasPapers } from "@/features/briefing/briefingState";
import { useBriefingState } from "@/features/briefing/useBriefing";
import { themedStyles } from "@/theme";

import { MiniPlayer } from "./MiniPlayer";

/** Adds the mini player below a pushed screen. While visible, it takes over the bottom inset. */
export function MiniPlayerLayout({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useBriefingState(hasPapers);
  const screenInsets = useMemo(
    () => (isVisible ? { ...insets, bottom: 0 } : insets),
    [insets, isVisible],
  );
  return (
    <View style={[styles.layout, isVisible && { paddingBottom: insets.bottom }]}>
      <WindowInsetsContext value={insets}>
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </WindowInsetsContext>
      <MiniPlayer />
    </View>
  );
}

const useStyles = themedStyles(() => ({ layout: { flex: 1 } }));

import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { dismissToast, useToastStore } from "./toast";

const SHOWN_MS = 7000;

interface ToastHostProps {
  edge: "top" | "bottom";
  /** The distance from the safe area's `edge`. */
  offset: number;
}

/** Mounted once, after the navigator. */
export function ToastHost({ edge, offset }: ToastHostProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <View aria-live="polite" style={[styles.host, { [edge]: insets[edge] + offset }]}>
      {toast && (
        <View style={styles.toast}>
          <Text variant="small" tone="onInverse" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text variant="button" tone="accentOnInverse">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  host: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: size.column - space.xxxl,
    minHeight: size.control,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { minHeight: size.control, justifyContent: "center", paddingHorizontal: space.lg },
}));

import { useEffect } from "react";
import { AppState } from "react-native";

/** Runs the memoized `effect` on mount, when it changes, and when the app enters the foreground. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") effect();
    });
    return () => subscription.remove();
  }, [effect]);
}

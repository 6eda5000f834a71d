import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const useMotionStore = create(() => ({ isReduced: false }));

function setReduced(isReduced: boolean): void {
  useMotionStore.setState({ isReduced });
}

/** Follows the system's reduced motion setting. Returns the unsubscribe function. */
export function watchReducedMotion(): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setReduced);
  return () => subscription.remove();
}

/** Reanimated has the same hook, but importing it would load that library at launch. */
export function useReducedMotion(): boolean {
  return useMotionStore((state) => state.isReduced);
}

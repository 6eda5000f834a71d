import { createContext, use } from "react";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";

/** A layout that overrides `SafeAreaInsetsContext` provides the original insets here. */
export const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** The insets for a modal, which fills the window wherever it is in the component tree. */
export function useWindowInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(WindowInsetsContext) ?? insets;
}

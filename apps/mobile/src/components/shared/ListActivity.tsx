import { useIsFocused } from "@react-navigation/native";
import { Activity, type PropsWithChildren, type ReactElement } from "react";
import { Platform } from "react-native";

/**
 * Suspends a FlashList while a browser hides its screen with `display: none`. Every row then
 * measures zero, and the list would render all of them. Phones keep covered screens laid out.
 */
export function ListActivity({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const isHidden = Platform.OS === "web" && !isFocused;
  return <Activity mode={isHidden ? "hidden" : "visible"}>{children}</Activity>;
}

import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Gives Android's Back to a screen's own steps. With no handler it leaves the screen as usual. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  // A screen stays mounted below the one that a link opens.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!onBack || !isFocused || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}

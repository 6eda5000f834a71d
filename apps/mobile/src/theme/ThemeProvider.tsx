import { createContext, type PropsWithChildren, type ReactElement, use, useEffect } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";

import { useAppearanceStore } from "@/stores/appearanceStore";

import { darkTheme, lightTheme, type Theme } from "./theme";

export const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  const scheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => {
    // The keyboard and the system's sheets follow this value. Browsers have no such override.
    if (Platform.OS === "web") return;
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  return <ThemeContext value={scheme === "dark" ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

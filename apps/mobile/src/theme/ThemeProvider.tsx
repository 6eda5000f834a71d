import { createContext, type PropsWithChildren, type ReactElement, use } from "react";
import { useColorScheme } from "react-native";

import { useAppearanceStore } from "@/stores/appearanceStore";

import { darkTheme, lightTheme, type Theme } from "./theme";

export const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  const scheme = appearance === "system" ? systemScheme : appearance;
  return <ThemeContext value={scheme === "dark" ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

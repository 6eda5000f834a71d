import { StyleSheet } from "react-native";

import type { Theme } from "./theme";
import { useTheme } from "./ThemeProvider";

/** Makes a `useStyles` hook. Its sheet is built once a theme and shared by every instance. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme["scheme"], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return sheetFor(theme);
  };

  function sheetFor(theme: Theme): Styles {
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  }
}

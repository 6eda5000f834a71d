import { StyleSheet } from "react-native";

import type { Theme } from "./theme";
import { useTheme } from "./ThemeProvider";

/** Makes a `useStyles` hook. Its sheet is built once a theme and shared by every instance. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    return getSheet(theme);
  };

  function getSheet(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
}

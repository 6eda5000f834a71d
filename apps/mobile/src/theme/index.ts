export { createSnapshotTheme } from "./snapshotTheme";
export type { Theme } from "./theme";
export { themedStyles } from "./themedStyles";
export { ThemeContext, ThemeProvider, useTheme } from "./ThemeProvider";
export { COLOR_OF_TONE, type Tone } from "./tokens/colors";
export type { TextVariant } from "./tokens/typography";

import { type Colors, darkColors, lightColors } from "./tokens/colors";
import { opacity, radius, size, space } from "./tokens/spacing";
import { typography } from "./tokens/typography";

const measures = { space, radius, size, opacity, typography };

export type Theme = typeof measures & { scheme: "light" | "dark"; colors: Colors };

export const lightTheme: Theme = { ...measures, scheme: "light", colors: lightColors };
export const darkTheme: Theme = { ...measures, scheme: "dark", colors: darkColors };

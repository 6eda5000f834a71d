import type { TextStyle } from "react-native";

import type { FontName } from "../fonts";

interface Face {
  fontFamily: FontName;
  fontSize: number;
  lineHeight: number;
}

function face(fontFamily: FontName, fontSize: number, lineHeight: number): Face {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  screenTitle: face("Literata_700Bold", 28, 34),
  paperTitle: face("Literata_700Bold", 24, 31),
  heading: face("Literata_700Bold", 21, 28),
  longTitle: face("Literata_700Bold", 18, 25),
  reading: face("Literata_400Regular", 17, 27),
  figure: face("Inter_600SemiBold", 24, 30),
  cardTitle: { ...face("Inter_600SemiBold", 17, 23), letterSpacing: -0.2 },
  body: face("Inter_400Regular", 16, 24),
  bodyStrong: face("Inter_600SemiBold", 16, 22),
  button: face("Inter_600SemiBold", 15, 20),
  small: face("Inter_400Regular", 14, 20),
  label: face("Inter_600SemiBold", 13, 18),
  meta: face("Inter_500Medium", 12, 16),
  chip: face("Inter_600SemiBold", 12, 16),
  tabLabel: face("Inter_600SemiBold", 11, 16),
  rowName: face("Inter_500Medium", 13, 16),
  columnHead: { ...face("Inter_600SemiBold", 11, 14), letterSpacing: -0.1 },
  section: { ...face("Inter_600SemiBold", 11, 14), letterSpacing: 0.7, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const lightColors = {
  page: "#FAFAF8",
  surface: "#FFFFFF",
  fill: "#EDEFED",
  hairline: "#DFE2E0",
  /** The edge of an input, which needs 3:1 against the page. */
  outline: "#7D8785",
  scrim: "rgba(13, 20, 19, 0.45)",
  text: "#17201F",
  textSecondary: "#444F4D",
  textQuiet: "#5F6A68",
  accent: "#0A6E6A",
  onAccent: "#FFFFFF",
  accentSoft: "#DCEFEC",
  switchTrack: "#74C0B7",
  warning: "#7A4B00",
  warningSoft: "#FCEFD2",
  error: "#B3261E",
  errorSoft: "#FBE4E1",
  inverse: "#17201F",
  onInverse: "#F0F3F2",
  accentOnInverse: "#5CCBC1",
  level: {
    1: { text: "#FFFFFF", ground: "#0A5C58", edge: "#0A5C58" },
    2: { text: "#06403D", ground: "#A9DBD4", edge: "#0A6E6A" },
    3: { text: "#1F4679", ground: "#D9E6F7", edge: "#1F4679" },
    4: { text: "#6B4700", ground: "#F6E7C8", edge: "#6B4700" },
    5: { text: "#444F4D", ground: "#E6E6E3", edge: "#444F4D" },
  },
  /** A matrix cell, from few papers to the most in its column. */
  heat: {
    1: { text: "#17201F", ground: "#DCEFEC" },
    2: { text: "#17201F", ground: "#B2DDD6" },
    3: { text: "#17201F", ground: "#74C0B7" },
    4: { text: "#FFFFFF", ground: "#0A6E6A" },
  },
  noHeat: "#F0F1EF",
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: "#131817",
  surface: "#1C2221",
  fill: "#28302F",
  hairline: "#303937",
  outline: "#75807E",
  scrim: "rgba(0, 0, 0, 0.6)",
  text: "#F0F3F2",
  textSecondary: "#C0C9C7",
  textQuiet: "#98A3A1",
  accent: "#5CCBC1",
  onAccent: "#06302D",
  accentSoft: "#173734",
  switchTrack: "#287D76",
  warning: "#F3C877",
  warningSoft: "#3A2E14",
  error: "#FFB4AB",
  errorSoft: "#46201C",
  inverse: "#F0F3F2",
  onInverse: "#17201F",
  accentOnInverse: "#0A6E6A",
  level: {
    1: { text: "#06302D", ground: "#5CCBC1", edge: "#5CCBC1" },
    2: { text: "#BDEDE7", ground: "#1E5450", edge: "#BDEDE7" },
    3: { text: "#BCD5F7", ground: "#22364F", edge: "#BCD5F7" },
    4: { text: "#F1D79C", ground: "#42351A", edge: "#F1D79C" },
    5: { text: "#C0C9C7", ground: "#303736", edge: "#C0C9C7" },
  },
  heat: {
    1: { text: "#F0F3F2", ground: "#1B4440" },
    2: { text: "#F0F3F2", ground: "#1F5C57" },
    3: { text: "#FFFFFF", ground: "#287D76" },
    4: { text: "#06302D", ground: "#5CCBC1" },
  },
  noHeat: "#1C2221",
};

/** The shared image has the same colors in light and dark mode. */
export const snapshotColors: Colors = {
  ...darkColors,
  surface: "#06302D",
  fill: "#0A403C",
  hairline: "#1F5C57",
  text: "#FFFFFF",
  textSecondary: "#DCEFEC",
  textQuiet: "#A9DBD4",
};

/** The colors that text and icons may take. */
export const COLOR_OF_TONE = {
  main: "text",
  secondary: "textSecondary",
  quiet: "textQuiet",
  accent: "accent",
  onAccent: "onAccent",
  warning: "warning",
  error: "error",
  onInverse: "onInverse",
  accentOnInverse: "accentOnInverse",
} as const satisfies Record<string, keyof Colors>;

export type Tone = keyof typeof COLOR_OF_TONE;

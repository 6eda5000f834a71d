import { darkTheme, type Theme } from "./theme";
import { snapshotColors } from "./tokens/colors";

function mapValues<Tokens extends object>(
  tokens: Tokens,
  transform: (value: Tokens[keyof Tokens]) => unknown,
): Tokens {
  const entries = Object.entries(tokens).map(([name, value]) => [name, transform(value)]);
  return Object.fromEntries(entries);
}

function scaleTokens<Tokens extends Record<string, number>>(tokens: Tokens, scale: number): Tokens {
  return mapValues(tokens, (value) => value * scale);
}

/**
 * The theme of a snapshot card that is `width` points wide, so that the preview and the exported
 * image have one layout. It cancels the system's `fontScale`, which must not change the image.
 */
export function createSnapshotTheme(width: number, fontScale: number): Theme {
  const { radius, size, space, typography } = darkTheme;
  const scale = width / size.snapshot.width;
  const textScale = scale / fontScale;
  return {
    ...darkTheme,
    colors: snapshotColors,
    space: scaleTokens(space, scale),
    radius: scaleTokens(radius, scale),
    size: {
      ...size,
      chart: scaleTokens(size.chart, scale),
      mark: scaleTokens(size.mark, scale),
      snapshot: scaleTokens(size.snapshot, scale),
    },
    typography: mapValues(typography, (style) => ({
      ...style,
      fontSize: style.fontSize * textScale,
      lineHeight: style.lineHeight * textScale,
      letterSpacing: "letterSpacing" in style ? style.letterSpacing * textScale : undefined,
    })),
  };
}

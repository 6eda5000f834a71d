export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  /** The edge of a screen. */
  lg: 16,
  /** The edge of a screen that is read at length. */
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = { sm: 6, md: 12, lg: 16, xl: 24, round: 999 } as const;

export const size = {
  hairline: 1,
  focusRing: 2,
  pill: 36,
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  row: 52,
  textArea: 96,
  /** The first column of a list of terms and their meanings. */
  term: 104,
  /** Clears a tab bar or an action bar. */
  bottomBar: 80,
  /** Includes the margins around the bar. */
  miniPlayer: 68,
  playButton: 64,
  dialog: 360,
  column: 640,
  icon: { sm: 16, md: 20, lg: 24, xl: 30 },
  /** A column widens with the longest word in its head, by `letter` for each letter. */
  matrix: { row: 48, names: 108, narrowColumn: 60, wideColumn: 92, letter: 6.5 },
  chart: { height: 72, emptyBar: 2 },
  /** The snapshot card before scaling. Long names add to its height. */
  snapshot: { width: 416, minHeight: 520 },
  mark: { md: 28, lg: 64 },
} as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

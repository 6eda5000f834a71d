import type { Theme } from "@/theme";

const MAX_NAMES_SHARE = 0.45;
const LEAST_PEEK = 0.25;

export interface GridLayout {
  namesWidth: number;
  columnWidth: number;
  rowHeight: number;
}

interface GridSpace {
  width: number;
  fontScale: number;
  sizes: Theme["size"]["matrix"];
}

/** Columns share the width if they fit. If not, the edge cuts through one, to show there are more. */
export function layOutGrid(heads: string[], { width, fontScale, sizes }: GridSpace): GridLayout {
  const scale = Math.max(1, fontScale);
  const namesWidth = Math.min(sizes.names * scale, width * MAX_NAMES_SHARE);
  const room = width - namesWidth;
  const wordWidths = heads.flatMap((head) =>
    head.split(/\s+/).map((word) => word.length * sizes.letter),
  );
  const needed = Math.min(sizes.wideColumn, Math.max(sizes.narrowColumn, ...wordWidths)) * scale;
  const fitting = room / needed;
  const whole = Math.floor(fitting - LEAST_PEEK);
  const inView = heads.length <= fitting ? heads.length : Math.min(fitting, whole + 1 - LEAST_PEEK);
  return { namesWidth, columnWidth: room / Math.max(1, inView), rowHeight: sizes.row * scale };
}

import type { Theme } from "@/theme";

const MAX_NAMES_SHARE = 0.45;
/** Bounds on the visible share of a clipped column. The page's right margin shows a little more. */
const MIN_VISIBLE_SHARE = 0.1;
const MAX_VISIBLE_SHARE = 0.4;

export interface GridLayout {
  namesWidth: number;
  getColumnWidth: (heading: string) => number;
  rowHeight: number;
}

interface GridSpace {
  width: number;
  fontScale: number;
  sizes: Theme["size"]["matrix"];
}

/** The width that fits the longest word of `heading`, within the theme's column limits. */
function measureHeading(heading: string, sizes: GridSpace["sizes"]): number {
  const wordWidths = heading.split(/\s+/).map((word) => word.length * sizes.letter);
  return Math.min(sizes.wideColumn, Math.max(sizes.narrowColumn, ...wordWidths));
}

/** The width of content to stretch over the viewport: all columns, or up to part of one. */
function measureVisibleWidth(columnWidths: number[], viewportWidth: number): number {
  let offset = 0;
  let clippedWidth = viewportWidth;
  for (const [index, columnWidth] of columnWidths.entries()) {
    if (index > 0 && offset + columnWidth * MIN_VISIBLE_SHARE <= viewportWidth) {
      clippedWidth = Math.min(viewportWidth, offset + columnWidth * MAX_VISIBLE_SHARE);
    }
    offset += columnWidth;
  }
  return offset <= viewportWidth ? offset : clippedWidth;
}

/** Sizes each column by its own heading. On overflow the edge clips a column, to show there are more. */
export function layOutGrid(headings: string[], { width, fontScale, sizes }: GridSpace): GridLayout {
  const scale = Math.max(1, fontScale);
  const namesWidth = Math.min(sizes.names * scale, width * MAX_NAMES_SHARE);
  const viewportWidth = width - namesWidth;
  const getMinWidth = (heading: string): number =>
    Math.min(viewportWidth, measureHeading(heading, sizes) * scale);
  const stretchFactor =
    viewportWidth / measureVisibleWidth(headings.map(getMinWidth), viewportWidth);
  return {
    namesWidth,
    getColumnWidth: (heading) => Math.min(viewportWidth, getMinWidth(heading) * stretchFactor),
    rowHeight: sizes.row * scale,
  };
}

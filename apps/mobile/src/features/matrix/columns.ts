import type { Matrix, MatrixRow } from "@lamella/contract";

export interface MatrixColumn {
  /** Undefined for "All papers". */
  topicId: string | undefined;
  name: string;
  countIn: (row: MatrixRow) => number;
  /** The largest count, which the column's shading is measured against. */
  peak: number;
}

export function columnsOf({ topics, rows }: Matrix, allPapersName: string): MatrixColumn[] {
  const columns: Omit<MatrixColumn, "peak">[] = [
    { topicId: undefined, name: allPapersName, countIn: (row) => row.total },
    ...topics.map(({ id, name }, index) => ({
      topicId: id,
      name,
      countIn: (row: MatrixRow): number => row.counts[index] ?? 0,
    })),
  ];
  return columns.map((column) => ({ ...column, peak: Math.max(0, ...rows.map(column.countIn)) }));
}

const HEAT_STEPS = 4;

/** A lone paper stays pale, even when it is the most that its column has. */
export function heatOf(count: number, peak: number): 1 | 2 | 3 | 4 {
  const share = count / Math.max(peak, HEAT_STEPS);
  if (share > 0.75) return 4;
  if (share > 0.5) return 3;
  return share > 0.25 ? 2 : 1;
}

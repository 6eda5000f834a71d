import { readFile } from "node:fs/promises";

import Papa from "papaparse";

/** A file's columns, with what a cell in each may hold. */
type Columns = Record<string, RegExp>;
export type LabelRow<Shape extends Columns> = Record<keyof Shape, string>;

export const SOURCE_COLUMNS = {
  pmid: /^\d+$/,
  stated_level: /^[1-5]?$/,
  nlm_rct: /^[01]?$/,
  journal_scope: /^[a-z]*$/,
};

export const MODEL_COLUMNS = {
  pmid: /^\d+$/,
  orthopedic: /^[01?]$/,
  subspecialties: /^(?:[a-z|-]*|\?)$/,
  design: /^(?:RCT|[a-z-]*|\?)$/,
  n: /^\d*$/,
};

/** A label file's rows by PMID. */
export async function readLabels<Shape extends Columns>(
  path: string,
  columns: Shape,
): Promise<Map<string, LabelRow<Shape>>> {
  const { data, meta } = Papa.parse<Record<string, string>>(await readFile(path, "utf8"), {
    header: true,
    skipEmptyLines: "greedy",
    transform: (cell) => cell.trim(),
  });
  for (const [name, pattern] of Object.entries(columns)) {
    if (!meta.fields?.includes(name)) throw new Error(`${path} has no column "${name}".`);
    const bad = data.findIndex((row) => row[name] === undefined || !pattern.test(row[name]));
    if (bad >= 0) throw new Error(`${path} has no valid "${name}" in row ${bad + 2}.`);
  }
  return new Map(data.map((row) => [String(row.pmid), row as LabelRow<Shape>]));
}

import Papa from "papaparse";

import { findImpactColumns, type ImpactColumns } from "./impactColumns";

export interface ImpactRow {
  /** As a spreadsheet numbers it. */
  row: number;
  issns: string[];
  /** Null where the journal has none. 0 stands for "<0.1". */
  impactFactor: number | null;
}

const DELIMITERS = [",", ";", "\t", "|"];
const NO_VALUE = /^(?:|#?n[/.]?a\.?|none|null|nan|[-–—])$/i;

function readIssns(cell: string): string[] {
  // A spreadsheet takes an ISSN without its hyphen for a number, and drops its leading zeros.
  const text = cell.trim().replace(/^\d{5,7}$/, (digits) => digits.padStart(8, "0"));
  return [...text.toUpperCase().matchAll(/\b(\d{4})[\s\p{Pd}]*(\d{3}[\dX])\b/gu)].map(
    ([, first, second]) => `${first}-${second}`,
  );
}

function readImpactFactor(cell: string, row: number): number | null {
  const text = cell.trim().replace(",", ".");
  if (NO_VALUE.test(text)) return null;
  if (/^<\s*0?\.10*$/.test(text)) return 0;
  // No impact factor reaches 1,000, so a separator can only be the decimal one.
  if (/^\d{0,3}(?:\.\d+)?$/.test(text)) return Number(Number(text).toFixed(3));
  throw new Error(`Row ${row}: "${cell}" is not an impact factor. Give a number or N/A.`);
}

function readRows(table: string[][], headerIndex: number, columns: ImpactColumns): ImpactRow[] {
  const width = table[headerIndex]?.length ?? 0;
  return table.flatMap((cells, index) => {
    const row = index + 1;
    const issns = columns.issns.flatMap((column) => readIssns(cells[column] ?? ""));
    const value = cells[columns.impactFactor];
    // Titles, footers and repeated headers have neither an ISSN nor a number.
    if (index <= headerIndex || (issns.length === 0 && !/^\s*\d+[.,]\d+\s*$/.test(value ?? "")))
      return [];
    if (value === undefined) throw new Error(`Row ${row} ends before its impact factor.`);
    if (cells.slice(width).some((cell) => cell.trim() !== "")) {
      throw new Error(
        `Row ${row} has more cells than the header. Quote any value with a separator in it.`,
      );
    }
    return { row, issns, impactFactor: readImpactFactor(value, row) };
  });
}

/** Reads a table as it is exported or saved. Throws where a value can't be trusted. */
export function readImpactTable(text: string): ImpactRow[] {
  const lines = text.replace(/\r\n?/g, "\n");
  // Title rows and decimal commas mislead a guess at the delimiter, so the header decides it.
  for (const delimiter of DELIMITERS) {
    const { data: table, errors } = Papa.parse<string[]>(lines, { delimiter });
    for (const [index, header] of table.entries()) {
      const columns = findImpactColumns(header);
      if (!columns) continue;
      const broken = errors.find(({ row = 0 }) => row >= index);
      if (broken)
        throw new Error(`Row ${(broken.row ?? 0) + 1} has a stray or unclosed quotation mark.`);
      return readRows(table, index, columns);
    }
  }
  throw new Error(
    'No row names both an "ISSN" column and a "JIF" or "Impact Factor" column. ' +
      "Check the headings, and save the file as CSV in UTF-8.",
  );
}

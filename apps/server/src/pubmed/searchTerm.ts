import { shiftDate, utcDateOf, type IsoDate } from "@lamella/contract";

import { PubmedQueryError } from "./errors";
import type { DateWindow } from "./pubmedClient";

/** The dates go into the query itself, the only form that is documented for every date field. */
export function searchTerm(query: string, window: DateWindow | undefined): string {
  refuseUnclosed(query);
  return window ? `(${query}) AND ${dateClause(window)}` : query;
}

export function dateClause({ from, to, fields }: DateWindow): string {
  const days = `${from}:${to}`.replaceAll("-", "/");
  return `(${fields.map((field) => `${days}[${field}]`).join(" OR ")})`;
}

/** PubMed searches by whole days, in a time zone of its own, so a run overlaps the last by two. */
export function resumeDate(lastRunAt: Date): IsoDate {
  return shiftDate(utcDateOf(lastRunAt), -2);
}

/** PubMed would repair such a query in silence, and the repair could swallow the dates. */
function refuseUnclosed(query: string): void {
  const unquoted = query.replace(/"[^"]*"/g, "");
  if (unquoted.includes('"')) throw new PubmedQueryError("A quotation mark is never closed.");
  let depth = 0;
  for (const character of unquoted) {
    if (character === "(") depth++;
    if (character === ")" && --depth < 0) break;
  }
  if (depth !== 0) throw new PubmedQueryError("The parentheses don't pair up.");
}

import { shiftDate, utcDateOf, type IsoDate } from "@lamella/contract";

import { refuseUnpaired } from "../topics/query/checkSyntax";
import type { DateWindow } from "./pubmedClient";

/** The dates go into the query itself, the only form that is documented for every date field. */
export function searchTerm(query: string, window: DateWindow | undefined): string {
  refuseUnpaired(query);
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

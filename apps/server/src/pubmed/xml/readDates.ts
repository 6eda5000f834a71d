import type { DatePrecision, IsoDate } from "@lamella/contract";

import { child, type XmlElement } from "./element";
import { textOf } from "./plainText";

export interface PartialDate {
  /** Unknown parts are 1. */
  date: IsoDate;
  precision: DatePrecision;
}

const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
const MONTH_AND_DAY = new RegExp(`\\b(${MONTHS.join("|")})[a-z]*\\.?(?: (\\d{1,2})\\b)?`);
const SEASON_STARTS = Object.entries({ winter: 1, spring: 4, summer: 7, fall: 10, autumn: 10 });
const SEASON = new RegExp(SEASON_STARTS.map(([name]) => name).join("|"));
const MONTHS_COVERED: Record<DatePrecision, number> = { day: 0, month: 1, season: 3, year: 12 };

/** Reads Year, Month and Day, a Year with a Season, or the free text of a MedlineDate. */
export function readDate(element: XmlElement | undefined): PartialDate | null {
  const part = (name: string): string | null => textOf(child(element, name));
  const freeText = part("MedlineDate");
  const year = /\b[12]\d{3}\b/.exec(part("Year") ?? freeText ?? "")?.[0];
  if (!year) return null;

  const words = (part("Month") ?? part("Season") ?? freeText ?? "").toLowerCase();
  const named = MONTH_AND_DAY.exec(words);
  const month = named ? MONTHS.indexOf(named[1] ?? "") + 1 : Number(words);
  if (!isBetween(month, 1, 12)) {
    const season = SEASON.exec(words)?.[0];
    const start = SEASON_STARTS.find(([name]) => name === season)?.[1];
    return { date: isoDate(year, start ?? 1, 1), precision: start ? "season" : "year" };
  }
  const day = Number(part("Day") ?? named?.[2]);
  const daysInMonth = new Date(Date.UTC(Number(year), month, 0)).getUTCDate();
  return isBetween(day, 1, daysInMonth)
    ? { date: isoDate(year, month, day), precision: "day" }
    : { date: isoDate(year, month, 1), precision: "month" };
}

/** An online date inside the issue's month, season or year wins too, as the more exact one. */
export function firstPublication(
  issue: PartialDate | null,
  online: PartialDate | null,
): PartialDate | null {
  if (!issue || !online) return issue ?? online;
  const monthsLater = monthNumber(online.date) - monthNumber(issue.date);
  return online.date < issue.date || monthsLater < MONTHS_COVERED[issue.precision] ? online : issue;
}

export function yearOf(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

function monthNumber(date: IsoDate): number {
  return yearOf(date) * 12 + Number(date.slice(5, 7));
}

function isBetween(value: number, lowest: number, highest: number): boolean {
  return Number.isInteger(value) && value >= lowest && value <= highest;
}

function isoDate(year: string, month: number, day: number): IsoDate {
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

import { type IsoDate, shiftDate, utcDateOf } from "@lamella/contract";

/** Both ends are included. They compare as text, so "02-31" is a fine end for February. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

const DAYS_PER_UNIT: Record<string, number> = { day: 1, month: 30, year: 365 };

function readDate(text: string, defaultMonth: string, defaultDay: string): IsoDate | undefined {
  const match = /^(\d{4})(?:\/(\d\d?))?(?:\/(\d\d?))?$/.exec(text.trim());
  if (!match) return undefined;
  const [, year, month = defaultMonth, day = defaultDay] = match;
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

/** Reads `2026`, `2026/03`, `2026/03/01:2026/03/07` or `last 30 days`. */
export function readDateRange(text: string, now: Date): DateRange | undefined {
  const [, count, unit] = /^last (\d{1,4}) (day|month|year)s?$/.exec(text.toLowerCase()) ?? [];
  if (unit) {
    const today = utcDateOf(now);
    return { from: shiftDate(today, -Number(count) * DAYS_PER_UNIT[unit]!), to: today };
  }
  const [first = "", last = first] = text.split(":");
  const from = readDate(first, "01", "01");
  const to = readDate(last, "12", "31");
  return from && to ? { from, to } : undefined;
}

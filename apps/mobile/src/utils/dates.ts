import { type DatePrecision, type IsoDate, shiftDate } from "@lamella/contract";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";

const NO_BREAK_SPACE = "\u00a0";
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

// A season's month differs by hemisphere, so only its year is certain.
const PATTERN_OF_PRECISION: Record<DatePrecision, string> = {
  day: "d MMM yyyy",
  month: "MMM yyyy",
  season: "yyyy",
  year: "yyyy",
};

/** Shows no more of a date than is known, and the same day in every time zone. */
export function formatDate(date: IsoDate, precision: DatePrecision): string {
  return format(parseISO(date), PATTERN_OF_PRECISION[precision]);
}

/** "4–10 Jan", or "28 Dec – 3 Jan". */
export function formatWeek(weekStart: IsoDate): string {
  const monday = parseISO(weekStart);
  const sunday = parseISO(shiftDate(weekStart, 6));
  const opening = format(monday, monday.getMonth() === sunday.getMonth() ? "d–" : "d MMM – ");
  return opening + format(sunday, "d MMM");
}

/** The local time for a moment of today, and the day for an earlier one. */
export function formatMoment(moment: number, now = new Date()): string {
  return format(moment, isSameDay(moment, now) ? "p" : "d MMM").replace(" ", NO_BREAK_SPACE);
}

/** "just now", "2 h ago". */
export function formatAgo(moment: string, t: TFunction<"common">, now = new Date()): string {
  const minutes = differenceInMinutes(now, moment);
  if (minutes < 1) return t("ago.now");
  if (minutes < MINUTES_PER_HOUR) return t("ago.minutes", { count: minutes });
  if (minutes < MINUTES_PER_DAY) {
    return t("ago.hours", { count: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  return t("ago.days", { count: Math.floor(minutes / MINUTES_PER_DAY) });
}

/** The calendar date of `moment` in the device's time zone. */
export function getLocalDate(moment: Date): IsoDate {
  return format(moment, "yyyy-MM-dd");
}

/** "17 Jan", with the year if it differs from that of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  const pattern = isSameYear(parseISO(date), parseISO(today)) ? "d MMM" : "d MMM yyyy";
  return format(parseISO(date), pattern).replaceAll(" ", NO_BREAK_SPACE);
}

/** "Sunday, 17 Jan". */
export function formatDateWithWeekday(date: IsoDate): string {
  return format(parseISO(date), "EEEE, d MMM");
}

/** "9–11 Sep 2027", or "30 Jun – 2 Jul 2027". */
export function formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  const endText = formatDate(endDate, "day");
  if (startDate === endDate) return endText;
  if (isSameMonth(start, end)) return format(start, "d–") + endText;
  return format(start, isSameYear(start, end) ? "d MMM – " : "d MMM yyyy – ") + endText;
}

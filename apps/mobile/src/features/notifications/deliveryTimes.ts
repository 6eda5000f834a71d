import { type IsoDate, type RecordValue, shiftDate } from "@lamella/contract";
import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";

import { getLocalDate } from "@/utils/dates";

const REMINDER_HOUR = 9;
const DAYS_PER_WEEK = 7;

function getLocalTimestamp(date: IsoDate, hour: number): number {
  return setHours(parseISO(date), hour).getTime();
}

/**
 * The morning `daysBefore` days before `deadline` or, if that has passed, the next morning.
 * Undefined if no morning remains on or before the deadline's date.
 */
export function getReminderTime(
  deadline: IsoDate,
  daysBefore: number,
  now: Date,
): number | undefined {
  const today = getLocalDate(now);
  return [shiftDate(deadline, -daysBefore), today, shiftDate(today, 1)]
    .filter((date) => date <= deadline)
    .map((date) => getLocalTimestamp(date, REMINDER_HOUR))
    .find((timestamp) => timestamp > now.getTime());
}

export function getNextDigestTime({ day, hour }: RecordValue<"digestSchedule">, now: Date): number {
  const date = shiftDate(getLocalDate(now), (day - now.getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  const timestamp = getLocalTimestamp(date, hour);
  return timestamp > now.getTime()
    ? timestamp
    : getLocalTimestamp(shiftDate(date, DAYS_PER_WEEK), hour);
}

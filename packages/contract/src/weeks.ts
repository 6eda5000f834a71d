/** A calendar date as `YYYY-MM-DD`. It names the same day in every time zone. */
export type IsoDate = string;

export const DAY_MS = 86_400_000;

/** How many weeks Lamella looks back, beside the current one. */
export const PAST_WEEKS = 12;

export function utcDateOf(moment: Date): IsoDate {
  return moment.toISOString().slice(0, 10);
}

export function shiftDate(date: IsoDate, days: number): IsoDate {
  return utcDateOf(new Date(Date.parse(date) + days * DAY_MS));
}

/** The Monday that starts the UTC week. */
export function weekStartOf(when: Date | IsoDate): IsoDate {
  const moment = new Date(when);
  const daysSinceMonday = (moment.getUTCDay() + 6) % 7;
  return shiftDate(utcDateOf(moment), -daysSinceMonday);
}

export function oldestWeekStart(now: Date): IsoDate {
  return shiftDate(weekStartOf(now), -7 * PAST_WEEKS);
}

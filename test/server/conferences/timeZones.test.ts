// These app tests run under Vitest because Jest's sandbox can't change the time zone.
import { shiftDate } from "@lamella/contract";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { getDeadlineStatus } from "../../../apps/mobile/src/features/conferences/deadlines";
import {
  getNextDigestTime,
  getReminderTime,
} from "../../../apps/mobile/src/features/notifications/deliveryTimes";

// Santiago skips midnight for daylight saving, and Lord Howe shifts by 30 minutes.
const TIME_ZONES = [
  "America/Los_Angeles",
  "America/Santiago",
  "Europe/Berlin",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
const DATES = Array.from({ length: 365 }, (_, index) => shiftDate("2027-01-01", index));

describe.each(TIME_ZONES)("on every day of a year in %s", (timeZone) => {
  const formatter = new Intl.DateTimeFormat("sv", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });
  beforeEach(() => void vi.stubEnv("TZ", timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  test.each([
    { daysLeft: 10, time: "23:30", expectedDelayDays: 3 },
    { daysLeft: 7, time: "08:59", expectedDelayDays: 0 },
    { daysLeft: 7, time: "09:00", expectedDelayDays: 1 },
    { daysLeft: 1, time: "23:30", expectedDelayDays: 1 },
    { daysLeft: 0, time: "06:00", expectedDelayDays: 0 },
  ])(
    "$daysLeft days left at $time reminds in $expectedDelayDays days",
    ({ daysLeft, time, expectedDelayDays }) => {
      for (const date of DATES) {
        const timestamp = getReminderTime(
          shiftDate(date, daysLeft),
          7,
          new Date(`${date}T${time}`),
        );
        expect(formatter.format(timestamp)).toBe(`${shiftDate(date, expectedDelayDays)} 09:00`);
      }
    },
  );

  test("no reminder follows the deadline's own morning", () => {
    for (const date of DATES)
      expect(getReminderTime(date, 7, new Date(`${date}T09:01`))).toBeUndefined();
  });

  test("a deadline is open through its date", () => {
    for (const date of DATES) {
      const statuses = [-1, 0, 1].map((offset) =>
        getDeadlineStatus({ abstractDeadline: date }, shiftDate(date, offset)),
      );
      expect(statuses).toEqual([
        { kind: "open", daysLeft: 1 },
        { kind: "open", daysLeft: 0 },
        { kind: "passed" },
      ]);
    }
  });

  test("the next digest keeps its local hour", () => {
    for (const date of DATES) {
      const now = new Date(`${date}T07:00`);
      const timestamp = getNextDigestTime({ day: now.getDay(), hour: 7 }, now);
      expect(formatter.format(timestamp)).toBe(`${shiftDate(date, 7)} 07:00`);
    }
  });
});

import { shiftDate } from "@lamella/contract";
import { findLatestIssue } from "@lamella/server/digest/findLatestIssue";
import fc from "fast-check";
import { expect, test } from "vitest";

const MONDAY_AT_7 = { digestDay: 1, digestHour: 7 };

test.each([
  ["America/Chicago", "2031-03-10T11:59:59Z", "2031-03-03T13:00:00.000Z"],
  ["America/Chicago", "2031-03-10T12:00:00Z", "2031-03-10T12:00:00.000Z"],
  ["Asia/Kathmandu", "2031-03-12T10:00:00Z", "2031-03-10T01:15:00.000Z"],
  ["Pacific/Auckland", "2031-03-09T18:00:00Z", "2031-03-09T18:00:00.000Z"],
])("in %s at %s, the latest issue is from %s", (timeZone, now, expected) => {
  expect(findLatestIssue(MONDAY_AT_7, timeZone, new Date(now)).issuedAt).toBe(expected);
});

test("an hour that daylight saving skips delays only that week's issue", () => {
  const sundayAt2 = { digestDay: 0, digestHour: 2 };
  const issue = findLatestIssue(sundayAt2, "America/New_York", new Date("2031-03-10"));
  expect(new Date(issue.issuedAt)).toEqual(new Date("2031-03-09T03:00-04:00"));
  expect(new Date(issue.nextIssueAt)).toEqual(new Date("2031-03-16T02:00-04:00"));
});

test("an issue excludes a UTC day that has not ended", () => {
  const issue = findLatestIssue(MONDAY_AT_7, "Pacific/Auckland", new Date("2031-03-09T18:00Z"));
  expect(issue).toMatchObject({ startDate: "2031-03-02", endDate: "2031-03-08" });
});

test("a year of consecutive issues covers each date exactly once", () => {
  const schedules = fc.record({ digestDay: fc.nat(6), digestHour: fc.nat(23) });
  const timeZones = fc.constantFrom(
    "America/New_York",
    "America/Santiago",
    "Europe/London",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
  );
  fc.assert(
    fc.property(schedules, timeZones, (schedule, timeZone) => {
      let previous = findLatestIssue(schedule, timeZone, new Date("2031-01-01"));
      for (let week = 0; week < 52; week++) {
        const issue = findLatestIssue(schedule, timeZone, new Date(previous.nextIssueAt));
        expect(issue.issuedAt).toBe(previous.nextIssueAt);
        expect(issue.startDate).toBe(shiftDate(previous.endDate, 1));
        previous = issue;
      }
    }),
    {
      seed: 7,
      numRuns: 40,
      examples: [
        [{ digestDay: 5, digestHour: 19 }, "America/New_York"],
        [{ digestDay: 0, digestHour: 1 }, "America/New_York"],
        [{ digestDay: 0, digestHour: 0 }, "America/Santiago"],
      ],
    },
  );
});

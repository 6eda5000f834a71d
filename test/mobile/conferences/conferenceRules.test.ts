import { filterConferences, NO_FILTERS } from "@/features/conferences/conferenceFilters";
import { getDeadlineStatus } from "@/features/conferences/deadlines";
import { formatDateRange } from "@/utils/dates";

import { buildConference } from "./conferenceFixture";

test.each([
  [{ months: ["2091-03"] }, 1],
  [{ months: ["2091-07"] }, 1],
  [{ months: ["2091-04"] }, 0],
  [{ subspecialtyIds: ["hip", "knee"] }, 1],
  [{ subspecialtyIds: ["hip"], months: ["2091-03"] }, 0],
  [{ isStarredOnly: true }, 0],
  [{ searchText: " MONTREAL  orthopedic " }, 1],
  [{ searchText: "orthopa" }, 1],
  [{ searchText: "spine (" }, 0],
])("filters %j match %i meetings", (filters, expectedCount) => {
  expect(
    filterConferences([buildConference()], { ...NO_FILTERS, ...filters }, new Map()),
  ).toHaveLength(expectedCount);
});

test("a meeting without a deadline passes after its last day", () => {
  const conference = buildConference({ abstractDeadline: null });
  expect(getDeadlineStatus(conference, "2091-07-02").kind).toBe("unknown");
  expect(getDeadlineStatus(conference, "2091-07-03").kind).toBe("passed");
});

test.each([
  ["2027-09-09", "2027-09-09", "9 Sep 2027"],
  ["2027-09-09", "2027-09-11", "9–11 Sep 2027"],
  ["2027-06-30", "2027-07-02", "30 Jun – 2 Jul 2027"],
  ["2027-12-30", "2028-01-02", "30 Dec 2027 – 2 Jan 2028"],
])("%s to %s is formatted as %s", (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

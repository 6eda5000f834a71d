import { weekAge } from "@/features/feed/weekAge";
import { i18n } from "@/i18n";
import { formatAgo, formatDate, formatMoment, formatWeek } from "@/utils/dates";

test.each([
  ["day", "1 Jan 2026"],
  ["month", "Jan 2026"],
  ["season", "2026"],
  ["year", "2026"],
])("a date known to the %s shows no more than that", (precision, words) => {
  expect(formatDate("2026-01-01", precision)).toBe(words);
});

test("a week names both months only when it spans them", () => {
  expect(formatWeek("2026-03-02")).toBe("2–8 Mar");
  expect(formatWeek("2025-12-29")).toBe("29 Dec – 4 Jan");
});

test("a week becomes last week at midnight UTC", () => {
  expect(weekAge("2026-03-02", new Date("2026-03-08T23:59:59Z"))).toBe("current");
  expect(weekAge("2026-03-02", new Date("2026-03-09T00:00:00Z"))).toBe("previous");
  expect(weekAge("2026-03-02", new Date("2026-03-16T00:00:00Z"))).toBe("earlier");
});

test("a moment of an earlier day is told by its date", () => {
  const moment = new Date(2026, 2, 4, 8, 12).getTime();
  expect(formatMoment(moment, new Date(2026, 2, 4, 22))).toBe("8:12\u00a0AM");
  expect(formatMoment(moment, new Date(2026, 2, 5, 1))).toBe("4\u00a0Mar");
});

test.each([
  [-3, "just now"],
  [59, "59 min ago"],
  [150, "2 h ago"],
  [1440, "1 day ago"],
  [4400, "3 days ago"],
])("%i minutes back reads %s", (minutes, words) => {
  const now = new Date("2026-03-04T12:00:00Z");
  expect(formatAgo(new Date(now - minutes * 60_000).toISOString(), i18n.t, now)).toBe(words);
});

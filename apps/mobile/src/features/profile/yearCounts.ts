import type { PublicationTotals } from "@lamella/contract";

export type YearCount = PublicationTotals["countsByYear"][number];

const MIN_YEAR_COUNT = 5;

/** Prepends empty years to a short range, so that one year is not a bar as wide as the chart. */
export function padYearCounts(countsByYear: YearCount[]): YearCount[] {
  const [first] = countsByYear;
  if (!first) return [];
  const paddingLength = Math.max(0, MIN_YEAR_COUNT - countsByYear.length);
  const padding = Array.from({ length: paddingLength }, (_, index) => ({
    year: first.year - paddingLength + index,
    count: 0,
  }));
  return [...padding, ...countsByYear];
}

/** The year with the highest count; the latest one in a tie. `countsByYear` must not be empty. */
export function findPeakYear(countsByYear: YearCount[]): YearCount {
  return countsByYear.reduce((peak, entry) => (entry.count >= peak.count ? entry : peak));
}

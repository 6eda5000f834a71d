import type { Conference, IsoDate } from "@lamella/contract";

import { foldText } from "@/utils/text";

export interface ConferenceFilters {
  subspecialtyIds: string[];
  /** As "2027-03". */
  months: string[];
  isStarredOnly: boolean;
  searchText: string;
}

export const NO_FILTERS: ConferenceFilters = {
  subspecialtyIds: [],
  months: [],
  isStarredOnly: false,
  searchText: "",
};

function getMonth(date: IsoDate): string {
  return date.slice(0, "yyyy-MM".length);
}

function listMonths({ abstractDeadline, startDate, endDate }: Conference): string[] {
  return [abstractDeadline, startDate, endDate].filter((date) => date !== null).map(getMonth);
}

/** The current and later months that have a meeting or a deadline. */
export function listUpcomingMonths(conferences: Conference[], today: IsoDate): string[] {
  return [...new Set(conferences.flatMap(listMonths))]
    .filter((month) => month >= getMonth(today))
    .sort();
}

function matchesSelection(values: string[], selection: string[]): boolean {
  return selection.length === 0 || values.some((value) => selection.includes(value));
}

/** Also equates British and American spellings, such as "orthopaedic" and "orthopedic". */
function normalizeText(text: string): string {
  return foldText(text).replaceAll("paed", "ped");
}

function matchesSearch({ id, name, organizer, city }: Conference, searchText: string): boolean {
  // The id is the acronym, which some names lack.
  const description = [id, name, organizer, city].join(" ");
  // The original spelling stays searchable, for a partly typed word such as "orthopa".
  const searchableText = `${foldText(description)} ${normalizeText(description)}`;
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
}

export function filterConferences(
  conferences: Conference[],
  filters: ConferenceFilters,
  reminders: ReadonlyMap<string, unknown>,
): Conference[] {
  return conferences.filter(
    (conference) =>
      matchesSelection(conference.subspecialtyIds, filters.subspecialtyIds) &&
      matchesSelection(listMonths(conference), filters.months) &&
      (!filters.isStarredOnly || reminders.has(conference.id)) &&
      matchesSearch(conference, filters.searchText),
  );
}

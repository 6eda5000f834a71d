import type { ListedJournal } from "@lamella/contract";

/** A journal, or the name of the section that starts there. */
export type JournalLine = ListedJournal | "favorites" | "more" | "all";

export function favoriteIdsOf(journals: ListedJournal[]): Set<string> {
  return new Set(journals.filter(({ favorite }) => favorite).map(({ id }) => id));
}

/** `leading` holds the favorites of an earlier moment, so that a toggle moves no row. */
export function linesOf(journals: ListedJournal[], leading: ReadonlySet<string>): JournalLine[] {
  if (journals.length === 0) return [];
  const first = journals.filter(({ id }) => leading.has(id));
  const rest = journals.filter(({ id }) => !leading.has(id));
  if (first.length === 0) return ["all", ...rest];
  return rest.length === 0 ? ["favorites", ...first] : ["favorites", ...first, "more", ...rest];
}

import type { RecordJournal } from "../pubmed/record";
import type { JournalDefinition } from "./taxonomy";

export type JournalFinder = (journal: RecordJournal) => JournalDefinition | undefined;

/** Finds a record's journal by NLM id, then by either ISSN, then by abbreviation. */
export function createJournalFinder(journals: JournalDefinition[]): JournalFinder {
  const byId = indexBy(journals, (journal) => [journal.id]);
  const byIssn = indexBy(journals, (journal) => journal.issns);
  const byAbbreviation = indexBy(journals, (journal) => [journal.abbreviation]);

  return ({ nlmId, issns, abbreviation }) =>
    byId.get(keyOf(nlmId ?? "")) ??
    issns.map((issn) => byIssn.get(keyOf(issn))).find(Boolean) ??
    byAbbreviation.get(keyOf(abbreviation));
}

function indexBy(
  journals: JournalDefinition[],
  namesOf: (journal: JournalDefinition) => string[],
): Map<string, JournalDefinition> {
  return new Map(
    journals.flatMap((journal) =>
      namesOf(journal)
        .map(keyOf)
        .filter(Boolean)
        .map((key) => [key, journal]),
    ),
  );
}

function keyOf(name: string): string {
  return name.toLowerCase().replace(/\W/g, "");
}

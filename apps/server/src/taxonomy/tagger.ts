import type { PubmedRecord } from "../pubmed/record";
import { createJournalFinder } from "./journalFinder";
import { mainSubjects } from "./mainSubjects";
import { createSignalReader, type Signals, type Subject, TITLE_WEIGHT } from "./signals";
import { GENERAL_SUBSPECIALTY_ID, type JournalDefinition, type Taxonomy } from "./taxonomy";

export type Tagger = (record: PubmedRecord) => { orthopedic: boolean; subspecialtyIds: string[] };

/** In a general or unlisted journal, one orthopedic term in the title or four in the abstract. */
const WEIGHT_NEEDED = { general: TITLE_WEIGHT, adjacent: 2 };
/** What a journal's own subspecialty adds to each of its papers. */
const JOURNAL_WEIGHT = { core: 1, adjacent: 0.5, general: 0.5 };

export function createTagger({ subspecialties, journals }: Taxonomy): Tagger {
  const readSignals = createSignalReader(subspecialties.toSorted((a, b) => a.order - b.order));
  const findJournal = createJournalFinder(journals);
  const hasFallback = subspecialties.some(({ id }) => id === GENERAL_SUBSPECIALTY_ID);

  return (record) => {
    const signals = readSignals(record);
    const journal = findJournal(record.journal);
    if (!isOrthopedic(signals, journal?.scope ?? "general")) {
      return { orthopedic: false, subspecialtyIds: [] };
    }
    const subjects = mainSubjects(candidates(signals.subjects, journal));
    const subspecialtyIds = subjects.map(({ subspecialty }) => subspecialty.id);
    if (subspecialtyIds.length === 0 && hasFallback) subspecialtyIds.push(GENERAL_SUBSPECIALTY_ID);
    return { orthopedic: true, subspecialtyIds };
  };
}

/** A core journal's paper stays unless it plainly belongs to another field. */
function isOrthopedic(
  { orthopedic, otherField, subjects }: Signals,
  scope: JournalDefinition["scope"],
): boolean {
  // "Knee" in a title proves nothing alone, but it backs up a little other evidence.
  const namesRegion = subjects.some(
    ({ inTitle, subspecialty }) => inTitle && subspecialty.isRegion,
  );
  if (scope === "core") return namesRegion || otherField < 2 * (orthopedic + TITLE_WEIGHT);
  const weight = orthopedic + Number(namesRegion);
  return weight > otherField && weight >= WEIGHT_NEEDED[scope];
}

function candidates(subjects: Subject[], journal: JournalDefinition | undefined): Subject[] {
  return subjects
    .map((subject) =>
      journal?.subspecialtyIds.includes(subject.subspecialty.id)
        ? { ...subject, weight: subject.weight + JOURNAL_WEIGHT[journal.scope] }
        : subject,
    )
    .filter(
      ({ subspecialty, weight }) => weight > 0 && subspecialty.id !== GENERAL_SUBSPECIALTY_ID,
    );
}

import type { PubmedRecord } from "../pubmed/record";
import { createJournalFinder } from "./journalFinder";
import { createSignalReader, type Signals, type Subject } from "./signals";
import { GENERAL_SUBSPECIALTY_ID, type JournalDefinition, type Taxonomy } from "./taxonomy";

export type Tagger = (record: PubmedRecord) => { orthopedic: boolean; subspecialtyIds: string[] };

const ORTHOPEDIC_WEIGHT_NEEDED = { adjacent: 2, general: 3 };
const JOURNAL_WEIGHT = { core: 2, adjacent: 1, general: 1 };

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
    for (const subject of signals.subjects) {
      if (journal?.subspecialtyIds.includes(subject.subspecialty.id))
        subject.weight += JOURNAL_WEIGHT[journal.scope];
    }
    const subspecialtyIds = mainSubjects(signals.subjects).map(
      ({ subspecialty }) => subspecialty.id,
    );
    if (subspecialtyIds.length === 0 && hasFallback) subspecialtyIds.push(GENERAL_SUBSPECIALTY_ID);
    return { orthopedic: true, subspecialtyIds };
  };
}

function isOrthopedic(
  { orthopedic, otherField }: Signals,
  scope: JournalDefinition["scope"],
): boolean {
  if (scope === "core") return true;
  return orthopedic >= ORTHOPEDIC_WEIGHT_NEEDED[scope] && orthopedic > otherField;
}

function mainSubjects(subjects: Subject[]): Subject[] {
  const named = subjects.filter(
    ({ subspecialty, weight }) => weight > 0 && subspecialty.id !== GENERAL_SUBSPECIALTY_ID,
  );
  return named.filter(({ inTitle, weight }) => inTitle || weight >= 3);
}

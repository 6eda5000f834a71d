import type { MeshHeading, PubmedRecord } from "../pubmed/record";
import { createMentionFinder } from "./mentions";
import { passagesOf } from "./passages";
import { GENERAL_SUBSPECIALTY_ID, type SubspecialtyDefinition } from "./taxonomy";

/** Weighted counts of what a record mentions. One mention in its aim counts 1. */
export interface Signals {
  orthopedic: number;
  otherField: number;
  subjects: Subject[];
}

export interface Subject {
  subspecialty: SubspecialtyDefinition;
  inTitle: boolean;
  weight: number;
}

export const TITLE_WEIGHT = 3;
/** A mention anywhere in the abstract shows the field equally well, unlike the main subject. */
const ABSTRACT_WEIGHT = 0.75;
const MAJOR_HEADING_WEIGHT = 1.5;
const MINOR_HEADING_WEIGHT = 0.75;

export function createSignalReader(
  subspecialties: SubspecialtyDefinition[],
): (record: PubmedRecord) => Signals {
  const findMentions = createMentionFinder(subspecialties);
  const generalRow = subspecialties.findIndex(({ id }) => id === GENERAL_SUBSPECIALTY_ID);
  const rowsByHeading = indexHeadings(subspecialties);

  function weighText(
    signals: Signals,
    text: string,
    fieldWeight: number,
    subjectWeight: number,
  ): void {
    // A word speaks for a field once, though several rows list it, as they do "cruciate".
    let countedUpTo = 0;
    for (const { entry, start, end } of findMentions(text)) {
      if (entry.list === "excludedTerms") {
        if (entry.row !== generalRow) continue;
        signals.otherField += fieldWeight;
        countedUpTo = Math.max(countedUpTo, end);
        continue;
      }
      addWeight(signals, entry.row, subjectWeight);
      if (entry.list === "terms" && start >= countedUpTo) {
        signals.orthopedic += fieldWeight;
        countedUpTo = end;
      }
    }
  }

  function weighHeading(signals: Signals, { name, major }: MeshHeading): void {
    const weight = major ? MAJOR_HEADING_WEIGHT : MINOR_HEADING_WEIGHT;
    for (const row of rowsByHeading.get(name.toLowerCase()) ?? []) addWeight(signals, row, weight);
    // "Child" is a heading of pediatrics, so only a heading's own words can mark orthopedics.
    if (major) weighText(signals, name, weight, 0);
  }

  return (record) => {
    const subjects = subspecialties.map((subspecialty) => ({
      subspecialty,
      inTitle: false,
      weight: 0,
    }));
    const signals = { orthopedic: 0, otherField: 0, subjects };
    weighText(signals, record.title, TITLE_WEIGHT, TITLE_WEIGHT);
    for (const subject of subjects) subject.inTitle = subject.weight > 0;
    for (const { text, weight } of passagesOf(record))
      weighText(signals, text, ABSTRACT_WEIGHT, weight);
    for (const heading of record.meshHeadings) weighHeading(signals, heading);
    return signals;
  };
}

function addWeight({ subjects }: Signals, row: number, weight: number): void {
  const subject = subjects[row];
  if (subject) subject.weight += weight;
}

function indexHeadings(subspecialties: SubspecialtyDefinition[]): Map<string, Set<number>> {
  const rowsByHeading = new Map<string, Set<number>>();
  subspecialties.forEach(({ meshHeadings }, row) => {
    for (const heading of meshHeadings) {
      const key = heading.trim().toLowerCase();
      rowsByHeading.set(key, (rowsByHeading.get(key) ?? new Set<number>()).add(row));
    }
  });
  return rowsByHeading;
}

import type { PubmedRecord, RecordSection } from "../pubmed/record";
import { createMentionFinder, type Mention } from "./mentions";
import { GENERAL_SUBSPECIALTY_ID, type SubspecialtyDefinition } from "./taxonomy";

/** How much a record says on each subject. One mention in the aim or methods counts 1. */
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

const TITLE_WEIGHT = 3;
const KEYWORD_WEIGHT = 0.5;
const MAJOR_HEADING_WEIGHT = 1;
const MINOR_HEADING_WEIGHT = 0.5;
/** Results list complications and scores, which are seldom the paper's subject. */
const RESULTS_WEIGHT = 0.5;

export function createSignalReader(
  subspecialties: SubspecialtyDefinition[],
): (record: PubmedRecord) => Signals {
  const findMentions = createMentionFinder(subspecialties);
  const generalRow = subspecialties.findIndex(({ id }) => id === GENERAL_SUBSPECIALTY_ID);
  const rowsByHeading = indexHeadings(subspecialties);

  function weighField(signals: Signals, mentions: Mention[], weight: number): void {
    // Words that several subspecialties share, such as "ACL", speak for orthopedics once.
    let countedUpTo = 0;
    for (const { row, list, start, end } of mentions) {
      if (list === "excludedTerms" && row === generalRow) signals.otherField += weight;
      if (list !== "terms" || start < countedUpTo) continue;
      signals.orthopedic += weight;
      countedUpTo = end;
    }
  }

  function weighText(signals: Signals, text: string, weight: number): void {
    const mentions = findMentions(text);
    weighField(signals, mentions, weight);
    for (const { row, list } of mentions) {
      if (list !== "excludedTerms") addWeight(signals, row, weight);
    }
  }

  return (record) => {
    const subjects = subspecialties.map((subspecialty) => ({
      subspecialty,
      inTitle: false,
      weight: 0,
    }));
    const signals = { orthopedic: 0, otherField: 0, subjects };
    weighText(signals, record.title, TITLE_WEIGHT);
    for (const subject of subjects) subject.inTitle = subject.weight > 0;
    for (const section of record.sections) weighText(signals, section.text, weightOf(section));
    weighText(signals, record.keywords.join(";"), KEYWORD_WEIGHT);
    for (const { name, major } of record.meshHeadings) {
      const weight = major ? MAJOR_HEADING_WEIGHT : MINOR_HEADING_WEIGHT;
      for (const row of rowsByHeading.get(name.toLowerCase()) ?? [])
        addWeight(signals, row, weight);
    }
    // "Child" is a heading of pediatrics, so only a heading's own words can mark orthopedics.
    const headings = record.meshHeadings.map(({ name }) => name).join(";");
    weighField(signals, findMentions(headings), MINOR_HEADING_WEIGHT);
    return signals;
  };
}

function addWeight({ subjects }: Signals, row: number, weight: number): void {
  const subject = subjects[row];
  if (subject) subject.weight += weight;
}

function weightOf({ category, label }: RecordSection): number {
  return /^(results?|findings)/i.test(label ?? category ?? "") ? RESULTS_WEIGHT : 1;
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

import type { StudyType } from "@lamella/contract";

import type { PubmedRecord } from "../pubmed/record";

export function readSampleSize(record: PubmedRecord, studyType: StudyType | null): number | null {
  if (studyType === null || /review|meta/.test(studyType)) return null;
  const abstract = record.sections.map((section) => section.text).join(" ");
  const total = /total of (\d[\d,]*) (?:patients|participants)/.exec(abstract)?.[1];
  return total ? Number(total.replaceAll(",", "")) : null;
}

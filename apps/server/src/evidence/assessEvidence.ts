import { DESIGN_OF_STUDY_TYPE } from "@lamella/contract";
import type { Design, EvidenceLevel, EvidenceSource, StudyType } from "@lamella/contract";

import type { PubmedRecord } from "../pubmed/record";

export interface Evidence {
  design: Design | null;
  studyType: StudyType | null;
  designSource: EvidenceSource | null;
  designBasis: string[];
  evidenceLevel: EvidenceLevel | null;
  levelSource: EvidenceSource | null;
  levelBasis: string[];
}

const KINDS: [RegExp, StudyType, EvidenceLevel | null][] = [
  [/meta-analysis/i, "meta-analysis", null],
  [/systematic review/i, "systematic-review", null],
  [/cadaver\w*/i, "cadaver-study", null],
  [/randomi[sz]ed (?:controlled|clinical) trial/i, "rct", 2],
  [/case report/i, "case-report", 5],
  [/case series/i, "case-series", 4],
  [/retrospective cohort/i, "retrospective-cohort", 3],
];

export function assessEvidence(record: PubmedRecord): Evidence {
  const text = [record.title, ...record.sections.map((section) => section.text)].join(" ");
  const [pattern, studyType = null, level = null] = KINDS.find(([cue]) => cue.test(text)) ?? [];
  const basis = pattern?.exec(text)?.slice(0, 1) ?? [];
  return {
    design: studyType && DESIGN_OF_STUDY_TYPE[studyType],
    studyType,
    designSource: studyType && "estimated",
    designBasis: basis,
    evidenceLevel: level,
    levelSource: level && "estimated",
    levelBasis: level ? basis : [],
  };
}

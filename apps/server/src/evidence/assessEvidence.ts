import { DESIGN_OF_STUDY_TYPE } from "@lamella/contract";
import type { Design, EvidenceLevel, EvidenceSource, StudyType } from "@lamella/contract";

import type { PubmedRecord } from "../pubmed/record";
import { estimateDesign } from "./estimateDesign";
import { estimateLevel } from "./estimateLevel";
import { readIndexing } from "./indexing";
import { DECLARED, type Passage, readPassages } from "./passages";
import { readStatedLevel, type StatedLevel } from "./statedLevel";
import { type Mention, Wording } from "./wording";

interface DesignEvidence {
  design: Design | null;
  studyType: StudyType | null;
  designSource: EvidenceSource | null;
  /** The paper's own words, or PubMed's tags, that decided the design. */
  designBasis: string[];
}

interface LevelEvidence {
  evidenceLevel: EvidenceLevel | null;
  levelSource: EvidenceSource | null;
  /** The same for the level: for a stated level, the authors' line. */
  levelBasis: string[];
}

export interface Evidence extends DesignEvidence, LevelEvidence {}

function quote(basis: Mention[]): string[] {
  const quotes = basis.map(({ words }) => words);
  return quotes.filter(
    (words, index) => quotes.findIndex((other) => other.includes(words)) === index,
  );
}

/** The authors' design and level lines go first, so that their words are the ones quoted. */
function declarationsFirst(passages: Passage[], stated: StatedLevel | undefined): Passage[] {
  return [
    ...passages.filter(({ place }) => DECLARED.includes(place)),
    ...(stated ? [{ place: "level" as const, text: stated.line }] : []),
    ...passages.filter(({ place }) => !DECLARED.includes(place)),
  ];
}

function designOf(
  studyType: StudyType,
  designSource: EvidenceSource,
  designBasis: string[],
): DesignEvidence {
  return { design: DESIGN_OF_STUDY_TYPE[studyType], studyType, designSource, designBasis };
}

function assessDesign(record: PubmedRecord, wording: Wording): DesignEvidence {
  const estimate = estimateDesign(wording);
  const indexed = readIndexing(record, estimate?.value);
  if (indexed) return designOf(indexed.studyType, "indexing", [indexed.tag]);
  if (!estimate) return { design: null, studyType: null, designSource: null, designBasis: [] };
  const declared = estimate.basis.slice(0, 1).filter(({ place }) => DECLARED.includes(place));
  return declared.length > 0
    ? designOf(estimate.value, "stated", quote(declared))
    : designOf(estimate.value, "estimated", quote(estimate.basis));
}

function deriveLevel(
  { studyType, designSource, designBasis }: DesignEvidence,
  wording: Wording,
): LevelEvidence {
  const level = studyType && estimateLevel(studyType, wording);
  if (!level) return { evidenceLevel: null, levelSource: null, levelBasis: [] };
  const byDesignAlone = level.basis.length === 0;
  return {
    evidenceLevel: level.value,
    levelSource: byDesignAlone && designSource === "indexing" ? "indexing" : "estimated",
    levelBasis: byDesignAlone ? designBasis : quote(level.basis),
  };
}

/** A paper's design and level of evidence, each with its source. Null means unknown. */
export function assessEvidence(record: PubmedRecord): Evidence {
  const passages = readPassages(record);
  const stated = readStatedLevel(passages);
  const wording = new Wording(declarationsFirst(passages, stated));
  const design = assessDesign(record, wording);
  const level: LevelEvidence = stated
    ? { evidenceLevel: stated.level, levelSource: "stated", levelBasis: [stated.line] }
    : deriveLevel(design, wording);
  return { ...design, ...level };
}

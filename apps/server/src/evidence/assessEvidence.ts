import { DESIGN_OF_STUDY_TYPE } from "@lamella/contract";
import type { Design, EvidenceLevel, EvidenceSource, StudyType } from "@lamella/contract";

import type { PubmedRecord } from "../pubmed/record";
import { estimateDesign } from "./estimateDesign";
import { estimateLevel } from "./estimateLevel";
import { readIndexing } from "./indexing";
import { DECLARED, readPassages } from "./passages";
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

const DESIGN_NAME =
  /study|trial|series|review|analysis|report|cohort|survey|case.control|sectional/i;

function quote(basis: Mention[]): string[] {
  const quotes = basis.map(({ words }) => words);
  return quotes.filter(
    (words, index) => quotes.findIndex((other) => other.includes(words)) === index,
  );
}

/** An abstract with no labels can still declare its design: "Case series; Level of evidence, 4." */
function withDeclaration(wording: Wording, { line }: StatedLevel): Wording {
  if (DECLARED.some((place) => wording.hasPlace(place))) return wording;
  return new Wording([{ place: "level", label: null, text: line }, ...wording.passages]);
}

function isDeclaration({ place, words }: Mention): boolean {
  return DECLARED.includes(place) && DESIGN_NAME.test(words);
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
  const declared = estimate.basis.slice(0, 1).filter(isDeclaration);
  return declared.length > 0
    ? designOf(estimate.value, "stated", quote(declared))
    : designOf(estimate.value, "estimated", quote(estimate.basis));
}

function deriveLevel(
  { studyType, designSource, designBasis }: DesignEvidence,
  wording: Wording,
): LevelEvidence {
  const indexed = designSource === "indexing";
  const level = studyType && estimateLevel(studyType, wording, { indexed });
  if (!level) return { evidenceLevel: null, levelSource: null, levelBasis: [] };
  const byDesignAlone = level.basis.length === 0;
  return {
    evidenceLevel: level.value,
    levelSource: byDesignAlone && indexed ? "indexing" : "estimated",
    levelBasis: byDesignAlone ? designBasis : quote(level.basis),
  };
}

/** A paper's design and level of evidence, each with its source. Null means unknown. */
export function assessEvidence(record: PubmedRecord): Evidence {
  const wording = new Wording(readPassages(record));
  const stated = readStatedLevel(wording);
  const design = assessDesign(record, stated ? withDeclaration(wording, stated) : wording);
  const level: LevelEvidence = stated
    ? { evidenceLevel: stated.level, levelSource: "stated", levelBasis: [stated.line] }
    : deriveLevel(design, wording);
  return Object.assign(design, level);
}

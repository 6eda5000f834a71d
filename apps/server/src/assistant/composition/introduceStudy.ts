import type { Paper, PaperDetail, StudyType } from "@lamella/contract";

import { describeSize } from "./describeSize";

const LABORATORY_DESIGNS = {
  "cadaver-study": "a laboratory study of cadavers",
  "animal-study": "a laboratory study of animals",
  "laboratory-study": "a laboratory study",
  "simulation-study": "a computer simulation",
};

const DESIGN_NAMES: Record<StudyType, string> = {
  ...LABORATORY_DESIGNS,
  "rct": "a randomized trial",
  "cohort": "a cohort study",
  "prospective-cohort": "a prospective cohort",
  "retrospective-cohort": "a retrospective cohort",
  "database-study": "a database study",
  "nonrandomized-trial": "a nonrandomized trial",
  "case-control": "a case-control study",
  "case-series": "a case series",
  "case-report": "a case report",
  "review": "a narrative review",
  "systematic-review": "a systematic review",
  "scoping-review": "a scoping review",
  "meta-analysis": "a meta-analysis",
  "network-meta-analysis": "a network meta-analysis",
  "cross-sectional": "a cross-sectional study",
  "survey": "a survey",
  "qualitative-study": "a qualitative study",
  "diagnostic-study": "a diagnostic study",
  "validation-study": "a validation study",
  "economic-analysis": "an economic analysis",
  "bibliometric-study": "a bibliometric study",
  "protocol": "a protocol for a planned study",
  "technique": "a technique article",
  "guideline": "a guideline",
  "consensus": "a consensus statement",
  "opinion": "an opinion piece",
};

export function isLaboratoryStudy({ studyType }: Paper): boolean {
  return studyType !== null && studyType in LABORATORY_DESIGNS;
}

function describeCaveat({ expressionOfConcern, preprint }: Paper): string {
  if (expressionOfConcern) return " (under an expression of concern)";
  return preprint ? " (a preprint, not yet peer reviewed)" : "";
}

/** Returns e.g. "a randomized trial of 180 patients". */
export function describeStudy(paper: PaperDetail): string {
  const design = paper.studyType ? DESIGN_NAMES[paper.studyType] : "a study";
  const size = describeSize(paper);
  return `${design}${size ? ` of ${size}` : ""}${describeCaveat(paper)}`;
}

/** The opening of a sentence about the paper's finding, without trailing punctuation. */
export function introduceStudy(paper: PaperDetail): string {
  return `In ${describeStudy(paper)}`;
}

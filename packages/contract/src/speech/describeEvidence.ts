import type { Paper } from "../api/papers";
import type { EvidenceLevel, StudyType } from "../evidence";

const LEVEL_WORDS: Record<EvidenceLevel, string> = {
  1: "one",
  2: "two",
  3: "three",
  4: "four",
  5: "five",
};

const STUDY_TYPE_NAMES: Record<StudyType, string> = {
  "rct": "randomized trial",
  "cohort": "cohort study",
  "prospective-cohort": "prospective cohort study",
  "retrospective-cohort": "retrospective cohort study",
  "database-study": "database study",
  "nonrandomized-trial": "nonrandomized trial",
  "case-control": "case-control study",
  "case-series": "case series",
  "case-report": "case report",
  "review": "review",
  "systematic-review": "systematic review",
  "scoping-review": "scoping review",
  "meta-analysis": "meta-analysis",
  "network-meta-analysis": "network meta-analysis",
  "cadaver-study": "cadaver study",
  "animal-study": "animal study",
  "laboratory-study": "laboratory study",
  "simulation-study": "simulation study",
  "cross-sectional": "cross-sectional study",
  "survey": "survey",
  "qualitative-study": "qualitative study",
  "diagnostic-study": "diagnostic study",
  "validation-study": "validation study",
  "economic-analysis": "economic analysis",
  "bibliometric-study": "bibliometric study",
  "protocol": "study protocol",
  "technique": "surgical technique",
  "guideline": "guideline",
  "consensus": "consensus statement",
  "opinion": "opinion piece",
};

/** For example "Level one randomized trial". Empty for an unclassified paper. */
export function describeEvidence({ studyType, evidenceLevel, levelSource }: Paper): string {
  const studyName = studyType ? STUDY_TYPE_NAMES[studyType] : "";
  if (!evidenceLevel) return studyName.charAt(0).toUpperCase() + studyName.slice(1);
  const prefix = levelSource === "stated" ? "Level" : "Estimated level";
  return `${prefix} ${LEVEL_WORDS[evidenceLevel]} ${studyName || "study"}`;
}

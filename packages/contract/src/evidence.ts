/** The designs that papers are stored and filtered by. */
export const DESIGNS = [
  "RCT",
  "cohort",
  "case-control",
  "case-series",
  "review",
  "meta-analysis",
  "other",
] as const;
export type Design = (typeof DESIGNS)[number];

/** What a chip can say, with the design that each belongs to. */
export const DESIGN_OF_STUDY_TYPE = {
  "rct": "RCT",
  "cohort": "cohort",
  "prospective-cohort": "cohort",
  "retrospective-cohort": "cohort",
  "database-study": "cohort",
  "nonrandomized-trial": "cohort",
  "case-control": "case-control",
  "case-series": "case-series",
  "case-report": "case-series",
  "review": "review",
  "systematic-review": "review",
  "scoping-review": "review",
  "meta-analysis": "meta-analysis",
  "network-meta-analysis": "meta-analysis",
  "cadaver-study": "other",
  "animal-study": "other",
  "laboratory-study": "other",
  "simulation-study": "other",
  "cross-sectional": "other",
  "survey": "other",
  "qualitative-study": "other",
  "diagnostic-study": "other",
  "validation-study": "other",
  "economic-analysis": "other",
  "bibliometric-study": "other",
  "protocol": "other",
  "technique": "other",
  "guideline": "other",
  "consensus": "other",
  "opinion": "other",
} as const satisfies Record<string, Design>;
export type StudyType = keyof typeof DESIGN_OF_STUDY_TYPE;
export const STUDY_TYPES = Object.keys(DESIGN_OF_STUDY_TYPE) as [StudyType, ...StudyType[]];

export const EVIDENCE_LEVELS = [1, 2, 3, 4, 5] as const;
export type EvidenceLevel = (typeof EVIDENCE_LEVELS)[number];

/** Printed by the authors, taken from PubMed's indexing, or estimated from the abstract. */
export const EVIDENCE_SOURCES = ["stated", "indexing", "estimated"] as const;
export type EvidenceSource = (typeof EVIDENCE_SOURCES)[number];

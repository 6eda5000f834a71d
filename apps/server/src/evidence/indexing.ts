import { DESIGN_OF_STUDY_TYPE, type StudyType } from "@lamella/contract";

import type { PubmedRecord } from "../pubmed/record";

export interface IndexedDesign {
  studyType: StudyType;
  tag: string;
}

/** `yieldsTo` lists readings of the abstract that NLM files under the same tag. */
type TagRule = [tag: string, studyType: StudyType, yieldsTo?: StudyType[]];

const LABORATORY: StudyType[] = [
  "cadaver-study",
  "animal-study",
  "laboratory-study",
  "simulation-study",
];
const BUILT_ON_A_REVIEW: StudyType[] = [
  "protocol",
  "guideline",
  "consensus",
  "bibliometric-study",
  "case-report",
];

/** The first match wins. */
const SETTLING_TYPES: TagRule[] = [
  ["Clinical Trial Protocol", "protocol"],
  ["Randomized Controlled Trial, Veterinary", "animal-study"],
  ["Practice Guideline", "guideline"],
  ["Guideline", "guideline"],
  ["Consensus Statement", "consensus"],
  ["Consensus Development Conference", "consensus"],
  ["Network Meta-Analysis", "network-meta-analysis", ["protocol"]],
  ["Meta-Analysis", "meta-analysis", ["protocol", "network-meta-analysis"]],
  ["Scoping Review", "scoping-review", BUILT_ON_A_REVIEW],
  [
    "Systematic Review",
    "systematic-review",
    [...BUILT_ON_A_REVIEW, "scoping-review", "meta-analysis", "network-meta-analysis"],
  ],
  ["Editorial", "opinion"],
  [
    "Randomized Controlled Trial",
    "rct",
    [
      ...LABORATORY,
      "protocol",
      "opinion",
      "meta-analysis",
      "systematic-review",
      "retrospective-cohort",
      "prospective-cohort",
      "nonrandomized-trial",
      "case-control",
      "cross-sectional",
    ],
  ],
  ["Case Reports", "case-report", ["case-series"]],
  ["Comment", "opinion"],
];

/** NLM gives these to several designs ("Cohort Studies" to series), so they only confirm or fill in. */
const LOOSE_TAGS: TagRule[] = [
  ["Review", "review"],
  ["Controlled Clinical Trial", "nonrandomized-trial"],
  ["Cadaver", "cadaver-study"],
  ["Finite Element Analysis", "simulation-study"],
  ["Case-Control Studies", "case-control"],
  ["Cross-Sectional Studies", "cross-sectional"],
  ["Cohort Studies", "cohort"],
  ["Validation Study", "validation-study"],
  ["Qualitative Research", "qualitative-study"],
  ["Bibliometrics", "bibliometric-study"],
  ["In Vitro Techniques", "laboratory-study"],
  ["Cells, Cultured", "laboratory-study"],
];

const TELLING_TAGS = new Set([
  "Animals",
  "Humans",
  ...[...SETTLING_TYPES, ...LOOSE_TAGS].map(([tag]) => tag),
]);

/** The design that PubMed's publication types and MeSH settle, given what the abstract suggests. */
export function readIndexing(
  record: PubmedRecord,
  estimate: StudyType | undefined,
): IndexedDesign | undefined {
  const tags = [...record.publicationTypes, ...record.meshHeadings]
    .map(({ name }) => name)
    .filter((name) => TELLING_TAGS.has(name));
  if (tags.length === 0) return;
  const rule =
    SETTLING_TYPES.find(([tag]) => tags.includes(tag)) ??
    LOOSE_TAGS.find(
      ([tag, studyType]) => (estimate ?? studyType) === studyType && tags.includes(tag),
    );
  const indexed =
    rule && !(estimate && rule[2]?.includes(estimate))
      ? { tag: rule[0], studyType: rule[1] }
      : undefined;

  const onlyAnimals = tags.includes("Animals") && !tags.includes("Humans");
  return onlyAnimals && couldBeAnimalWork(indexed?.studyType ?? estimate)
    ? { tag: "Animals", studyType: "animal-study" }
    : indexed;
}

function couldBeAnimalWork(studyType: StudyType | undefined): boolean {
  if (!studyType || studyType === "animal-study") return true;
  return !["review", "meta-analysis", "other"].includes(DESIGN_OF_STUDY_TYPE[studyType]);
}

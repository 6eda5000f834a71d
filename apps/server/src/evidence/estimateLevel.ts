import type { EvidenceLevel, StudyType } from "@lamella/contract";

import { findPeople } from "./designs/people";
import { because, type LevelFinding } from "./finding";
import { estimateDiagnosticLevel, estimatePrognosticLevel } from "./ladders/observationalLevel";
import { estimateReviewLevel } from "./ladders/reviewLevel";
import { estimateTrialLevel } from "./ladders/trialLevel";
import type { Wording } from "./wording";

/** Laboratory work, protocols, surveys and the like stand on no clinical ladder. */
const USUAL_LEVELS: Partial<Record<StudyType, EvidenceLevel>> = {
  "rct": 1,
  "nonrandomized-trial": 2,
  "prospective-cohort": 2,
  "cohort": 3,
  "retrospective-cohort": 3,
  "database-study": 3,
  "case-control": 3,
  "cross-sectional": 3,
  "diagnostic-study": 3,
  "case-series": 4,
  "case-report": 5,
  "review": 5,
  "technique": 5,
  "consensus": 5,
  "opinion": 5,
};

function climbLadder(studyType: StudyType, wording: Wording): LevelFinding {
  switch (studyType) {
    case "rct":
      return estimateTrialLevel(wording);
    case "systematic-review":
    case "scoping-review":
      return estimateReviewLevel(wording, { pooled: false });
    case "meta-analysis":
    case "network-meta-analysis":
      return estimateReviewLevel(wording, { pooled: true });
    case "diagnostic-study":
      return estimateDiagnosticLevel(wording);
    case "validation-study":
      return because(3, findPeople(wording));
    case "prospective-cohort":
      return estimatePrognosticLevel(wording);
  }
}

/** The level that an orthopedic journal would give. An empty basis means the design alone decided. */
export function estimateLevel(
  studyType: StudyType,
  wording: Wording,
  { indexed }: { indexed: boolean },
): LevelFinding {
  // A passing "randomly divided" earns Level I too seldom, yet gives no reason for Level II.
  const usual = studyType === "rct" && !indexed ? undefined : USUAL_LEVELS[studyType];
  return climbLadder(studyType, wording) ?? (usual && { value: usual, basis: [] });
}

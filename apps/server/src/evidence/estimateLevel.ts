import type { EvidenceLevel, StudyType } from "@lamella/contract";

import { findProspectiveDesign } from "./designs/observational";
import { because, type LevelFinding } from "./finding";
import { estimateReviewLevel } from "./ladders/reviewLevel";
import { findTrialRigor, findTrialWeakness } from "./ladders/trialLevel";
import type { Wording } from "./wording";

/** Laboratory work, protocols, surveys and the like stand on no clinical ladder. */
const USUAL_LEVELS: Partial<Record<StudyType, EvidenceLevel>> = {
  "rct": 2,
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
      return findTrialWeakness(wording) ?? findTrialRigor(wording);
    case "systematic-review":
    case "scoping-review":
    case "meta-analysis":
    case "network-meta-analysis":
      return estimateReviewLevel(wording);
    case "diagnostic-study":
      return because(2, findProspectiveDesign(wording));
  }
}

/** The level that an orthopedic journal would give. An empty basis means the design alone decided. */
export function estimateLevel(studyType: StudyType, wording: Wording): LevelFinding {
  const usual = USUAL_LEVELS[studyType];
  return climbLadder(studyType, wording) ?? (usual && { value: usual, basis: [] });
}

import { cue } from "./cue";
import { readLaboratoryStudy } from "./designs/laboratory";
import {
  readEconomicAnalysis,
  readEconomicModel,
  readMeasurementStudy,
} from "./designs/measurements";
import { readObservationalStudy } from "./designs/observational";
import { findHeadCount, findPeople } from "./designs/people";
import { readCaseReport, readTechnique, readTitledCaseReport } from "./designs/reports";
import { readAvowedReview, readNarrativeReview, readSystematicReview } from "./designs/reviews";
import { readStatement } from "./designs/statements";
import { readRandomizedTrial } from "./designs/trials";
import type { DesignFinding } from "./finding";
import { STUDY } from "./passages";
import type { Mention, Wording } from "./wording";

const MENDELIAN = cue`mendelian randomi[sz]ation`;
const GROUP_FIGURES = cue`mean; median; average; retrospective\w*; prospective\w*; consecutive; series; cohort; patients (?:were|underwent)`;

/** A narrative review speaks of other studies' patients, but counts none and has no results. */
function readEssay(wording: Wording): DesignFinding {
  const review = wording.hasPlace("results") ? undefined : readAvowedReview(wording);
  return review && !findHeadCount(wording) ? (readCaseReport(wording) ?? review) : undefined;
}

function readStudyOfPeople(wording: Wording, people: Mention | undefined): DesignFinding {
  return (
    readEssay(wording) ??
    readLaboratoryStudy(wording) ??
    readRandomizedTrial(wording) ??
    readEconomicAnalysis(wording) ??
    (wording.find(GROUP_FIGURES, STUDY) ? undefined : readCaseReport(wording)) ??
    readMeasurementStudy(wording) ??
    readObservationalStudy(wording, people)
  );
}

function readPaperWithoutSample(wording: Wording): DesignFinding {
  return (
    readCaseReport(wording) ??
    readAvowedReview(wording) ??
    readLaboratoryStudy(wording) ??
    readRandomizedTrial(wording) ??
    readEconomicAnalysis(wording) ??
    readTechnique(wording) ??
    readNarrativeReview(wording) ??
    readMeasurementStudy(wording) ??
    (wording.hasPlace("results") ? readObservationalStudy(wording, undefined) : undefined)
  );
}

/** Designs that quote other designs come first: a review of trials is not a trial. */
export function estimateDesign(wording: Wording): DesignFinding {
  const secondary =
    readStatement(wording) ?? readEconomicModel(wording) ?? readTitledCaseReport(wording);
  if (secondary) return secondary;
  // No chip fits these genetic analyses, which speak of randomization, cohorts and pooling alike.
  if (wording.findOwn(MENDELIAN)) return;
  const review = readSystematicReview(wording);
  if (review) return review;
  const people = findPeople(wording);
  return people ? readStudyOfPeople(wording, people) : readPaperWithoutSample(wording);
}

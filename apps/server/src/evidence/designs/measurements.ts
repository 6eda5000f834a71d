import { cue } from "../cue";
import { because, type DesignFinding } from "../finding";
import { HEADLINE, STUDY } from "../passages";
import type { Wording } from "../wording";

const ECONOMIC_TITLE = cue`cost (?:effective(?:ness)?|utility|benefit|minimi[sz]ation); economic (?:and decision )?(?:evaluation|analysis); break even; decision analysis`;
const ECONOMIC_MODEL = cue`markov (?!chain)(?:\w+ ){0,2}model\w*; decision analytic\w*; break even analysis; budget impact; microsimulation; activity based costing`;
const QUALITATIVE = cue`qualitative (?:\w+ )?(?:study|interviews?|research|design); semi ?structured (?:\w+ )?interviews; focus groups; thematic analysis; grounded theory`;
const SURVEY_TITLE = cue`(?<!examination )survey; questionnaire (?:based )?study`;
const SURVEY = cue`
  survey (?:\w+ )?was (?:\w+ )?(?:sent|distributed|e?mailed|conducted|developed|designed|disseminated|circulated)
  questionnaire was (?:sent|distributed|e?mailed) to … (?:surgeons|members|residents|physicians|\w*therapists)
  online survey; web based survey; anonymous (?:\w+ )?(?:survey|questionnaire); cross sectional survey; survey study; respondents; surgeons (?:were surveyed|responded)`;
const SURVEY_OF_CLINICIANS = cue`
  survey(?:ed)? (?:\w+ ){0,8}?(?:surgeons|residents|fellows|members|program directors|\w*therapists)
  surgeons (?:were surveyed|responded|chose); members (?:were surveyed|responded); vignettes?`;
const PUBLIC_SOURCES = cue`open payments; tiktok; youtube; instagram; google trends; program websites; residency (?:programs|applicants); fellowship (?:programs|directors)`;
/** A model that predicts outcomes is a prognostic study, though its title says "validation". */
const PREDICTION_TITLE = cue`nomograms?; predict(?:s|ing|ion|ive model)?; risk (?:calculator|score|model); prognostic`;
const ACCURACY = cue`
  diagnostic (?:accuracy|performance|value|utility|study|test); reference standard; (?<=as (?:the|a) )gold standard
  sensitivity(?:,| and) specificity; sensitivity … specificity`;
const VALIDATION_TITLE = cue`
  validation; validity; reliability; reproducibility; psychometric; cross cultural adaptation; agreement; measurement properties; repeatability`;
const IMAGE_MODEL = cue`deep learning; convolutional neural; large language models?; chatgpt; gpt \d\w?; chatbots?; natural language processing`;
const CROSS_SECTIONAL = cue`cross sectional(?! areas?| imag| geometr| view| shape| diameter)(?: study)?; global burden of disease; nhanes; normative (?:study|values|data)`;
const MORPHOLOGY_TITLE = cue`morphometr\w+; anatomic(?:al)? (?:study|analysis|variations?); morphologic(?:al)? (?:study|analysis); prevalence study; malpractice; litigation; social media; readability`;
const MOTION_LABORATORY = cue`
  motion (?:capture|analysis); force (?:plates?|platforms?); surface electromyography; ground reaction forces?
  participants (?:performed|walked|ran); completed testing; self selected (?:pace|speed); landings?
  healthy (?:\w+ ){0,2}(?:volunteers|participants|adults|subjects|men|males|individuals)`;
const HEALTHY_CONTROLS = cue`healthy (?:\w+ )?controls?; uninjured controls?; matched controls; control (?:group|subjects|participants)`;
const OVER_TIME = cue`follow(?:ed)? up; followed for; postoperative\w*; longitudinal; cohort study; case control; case series; risk factors?; underwent; survival`;

export function readEconomicModel(wording: Wording): DesignFinding {
  return because("economic-analysis", wording.findOwn(ECONOMIC_MODEL));
}

export function readEconomicAnalysis(wording: Wording): DesignFinding {
  return because("economic-analysis", wording.find(ECONOMIC_TITLE, HEADLINE));
}

function readValidationStudy(wording: Wording): DesignFinding {
  const title = wording.find(VALIDATION_TITLE, HEADLINE) ?? wording.find(IMAGE_MODEL, HEADLINE);
  return title && !wording.find(PREDICTION_TITLE, HEADLINE)
    ? because("validation-study", title)
    : undefined;
}

/** Measuring patients against controls is clinical research, even in a gait laboratory. */
function readMotionStudy(wording: Wording): DesignFinding {
  const laboratory = wording.find(MOTION_LABORATORY);
  return (
    laboratory &&
    (because("cross-sectional", wording.find(HEALTHY_CONTROLS), laboratory) ??
      because("laboratory-study", laboratory))
  );
}

function readSingleOccasion(wording: Wording): DesignFinding {
  if (wording.find(OVER_TIME)) return;
  return (
    because("survey", wording.find(SURVEY, STUDY)) ??
    because("diagnostic-study", wording.find(ACCURACY, STUDY)) ??
    because("validation-study", wording.find(IMAGE_MODEL)) ??
    because(
      "cross-sectional",
      wording.find(MORPHOLOGY_TITLE, HEADLINE) ?? wording.find(PUBLIC_SOURCES),
    ) ??
    readMotionStudy(wording)
  );
}

const ACCURACY_STUDY = cue`diagnostic accuracy study`;
const DIAGNOSIS_TITLE = cue`diagnos\w+; detect\w+; accura\w+; screening; sensitivity; thresholds?; tests?; signs?`;

/** Studies that measure, ask or test at one time, and follow no treatment to its outcome. */
export function readMeasurementStudy(wording: Wording): DesignFinding {
  return (
    because("qualitative-study", wording.findOwn(QUALITATIVE)) ??
    because(
      "survey",
      wording.find(SURVEY_TITLE, HEADLINE) ?? wording.findOwn(SURVEY_OF_CLINICIANS),
    ) ??
    because(
      "diagnostic-study",
      wording.find(ACCURACY_STUDY) ??
        (wording.find(DIAGNOSIS_TITLE, HEADLINE) && wording.find(ACCURACY, STUDY)),
    ) ??
    readValidationStudy(wording) ??
    because("cross-sectional", wording.findOwn(CROSS_SECTIONAL)) ??
    readSingleOccasion(wording)
  );
}

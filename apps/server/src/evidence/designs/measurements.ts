import { cue } from "../cue";
import { because, type DesignFinding } from "../finding";
import { HEADLINE, STUDY } from "../passages";
import type { Wording } from "../wording";

const ECONOMIC_TITLE = cue`cost (?:effective(?:ness)?|utility|benefit|minimi[sz]ation); economic (?:and decision )?(?:evaluation|analysis); break even; decision analysis`;
const ECONOMIC_MODEL = cue`markov (?!chain)(?:\w+ ){0,2}model\w*; decision analytic\w*; break even analysis; budget impact; microsimulation`;
const QUALITATIVE = cue`qualitative (?:\w+ )?(?:study|interviews?|research|design); semi ?structured (?:\w+ )?interviews; focus groups; thematic analysis; grounded theory`;
const SURVEY_TITLE = cue`(?<!examination )survey; questionnaire (?:based )?study`;
const SURVEY = cue`
  survey (?:\w+ )?was (?:\w+ )?(?:sent|distributed|e?mailed|conducted|developed|designed|disseminated|circulated)
  questionnaire was (?:sent|distributed|e?mailed) to … (?:surgeons|members|residents|physicians|\w*therapists)
  online survey; web based survey; anonymous (?:\w+ )?(?:survey|questionnaire); cross sectional survey; survey study; respondents; surgeons (?:were surveyed|responded)`;
const ACCURACY = cue`
  diagnostic (?:accuracy|performance|value|utility|study|test); reference standard; (?<=as (?:the|a) )gold standard
  sensitivity(?:,| and) specificity; sensitivity … specificity`;
const VALIDATION_TITLE = cue`
  validation; validity; reliability; reproducibility; psychometric; cross cultural adaptation; agreement; measurement properties; repeatability`;
const IMAGE_MODEL = cue`deep learning; convolutional neural; large language models?; chatgpt; chatbots?; natural language processing`;
const CROSS_SECTIONAL = cue`cross sectional(?! areas?| imag| geometr| view| shape| diameter)(?: study)?; global burden of disease; nhanes; normative (?:study|values|data)`;
const MORPHOLOGY_TITLE = cue`morphometr\w+; anatomic(?:al)? (?:study|analysis|variations?); morphologic(?:al)? (?:study|analysis); prevalence study; malpractice; litigation; social media; readability`;
const MOTION_LABORATORY = cue`
  motion (?:capture|analysis); force (?:plates?|platforms?); surface electromyography; ground reaction forces?
  participants (?:performed|walked|ran); completed testing; self selected (?:pace|speed); landings?
  healthy (?:\w+ ){0,2}(?:volunteers|participants|adults|subjects|men|males|individuals)`;
const OVER_TIME = cue`follow(?:ed)? up; followed for; postoperative\w*; longitudinal; cohort study; case control; case series; risk factors?; underwent; survival`;

export function readEconomicModel(wording: Wording): DesignFinding {
  return because("economic-analysis", wording.findOwn(ECONOMIC_MODEL));
}

export function readEconomicAnalysis(wording: Wording): DesignFinding {
  return because("economic-analysis", wording.find(ECONOMIC_TITLE, HEADLINE));
}

function readSingleOccasion(wording: Wording): DesignFinding {
  if (wording.find(OVER_TIME)) return;
  return (
    because("survey", wording.find(SURVEY, STUDY)) ??
    because("diagnostic-study", wording.find(ACCURACY, STUDY)) ??
    because("validation-study", wording.find(IMAGE_MODEL)) ??
    because("cross-sectional", wording.find(MORPHOLOGY_TITLE, HEADLINE)) ??
    because("laboratory-study", wording.find(MOTION_LABORATORY))
  );
}

const DIAGNOSIS_TITLE = cue`diagnos\w+; detect\w+; accura\w+; screening; sensitivity; thresholds?; tests?; signs?`;

/** Studies that measure, ask or test at one time, and follow no treatment to its outcome. */
export function readMeasurementStudy(wording: Wording): DesignFinding {
  return (
    because("qualitative-study", wording.findOwn(QUALITATIVE)) ??
    because("survey", wording.find(SURVEY_TITLE, HEADLINE)) ??
    because(
      "diagnostic-study",
      wording.find(DIAGNOSIS_TITLE, HEADLINE) && wording.find(ACCURACY, STUDY),
    ) ??
    because(
      "validation-study",
      wording.find(VALIDATION_TITLE, HEADLINE) ?? wording.find(IMAGE_MODEL, HEADLINE),
    ) ??
    because("cross-sectional", wording.findOwn(CROSS_SECTIONAL)) ??
    readSingleOccasion(wording)
  );
}

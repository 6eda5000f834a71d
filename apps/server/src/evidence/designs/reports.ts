import { cue } from "../cue";
import { because, type DesignFinding } from "../finding";
import { ANYWHERE, HEADLINE, STUDY } from "../passages";
import type { Wording } from "../wording";

const CASE_TITLE = cue`
  case (?:report|presentation|illustration); a (?:\w+ )?case(?= of| with| and|[.:]| study); an \w+ case of
  report of (?:a|one|two|2) (?:\w+ )?cases?; two case reports; two cases; illustrative case`;
const ONE_PATIENT = cue`
  (?<=\ban? (?:[a-z]+,? ){0,2})\d+ (?:years?|months?|weeks?|days?|yr) old(?: (?:man|woman|boy|girl|male|female|patient))?
  report(?:s|ed)? (?:on |here |herein )?(?:an?|the|one|two) (?:\w+,? ){0,3}?(?:cases?|patient)(?! series| control| reported| specific)
  present(?:s|ed)? (?:here |herein )?(?:an?|the|one|two) (?:\w+,? ){0,3}?(?:cases?|patient)(?! series| control| reported| specific)
  describes? (?:an?|the|one|two) (?:\w+,? ){0,3}?(?:cases?|patient)(?! series| control| reported| specific)
  this case(?! series| control| cohort| matched)(?: report)?; a case (?:of|report); in (?:his|her) (?:early |late |mid )?\d0s; first reported case; single case`;
const TECHNIQUE_TITLE = cue`
  technical (?:note|tips?|tricks?|report|description); surgical technique; operative technique; tips and tricks; how (?:i|we) do it; step by step`;
const TECHNIQUE = cue`
  technical note; describes? (?:an?|our|the|this) … (?:technique|approach|procedure|method)
  presents? (?:an?|our) … (?:technique|approach|procedure); this technique; our technique
  demonstrates? the (?:\w+ )?(?:steps|technique)`;

/** Surveys and tests of chatbots describe a patient who doesn't exist. */
const INVENTED_PATIENT = cue`vignettes?; hypothetical; fictitious; respondents; (?<!(?:skeletal|primary|secondary|tertiary|bone|trauma) )survey(?:ed)?; case scenarios; base case`;

export function readTitledCaseReport(wording: Wording): DesignFinding {
  return because("case-report", wording.find(CASE_TITLE, HEADLINE));
}

export function readCaseReport(wording: Wording): DesignFinding {
  const patient = wording.find(ONE_PATIENT, ANYWHERE);
  return patient && !wording.find(INVENTED_PATIENT, STUDY)
    ? because("case-report", patient)
    : undefined;
}

export function readTechnique(wording: Wording): DesignFinding {
  return because("technique", wording.find(TECHNIQUE_TITLE, HEADLINE) ?? wording.find(TECHNIQUE));
}

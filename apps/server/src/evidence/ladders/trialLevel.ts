import { cue } from "../cue";
import { because, type LevelFinding } from "../finding";
import { ANYWHERE, HEADLINE } from "../passages";
import type { Wording } from "../wording";

const LESSER_TITLE = cue`pilot; feasibility; preliminary; exploratory; subgroup; proof of concept`;
const LESSER = cue`
  pilot ~ (?:trial|study|rct); feasibility (?:trial|study|rct)
  quasi ?random\w+; pseudo ?random\w+; partially randomi[sz]ed; alternat(?:e|ely|ing) (?:allocat|assign)\w+; date of birth; birth (?:date|year); odd (?:and|or) even
  secondary (?:\w+ )?analysis; post hoc (?:\w+ )?analysis of; subgroup analysis of; exploratory analysis of; sub ?study; ancillary study; interim analysis
  retrospective(?:ly)?(?! regist)`;
const RANDOMIZED = cue`randomi[sz]ed(?: ~ (?:trial|study))?; rct`;
const SAFEGUARD = cue`
  double blind(?:ed)?; triple blind(?:ed)?; single blind(?:ed)?; blinded; masked; placebo; sham; concealed; intention to treat
  primary (?:outcome|end ?point); multicent(?:er|re); nct\d+; isrctn\d*`;

export function findTrialWeakness(wording: Wording): LevelFinding {
  return because(2, wording.find(LESSER_TITLE, HEADLINE) ?? wording.findOwn(LESSER));
}

export function findTrialRigor(wording: Wording): LevelFinding {
  return because(1, wording.find(RANDOMIZED, HEADLINE) ?? wording.findOwn(SAFEGUARD, ANYWHERE));
}

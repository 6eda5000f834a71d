import { cue } from "../cue";
import { because, type LevelFinding } from "../finding";
import { ANYWHERE, HEADLINE, STUDY } from "../passages";
import type { Wording } from "../wording";

const LESSER_TITLE = cue`pilot; feasibility; exploratory; subgroup; proof of concept`;
const LESSER = cue`
  pilot ~ (?:trial|study|rct); feasibility (?:trial|study|rct)
  quasi ?random\w+; pseudo ?random\w+; partially randomi[sz]ed; odd (?:and|or) even
  alternat(?:e|ely|ing) (?:allocat|assign|sequenc|fashio)\w+; date of birth; birth (?:date|year)
  secondary (?:\w+ )?analysis(?! (?:was|showed|included)); post hoc (?:\w+ )?analysis of
  subgroup analysis of; exploratory analysis of; sub ?study; ancillary study
  subset of (?:patients|participants) (?:from|who participated|enrolled); nested (?:with)?in; underpowered
  hospital number; record number; order of admission; patient preference trial; retrospective(?:ly)?(?! regist)
  (?<=(?:from|on|of|in) (?:a|two|\d) )previous(?:ly \w+)? (?:prospective,? )?randomi[sz]ed`;
const SAFEGUARD = cue`
  double blind(?:ed)?; triple blind(?:ed)?; double masked; assessor (?:blind(?:ed)?|masked)
  blinded assess\w+; placebo; sham; concealed; sealed envelopes?; computer generated
  power (?:analysis|calculation); consort; block randomi\w+; intent(?:ion)? to treat; non ?inferiority`;
/** Few trials keep four fifths of their patients for more than a decade. */
const LATE_FOLLOW_UP = cue`\d\d(?<=1[1-9]|[23]\d) years? (?:\w+ ){0,3}(?:follow up|results|outcomes|after)`;
/** These count only against a paper that neither presents itself as a trial nor has a safeguard. */
const WEAKNESS = cue`
  lost to follow up; available (?:for|at) (?:\w+ ){0,3}(?:follow up|evaluation|review|analysis); dropped out; open label; unblinded; non ?blinded
  prospective,? (?:\w+ )?(?:comparative|cohort) study; subgroup of; subset of
  long term (?:\w+ ){0,3}(?:follow up|results|outcomes?); \d\d?(?<=[5-9]|\d\d) years? (?:of )?follow up`;
const TITLED_TRIAL = cue`randomi[sz]ed(?: ~ (?:trial|study))?; rct`;
const NAMED_TRIAL = cue`randomi[sz]ed ~ (?:trial|controlled (?:\w+ )?study)`;

/**
 * Level I goes to a trial that presents itself as one or reports a safeguard against bias. An
 * abstract that only says that patients were randomized has no level, unless it shows a weakness.
 */
export function estimateTrialLevel(wording: Wording): LevelFinding {
  const name = wording.find(TITLED_TRIAL, HEADLINE) ?? wording.findOwn(NAMED_TRIAL);
  const safeguard = wording.findOwn(SAFEGUARD, ANYWHERE);
  return (
    because(2, wording.find(LESSER_TITLE, HEADLINE) ?? wording.findOwn(LESSER)) ??
    because(2, safeguard ? undefined : wording.find(LATE_FOLLOW_UP, HEADLINE)) ??
    because(1, name, safeguard) ??
    because(1, safeguard) ??
    because(2, wording.find(WEAKNESS, STUDY))
  );
}

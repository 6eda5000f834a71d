import { cue } from "../cue";
import { because, type DesignFinding } from "../finding";
import { ANYWHERE, HEADLINE, STUDY } from "../passages";
import type { Mention, Wording } from "../wording";

const AFFIRMED = "(?<!(?:non|not|without|mendelian) )";

const NAMED_TRIAL = cue`
  ${AFFIRMED}randomi[sz]ed,? (?:(?!trials|studies|order)[\w/():]+,? ){0,7}?(?:trial|study|comparison|design|investigation|evaluation|experiment)
  (?<=(?:an?|this|pilot|blind|blinded|cent(?:er|re)|prospective|pragmatic) )rct(?! (?:repair|size|group))`;
const THIS_TRIAL = cue`(?<=(?:this|our|present|we (?:conducted|performed|did|undertook|designed) a) (?:[\w,]+ ){0,4})${AFFIRMED}randomi[sz]ed ~ (?:trial|study)
  (?<=\ba (?:[\w,]+ ){0,4})${AFFIRMED}randomi[sz]ed ~ (?:trial|study) … was (?:conducted|performed|undertaken|carried out)`;
const ALLOCATION = cue`
  ${AFFIRMED}randomly (?:and \w+ )?(?:assigned|allocated|divided|distributed|separated|placed|received?|treated|grouped|split|allotted|categori[sz]ed|classified|closed|given|administered|to|into)
  (?<!(?:images|radiographs|scans|order|responses) (?:were|was) )(?<=(?:were|was|we|been|and|then|being|patients|participants) (?:\w+ly |then |block |cluster )?)randomi[sz]ed(?! (?:\w+ ){0,2}(?:trials|studies))
  ${AFFIRMED}randomi[sz]ed (?:to|into|\d+|in a|fashion|manner); ${AFFIRMED}randomi[sz]ation
  ${AFFIRMED}random (?:allocation|assignment|number table); assigned (?:randomly|at random); allocated (?:randomly|at random)
  randomly selected patients (?:also )?received; (?<=(?:a|was) )random (?:basis|manner|fashion); (?<=(?:performed|determined|chosen|decided) )(?<!(?:were|was) chosen )randomly
  randomly (?:selected|chosen) (?:to|for) (?:receive|undergo|have|either|one of); (?<!mendelian )random (?:division|grouping|selection into)
  divided ~ (?:randomly|at random); assigned ~ (?:randomly|at random); allocated ~ (?:randomly|at random); ${AFFIRMED}randomi[sz]ed (?:groups|arms|series); randomly underwent
  random(?:i[sz]ed)? order … (?:visits|sessions|days|washout)`;
/** Methods that only a randomized trial has. */
const TRIAL_METHODS = cue`
  double blind(?:ed)? ~ (?:trial|study|comparison); triple blind(?:ed)?; single blind(?:ed)? ~ controlled (?:\w+ )?trial
  placebo controlled ~ (?:trial|study); sham controlled ~ (?:trial|study); placebo (?:group|arm); (?<=or (?:an? |matching |identical ){0,2})placebo
  sealed (?:opaque )?envelopes?; concealed allocation; parallel (?:group|arm) ~ trial; non ?inferiority trial
  assigned (?:\w+ ){0,5}\(?1:1; allocated (?:\w+ ){0,5}\(?1:1; quasi ?randomi[sz]ed; drawing lots; coin toss`;
const EMULATION = cue`target trial; trial emulation; emulated? an? ~ trial`;
/** In shoulder papers, an "RCT" can be a rotator cuff tear. */
export const ROTATOR_CUFF_TEAR = cue`cuff tears? \(rcts?\)`;
const OBSERVATIONAL = cue`
  retrospective\w*; cohort study; case control; case series; cross sectional; observational; non ?randomi[sz]ed`;
const NONRANDOMIZED = cue`
  non ?randomi[sz]ed ~ (?:trial|study|comparison); quasi experimental; controlled clinical trial
  controlled before (?:and )?after; prospective,? controlled (?:\w+ )?(?:trial|study)`;

function findTrialMethod(wording: Wording): Mention | undefined {
  const method = wording.findOwn(TRIAL_METHODS);
  return method && !wording.find(OBSERVATIONAL) ? method : undefined;
}

/** People were allocated by chance, and the paper reports that comparison. */
export function readRandomizedTrial(wording: Wording): DesignFinding {
  const name = wording.findOwn(NAMED_TRIAL) ?? wording.find(THIS_TRIAL, ANYWHERE);
  const named =
    name?.words === "RCT" && wording.find(ROTATOR_CUFF_TEAR, ANYWHERE) ? undefined : name;
  const allocation = wording.findOwn(ALLOCATION, STUDY);
  const trial =
    because("rct", named, allocation) ?? because("rct", allocation ?? findTrialMethod(wording));
  if (trial && wording.find(EMULATION)) return;
  if (!trial || wording.find(NAMED_TRIAL, HEADLINE)) return trial;
  return wording.find(OBSERVATIONAL, HEADLINE) ? undefined : trial;
}

export function readNonrandomizedTrial(wording: Wording): DesignFinding {
  return because("nonrandomized-trial", wording.findOwn(NONRANDOMIZED));
}

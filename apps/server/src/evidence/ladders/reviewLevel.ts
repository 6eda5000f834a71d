import { cue } from "../cue";
import { because, type LevelFinding } from "../finding";
import { NUMERAL, weakestLevelIn } from "../numerals";
import { STUDY } from "../passages";
import type { Wording } from "../wording";

const STUDIES = "(?:studies|trials|articles|series|cohorts|designs)";
/** A number before the next "level" counts studies: "level II, 3 level IV". */
const LEVELS = String.raw`${NUMERAL}(?:(?:,? (?:to|and|or|through) |, | |/)${NUMERAL}(?! (?:\w+ )?level))*`;

const INCLUDED_LEVELS = cue`levels? (?:of evidence,? )?(?:of |was |were |ranged from )?${LEVELS}(?!\.\d| trauma)`;
const ANY_DESIGN = cue`
  case (?:series|reports|studies); all levels of evidence; any level of evidence; all study designs; single arm; non ?comparative; uncontrolled
  retrospective series`;
/** These instruments exist to appraise surgical series. */
const SERIES_APPRAISAL = cue`methodologic(?:al)? index for non ?randomi[sz]ed studies; minors; coleman(?: methodology)?(?: score)?`;
const OBSERVATIONAL = cue`
  retrospective(?: ~ ${STUDIES})?; observational(?: ${STUDIES})?; case control(?:led)?; (?<!prospective )cohort (?:stud(?:y|ies)|and|or); cohort(?=,)
  non ?randomi[sz]ed(?: ~ ${STUDIES})?; non ?rcts?; (?<!(?:prospective|randomi[sz]ed),? )comparative (?:\w+ )?${STUDIES}; registry (?:based )?studies
  newcastle ottawa; robins i`;
const LESSER_TRIALS = cue`
  quasi ?(?:randomi[sz]ed|rcts?|experimental); prospective (?:cohort|comparative)(?: ${STUDIES})?; prospective studies
  (?<!randomi[sz]ed,? )controlled clinical trials`;
const TRIALS = cue`(?<!non )randomi[sz]ed ~ (?:trials?|studies); rcts`;
const ROTATOR_CUFF_TEARS = cue`cuff tears? \(rcts?\)`;
const COMPARING = cue`studies (?:that |which )?(?:directly )?compar(?:ing|ed)`;
const DOUBTFUL_TRIALS = cue`high risk of bias; low (?:quality|certainty); certainty … low; quality of (?:the )?evidence … low`;

function readIncludedLevels(wording: Wording): LevelFinding {
  const findings = wording.findAll(INCLUDED_LEVELS, STUDY).flatMap((mention) => {
    const level = weakestLevelIn(mention.words);
    return level ? [{ value: level, basis: [mention] }] : [];
  });
  return findings.sort((a, b) => b.value - a.value).at(0);
}

function readIncludedTrials(wording: Wording): LevelFinding {
  const trials = wording.findOwn(TRIALS, STUDY);
  if (!trials || (trials.words === "RCTs" && wording.find(ROTATOR_CUFF_TEARS, STUDY))) return;
  return (
    because(2, wording.find(DOUBTFUL_TRIALS, ["results", "conclusion", "body"]), trials) ??
    because(1, trials)
  );
}

/** A review is as strong as the weakest studies that it includes, and has no level if it names none. */
export function estimateReviewLevel(wording: Wording): LevelFinding {
  return (
    readIncludedLevels(wording) ??
    because(4, wording.findOwn(ANY_DESIGN, STUDY)) ??
    (wording.find(TRIALS, STUDY) ? undefined : because(4, wording.find(SERIES_APPRAISAL, STUDY))) ??
    because(3, wording.findOwn(OBSERVATIONAL, STUDY)) ??
    because(2, wording.findOwn(LESSER_TRIALS, STUDY)) ??
    readIncludedTrials(wording) ??
    because(3, wording.findOwn(COMPARING, STUDY))
  );
}

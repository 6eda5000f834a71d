import { cue } from "../cue";
import { ROTATOR_CUFF_TEAR } from "../designs/trials";
import { because, type LevelFinding } from "../finding";
import { NUMERAL, weakestLevelIn } from "../numerals";
import { ANYWHERE, STUDY } from "../passages";
import type { Mention, Wording } from "../wording";

const STUDIES = "(?:studies|trials|articles|series|cohorts|designs)";
/** A number before the next "level" counts studies: "level II, 3 level IV". */
const LEVELS = String.raw`${NUMERAL}(?:(?:,? (?:to|and|or|through) |, | |/)${NUMERAL}(?! (?:\w+ )?level))*`;

const REPORTING_OUTCOMES = String.raw`(?:\w+ ){0,5}?(?:report|evaluat|assess|investigat|describ|examin)(?:ing|(?<=(?:that|they|which) \w+)ed) (?:\w+,? ){0,9}?(?:outcomes?|results|rates?|return|complications|failures?|survivorship|scores)`;

const INCLUDED_LEVELS = cue`levels? (?:of evidence,? )?(?:of |was |were |ranged from )?${LEVELS}(?!\.\d| trauma)`;
const ANY_DESIGN = cue`
  case (?:series|reports|studies); all levels of evidence; any level of evidence; all study designs; single arm; non ?comparative; uncontrolled
  retrospective series`;
/** These instruments exist to appraise surgical series. */
const SERIES_APPRAISAL = cue`methodologic(?:al)? index for non ?randomi[sz]ed studies; minors; coleman(?: methodology)?(?: score)?`;
/** Case series in other words: any clinical report qualifies, or single groups are summed. */
const UNCONTROLLED = cue`
  (?<!(?:pre|comparative|controlled|randomi[sz]ed|prospective) )clinical (?:outcome )?studies; original (?:studies|articles); prospective studies; regardless of (?:study )?design; any (?:study )?design
  studies ${REPORTING_OUTCOMES}; articles ${REPORTING_OUTCOMES}
  pooled (?:\w+ ){0,3}(?:rates?|proportions?|prevalence|incidence); meta analysis of proportions; proportion(?:al)? meta analysis
  overall (?:\w+ ){0,3}rates? (?:was|of); rates? (?:\w+ ){0,5}rang(?:ed|ing) from; improved from; weighted (?:means?|averages?)(?! differences?); pre ?(?:operative(?:ly)?)? (?:to|and) post ?operative(?:ly)?`;
/** These may be trials or cohorts, so they settle no level. */
const COMPARING = cue`studies (?:that |which )?(?:directly )?compar(?:ing|ed?)`;
const COHORTS = cue`comparative cohorts; matched cohorts`;
const OBSERVATIONAL = cue`
  retrospective(?: ~ ${STUDIES})?; observational(?: ${STUDIES})?; case control(?:led)?; (?<!prospective )cohort (?:stud(?:y|ies)|and|or); cohort(?=,)
  non ?randomi[sz]ed(?: ~ ${STUDIES})?; non ?rcts?; (?<!(?:prospective|randomi[sz]ed),? )comparative (?:\w+ )?${STUDIES}; registry (?:based )?studies
  cross sectional studies; newcastle ottawa; robins i`;
const LESSER_TRIALS = cue`
  quasi ?(?:randomi[sz]ed|rcts?|experimental); prospective (?:cohort|comparative)(?: ${STUDIES})?
  (?<!randomi[sz]ed,? )controlled clinical trials`;
const TRIALS = cue`(?<!non )randomi[sz]ed ~ (?:trials?|studies)`;
const RCTS = cue`rcts`;
const BESIDE_TRIALS = cue`(?<!randomi[sz]ed,? )prospective studies; cohorts; ccts`;

function readIncludedLevels(wording: Wording): LevelFinding {
  const findings = wording.findAll(INCLUDED_LEVELS, STUDY).flatMap((mention) => {
    const level = weakestLevelIn(mention.words);
    return level ? [{ value: level, basis: [mention] }] : [];
  });
  return findings.sort((a, b) => b.value - a.value).at(0);
}

function findIncludedTrials(wording: Wording): Mention | undefined {
  return (
    wording.findOwn(TRIALS, STUDY) ??
    (wording.find(ROTATOR_CUFF_TEAR, ANYWHERE) ? undefined : wording.findOwn(RCTS, STUDY))
  );
}

/**
 * A review is as strong as the weakest studies that it includes, and has no level if it names
 * none. Level I also takes trials alike enough to be pooled.
 */
export function estimateReviewLevel(
  wording: Wording,
  { pooled }: { pooled: boolean },
): LevelFinding {
  const trials = findIncludedTrials(wording);
  return (
    readIncludedLevels(wording) ??
    because(4, wording.findOwn(ANY_DESIGN, STUDY)) ??
    because(4, trials ? undefined : wording.find(SERIES_APPRAISAL, STUDY)) ??
    because(3, wording.findOwn(OBSERVATIONAL, STUDY)) ??
    because(2, wording.findOwn(LESSER_TRIALS, STUDY)) ??
    because(2, trials && wording.findOwn(BESIDE_TRIALS, STUDY)) ??
    because(pooled ? 1 : 2, trials) ??
    because(3, wording.findOwn(COHORTS, STUDY)) ??
    because(4, wording.find(COMPARING) ? undefined : wording.findOwn(UNCONTROLLED, STUDY))
  );
}

import { type Cue, cue } from "../cue";
import { DECLARED, HEADLINE, METHODS, type Place, STUDY } from "../passages";
import type { Mention, Wording } from "../wording";

const COHORT = cue`cohort (?:study|analysis|design|comparison); retrospective cohort(?: study)?; prospective cohort(?: study)?; prognos(?:tic|is) (?:study|level)`;
const SERIES = cue`case series; consecutive series; series of; single (?:arm|group); (?<=(?:this|our|retrospective|prospective) )series; uncontrolled`;

/** Positive weights speak for groups compared by treatment or exposure, negative for one group. */
const SIGNS: [weight: number, places: Place[], cue: Cue][] = [
  [-9, DECLARED, SERIES],
  [-4, METHODS, SERIES],
  [1, DECLARED, COHORT],
  [2, METHODS, COHORT],
  [
    4,
    STUDY,
    cue`
    comparative (?:\w+ )?(?:study|analysis|cohort|trial|series); propensity(?: score)?(?: match\w+)?; matched (?:cohorts?|controls?|pairs?|groups?|\d|to|for|by|on|with)
    control (?:group|cohort|subjects)s?; between (?:the )?(?:\w+ ){0,2}(?:groups|cohorts); between group; both (?:groups|cohorts)
    two (?:\w+ )?(?:groups|cohorts); three (?:\w+ )?(?:groups|cohorts); four groups; \d (?:groups|cohorts); group (?:b|2|ii); among (?:the )?groups
    treated before (?:and|or|versus) after; operated (?:on )?before (?:and|or|versus) after; before and after (?:the |an? )?(?:national|statewide|covid|pandemic|legislation|policy)
    before and after ~ (?:implement|introduc|adopt|launch)\w+; before (?:and )?after (?:study|design|comparison|analysis); pre ?implementation; interrupted time series
    before … after (?:its |the |a )?(?:implementation|introduction|adoption|change|switch|policy|law|pandemic); historical (?:controls?|cohort); two (?:\w+ )?(?:periods|eras)
    before (?:[\w()=]+ ){0,5}(?:and|with|versus) \d[\d,]+ (?!min|hour|day|week|month|year)(?:\w+ ){0,3}after(?:wards?)?`,
  ],
  [
    3,
    HEADLINE,
    cue`versus; vs; compar(?:ed|ison|ing|able|ative); than; risk factors?; predict\w+; associated with; associations?; risk; with and without; relationship between; correlat\w+; differences?`,
  ],
  [
    3,
    STUDY,
    cue`
    multivaria\w+(?: \w+ regression| analysis)?; logistic regression; cox (?:regression|proportional); odds ratios?; hazard ratios?; relative risk; adjust(?:ed|ing) for; controlling for
    independent (?:risk factors?|predictors?); independently associated`,
  ],
  [
    2,
    STUDY,
    cue`
    compared (?:with|to) (?:those|patients|controls); than (?:in )?(?:those|patients|controls); those (?:without|who did not); with and without; controls
    (?<=(?:were|was) )compared (?:between|with|across|among); stratified (?:by|into|according); divided into; categori[sz]ed (?:into|by|as); grouped (?:by|according|into)
    in the (?!overall|entire|whole|total)(?:\w+ ){1,3}(?:group|cohort)`,
  ],
  [1, METHODS, cue`compar(?:e|ed|es|ing)`],
  [2, STUDY, cue`versus; vs`],
  [1, STUDY, cue`\d[\d,]{2,10} (?:\w+ )?(?:patients|participants|hips|knees|players)`],
  [2, STUDY, cue`(?<=(?:underwent|received|with|using) )either; \d+\) (?:or|and) ~ \(n ?= ?\d+\)`],
  [
    1,
    STUDY,
    cue`significantly (?:higher|lower|more|less|greater|longer|shorter); no (?:\w+ ){0,2}differences?; associated with; correlated with; more likely`,
  ],
  [
    1,
    STUDY,
    cue`risk factors?; predictors?; factors associated; associations? between; regression; prognostic factors?`,
  ],
  [
    1,
    HEADLINE,
    cue`effects? of; impact; influenc\w+; affects?; increase[sd]; higher; lower; greater; similar; worse; superior; inferior; equal`,
  ],
  [
    2,
    METHODS,
    cue`registry; register; nationwide; population based; national ~ (?:database|sample); claims; pearldiver; trinetx; nsqip; medicare`,
  ],
  [
    -1,
    STUDY,
    cue`improved (?:significantly )?from; (?<=(?:final|last|latest) )follow up; all patients (?:had|were|achieved|returned|showed); in all (?:patients|cases); one patient; two patients`,
  ],
];
const COMPARATIVE_FROM = 3;

export interface Comparison {
  comparesGroups: boolean;
  /** The weightiest words on the winning side. */
  sign: Mention | undefined;
}

/** Authors call almost any group a cohort, so the name counts for less than what they did. */
export function weighComparison(wording: Wording): Comparison {
  const signs = SIGNS.map(([weight, places, phrases]) => ({
    weight,
    mention: wording.find(phrases, places),
  }))
    .filter(({ mention }) => mention)
    .sort((a, b) => Math.abs(b.weight) - Math.abs(a.weight));
  const comparesGroups = signs.reduce((sum, { weight }) => sum + weight, 0) >= COMPARATIVE_FROM;
  return {
    comparesGroups,
    sign: signs.find(({ weight }) => (comparesGroups ? weight > 0 : weight < -1))?.mention,
  };
}

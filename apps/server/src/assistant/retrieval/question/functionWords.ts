import { toStems } from "../vocabulary/tokenize";

/** What a word outside the vocabulary does in a question. */
export type WordClass =
  "effect" | "preposition" | "comparison" | "conjunction" | "measure" | "filler" | "stop";

const WORDS: Record<WordClass, string> = {
  /** The outcome follows. */
  effect: `reduce reduction lower decrease increase raise improve improvement prevent prevention cause
    affect influence predict worsen lead relieve shorten prolong speed minimize limit protect cut
    enhance promote restore alter change boost avoid associated linked fewer less higher on`,
  /** The clinical setting follows. */
  preposition: `in for after following during undergoing among with before at treat diagnose detect
    manage post`,
  comparison: "versus vs v than compare comparison against instead over superior inferior between",
  conjunction: "and or plus",
  /** Marks the neighboring condition as an outcome: "fracture risk", "risk of fracture". */
  measure: "risk rate incidence prevalence chance odds likelihood predictor",
  /** Ignored without ending a noun phrase. */
  filler: `total primary joint syndrome disease disorder postoperative preoperative perioperative
    intraoperative postop preop routine standard conventional traditional manual clinical overall
    isolated severe mild moderate symptomatic elective prophylactic assisted based guided adult
    left right major minor modern simple complete supplemental additional adjunctive`,
  stop: `a about above according across actually add adding addition adjunct administer administration
    advantage advice advise again ago all allow alone along already also alternative always am an
    another answer any anybody anyone anything appear apply approach appropriate are aren around article as ask
    assess assessment association author available average away back bad be because become been begin
    being believe beneficial benefit best better big both but by came can cannot candidate care case
    certain choice choose clear come common commonly comparable combination combine concern
    conclude conclusion consensus consider consumption control correct could current currently data day decide
    describe detail determine develop development diagnosis diagnostic did didn differ difference different disadvantage
    discuss do doctor does doesn doing don done dose dosing down downside drug due each effect effective
    effectiveness efficacy efficacious either else enough equal equally equivalent especially
    evaluate even event ever every evidence exactly exist expect experience explain factor far fare fast faster favor
    feel fell few find finding first found frequency frequent from further gave generally get getting give
    given go going good got great greater guideline had happen has have having he hello help helpful her here hey hi high
    him his hour how i idea ideal if impact implant important include indeed indicated indication information
    interested intervention into is isn issue it its just keep kind know known large last later latest learn least
    level like likely literature little long longer look lot low made main make management many matter may me mean measure
    medication method mg might ml month more most much must my necessary need needed new newer newest
    next no nor normal not now nowadays number occur of off offer often ok okay old once one ones only opinion optimal option orthopedic
    other otherwise our out outcome outperform overview paper patient people percent percentage perform performance person place please point
    poor poorer possible powder practice prefer preferable present probably problem procedure produce prognosis program programme
    prophylaxis proportion protocol prove proven provide published put question quick quicker quickly quite randomized rather RCT really reason receive recent
    recommend recommendation recover recovery regarding related relationship relative reliable relief report require research result review
    role said same say scan score see seem she short shorter should show shown significant similar since so some someone
    something soon sooner start state still strategy strong study subsequent success successful such suffer suggest suitable
    summarize summary supplement supplementation support sure surgeon sustain symptom take taken technique tell term thank that the their them then therapy there these
    they thing think this those through time timing to today too treatment trial true try two type typical typically under underwent
    until up update upon us use useful usual usually value very via want was way we week well went were what when
    where whether which while who whom whose why will within without wonder work worse worth worthwhile would
    year yes yet yield yo you your yr`,
};

const CLASSES_BY_STEM = new Map(
  Object.entries(WORDS)
    .toReversed()
    .flatMap(([wordClass, words]) => toStems(words).map((stem) => [stem, wordClass as WordClass])),
);

/** A stem listed in several classes belongs to the first. Numbers are fillers. */
export function classifyWord(stem: string): WordClass | undefined {
  return /^\d/.test(stem) ? "filler" : CLASSES_BY_STEM.get(stem);
}

import { WHOLE_NUMBER } from "../../../text/numberWords";
import { splitWords, stemWord, toStems } from "../vocabulary/tokenize";
import { EVERYDAY_MODIFIERS, EVERYDAY_WORDS } from "./everydayWords";
import { isOrdinaryAdverb } from "./wordFrequency";

/** What a word outside the vocabulary does in a question. */
export type WordClass =
  "effect" | "preposition" | "comparison" | "conjunction" | "measure" | "filler" | "stop";

const WORDS: Record<WordClass, string> = {
  /** The outcome follows. */
  effect: `reduce reduction lower decrease increase raise improve improvement prevent prevention cause
    affect influence predict worsen lead relieve shorten prolong speed minimize limit protect cut
    enhance promote restore alter change boost avoid associated linked fewer less higher on
    accelerate alleviate delay ease eliminate impair mitigate preserve slow weaken stop compromise
    hinder hamper lessen mess ruin spoil jeopardize optimize maximize hasten facilitate`,
  /** The clinical setting follows. */
  preposition: `in for after following during undergoing among with without before at treat diagnose detect
    manage post cure`,
  comparison:
    "versus vs v than compare comparison against instead over superior inferior between beat outperform",
  conjunction: "and or plus",
  /** Marks the neighboring condition as an outcome: "fracture risk", "risk of fracture". */
  measure: "risk rate incidence prevalence chance odds likelihood predictor",
  /** Ignored without ending a noun phrase. */
  filler: `total primary joint syndrome disease disorder postoperative preoperative perioperative
    intraoperative postop preop routine standard conventional traditional manual clinical overall
    isolated severe mild moderate symptomatic elective prophylactic assisted based guided adult
    left right major minor modern simple complete supplemental additional adjunctive steep
    small big large high low heavy excessive elevated extra regular proper bad drilling harvest
    ${EVERYDAY_MODIFIERS}`,
  stop: `a about above according achieve across actually add adding addition adequate adjunct
    administer administration advantage advice advise again ago all allow allowed alone along
    already also alternative always am amount an analysis another answer any anybody anymore
    anyone anything anyway appear apply approach appropriate are aren arise around article as
    ask aspect assess assessment association attempt author available average away back be
    because become been begin being believe beneficial benefit best better both brief bring
    but by came can candidate cannot care carry case certain check choice choose clear
    clinician colleague combination combine come common commonly comparable concern conclude
    conclusion cons consensus consider consumption contribute control correct correlate
    correlation could curious current currently data day decide definitely degree demonstrate
    depend describe despite detail determine develop development diagnosis diagnostic did didn
    differ difference different difficult disadvantage discuss do doctor does doesn doing don
    done dose dosing down downside drawback drug due each easier easy effect effective
    effectiveness efficacious efficacy efficient either else employ enough ensure entirely
    equal equally equivalent especially essential establish estimate evaluate even event ever
    every evidence exactly examine exist expect experience explain extent factor far fare fast
    faster favor feasible feel fell few find finding first found frequency frequent from
    further gain gave generally get getting give given go going good got great greater
    guidance guideline had happen hard has have having he hear hello help helpful her here hey
    hi him his hour how i idea ideal identify if impact implant important include incorporate
    indeed indicated indication individual information interested intervention into
    investigate involve is isn issue it its just justify keep kind know known last later
    latest learn least level like likely literature little long longer look lot made main
    maintain make management many matter may me mean meaningful measure medication meta method
    mg might ml month more most much must my necessary need needed new newer newest next no
    noninferior nor normal not now nowadays number observe obtain occur of off offer often ok
    okay old once one ones only opinion optimal option orthopedic other otherwise our out
    outcome overview paper particularly patient people percent percentage perform
    performance person place play please point poor poorer possible potential potentially
    powder practice prefer preferable present probably problem procedure produce prognosis
    program programme prophylaxis proportion pros protocol prove proven provide published put
    question quick quicker quickly quite randomized rather RCT read real really reason
    reasonable receive recent recommend recommendation recover recovery regain regard
    regarding regimen related relationship relative reliable relief remain report require
    research respond response result review role said same say scan score see seem seen select
    selection setting she short shorter should show shown significant similar since situation
    so some someone something soon sooner specifically start state still strategy strong study
    subsequent substantially success successful such suffer sufficient suggest suitable
    summarize summary supplement supplementation support sure surgeon sustain symptom
    systematic take taken technique tell tend term test thank that the their them then therapy
    there these they thing think this those through time timing to today too topic treatment
    trial true truly try two type typical typically under understand underwent unnecessary
    until up update upon us use useful usual usually utility value vary very via viable want
    warrant was way we week well went were what when where whether which while who whom whose
    why will within wonder work worse worth worthwhile would year yes yet yield yo you
    your yr ${EVERYDAY_WORDS}`,
};

const CLASSES_BY_STEM = new Map(
  Object.entries(WORDS)
    .toReversed()
    .flatMap(([wordClass, words]) => toStems(words).map((stem) => [stem, wordClass as WordClass])),
);

const LISTED_WORDS = new Set(Object.values(WORDS).flatMap(splitWords));

const NUMBER_OR_ADVERB = new RegExp(
  String.raw`^\d|^(?:${WHOLE_NUMBER})$|(?:al|ous|ive|ent|ant|ed|ing|ful|less|ate|ab|ib)ly$`,
);

/** A stem listed in several classes belongs to the first. Unlisted numbers and adverbs are fillers. */
export function classifyWord(word: string): WordClass | undefined {
  return (
    CLASSES_BY_STEM.get(stemWord(word)) ??
    (NUMBER_OR_ADVERB.test(word) || isOrdinaryAdverb(word) ? "filler" : undefined)
  );
}

/** False for a word that only shares its stem with a listed word. */
export function isListedWord(word: string): boolean {
  return LISTED_WORDS.has(word);
}

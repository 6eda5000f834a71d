import { cue } from "../cue";
import { STUDY } from "../passages";
import type { Mention, Wording } from "../wording";

const PEOPLE =
  "(?:patients|participants|subjects|children|adolescents|adults|infants|women|men|athletes|players|individuals|people|cases|volunteers|pitchers|runners|females|males)";
const TREATED =
  "(?:hips|knees|shoulders|elbows|wrists|ankles|feet|fractures|procedures|operations|surgeries|arthroplasties)";
const NUMBER_WORDS = [
  "three",
  "four",
  "five",
  "six",
  "seven",
  "eight",
  "nine",
  "ten",
  "eleven",
  "twelve",
  "twenty",
  "forty",
  "hundred",
];
const NUMBERS = [
  String.raw`\d[\d,]{0,10}`,
  ...NUMBER_WORDS,
  ...["thir", "four", "fif", "six", "seven", "eigh", "nine"].map((stem) => `${stem}t(?:een|y)`),
];
const BETWEEN = String.raw`(?:(?!of|in|for|to|years?|months?)[a-z]+ ){0,3}?`;

const COUNTED = cue`${NUMBERS.map((number) => `${number} ${BETWEEN}(?:${PEOPLE}|${TREATED})`).join("; ")}`;
const ENROLLED = cue`
  retrospective\w*; prospectively; consecutive (?:\w+ )?${PEOPLE}; medical records; chart review
  patients (?:who )?(?:underwent|received|had undergone); patients (?:who )?were; (?<=were )patients with; participants (?:were|completed)
  patients … were (?:included|identified|enrolled|recruited|reviewed|evaluated|analy[sz]ed)
  mean (?:age|follow up); median (?:age|follow up); average (?:age|follow up)
  prospective ~ (?:study|trial|cohort); cohort study; case series; case control; observational study
  was queried; we queried; were queried`;

/** Words which show that the authors studied people of their own. */
export function findPeople(wording: Wording): Mention | undefined {
  return wording.findOwn(ENROLLED, STUDY) ?? wording.find(COUNTED, STUDY);
}

export function findHeadCount(wording: Wording): Mention | undefined {
  return wording.find(COUNTED, STUDY);
}

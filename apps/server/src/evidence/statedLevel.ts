import type { EvidenceLevel } from "@lamella/contract";

import { splitSentences } from "../text/sentences";
import { cue } from "./cue";
import { NUMERAL, weakestLevelIn } from "./numerals";
import { ABSTRACT, type Passage } from "./passages";
import type { Wording } from "./wording";

export interface StatedLevel {
  level: EvidenceLevel;
  /** The authors' line. */
  line: string;
}

const LONGEST_LINE = 160;
const LEVELS = String.raw`(?<![a-z\d])(${NUMERAL}(?:\s?(?:[-–/]|to|and|or|,(?: and)?)\s?(?:level )?${NUMERAL}(?!-[a-z]{4}))*)`;
const HEADING = String.raw`(?:levels? of (?:clinical )?evidence|evidence level|\bLOE\b)`;
const QUESTION = String.raw`(?:therap(?:y|eutic)|prognos(?:is|tic)|diagnos(?:is|tic)|economic|epidemiologic(?:al)?|care management|etiology|prevention)(?: study)?`;
const LINE_ENDS = String.raw`(?=-?\s?(?:[.©]|\)?$|\)\.))`;

const MAY_STATE_LEVEL = cue`
  levels? of (?:clinical )?evidence; evidence level; loe; level:? ${NUMERAL}
  therapeutic ${NUMERAL}; prognostic ${NUMERAL}; diagnostic ${NUMERAL}`;
const UNDER_LEVEL_LABEL = [
  new RegExp(String.raw`^\W*${LEVELS}`, "i"),
  new RegExp(String.raw`(?<!(?:of|and|to|or) )\blevel[\s:-]*${LEVELS}`, "i"),
  new RegExp(LEVELS, "i"),
];
/** Only forms that stand apart as a statement: in running prose, a level belongs to other studies. */
const IN_RUNNING_TEXT = [
  // "LEVEL OF EVIDENCE II: …"
  String.raw`${HEADING} ${LEVELS}:`,
  // "Level of evidence: Prognostic Level III"
  String.raw`(?<!\([^)]{0,80}|\b(?:the|an?|with|of|mean|median|average|overall|low|high) )${HEADING}\s?[:,=]\s?(?:[a-z/ ,-]{0,60}?[ ,;(-])??${LEVELS}(?![.,]\d| studies)`,
  // "Level of Evidence Therapy, 1b"
  String.raw`(?:^|[.;,#]\s?|(?:\d|study|series) )(?<!\([^)]{0,80})${HEADING}[\s.–—-]*(?:${QUESTION},? )?(?:level )?${LEVELS}(?! studies| was| were)`,
  // "This is a Level IV study"
  String.raw`\b(?:this (?:is |was )?an?|this study (?:is an?|provides)) level ${LEVELS},? (?!trauma)(?:[a-z]+ ){0,3}(?:study|review|series|trial|evidence)`,
  // "This review has a level of evidence of IV."
  String.raw`^(?:this|the (?:present|current)) (?:(?!studies|trials|articles)[^.]){0,80}${HEADING} (?:of |is )?${LEVELS}${LINE_ENDS}`,
  // "Therapeutic Level IV, case series."
  String.raw`(?:^|\.)\(?(?:${QUESTION}[,;:]? )?level[\s:]{1,2}${LEVELS}(?:${LINE_ENDS}|(?![^.]{0,40}(?:cent(?:er|re)|hospital)s?\.)(?=\s?[,;:(–—-]\s?[a-z][^.]{0,90}(?:\.|$)))`,
  // "Diagnostic III."
  String.raw`(?:^|\.)${QUESTION},? ${LEVELS}${LINE_ENDS}`,
  // "Cohort study (Level III)."
  String.raw`^[a-z ,/-]{0,70}(?:study|series|trial|review|analysis|cohort|report|${QUESTION})(?:[,;:] | \()(?:level|${HEADING}[:,]?) ${LEVELS}${LINE_ENDS}`,
].map((source) => new RegExp(source, "i"));
const NAMES_A_LEVEL = /level|\bLOE\b|tic [IV]{1,3}\b/i;

/** A level line often loses the space after it: "Level IV.Copyright". */
function splitLines(text: string): string[] {
  return splitSentences(text).flatMap((sentence) => sentence.split(/(?<=[IV1-5]\.)(?=[A-Z©])/));
}

function readLine(text: string, forms: RegExp[]): StatedLevel | undefined {
  for (const form of forms) {
    const match = form.exec(text);
    const level = match?.[1] && weakestLevelIn(match[1]);
    if (level)
      return { level, line: text.length <= LONGEST_LINE ? text : match[0].replace(/^\W+/, "") };
  }
}

function readLevelSection({ label, text }: Passage): StatedLevel | undefined {
  // Some journals print the level in the label, over a standard notice.
  for (const sentence of [label ?? "", ...splitLines(text)]) {
    const stated = readLine(sentence, UNDER_LEVEL_LABEL);
    if (stated) return stated;
  }
}

function readRunningText({ text }: Passage): StatedLevel | undefined {
  for (const sentence of splitLines(text).reverse()) {
    const stated = NAMES_A_LEVEL.test(sentence) && readLine(sentence, IN_RUNNING_TEXT);
    if (stated) return stated;
  }
}

/** The level that the authors print for their own paper, in any journal's style. */
export function readStatedLevel(wording: Wording): StatedLevel | undefined {
  const likelyPlaces = wording.findAll(MAY_STATE_LEVEL, ABSTRACT).map(({ place }) => place);
  for (const passage of wording.passages) {
    const stated =
      passage.place === "level"
        ? readLevelSection(passage)
        : likelyPlaces.includes(passage.place) && readRunningText(passage);
    if (stated) return stated;
  }
}

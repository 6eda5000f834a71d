import { type BracketSpan, findBrackets, isInsideBrackets } from "./brackets";

/** The second form is a stop that lost its space: "healed.The". */
const STOP =
  /[.?!](?:["'”’)\]]{0,3}(?=\s+\S)|(?<=(?:\w\w|[%)\]])\.)(?=[A-Z][a-z]+[ ,:-]|[A-Z]+ [a-z]|(?:[1-5]|[IV]{1,3})\.(?:[A-Z]|$)|[©➢➤•»]))/g;
const NEVER_ENDS =
  /(?<=\b(?:[Vv]s|VS|v|e\. ?g|i\. ?e|eg|ie|cf|viz|approx|ca|incl|Drs?|Prof|Mrs?|St|Mt|Figs?))\./y;
const MAY_END =
  /(?<=\b(?:al|etc|[Nn]os?|Inc|Ltd|Co|Corp|Jr|spp?|resp|min|max|yrs?|mos?|wks?|Jan|Feb|Aug|Sept?|Oct|Nov|Dec|[A-Za-z]))\./y;
const INITIALS = /(?<=\b[A-Z]\.[A-Z]|\b(?:Dr|Prof)\. (?:[A-Z][a-z]+ )?[A-Z])\./y;
const CAPITAL_NEXT = /\s*["“]?[A-Z]/y;
const OPENER_NEXT = /\s+(?:The|This|These|There|We|Our|An?|In|Of|All|No|It)\b/y;
/** A plain word: "mRNA" and "p53" can open a sentence. */
const LOWER_CASE_NEXT = /\s+[a-z]+(?![\w-]*[A-Z\d])/y;

/** A pair of brackets further apart than this is two typing errors, not an aside. */
const LONGEST_ASIDE = 400;

function matchesAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

function endsSentence(text: string, stop: number, end: number): boolean {
  if (matchesAt(LOWER_CASE_NEXT, text, end) || matchesAt(NEVER_ENDS, text, stop)) return false;
  if (!matchesAt(MAY_END, text, stop)) return true;
  return matchesAt(matchesAt(INITIALS, text, stop) ? OPENER_NEXT : CAPITAL_NEXT, text, end);
}

/** Splits scientific prose into sentences. Only the white space between them is lost. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let asides: BracketSpan[] | undefined;
  let start = 0;
  STOP.lastIndex = 0;
  for (let stop = STOP.exec(text); stop; stop = STOP.exec(text)) {
    const end = STOP.lastIndex;
    asides ??= findBrackets(text).filter((span) => span.end - span.start <= LONGEST_ASIDE);
    if (isInsideBrackets(asides, end) || !endsSentence(text, stop.index, end)) continue;
    sentences.push(text.slice(start, end).trim());
    start = end;
  }
  const rest = text.slice(start).trim();
  if (rest) sentences.push(rest);
  return sentences;
}

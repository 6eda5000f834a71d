import { capitalize } from "../../../summary/trimSentence";
import { GIVEN_NAMES } from "./givenNames";

const NAME_WORD = String.raw`(?:\p{Lu}['’])?\p{Lu}(?:\p{Ll}[\p{L}'’-]*|\.)`;
const QUESTION_WORD = "(?:Should|Would|Will|Can|Could|Does|Do|Is|Are|What|Which|How|In|For|My|The)";
const NAME = String.raw`(?<![\p{L}-])(?!${QUESTION_WORD}\b)${NAME_WORD}(?: ${NAME_WORD}){0,2}`;
const AGE = String.raw`(?:\d{1,3}[- ]?(?:(?:years?|yrs?)[- ]old|y\/?o\b|[MF]\b)|aged? \d{1,3})`;
const PERSON = "(?:man|woman|male|female|lady|gentleman|boy|girl|[MF])";

/**
 * A capitalized word is a name only in one of these frames. Elsewhere it may be a brand name, and
 * removing that would answer a different question.
 */
const IDENTIFIERS = [
  String.raw`\S+@\S+`,
  String.raw`\b(?:MRN|DOB|SSN|ID|NHS|[Bb]orn|[Rr]oom|[Pp]hone)\b(?: number| on)?[ :#]*\w*\d[\w/-]*`,
  String.raw`\b(?:Mrs?|Ms|Miss|Dr|Prof|named|called|[Pp]atient|[Pp]t)[.,:]? ${NAME}`,
  String.raw`\b(?:mrs?|ms|named)\.? \p{L}+`,
  String.raw`${NAME}(?=(?:,| \(| is) ?(?:an? )?(?:${AGE}|\d{1,3}(?:[,.)]| and| with)))`,
  String.raw`${NAME}(?= ${AGE})`,
  String.raw`(?<=\b(?:[Ss]hould|[Ww]ould|[Ww]ill|[Cc]an|[Dd]oes) )${NAME}(?= (?:get|undergo|receive|benefit from)\b)`,
  String.raw`(?<=\b[Ss]hould )${NAME}(?= have\b)`,
  String.raw`(?<!Tommy )\b(?=(?:${GIVEN_NAMES.map(capitalize).join("|")})\b)${NAME}`,
  String.raw`\b${AGE}(?: ${PERSON}\b)?`,
].map((source) => new RegExp(source, "gu"));

/** Removes a patient's name, age and record numbers, which no paper would mention. */
export function removeIdentifiers(text: string): string {
  return IDENTIFIERS.reduce((rest, pattern) => rest.replace(pattern, " "), text);
}

import type { ConceptKind, OptionalUse } from "../vocabulary/concepts";
import { classifyWord } from "./functionWords";
import { isOrdinaryVerb, isOrdinaryWord } from "./wordFrequency";

/** The position in its clause of a word that is neither a vocabulary term nor a function word. */
export interface WordContext {
  word: string;
  textBefore: string;
  textAfter: string;
  /** The last token, apart from stop words, is a vocabulary term or an optional word. */
  followsNoun: boolean;
  /** The clause has already named a specific therapy or technique, so `word` is not its treatment. */
  followsIntervention: boolean;
  /** The kind of the next word. Undefined for a function word, and at the end of the clause. */
  nextKind?: ConceptKind;
}

const BEFORE_SUBJECT =
  /(?:^|\b(?:do|does|did|is|are|can|could|will|would|should|if|whether))(?: (?:an?|the|my))?$/;
const AFTER_SUBJECT = /^(?:affect|help|improve|reduce|prevent|cause|work|safe|for|before|after)\b/;
const BEFORE_OBJECT = /\b(?:you|me|them|people|patients)(?: an?)?$|\byour$/;
const BEFORE_NOUN = /\b(?:an?|the|my|of|any)$/;
const IMPERSONAL_SUBJECT = /\b(?:it|what)$/;
const PERSONAL_SUBJECT = /\b(?:i|you|we|they|he|she|patients?|people)$/;
const OBJECT_START = /^(?:the|my|your|his|her|their|them|people|patients?|up|out|off|down)\b/;
const FRAME_START = /(?:^what(?: is| are)? the|\bany|\bis it|\bis there an?)$/;
const FRAME_END = /^(?:of|on|that|to|about|behind)\b/;

/**
 * True for a verb that only links two phrases: "does surgery disturb growth". A person's action,
 * or a verb without an object, is what the question asks about: "can I fly after surgery".
 */
export function isLinkingVerb(context: WordContext): boolean {
  const { word, textBefore, textAfter, followsNoun, nextKind } = context;
  if (!isOrdinaryVerb(word) || word.endsWith("ing")) return false;
  if (BEFORE_SUBJECT.test(textBefore) || BEFORE_NOUN.test(textBefore)) return false;
  if (PERSONAL_SUBJECT.test(textBefore)) return false;
  const hasSubject = followsNoun || IMPERSONAL_SUBJECT.test(textBefore);
  return hasSubject && (nextKind !== undefined || OBJECT_START.test(textAfter));
}

/** True for "does fasting help", where the stem of "fasting" is that of a function word. */
export function isGerundSubject({ word, textBefore, textAfter }: WordContext): boolean {
  return word.endsWith("ing") && BEFORE_SUBJECT.test(textBefore) && AFTER_SUBJECT.test(textAfter);
}

/** True after "a" and "a reasonable", but not after "a brace". */
function hasDeterminer(textBefore: string): boolean {
  const adjective = /\b(?:an?|the|any) (\w+)$/.exec(textBefore)?.[1];
  return adjective ? classifyWord(adjective) !== undefined : BEFORE_NOUN.test(textBefore);
}

/** Returns undefined for a rare word, and for the subject, verb or object of the clause. */
export function findOptionalUse(context: WordContext): OptionalUse | undefined {
  const { word, textBefore, textAfter, followsNoun, followsIntervention, nextKind } = context;
  if (!isOrdinaryWord(word) && !isOrdinaryVerb(word)) return undefined;
  if (BEFORE_SUBJECT.test(textBefore) && !BEFORE_NOUN.test(textBefore)) return undefined;
  if (nextKind === "anatomy" || nextKind === "condition" || nextKind === "population")
    return "modifier";
  if (FRAME_START.test(textBefore) && FRAME_END.test(textAfter)) return "aside";
  const endsCompound = !classifyWord(textBefore.split(" ").at(-1)!) && !isOrdinaryVerb(word);
  const isNoun = hasDeterminer(textBefore) || endsCompound;
  return isNoun && followsNoun && followsIntervention && !BEFORE_OBJECT.test(textBefore)
    ? "aside"
    : undefined;
}

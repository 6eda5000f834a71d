import {
  type Concept,
  type ConceptKind,
  createUnknownConcept,
  matchTerm,
} from "../vocabulary/concepts";
import { splitWords, stemWord } from "../vocabulary/tokenize";
import { classifyWord, isListedWord, type WordClass } from "./functionWords";
import { findOptionalUse, isGerundSubject, isLinkingVerb, type WordContext } from "./unknownWords";

/** A noun phrase, or the class of a function word. */
export type Token = Concept[] | WordClass;

const GENERIC_TREATMENTS = ["fixation", "graft", "exercise", "cast", "injection", "surgery"];

function isModifierOf(modifier: Concept, next: Concept): boolean {
  if (modifier.kind === "unknown" || next.kind === "unknown") return modifier.kind === next.kind;
  if (modifier.name === "revision") return next.kind === "anatomy" || next.kind === "procedure";
  return (
    (modifier.kind === "anatomy" || modifier.kind === "qualifier") && next.kind !== "population"
  );
}

/** True for a repeated concept, and for the generic noun in "suspensory fixation" or "BFR training". */
function isRedundant(phrase: Concept[], next: Concept): boolean {
  return (
    phrase.includes(next) || (isIntervention(phrase) && GENERIC_TREATMENTS.includes(next.name))
  );
}

function appendConcept(tokens: Token[], concept: Concept): void {
  const previous = tokens.at(-1);
  if (!Array.isArray(previous)) tokens.push([concept]);
  else if (isRedundant(previous, concept)) return;
  else if (isModifierOf(previous.at(-1)!, concept)) previous.push(concept);
  else tokens.push([concept]);
}

/** Reorders "torn ACL" and "repair of the meniscus" as "ACL tear" and "meniscus repair". */
function attachTrailingSites(tokens: Token[]): Token[] {
  const attached: Token[] = [];
  for (const token of tokens) {
    const previous = attached.findLast((other) => other !== "stop");
    const isSite = Array.isArray(token) && token.every(({ kind }) => kind === "anatomy");
    const lacksSite =
      Array.isArray(previous) &&
      ["condition", "procedure"].includes(previous.at(-1)!.kind) &&
      previous.every(({ kind }) => kind !== "anatomy");
    if (isSite && lacksSite) previous.splice(-1, 0, ...token);
    else attached.push(token);
  }
  return attached;
}

function findKind(words: string[], stems: string[], index: number): ConceptKind | undefined {
  const term = matchTerm(stems, index);
  if (term) return term.concepts[0]!.kind;
  return index < words.length && !classifyWord(words[index]!) ? "unknown" : undefined;
}

function isIntervention(phrase: Concept[]): boolean {
  return ["technique", "therapy"].includes(phrase.at(-1)!.kind);
}

function describeWord(
  tokens: Token[],
  words: string[],
  stems: string[],
  index: number,
): WordContext {
  const previous = tokens.findLast((token) => token !== "stop");
  const previousHead = Array.isArray(previous) ? previous.at(-1) : undefined;
  const followsRequiredWord = previousHead?.kind === "unknown" && !previousHead.optionalUse;
  return {
    word: words[index]!,
    textBefore: words.slice(0, index).join(" "),
    textAfter: words.slice(index + 1).join(" "),
    followsNoun: previousHead !== undefined && !followsRequiredWord,
    followsIntervention: tokens
      .filter((token) => Array.isArray(token))
      .some(
        (phrase) => isIntervention(phrase) && !GENERIC_TREATMENTS.includes(phrase.at(-1)!.name),
      ),
    nextKind: findKind(words, stems, index + 1),
  };
}

function readWord(context: WordContext): Concept | WordClass {
  const { word } = context;
  if (isGerundSubject(context) && !isListedWord(word)) return createUnknownConcept(word);
  const wordClass = classifyWord(word);
  if (wordClass) return wordClass;
  return isLinkingVerb(context) ? "effect" : createUnknownConcept(word, findOptionalUse(context));
}

export function readTokens(text: string): Token[] {
  const words = splitWords(text);
  const stems = words.map(stemWord);
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const term = matchTerm(stems, index);
    for (const item of term?.concepts ?? [readWord(describeWord(tokens, words, stems, index))]) {
      if (typeof item !== "string") appendConcept(tokens, item);
      else if (item !== "filler") tokens.push(item);
    }
    index += term?.length ?? 1;
  }
  return attachTrailingSites(tokens);
}

import { type Concept, createUnknownConcept, matchTerm } from "../vocabulary/concepts";
import { splitWords, stemWord } from "../vocabulary/tokenize";
import { classifyWord, type WordClass } from "./functionWords";

/** A noun phrase, or the class of a function word. */
export type Token = Concept[] | WordClass;

function isModifierOf(modifier: Concept, next: Concept): boolean {
  if (modifier.kind === "unknown" || next.kind === "unknown") return modifier.kind === next.kind;
  if (modifier.name === "revision") return next.kind === "anatomy" || next.kind === "procedure";
  return (
    (modifier.kind === "anatomy" || modifier.kind === "qualifier") && next.kind !== "population"
  );
}

/** True for a repeated concept, and for the generic noun in "suspensory fixation". */
function isRedundant(phrase: Concept[], next: Concept): boolean {
  const followsTechnique = phrase.at(-1)?.kind === "technique";
  return phrase.includes(next) || (followsTechnique && ["fixation", "graft"].includes(next.name));
}

function appendConcept(tokens: Token[], concept: Concept): void {
  const previous = tokens.at(-1);
  if (!Array.isArray(previous)) tokens.push([concept]);
  else if (isRedundant(previous, concept)) return;
  else if (isModifierOf(previous.at(-1)!, concept)) previous.push(concept);
  else tokens.push([concept]);
}

/** Reorders "torn ACL" and "osteoarthritis of the knee" as "ACL tear" and "knee osteoarthritis". */
function attachTrailingSites(tokens: Token[]): Token[] {
  const attached: Token[] = [];
  for (const token of tokens) {
    const previous = attached.findLast((other) => other !== "stop");
    const isSite = Array.isArray(token) && token.every(({ kind }) => kind === "anatomy");
    const lacksSite =
      Array.isArray(previous) &&
      previous.at(-1)?.kind === "condition" &&
      previous.every(({ kind }) => kind !== "anatomy");
    if (isSite && lacksSite) previous.splice(-1, 0, ...token);
    else attached.push(token);
  }
  return attached;
}

export function readTokens(text: string): Token[] {
  const words = splitWords(text);
  const stems = words.map(stemWord);
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const term = matchTerm(stems, index);
    const wordClass = classifyWord(stems[index]!);
    if (term) term.concepts.forEach((concept) => appendConcept(tokens, concept));
    else if (!wordClass) appendConcept(tokens, createUnknownConcept(words[index]!));
    else if (wordClass !== "filler") tokens.push(wordClass);
    index += term?.length ?? 1;
  }
  return attachTrailingSites(tokens);
}

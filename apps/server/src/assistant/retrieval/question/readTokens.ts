import { type Concept, createUnknownConcept, matchTerm } from "../vocabulary/concepts";
import { splitWords, stemWord } from "../vocabulary/tokenize";
import { classifyWord, type WordClass } from "./functionWords";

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
  const followsTreatment = ["technique", "therapy"].includes(phrase.at(-1)!.kind);
  return phrase.includes(next) || (followsTreatment && GENERIC_TREATMENTS.includes(next.name));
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

export function readTokens(text: string): Token[] {
  const words = splitWords(text);
  const stems = words.map(stemWord);
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const term = matchTerm(stems, index);
    const wordClass = classifyWord(words[index]!);
    if (term) term.concepts.forEach((concept) => appendConcept(tokens, concept));
    else if (!wordClass) appendConcept(tokens, createUnknownConcept(words[index]!));
    else if (wordClass !== "filler") tokens.push(wordClass);
    index += term?.length ?? 1;
  }
  return attachTrailingSites(tokens);
}

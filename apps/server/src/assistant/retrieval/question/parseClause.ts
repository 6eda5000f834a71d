import {
  filterByRole,
  getHeadKind,
  isTreatment,
  type Phrase,
  removeDuplicates,
  type Role,
} from "./phrase";
import { readTokens, type Token } from "./readTokens";

/** Idioms and elliptical pairs, rewritten in vocabulary terms. */
const REWRITES: [RegExp, string][] = [
  [/\bhow long (?:do|does|will|can) (.+) last\b/i, "survival in $1"],
  [/\b(?:play(?:ing)?(?: sports?)?|sports?) again\b/i, "return to sport"],
  [
    /\b(single|double|one|two|mobile|fixed)-? (vs\.?|versus|or|and|(?:better|worse) than) (\w+)[- ](bundle|row|stage|bearing)/i,
    "$1 $4 $2 $3 $4",
  ],
  [
    /\b(kinematic|mechanical|anterior|posterior|lateral|spinal|general) (vs\.?|versus|or|and|(?:better|worse) than) (\w+) (alignment|approach|ana?esthesia)/i,
    "$1 $4 $2 $3 $4",
  ],
  [/\b(PRP|plasma|acid|steroid|corticosteroid|cortisone|cell) (?:injection|shot)s?\b/gi, "$1"],
  [/\bGLP-?1(?: receptor)?(?: agonists?| RAs?)?/gi, "GLP"],
  [/\blet(?:['’]s| me| us)\b/gi, ""],
];

function isMeasured(tokens: Token[], index: number): boolean {
  return (
    tokens[index + 1] === "measure" ||
    (tokens[index - 2] === "measure" && tokens[index - 1] === "stop")
  );
}

/** Gives each noun phrase the role that its position in the clause implies. */
function assignRolesByPosition(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let role: Role = "focus";
  for (const [index, token] of tokens.entries()) {
    if (token === "effect") role = "outcome";
    else if (token === "preposition") role = "setting";
    else if (token === "comparison") role = "focus";
    else if (Array.isArray(token))
      phrases.push({ concepts: token, role: isMeasured(tokens, index) ? "outcome" : role });
  }
  return phrases;
}

/** Overrides a position's role where the kind of term decides it, as in a list of keywords. */
function resolveRole(phrase: Phrase, phrases: Phrase[]): Role {
  const kind = getHeadKind(phrase);
  const others = phrases.filter((other) => other !== phrase);
  const otherFocuses = filterByRole(others, "focus");
  if (kind === "outcome") {
    const hasOtherOutcome = others.some(
      (other) => getHeadKind(other) === "outcome" && other.role !== "setting",
    );
    return phrase.role === "setting" && hasOtherOutcome ? "setting" : "outcome";
  }
  if (phrase.role === "outcome") {
    if (kind === "population") return "setting";
    return isTreatment(phrase) && otherFocuses.length === 0 ? "focus" : "outcome";
  }
  if (kind === "condition" && otherFocuses.some(isTreatment)) return "setting";
  if (kind === "procedure" && phrase.concepts.length > 1) {
    const hasAdjunct = otherFocuses.some((other) => getHeadKind(other) === "technique");
    if (hasAdjunct) return "setting";
  }
  return phrase.role;
}

export function parseClause(text: string): Phrase[] {
  const rewritten = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  // "In THA, does TXA…" and "Achilles rupture: surgery or a cast?" start again after the punctuation.
  const segments = rewritten.split(
    /[:;]|, (?=(?:do|does|is|are|can|should|what|which|how|will|would)\b)/i,
  );
  const phrases = segments.flatMap((segment) => assignRolesByPosition(readTokens(segment)));
  return removeDuplicates(
    phrases.map((phrase) => ({ ...phrase, role: resolveRole(phrase, phrases) })),
  );
}

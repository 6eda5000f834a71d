import {
  filterByRole,
  getHeadKind,
  isTreatment,
  listSites,
  type Phrase,
  removeDuplicates,
  type Role,
} from "./phrase";
import { readTokens, type Token } from "./readTokens";
import { rewriteIdioms } from "./rewriteIdioms";

/** "Can runners return to sport?" asks about runners, and not whether running is a risk factor. */
const ASKS_ABOUT_GROUP = /^\W*(?:why|when|how (?:many|often|soon|long|well)|should|can \w+s)\b/i;

/** "Fracture" is the outcome in "fracture risk", and the setting in "delays fracture healing". */
function findRoleFromNeighbors(tokens: Token[], index: number, defaultRole: Role): Role {
  const [current, next] = tokens.slice(index);
  if (next === "measure" || (tokens[index - 2] === "measure" && tokens[index - 1] === "stop"))
    return "outcome";
  const precedesOutcome = Array.isArray(next) && next[0]?.kind === "outcome";
  const isSubjectTerm =
    Array.isArray(current) && ["condition", "technique"].includes(current.at(-1)!.kind);
  return defaultRole === "outcome" && precedesOutcome && isSubjectTerm ? "setting" : defaultRole;
}

/** Gives each noun phrase the role that its position in the clause implies. */
function assignRolesByPosition(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let role: Role = "focus";
  for (const [index, token] of tokens.entries()) {
    const previous = tokens.slice(0, index).findLast((other) => other !== "stop");
    if (token === "effect") role = "outcome";
    else if (token === "preposition") role = "setting";
    else if (token === "comparison") role = "focus";
    else if (Array.isArray(token)) {
      const isComparator = previous === "comparison" || previous === "conjunction";
      phrases.push({
        concepts: token,
        role: findRoleFromNeighbors(tokens, index, role),
        isComparator,
      });
    }
  }
  return phrases;
}

/** An outcome term can also be a cause ("does pain affect sleep") or a diagnosis ("failure in PJI"). */
function resolveOutcomeRole({ role }: Phrase, others: Phrase[]): Role {
  const otherOutcomes = others.filter((other) => getHeadKind(other) === "outcome");
  if (role === "focus" && filterByRole(others, "outcome").some((other) => !isTreatment(other)))
    return "focus";
  if (role === "setting" && filterByRole(otherOutcomes, "focus", "outcome").length > 0)
    return "setting";
  return "outcome";
}

/** Overrides a position's role where the kind of term decides it, as in a list of keywords. */
function resolveRole(phrase: Phrase, phrases: Phrase[], text: string): Role {
  const kind = getHeadKind(phrase);
  const others = phrases.filter((other) => other !== phrase);
  const otherFocuses = filterByRole(others, "focus").filter(
    (other) => getHeadKind(other) !== "outcome",
  );
  // In "walk early after repair", "early" narrows the question and is not its outcome.
  if (["qualifier", "population"].includes(kind) && phrase.role === "outcome") return "setting";
  if (kind === "population" && ASKS_ABOUT_GROUP.test(text)) return "setting";
  if (kind === "outcome") return resolveOutcomeRole(phrase, others);
  // "What is the risk with surgery versus a cast?"
  const next = phrases[phrases.indexOf(phrase) + 1];
  if (
    isTreatment(phrase) &&
    listSites(phrase).length === 0 &&
    next?.isComparator &&
    next.role === "focus"
  )
    return "focus";
  if (phrase.role === "outcome") {
    return isTreatment(phrase) && otherFocuses.length === 0 ? "focus" : "outcome";
  }
  if (kind === "condition" && otherFocuses.some(isTreatment)) return "setting";
  // "Is pain lower with cryotherapy?"
  if ((kind === "therapy" || kind === "technique") && otherFocuses.length === 0) return "focus";
  // In "robotic knee arthroplasty" the technique is the focus.
  const isPlainOperation = kind === "procedure" && phrase.concepts[0]?.kind === "anatomy";
  if (isPlainOperation && otherFocuses.some((other) => getHeadKind(other) === "technique"))
    return "setting";
  return phrase.role;
}

/** Completes "early" in "early versus delayed reconstruction" from the phrase that follows. */
function completeQualifier(phrase: Phrase, next: Phrase | undefined): Phrase {
  if (getHeadKind(phrase) !== "qualifier" || next?.concepts[0]?.kind !== "qualifier") return phrase;
  return { ...phrase, concepts: [...phrase.concepts, ...next.concepts.slice(1)] };
}

export function parseClause(text: string): Phrase[] {
  // "In THA, does TXA…" and "Achilles rupture: surgery or a cast?" start again after the punctuation.
  const segments = rewriteIdioms(text).split(
    /[:;]|, (?=(?:do|does|is|are|can|should|what|which|how|will|would)\b)/i,
  );
  const phrases = segments
    .flatMap((segment) => assignRolesByPosition(readTokens(segment)))
    .map((phrase, index, all) => completeQualifier(phrase, all[index + 1]));
  return removeDuplicates(
    phrases.map((phrase) => ({ ...phrase, role: resolveRole(phrase, phrases, text) })),
  );
}

import { parseClause } from "./parseClause";
import { filterByRole, getHeadKind, listSites, type Phrase, removeDuplicates } from "./phrase";
import { removeIdentifiers } from "./removeIdentifiers";

const SENTENCE_BOUNDARY = /(?<=[.?!])(?<!\b(?:vs|v|e\.g|i\.e)\.)\s+/i;
const INTERROGATIVE = /\?|^\W*(?:do|does|is|are|can|should|what|which|how|will|would|when)\b/i;
const PRONOUN_SUBJECT =
  /\b(?:does|do|is|will|would|can|could) (?:it|this|that)\b|\b(?:effects?|impact) on\b/i;
const COMMA_BEFORE_QUESTION =
  /[,:;—] ?(?=(?:do|does|is|are|can|should|what|how|will|would) (?!an? ))/i;

/** The diagnosis or operation of a case description. Its other details would match no paper. */
function findCaseSetting(history: Phrase[]): Phrase[] {
  const candidates = history.filter((phrase) =>
    ["condition", "procedure"].includes(getHeadKind(phrase)),
  );
  const localized = candidates.findLast((phrase) => listSites(phrase).length > 0);
  const sites = history.filter((phrase) => getHeadKind(phrase) === "anatomy");
  const selected = localized ? [localized] : [...sites.slice(0, 1), ...candidates.slice(-1)];
  return selected.map(({ concepts }) => ({
    concepts: concepts.filter(({ kind }) => kind !== "qualifier"),
    role: "setting",
  }));
}

function namesOwnSetting(phrase: Phrase): boolean {
  const kind = getHeadKind(phrase);
  const isLocalized = kind !== "anatomy" && listSites(phrase).length > 0;
  if (kind === "condition") return isLocalized || phrase.role === "setting";
  return phrase.role === "setting" && (isLocalized || kind === "procedure");
}

/** What "it" refers to in "She takes warfarin. Does it increase bleeding?". */
function findAntecedent(history: Phrase[]): Phrase[] {
  return history
    .filter((phrase) => ["therapy", "population", "unknown"].includes(getHeadKind(phrase)))
    .slice(-1)
    .map((phrase) => ({ ...phrase, role: "focus" }));
}

/** In a message about a person, the description before ", should she…" is a sentence of its own. */
function splitMessage(text: string): string[] {
  const normalized = text.replace(/\s+/g, " ");
  const anonymized = removeIdentifiers(normalized);
  const describesPerson = anonymized !== normalized || /\bmy patient\b/i.test(text);
  return (describesPerson ? anonymized.replace(COMMA_BEFORE_QUESTION, ". ") : anonymized).split(
    SENTENCE_BOUNDARY,
  );
}

/** Parses one message, which may describe a case before it asks. */
export function parseQuestion(text: string): Phrase[] {
  const sentences = splitMessage(text);
  const questions = sentences.filter((sentence) => INTERROGATIVE.test(sentence));
  const history = sentences
    .filter((sentence) => !questions.includes(sentence))
    .flatMap(parseClause);
  if (questions.length === 0) return removeDuplicates(history);

  const phrases = questions.flatMap(parseClause);
  const needsFocus = filterByRole(phrases, "focus").length === 0 && PRONOUN_SUBJECT.test(text);
  const needsSetting = !phrases.some(namesOwnSetting);
  return removeDuplicates([
    ...phrases,
    ...(needsFocus ? findAntecedent(history) : []),
    ...(needsSetting ? findCaseSetting(history) : []),
  ]);
}

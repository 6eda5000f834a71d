import { type Aspect, findAspect } from "./aspects";
import { parseQuestion } from "./parseQuestion";
import {
  filterByRole,
  getHeadKind,
  isTreatment,
  listSites,
  type Phrase,
  removeDuplicates,
} from "./phrase";

const ELLIPSIS =
  /^\W*(?:(?:ok|okay|so|thanks)\W+)?(?:and|but|also|or|(?:what|how) about|what if|same|(?:in|for|after|with)\b(?!.*[,:]))\b/i;
const PRONOUN =
  /\b(?:its?|they|them|their|either|both|(?:does|do|is|are|was|about|of) (?:this|that|these|those)|which (?:one|is|has))\b/i;
const ADDS_COMPARATOR =
  /^\W*(?:and )?(?:vs|versus|compared)\b|\b(?:it|they|that|this)\b.*\b(?:than|compare|versus|vs)\b/i;
const COURTESY = /^(?:\W*(?:thanks|thank you|ok|okay|great|hello|hi)\b)+\W*$/i;

function hasSite(phrase: Phrase): boolean {
  return listSites(phrase).length > 0;
}

function namesClinicalSetting(phrase: Phrase): boolean {
  const kind = getHeadKind(phrase);
  if (phrase.role === "outcome") return false;
  return (
    kind === "condition" ||
    (kind === "procedure" && (hasSite(phrase) || phrase.concepts[0]?.name !== "surgery"))
  );
}

function isFollowUp(text: string, phrases: Phrase[]): boolean {
  const hasSetting = phrases.some(namesClinicalSetting);
  const hasFocus = filterByRole(phrases, "focus").some(
    (phrase) => getHeadKind(phrase) !== "qualifier",
  );
  if (hasSetting && hasFocus && filterByRole(phrases, "focus", "setting").length > 1) return false;
  if (ELLIPSIS.test(text) || PRONOUN.test(text) || ADDS_COMPARATOR.test(text)) return true;
  const opensTopic = ["definition", "diagnosis", "treatment"].includes(
    findAspect(text)?.name ?? "",
  );
  if (opensTopic && phrases.length > 0) return false;
  return !hasSetting && !(hasFocus && phrases.length > 1);
}

/** "What about knees?" turns "hip arthroplasty" into "knee arthroplasty". */
function replaceSite(phrase: Phrase, site: Phrase): Phrase {
  const siteIndex = phrase.concepts.findIndex(({ kind }) => kind === "anatomy");
  if (siteIndex < 0) return phrase;
  const rest = phrase.concepts.filter(({ kind }) => kind !== "anatomy");
  return { ...phrase, concepts: rest.toSpliced(siteIndex, 0, ...site.concepts) };
}

/** The phrases of the previous question that `phrase` replaces. */
function findReplaced(previous: Phrase[], phrase: Phrase): Phrase[] {
  if (phrase.role === "outcome") return filterByRole(previous, "outcome");
  const kind = getHeadKind(phrase);
  const sameKind = previous.filter(
    (other) => other.role !== "outcome" && getHeadKind(other) === kind,
  );
  if (sameKind.length > 0) return sameKind;
  if (phrase.role === "setting") {
    return namesClinicalSetting(phrase)
      ? filterByRole(previous, "setting").filter(namesClinicalSetting)
      : [];
  }
  return isTreatment(phrase)
    ? filterByRole(previous, "focus").filter((other) => !hasSite(other))
    : [];
}

function mergeFollowUp(previous: Phrase[], phrases: Phrase[]): Phrase[] {
  let retained = previous;
  const added: Phrase[] = [];
  for (const phrase of phrases) {
    if (getHeadKind(phrase) === "anatomy" && retained.some(hasSite)) {
      retained = retained.map((other) => replaceSite(other, phrase));
      continue;
    }
    const replaced = findReplaced(previous, phrase);
    retained = retained.filter((other) => !replaced.includes(other));
    added.push({ ...phrase, role: replaced[0]?.role ?? phrase.role });
  }
  return [...retained, ...added];
}

/** The phrases of the last of `questions`, completed from the earlier ones if it is a follow-up. */
export function resolveQuestion(questions: string[], initialPhrases: Phrase[] = []): Phrase[] {
  return questions.reduce<Phrase[]>((previous, text) => {
    const phrases = parseQuestion(text);
    if (!isFollowUp(text, phrases)) return phrases;
    return removeDuplicates(
      ADDS_COMPARATOR.test(text) ? [...previous, ...phrases] : mergeFollowUp(previous, phrases),
    );
  }, initialPhrases);
}

export function isSelfContained(text: string): boolean {
  return !isFollowUp(text, parseQuestion(text));
}

/** False for "Is it safe?" with no earlier question. "How is PJI treated?" has a subject. */
export function hasSubject(text: string, phrases: Phrase[]): boolean {
  if (COURTESY.test(text)) return false;
  if (filterByRole(phrases, "focus", "setting").length > 0) return true;
  return phrases.length > 0 && !PRONOUN.test(text) && !ELLIPSIS.test(text);
}

/** "And in children?" keeps the aspect of the question before it. */
export function resolveAspect(questions: string[]): Aspect | undefined {
  return questions.reduce<Aspect | undefined>(
    (previous, text) => findAspect(text) ?? (ELLIPSIS.test(text) ? previous : undefined),
    undefined,
  );
}

/** "Tell me more" repeats the previous question, for papers that its answer didn't cite. */
export function asksForMore(text: string): boolean {
  return /\b(?:more|other|else)\b/i.test(text) && parseQuestion(text).length === 0;
}

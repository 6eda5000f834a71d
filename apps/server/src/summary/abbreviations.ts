import { findBrackets, isInsideBrackets } from "../text/brackets";
import type { Glossary } from "./glossary";
import { KNOWN_ABBREVIATIONS, USUAL_MEANINGS } from "./knownAbbreviations";
import { findLongForm } from "./longForms";
import { capitalize } from "./trimSentence";

interface Use {
  index: number;
  /** As printed, perhaps in the plural. */
  word: string;
  longForm: string | null;
}

const TWO_CAPITALS = /[A-Z][a-z\d]{0,2}-?[A-Z](?![a-z]{3})/g;
const DEFINITION = / [([](a?[A-Z]{2,6}s?)[)\]]/g;
const KNOWN_TERM =
  /(?:[Aa]nterior cruciate ligament|[Tt]otal (?:knee|hip) arthroplasty|[Bb]ody mass index|[Mm]agnetic resonance imaging|International Knee Documentation Committee)\b(?! [([][A-Z])/g;
const WORD_CHARACTER = /[A-Za-z\d-]/;

function singular(abbreviation: string): string {
  return abbreviation.endsWith("s") ? abbreviation.slice(0, -1) : abbreviation;
}

function isCoined(word: string, glossary: Glossary): boolean {
  if (KNOWN_ABBREVIATIONS.has(singular(word))) return false;
  const usualMeaning = USUAL_MEANINGS.get(singular(word));
  if (!usualMeaning) return /[A-Z].*[A-Z]/.test(word);
  const longForm = glossary(word);
  return longForm !== null && !usualMeaning.test(longForm);
}

/** A compound is taken whole if the paper defines it so ("RA-TKA"), else by part ("non-OS"). */
function findUses(text: string, glossary: Glossary): Use[] {
  const uses: Use[] = [];
  TWO_CAPITALS.lastIndex = 0;
  for (let match = TWO_CAPITALS.exec(text); match; match = TWO_CAPITALS.exec(text)) {
    let index = match.index;
    while (WORD_CHARACTER.test(text.charAt(index - 1))) index--;
    while (WORD_CHARACTER.test(text.charAt(TWO_CAPITALS.lastIndex))) TWO_CAPITALS.lastIndex++;
    const compound = text.slice(index, TWO_CAPITALS.lastIndex);
    if (!isCoined(compound, glossary)) continue;
    for (const word of glossary(compound) ? [compound] : compound.split("-")) {
      if (isCoined(word, glossary)) uses.push({ index, word, longForm: glossary(word) });
      index += word.length + 1;
    }
  }
  return uses;
}

/** The abbreviations that a reader may not know and the paper never defines. */
export function countUnexplained(text: string, glossary: Glossary): number {
  return findUses(text, glossary).filter(
    ({ index, word, longForm }) =>
      longForm === null &&
      !text.startsWith(`(${word})`, index - 1) &&
      !text.startsWith(" score", index + word.length),
  ).length;
}

/** "Total knee arthroplasty (TKA)" needs no defining, so the letters alone stay. */
export function trimKnownDefinitions(sentence: string): string {
  let trimmed = sentence;
  for (const [aside, word = ""] of sentence.matchAll(DEFINITION)) {
    if (!KNOWN_ABBREVIATIONS.has(singular(word)) && !USUAL_MEANINGS.has(singular(word))) continue;
    const longForm = findLongForm(word, sentence);
    if (!longForm || isCoined(word, () => longForm)) continue;
    const start = trimmed.indexOf(longForm.slice(1) + aside) - 1;
    // "Non-randomized controlled trial (RCT)" says more than its letters.
    const saysMore = /^\S*[-/]/.test(longForm) || longForm.split(" ").length > word.length;
    if (start < 0 || saysMore) continue;
    trimmed =
      appendPhrase(trimmed.slice(0, start), word) +
      trimmed.slice(start + longForm.length + aside.length);
  }
  return trimmed;
}

/** Makes room by writing the commonest terms as every orthopedist does. */
export function abbreviateKnownTerms(sentence: string): string {
  let shortened = "";
  let copied = 0;
  for (let term = KNOWN_TERM.exec(sentence); term; term = KNOWN_TERM.exec(sentence)) {
    const letters = term[0].split(" ").map((word) => word.charAt(0).toUpperCase());
    shortened = appendPhrase(shortened + sentence.slice(copied, term.index), letters.join(""));
    copied = KNOWN_TERM.lastIndex;
  }
  return shortened + sentence.slice(copied);
}

function appendPhrase(text: string, phrase: string): string {
  const ending = text.slice(-5);
  if (text === "" || /(?<!vs)[.?!] $/.test(ending)) return text + capitalize(phrase);
  const article = /(?:^|[ (])([Aa]n? )$/.exec(ending)?.[1];
  if (!article) return text + phrase;
  const takesAn = /^(?:(?![Uu]ni|us[eu]|[Ee]u|one)[aeiouAEIO]|[FHLMNRSX][A-Z])/.test(phrase);
  return `${text.slice(0, 1 - article.length)}${takesAn ? "n" : ""} ${phrase}`;
}

/** Letters in brackets would break a compound ("DM-THA"), so they wait for the next use. */
function isJoined(text: string, { index, word }: Use): boolean {
  return text[index + word.length] === "-" || text[index - 1] === "-";
}

/** Spells out each coined abbreviation at its first use, and keeps the letters if they recur. */
export function spellOutAbbreviations(text: string, glossary: Glossary): string {
  const uses = findUses(text, glossary);
  const defined = new Set<string>();
  let spelled = "";
  let copied = 0;
  for (const use of uses) {
    const { index, word, longForm } = use;
    const same = uses.filter(
      (other) => other.index >= index && singular(other.word) === singular(word),
    );
    if (!longForm || defined.has(singular(word))) continue;
    if (!isJoined(text, use)) defined.add(singular(word));
    const end = index + word.length;
    const isDefinedHere =
      text
        .slice(0, Math.max(0, index - 1))
        .trimEnd()
        .endsWith(longForm.slice(-5)) && /[([]/.test(text.charAt(index - 1));
    if (isDefinedHere) {
      if (same.length > 1 || !/[)\]]/.test(text.charAt(end))) continue;
      spelled += text.slice(copied, index - 1).trimEnd();
      copied = end + 1;
      continue;
    }
    spelled += text.slice(copied, index);
    // The definition may hold the word before ("capitellar OCD") or after ("HHS score").
    const firstWord = longForm.slice(0, longForm.indexOf(" ") + 1);
    const isRepeated = firstWord !== "" && ` ${spelled}`.toLowerCase().endsWith(` ${firstWord}`);
    const lastWord = longForm.slice(longForm.lastIndexOf(" "));
    const isEchoed = firstWord !== "" && text.startsWith(lastWord.toLowerCase(), end);
    const phrase = longForm.slice(
      isRepeated ? firstWord.length : 0,
      isEchoed ? -lastWord.length : undefined,
    );
    spelled = appendPhrase(spelled, phrase);
    if (same.length > 1 && !isJoined(text, use)) {
      spelled += isInsideBrackets(findBrackets(text), index) ? ` [${word}]` : ` (${word})`;
    }
    copied = end;
  }
  return spelled + text.slice(copied);
}

import { findBrackets, isInsideBrackets } from "../text/brackets";
import { KNOWN_ABBREVIATIONS, USUAL_MEANINGS } from "./knownAbbreviations";
import { findLongForm } from "./longForms";
import { capitalize } from "./trimSentence";

/** Gives the words that an abbreviation stands for, or null if the paper doesn't say. */
export type Glossary = (abbreviation: string) => string | null;

interface Use {
  index: number;
  /** As printed, perhaps in the plural. */
  word: string;
  longForm: string | null;
}

const TWO_CAPITALS = /[A-Z][a-z\d]{0,2}-?[A-Z](?![a-z]{3})/g;
const WORD_CHARACTER = /[A-Za-z\d-]/;

function singular(abbreviation: string): string {
  return abbreviation.endsWith("s") ? abbreviation.slice(0, -1) : abbreviation;
}

function readLongForm(word: string, abstract: string): string | null {
  const exact = findLongForm(word, abstract);
  if (exact) return exact;
  if (word.endsWith("s")) {
    const one = findLongForm(singular(word), abstract);
    return (
      one &&
      (one.endsWith("s")
        ? one
        : `${one.replace(/(?<![aeiou])y$/, "ie").replace(/(?<=x|ch)$/, "e")}s`)
    );
  }
  const many = findLongForm(`${word}s`, abstract);
  return many && many.replace(/ies$/, "y").replace(/(?<=x|ch|ss)es$|(?<![sui])s$/, "");
}

export function createGlossary(abstract: string): Glossary {
  const longForms = new Map<string, string | null>();
  return (word) => {
    if (!longForms.has(word)) longForms.set(word, readLongForm(word, abstract));
    return longForms.get(word) ?? null;
  };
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
  return findUses(text, glossary).filter(({ longForm }) => longForm === null).length;
}

function appendPhrase(text: string, phrase: string): string {
  const ending = text.slice(-5);
  if (text === "" || /(?<!vs)[.?!] $/.test(ending)) return text + capitalize(phrase);
  const article = /(?:^|[ (])([Aa]n? )$/.exec(ending)?.[1];
  if (!article) return text + phrase;
  const takesAn = /^(?!uni|us[eu]|eu|one)[aeiou]/i.test(phrase);
  return `${text.slice(0, 1 - article.length)}${takesAn ? "n" : ""} ${phrase}`;
}

/** Spells out each coined abbreviation at its first use, and keeps the letters if they recur. */
export function spellOutAbbreviations(text: string, glossary: Glossary): string {
  const uses = findUses(text, glossary);
  let spelled = "";
  let copied = 0;
  for (const use of uses) {
    const { index, word, longForm } = use;
    const same = uses.filter((other) => singular(other.word) === singular(word));
    if (!longForm || same[0] !== use) continue;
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
    spelled = appendPhrase(spelled + text.slice(copied, index), longForm);
    if (same.length > 1) {
      spelled += isInsideBrackets(findBrackets(text), index) ? ` [${word}]` : ` (${word})`;
    }
    copied = end;
  }
  return spelled + text.slice(copied);
}

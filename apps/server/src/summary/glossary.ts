import { findInitialsInTitle, findLongForm } from "./longForms";

/** Gives the words that an abbreviation stands for, or null if the paper doesn't say. */
export type Glossary = (abbreviation: string) => string | null;

function pluralOf(phrase: string): string {
  if (phrase.endsWith("s") || / (?:of|to|for|in) /.test(phrase)) return phrase;
  return `${phrase.replace(/(?<![aeiou])y$/, "ie").replace(/(?<=x|ch)$/, "e")}s`;
}

function singularOf(phrase: string): string {
  return phrase.replace(/ies$/, "y").replace(/(?<=x|ch|ss)es$|(?<![sui])s$/, "");
}

/** A paper may define the singular and use the plural, or the other way round. */
function findInOtherNumber(abbreviation: string, text: string): string | null {
  const isPlural = abbreviation.endsWith("s");
  const other = findLongForm(isPlural ? abbreviation.slice(0, -1) : `${abbreviation}s`, text);
  return other && (isPlural ? pluralOf(other) : singularOf(other));
}

export function createGlossary(title: string, abstract: string): Glossary {
  const longForms = new Map<string, string | null>();
  return (word) => {
    let longForm = longForms.get(word);
    if (longForm === undefined) {
      longForm =
        findLongForm(word, abstract) ??
        findInOtherNumber(word, abstract) ??
        findInitialsInTitle(word, title);
      longForms.set(word, longForm);
    }
    return longForm;
  };
}

import { type Stem, contentStems } from "../text/stems";

const DEFINED_LETTERS = /\([A-Z]{2,5}(?=s?\))/g;
/** The title's terms are the first that an abstract defines. */
const INTRODUCTION_LENGTH = 700;

function initialsOf(title: string): string {
  let initials = title.charAt(0);
  for (let index = 1; index < title.length; index++) {
    if (title[index - 1] === " " || title[index - 1] === "-") initials += title.charAt(index);
  }
  return initials.toUpperCase();
}

/** The title's words, and the abbreviations by which the abstract goes on to call them. */
export function titleStems(title: string, abstract: string): Stem[] {
  const defined = abstract.slice(0, INTRODUCTION_LENGTH).match(DEFINED_LETTERS);
  if (!defined) return contentStems(title);
  const initials = initialsOf(title);
  const abbreviations = defined.filter((letters) => initials.includes(letters.slice(1)));
  return contentStems(title).concat(contentStems(abbreviations.join("")));
}

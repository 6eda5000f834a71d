import type { OrcidContributor, OrcidPerson } from "../orcid/orcidClient";
import { isSameWord, splitName } from "./nameWords";

const INITIALS = /^\p{Lu}{1,3}$/u;

/** Middle names are ignored, and an initial matches any name that begins with it. */
function isSameGivenName(leftWords: string[], rightWords: string[]): boolean {
  const [left] = leftWords;
  const [right] = rightWords;
  if (!left || !right) return false;
  if (isSameWord(left, right) || isSameWord(leftWords.join(""), rightWords.join(""))) return true;
  const hasInitials = INITIALS.test(left) || INITIALS.test(right);
  return hasInitials && isSameWord(left.charAt(0), right.charAt(0));
}

/** Accepts "Ana Silva", "A. R. Silva", "Silva, Ana" and "Silva AR", and the person's aliases. */
function isNameOfPerson(name: string, person: OrcidPerson): boolean {
  const words = splitName(name);
  const fullNames = person.name ? [person.name, ...person.aliases] : person.aliases;
  if (fullNames.some((fullName) => isSameWord(splitName(fullName).join(""), words.join("")))) {
    return true;
  }
  const familyWords = splitName(person.familyName ?? "");
  const familyIndex = words.findIndex((_, index) =>
    isSameWord(words.slice(index, index + familyWords.length).join(""), familyWords.join("")),
  );
  if (familyWords.length === 0 || familyIndex < 0) return false;
  const givenWords = words.toSpliced(familyIndex, familyWords.length);
  return isSameGivenName(givenWords, splitName(person.givenNames ?? ""));
}

/**
 * The work is on the person's own ORCID record, so they are one of `authors` and a name is enough
 * to tell which. An iD takes precedence. Returns false if `authors` is empty.
 */
export function isFirstAuthor(person: OrcidPerson, authors: OrcidContributor[]): boolean {
  const [first] = authors;
  if (first?.orcid) return first.orcid === person.orcid;
  if (!first?.name || authors.some(({ orcid }) => orcid === person.orcid)) return false;
  return isNameOfPerson(first.name, person);
}

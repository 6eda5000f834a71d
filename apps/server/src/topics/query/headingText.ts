/** Headings that say who was studied, in words that abstracts seldom use that way. */
const AUTHORS_WORDS = new Map([
  ["humans", ["human*", "patient*", "participant*"]],
  ["aged", ["elderly", "older", "geriatric"]],
  ["child", ["child*", "pediatric", "paediatric"]],
]);

/** Leaves a stem that is long enough for a wildcard, and spares "arthritis" and "meniscus". */
const PLURAL_ENDING = /(?<=\p{L}{5})ies$|(?<=\p{L}{3}[^\P{L}isu])s$/u;

/** "Arthroplasty, Replacement, Knee" is written "knee arthroplasty" or "knee replacement". */
function naturalPhrases(parts: string[]): string[] {
  if (parts.length !== 3) return [parts.toReversed().join(" ")];
  return parts.slice(0, 2).map((noun) => [parts[2], noun].join(" "));
}

/** A MeSH heading as authors write it. A subheading is dropped, since they rarely spell it out. */
export function textTermsFor(heading: string): string[] {
  const parts = heading
    .toLowerCase()
    .replace(/\/.*|\(.*?\)| as topic/g, "")
    .split(", ")
    .map((part) => part.trim())
    .filter((part) => /[\p{L}\p{N}]/u.test(part));
  if (parts.length > 1) {
    // Proximity also finds "osteoarthritis of the knee", but doesn't work with a wildcard.
    const tag = heading.includes("*") ? "[tiab]" : "[tiab:~2]";
    return naturalPhrases(parts).map((phrase) => `"${phrase}"${tag}`);
  }
  return parts
    .flatMap((name) => AUTHORS_WORDS.get(name) ?? `"${name.replace(PLURAL_ENDING, "*")}"`)
    .map((words) => `${words}[tiab]`);
}

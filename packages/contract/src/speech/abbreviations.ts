import { applyReplacements, type Replacement } from "./replacements";

const SHORTHAND: Replacement[] = [
  [/\b(?:[Vv]s|v\.s)\b\.?/g, "versus"],
  [/\be\.g\.,?|\beg,/g, "for example,"],
  [/\bi\.e\.,?|\bie,/g, "that is,"],
  [/\bet al\b\.?/g, "and colleagues"],
  [/\betc\b/g, "et cetera"],
  [/\bapprox\./g, "approximately"],
  [/\bi\.v\./g, "intravenous"],
  [/\b[Nn]o\. ?(?=\d)/g, "number "],
  [/\band\/or\b/g, "and or"],
  [/\bHR-?Q[oO]L\b/g, "health-related quality of life"],
  [/\bQ[oO]L\b/g, "quality of life"],
  [/\bNSAID(s?)\b/g, "en-sed$1"],
  [/\bPROMIS\b/g, "promise"],
  [/\b([ATPOLX])LIF\b/g, "$1-liff"],
];

/** Capitalized terms that are said as words. All others are spelled out. */
const ACRONYMS = new Set(
  `AND ANOVA BEAR CONSORT COVID DAIR DASH FIFA FOR GRADE HOOS LARS MINORS MOON NICE NOT OF PACK PASS PEEK PENG
  PET PRISMA PROM KOOS SANE SARS SLAP SPECT STAR STEM THE VISA WALANT WITH WOMAC`.split(/\s+/),
);
/** Five or more letters in pronounceable syllables, as in a trial's name. */
const PRONOUNCEABLE_WORD =
  /^(?=.{5})(?:[^AEIOU]|[BCFGPT][LRH]|S[CHKLMNPTW]R?)?(?:[AEIOU]{1,2}[^AEIOU]{1,3})+[AEIOU]?$/;
const SPELLED_OUT = new Set(["AOFAS"]);

const DEFINITION = / [([]([a-z]?[A-Z][A-Za-z]?[A-Z]+)s?[)\]]/g;
const UPPERCASE_RUN = /\b[A-Z]{2,}(?:[ ,:-]+[A-Z]+)*\b/g;
const LONG_WORD = /[A-Z]{8}/;
const CAPITALS = /([A-Z]{2,})(s?)(?![a-z])/g;

/** Lowercases a run of capitals that holds a word too long to be an abbreviation. */
export function lowercaseHeadings(text: string): string {
  return text.replace(UPPERCASE_RUN, (run) => (LONG_WORD.test(run) ? run.toLowerCase() : run));
}

export function expandShorthand(text: string): string {
  return applyReplacements(text, SHORTHAND);
}

function isAbbreviationOf(abbreviation: string, precedingText: string): boolean {
  const words = precedingText.split(" ").slice(-abbreviation.length - 1);
  return new RegExp(`\\b${[...abbreviation].join(".*")}`, "i").test(words.join(" "));
}

/** Removes a definition such as "(TKA)" when the rest of `text` never uses it. */
export function removeUnusedDefinitions(text: string): string {
  return text.replace(DEFINITION, (definition: string, abbreviation: string, offset: number) => {
    const isUsed = text.includes(abbreviation, offset + definition.length);
    return !isUsed && isAbbreviationOf(abbreviation, text.slice(0, offset)) ? "" : definition;
  });
}

function isSaidAsWord(capitals: string): boolean {
  return (
    ACRONYMS.has(capitals) || (PRONOUNCEABLE_WORD.test(capitals) && !SPELLED_OUT.has(capitals))
  );
}

/** Writes THA as T-H-A, because engines otherwise read any capitals with a vowel as a word. */
export function spellAbbreviations(text: string): string {
  return text.replace(CAPITALS, (_match, capitals: string, plural: string) => {
    if (isSaidAsWord(capitals)) return ` ${capitals.toLowerCase()}${plural}`;
    return ` ${[...capitals].join("-")}${plural && "'s"}`;
  });
}

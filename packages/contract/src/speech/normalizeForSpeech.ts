import {
  expandShorthand,
  lowercaseHeadings,
  removeUnusedDefinitions,
  spellAbbreviations,
} from "./abbreviations";
import { expandGreekLetters, normalizeCharacters } from "./characters";
import { expandNumbers } from "./numbers";
import { respellWords } from "./pronunciations";
import { expandRomanNumerals } from "./romanNumerals";
import { expandStatistics } from "./statistics";
import { expandSymbols, normalizePunctuation } from "./symbols";
import { expandUnits } from "./units";

/** Ordered from specific to general: earlier steps need the symbols that later steps remove. */
const STEPS = [
  normalizeCharacters,
  lowercaseHeadings,
  expandStatistics,
  removeUnusedDefinitions,
  expandShorthand,
  expandRomanNumerals,
  expandNumbers,
  expandUnits,
  expandGreekLetters,
  expandSymbols,
  spellAbbreviations,
  respellWords,
  normalizePunctuation,
];

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ");
}

/** Rewrites an abstract's notation as the words that a person would say. */
export function normalizeForSpeech(text: string): string {
  return STEPS.reduce((result, applyStep) => collapseWhitespace(applyStep(result)), text);
}

import { abbreviateKnownTerms, trimKnownDefinitions } from "./abbreviations";
import { trimComment } from "./trimClauses";
import { trimLinks } from "./trimSentence";
import { trimEchoedFigures, trimIntervals, trimSpreads } from "./trimStatistics";

const SHORT_ENOUGH = 120;

/** Trims a sentence toward three lines of a card. Each step loses a little more. */
export function shortenSentence(sentence: string): string {
  let text = trimSpreads(trimLinks(sentence));
  const hasAsides = text.includes("(") || text.includes("[");
  if (hasAsides) text = trimKnownDefinitions(text);
  text = abbreviateKnownTerms(text);
  if (text.length > SHORT_ENOUGH) text = trimComment(trimIntervals(text));
  return hasAsides && text.length > SHORT_ENOUGH ? trimEchoedFigures(text) : text;
}

import { isDeepStrictEqual } from "node:util";

import { tidyLine } from "@lamella/contract";

import { splitSentences } from "../../text/sentences";
import { extractClaimTerms } from "./claimTerms";

/** A parenthesis that holds only a P value under 0.05. A larger P value qualifies the claim. */
const SIGNIFICANT_P_VALUE = / \(p ?(?:[=<] ?0?\.0[0-4]\d*|< ?0?\.05)\)/gi;

function extractClaims(text: string): string[][] {
  return splitSentences(text).map(extractClaimTerms);
}

/**
 * Whether `sentence` makes exactly the claim of `passage`: the same terms in the same order. Only
 * known rewordings pass, so any change to a number, direction, negation, significance or group
 * fails, as does an added or dropped qualifier. A false rejection only costs style.
 */
export function isSupported(sentence: string, passage: string): boolean {
  const claims = extractClaims(sentence);
  const fullPassage = tidyLine(passage);
  const variants = [fullPassage, fullPassage.replace(SIGNIFICANT_P_VALUE, "")];
  return variants.some((variant) => isDeepStrictEqual(claims, extractClaims(variant)));
}

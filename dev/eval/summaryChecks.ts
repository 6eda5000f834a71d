import type { AbstractSection } from "@lamella/contract";

// These patterns share nothing with the summarizer, so that its blind spots show.
const NUMBER = /\d+(?:[.,·]\d+)*/g;
const BOILERPLATE = [
  /(?:^|[.!?)]\s*)(?:background|introduction|purposes?|aims?|objectives?|hypothesis|(?:materials? and |patients and )?methods?|results?|findings|discussion|conclusions?|(?:study )?design|setting|clinical relevance|key ?words)\s*:/i,
  /\b(?:BACKGROUND|INTRODUCTION|PURPOSE|OBJECTIVES?|METHODS|RESULTS|CONCLUSIONS?)\b/,
  /\b(?:levels? of evidence|evidence level)\s*(?::|[,-]?\s*(?:level )?(?:[1-5]|I{1,3}|IV|V)\s*[.,;])/i,
  /(?:^|[.;] )(?:(?:therapeutic|prognostic|diagnostic)(?: study)?,? )?level (?:[1-5]|I{1,3}|IV|V)\s*(?:[.,;:]|$)/i,
  /\b(?:NCT|ISRCTN|CRD|ChiCTR|ACTRN|DRKS|UMIN|IRCT|KCT|NTR|CTRI|TCTR|PACTR|EudraCT)[\s:/A-Z-]{0,6}\d{4}/,
  /©|\bcopyright\b|all rights reserved|\bpublished by (?:elsevier|wiley|springer|wolters|oxford)/i,
];

export function hasFittingLength(summary: string): boolean {
  return summary.length >= 80 && summary.length <= 450;
}

/** Numbers are compared whole: "12" is not in "112" or "12.5". */
export function keepsToNumbersOf(sections: AbstractSection[], summary: string): boolean {
  const printed = new Set(sections.flatMap(({ text }) => text.match(NUMBER) ?? []));
  return (summary.match(NUMBER) ?? []).every((number) => printed.has(number));
}

export function isFreeOfBoilerplate(summary: string): boolean {
  return !BOILERPLATE.some((pattern) => pattern.test(summary));
}

import type { AbstractSection } from "@lamella/contract";

import { splitSentences } from "../text/sentences";
import { createGlossary, spellOutAbbreviations } from "./abbreviations";
import { isBoilerplate } from "./boilerplate";
import { chooseSentences } from "./chooseSentences";
import { outlineAbstract } from "./outline";
import type { Candidate } from "./rankSentences";
import { trimComment, trimOpening } from "./trimSentence";
import { trimIntervals, trimSpreads } from "./trimStatistics";

const NO_ABSTRACT = "No abstract available.";
const LONGEST_SUMMARY = 450;

function memoize(compute: (text: string) => string): (text: string) => string {
  const known = new Map<string, string>();
  return (text) => {
    const value = known.get(text) ?? compute(text);
    known.set(text, value);
    return value;
  };
}

/** Writes sentences out in the abstract's order, trimming harder only if they run over. */
function createWriter(abstract: string): (sentences: Candidate[]) => string {
  const glossary = createGlossary(abstract);
  const tidy = memoize((text) =>
    trimSpreads(/[.?!]["”’)]?$/.test(text.slice(-2)) ? text : `${text}.`),
  );
  const shorten = memoize((text) => trimComment(trimIntervals(text)));
  const spellOut = memoize((text) =>
    text.length > LONGEST_SUMMARY ? text : spellOutAbbreviations(text, glossary),
  );
  return (sentences) => {
    const texts = sentences
      .toSorted((a, b) => abstract.indexOf(a.source) - abstract.indexOf(b.source))
      .map(({ text }) => tidy(text));
    const full = spellOut(texts.join(" "));
    return full.length <= LONGEST_SUMMARY ? full : spellOut(texts.map(shorten).join(" "));
  };
}

/** For an abstract with no sentence that both stands alone and fits. The cut is shown. */
function quoteOpening(abstract: string): string {
  const opening = trimOpening(
    splitSentences(abstract)
      .filter((text) => !isBoilerplate(text))
      .slice(0, 2)
      .join(" "),
  );
  if (opening.length <= LONGEST_SUMMARY) return opening;
  return `${opening.slice(0, LONGEST_SUMMARY).replace(/\s\S*$|.$/, "")}…`;
}

/** Two or three of the abstract's own sentences that stand alone under the paper's title. */
export function summarize(paper: { title: string; sections: AbstractSection[] }): string {
  const abstract = paper.sections.map(({ text }) => text).join(" ");
  const write = createWriter(abstract);
  const chosen = chooseSentences(
    paper.title,
    outlineAbstract(paper.sections),
    (sentences) => LONGEST_SUMMARY - write(sentences).length,
  );
  return write(chosen) || quoteOpening(abstract) || NO_ABSTRACT;
}

import type { AbstractSection } from "@lamella/contract";

import { splitSentences } from "../text/sentences";
import { contentStems } from "../text/stems";
import { isBoilerplate } from "./boilerplate";
import { chooseSentences } from "./chooseSentences";
import { createGlossary } from "./glossary";
import { outlineAbstract } from "./outline";
import { trimOpening } from "./trimSentence";
import { LONGEST_SUMMARY, createSummaryWriter } from "./writeSummary";

const NO_ABSTRACT = "No abstract available.";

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
  const glossary = createGlossary(paper.title, abstract);
  const { summary } = chooseSentences(
    { title: contentStems(paper.title), outline: outlineAbstract(paper.sections), glossary },
    createSummaryWriter(abstract, glossary),
  );
  return summary || quoteOpening(abstract) || NO_ABSTRACT;
}

import type { AbstractSection } from "@lamella/contract";

import { splitSentences } from "../text/sentences";
import { isBoilerplate, withoutOwnCitation } from "./boilerplate";
import { chooseSentences } from "./chooseSentences";
import { createGlossary } from "./glossary";
import { splitAtInlineLabels } from "./inlineLabels";
import { outlineAbstract } from "./outline";
import { titleStems } from "./titleStems";
import { trimOpening } from "./trimSentence";
import { LONGEST_SUMMARY, createSummaryWriter } from "./writeSummary";

const NO_ABSTRACT = "No abstract available.";

/** For an abstract with no sentence that both stands alone and fits. The cut is shown. */
function quoteOpening(sections: AbstractSection[]): string {
  const opening = trimOpening(
    sections
      .flatMap(splitAtInlineLabels)
      .flatMap(({ text }) => splitSentences(text))
      .filter((text) => !isBoilerplate(text))
      .slice(0, 2)
      .join(" "),
  );
  if (opening.length <= LONGEST_SUMMARY) return opening;
  return `${opening.slice(0, LONGEST_SUMMARY).replace(/\s\S*$|.$/, "")}…`;
}

/** Two or three of the abstract's own sentences that stand alone under the paper's title. */
export function summarize(paper: { title: string; sections: AbstractSection[] }): string {
  if (paper.sections.length === 0) return NO_ABSTRACT;
  const sections = paper.sections.map(withoutOwnCitation);
  const abstract = sections.map(({ text }) => text).join(" ");
  const glossary = createGlossary(paper.title, abstract);
  const summary = chooseSentences(
    {
      title: titleStems(paper.title, abstract),
      outline: outlineAbstract(sections),
      glossary,
    },
    createSummaryWriter(abstract, glossary),
  );
  return summary ?? (quoteOpening(sections) || NO_ABSTRACT);
}

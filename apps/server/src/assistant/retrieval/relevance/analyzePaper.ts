import type { PaperDetail } from "@lamella/contract";

import { isBoilerplate, withoutOwnCitation } from "../../../summary/boilerplate";
import {
  DESCRIBES_METHOD,
  DESCRIBES_SAMPLE,
  HAS_STATISTIC,
  REPORTS_FINDING,
  STATES_AIM,
} from "../../../summary/cues";
import type { Glossary } from "../../../summary/glossary";
import { splitAtInlineLabels } from "../../../summary/inlineLabels";
import { outlineAbstract } from "../../../summary/outline";
import { type SectionRole, sectionRole } from "../../../text/sectionRoles";
import { splitSentences } from "../../../text/sentences";
import { createPaperGlossary } from "../paperText";
import { toExpandedStems } from "./expandedStems";

export interface Sentence {
  /** Word for word from the abstract. */
  text: string;
  /** With the paper's abbreviations expanded. */
  stems: string[];
  role: SectionRole;
  /** The thread's last answer quoted it. */
  isRepeated?: boolean;
}

export interface AnalyzedPaper {
  paper: PaperDetail;
  titleStems: string[];
  sentences: Sentence[];
  glossary: Glossary;
  isProtocol: boolean;
}

function inferOpeningRole(text: string): SectionRole {
  if (STATES_AIM.test(text)) return "aim";
  return DESCRIBES_METHOD.test(text) || DESCRIBES_SAMPLE.test(text) ? "methods" : "background";
}

export function analyzePaper(paper: PaperDetail): AnalyzedPaper {
  const sections = paper.abstractSections.map(withoutOwnCitation);
  const glossary = createPaperGlossary(paper);
  const outline = outlineAbstract(sections);

  function resolveRole(text: string, labelRole: SectionRole | null): SectionRole {
    if (labelRole === "background" || labelRole === "aim")
      return STATES_AIM.test(text) ? "aim" : "background";
    if (labelRole) return labelRole;
    if (outline.takeaways.slice(outline.guessedStart ?? 0).includes(text)) return "conclusion";
    const openingRole = inferOpeningRole(text);
    if (openingRole !== "background" || !outline.results.includes(text)) return openingRole;
    return REPORTS_FINDING.test(text) || HAS_STATISTIC.test(text) ? "results" : "methods";
  }

  const sentences = sections.flatMap(splitAtInlineLabels).flatMap((section) =>
    splitSentences(section.text)
      .filter((text) => !isBoilerplate(text))
      .map((text) => ({
        text,
        stems: toExpandedStems(text, glossary),
        role: resolveRole(text, sectionRole(section)),
      })),
  );
  return {
    paper,
    titleStems: toExpandedStems(paper.title, glossary),
    sentences,
    glossary,
    isProtocol: paper.studyType === "protocol" || outline.kind === "protocol",
  };
}

export function markRepeatedSentences(paper: AnalyzedPaper, passages: string[]): AnalyzedPaper {
  const sentences = paper.sentences.map((sentence) => ({
    ...sentence,
    isRepeated: passages.includes(sentence.text),
  }));
  return { ...paper, sentences };
}

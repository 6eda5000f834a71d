import type { AbstractSection } from "@lamella/contract";

import { type SectionRole, sectionRole } from "../text/sectionRoles";
import { splitSentences } from "../text/sentences";
import { isBoilerplate } from "./boilerplate";
import * as cues from "./cues";
import { splitAtInlineLabels } from "./inlineLabels";

/** The sentences that could fill each place in a summary, in the abstract's order. */
export interface Outline {
  kind: "study" | "case" | "narrative";
  /** What was studied. Read on demand, because most summaries are full without it. */
  subjects: () => string[];
  results: string[];
  takeaways: string[];
  /** False when the place where the conclusion starts is a guess. */
  hasMarkedConclusion: boolean;
}

interface Passage extends AbstractSection {
  role: SectionRole | null;
}

const LONGEST_CONCLUSION = 4;

function sentencesOf(passages: Passage[], ...roles: (SectionRole | null)[]): string[] {
  const sentences: string[] = [];
  for (const { role, text } of passages) {
    if (roles.includes(role)) sentences.push(...splitSentences(text));
  }
  return sentences.filter((sentence) => !isBoilerplate(sentence));
}

function outlineSections(passages: Passage[], takeaways: string[]): Outline {
  const results = sentencesOf(passages, "results");
  if (results.length > 0) {
    const subjects = (): string[] => [
      ...sentencesOf(passages, "background", "aim").filter((text) => cues.STATES_AIM.test(text)),
      ...sentencesOf(passages, "methods").slice(0, 2),
      ...results.slice(0, 1).filter((text) => cues.DESCRIBES_SAMPLE.test(text)),
    ];
    return { kind: "study", subjects, results, takeaways, hasMarkedConclusion: true };
  }
  const aims = sentencesOf(passages, "background", "aim").filter((text) =>
    cues.STATES_AIM.test(text),
  );
  const body = sentencesOf(passages, "methods", "other", null);
  const isCase = body.some((text) => cues.PRESENTS_CASE.test(text));
  return {
    kind: isCase ? "case" : "study",
    subjects: () => [...aims, ...body.slice(0, 2)],
    results: body.slice(1),
    takeaways,
    hasMarkedConclusion: true,
  };
}

/** Unlabelled abstracts keep the usual order, so a few landmarks divide them. */
function outlineProse(sentences: string[]): Outline {
  const last = sentences.length - 1;
  const start = sentences.findIndex(
    (text) =>
      cues.STATES_AIM.test(text) ||
      cues.PRESENTS_CASE.test(text) ||
      cues.DESCRIBES_METHOD.test(text) ||
      cues.DESCRIBES_SAMPLE.test(text),
  );
  const opening = start < 0 ? [] : sentences.slice(start, start + 4);
  const lastFigure = sentences.findLastIndex(
    (text, index) => index < last && cues.HAS_STATISTIC.test(text),
  );
  const isCase = opening.some((text) => cues.PRESENTS_CASE.test(text));
  const isStudy =
    start >= 0 &&
    start < last - 1 &&
    (lastFigure > start || opening.some((text) => cues.DESCRIBES_METHOD.test(text)));
  if (!isCase && !isStudy) {
    const scope = sentences.slice(Math.max(start, 0)).filter((text) => cues.STATES_AIM.test(text));
    const statements = sentences.filter((text) => !scope.includes(text));
    return {
      kind: "narrative",
      subjects: () => scope,
      results: statements.slice(0, -1),
      takeaways: statements.slice(-3),
      hasMarkedConclusion: false,
    };
  }
  const earliest = Math.max(
    start + 1,
    sentences.length - LONGEST_CONCLUSION,
    Math.ceil(last * 0.6),
  );
  const guess = isCase || lastFigure <= start ? last - 1 : lastFigure + 1;
  const conclusion = Math.max(earliest, guess);
  return {
    kind: isCase ? "case" : "study",
    subjects: () => opening,
    results: sentences.slice(start + 1, isCase ? undefined : last),
    takeaways: sentences.slice(conclusion),
    hasMarkedConclusion: false,
  };
}

export function outlineAbstract(sections: AbstractSection[]): Outline {
  const passages: Passage[] = [];
  for (const section of sections) {
    for (const part of splitAtInlineLabels(section)) {
      passages.push({ label: part.label, text: part.text, role: sectionRole(part) });
    }
  }
  const closing = passages.filter(({ role }) => role === "conclusion");
  const conclusion = closing.find(({ label }) => /conclu/i.test(label ?? "")) ?? closing[0];
  const takeaways = conclusion ? sentencesOf([conclusion], "conclusion") : [];
  if (takeaways.length > 0) return outlineSections(passages, takeaways);
  return outlineProse(
    sentencesOf(passages, null, "background", "aim", "methods", "results", "other"),
  );
}

import type { AbstractSection } from "@lamella/contract";

import { type SectionRole, sectionRole } from "../text/sectionRoles";
import { splitSentences } from "../text/sentences";
import { isBoilerplate } from "./boilerplate";
import * as cues from "./cues";
import { splitAtInlineLabels } from "./inlineLabels";

/** The sentences that could fill each place in a summary, in the abstract's order. */
export interface Outline {
  kind: "study" | "case" | "protocol" | "narrative";
  /** What was studied. Read on demand, because most summaries are full without it. */
  subjects: () => string[];
  results: string[];
  takeaways: string[];
  /** The words that name the primary outcome, where the methods declare one. */
  primaryOutcome: string;
  /** Where among the takeaways the conclusion seems to start, or null when a label marks it. */
  guessedStart: number | null;
}

type Sentences = Omit<Outline, "primaryOutcome">;

interface Passage extends AbstractSection {
  role: SectionRole | null;
}

const LONGEST_CONCLUSION = 4;
const PRIMARY_OUTCOME =
  /rimary (?:outcome|end ?point)(?: measure)?s? (?:was|were|included) ([^.;(]{3,90})/;

function sentencesOf(passages: Passage[], ...roles: (SectionRole | null)[]): string[] {
  const sentences: string[] = [];
  for (const { role, text } of passages) {
    if (roles.includes(role)) sentences.push(...splitSentences(text));
  }
  return sentences;
}

/** An introduction ends with the aim, or with the aim and a hypothesis. */
function aimsOf(passages: Passage[]): string[] {
  const hasAimSection = passages.some(({ role }) => role === "aim");
  return sentencesOf(passages, hasAimSection ? "aim" : "background")
    .slice(-3)
    .filter((text) => cues.STATES_AIM.test(text))
    .slice(0, 1);
}

function outlineSections(passages: Passage[], takeaways: string[]): Sentences {
  const results = sentencesOf(passages, "results");
  if (results.length > 0) {
    const subjects = (): string[] => [
      ...aimsOf(passages),
      ...sentencesOf(passages, "methods").slice(0, 2),
      ...results.slice(0, 1).filter((text) => cues.DESCRIBES_SAMPLE.test(text)),
    ];
    return { kind: "study", subjects, results, takeaways, guessedStart: null };
  }
  const body = sentencesOf(passages, "methods", "other", null);
  const isPlanned = body.some((text) => text.includes(" will be "));
  const isCase = body.some((text) => cues.PRESENTS_CASE.test(text));
  return {
    kind: isCase ? "case" : isPlanned ? "protocol" : "study",
    subjects: () => [...aimsOf(passages), ...body.slice(0, isPlanned ? 4 : 2)],
    results: body.slice(1),
    takeaways,
    guessedStart: null,
  };
}

/** Unlabelled abstracts keep the usual order, so a few landmarks divide them. */
function outlineProse(prose: string[]): Sentences {
  const last = prose.findLastIndex((text) => !isBoilerplate(text));
  const sentences = prose.slice(0, last + 1);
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
      // An essay opens with background.
      results: statements.slice(statements.length > 2 ? 1 : 0),
      takeaways: statements.slice(-4),
      guessedStart: 1,
    };
  }
  const earliest = Math.max(
    start + 1,
    sentences.length - LONGEST_CONCLUSION,
    Math.ceil(last * 0.6),
  );
  const afterFigures = Math.max(earliest, lastFigure + 1);
  const announced = sentences.findIndex(
    (text, index) => index >= afterFigures && cues.OPENS_CONCLUSION.test(text),
  );
  const hasFigures = !isCase && lastFigure > start;
  const conclusion =
    announced >= 0 ? announced : hasFigures ? afterFigures : Math.max(earliest, last - 1);
  const firstTakeaway = announced >= 0 ? announced : Math.max(earliest, conclusion - 1);
  const firstResult = Math.max(start + 1, isCase ? 0 : Math.floor(last / 3));
  return {
    kind: isCase ? "case" : "study",
    subjects: () => opening,
    results: sentences.slice(
      firstResult,
      isCase ? undefined : Math.max(conclusion, hasFigures ? 0 : last),
    ),
    takeaways: sentences.slice(firstTakeaway),
    guessedStart: conclusion - firstTakeaway,
  };
}

function findPrimaryOutcome(passages: Passage[]): string {
  for (const { role, text } of passages) {
    const mayDeclare = (role === "methods" || role === null) && text.includes("rimary ");
    const outcome = mayDeclare && PRIMARY_OUTCOME.exec(text)?.[1];
    if (outcome) return outcome;
  }
  return "";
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
  const sentences =
    takeaways.length > 0
      ? outlineSections(passages, takeaways)
      : outlineProse(
          sentencesOf(passages, null, "background", "aim", "methods", "results", "other"),
        );
  return { primaryOutcome: findPrimaryOutcome(passages), ...sentences };
}

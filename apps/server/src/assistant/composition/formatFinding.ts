import type { PaperDetail } from "@lamella/contract";

import { spellOutAbbreviations } from "../../summary/abbreviations";
import { capitalize, trimLinks, trimOpening } from "../../summary/trimSentence";
import { trimSpreads } from "../../summary/trimStatistics";
import type { Evidence } from "../answerTypes";
import { createPaperGlossary, joinAbstract } from "../retrieval/paperText";
import { describeStudy, introduceStudy } from "./introduceStudy";

const CAPITALIZED_WORD = /^(?:A(?= )|[A-Z][a-z]+\b)/;
const SELF_INTRODUCTION =
  /^In (?:this|our|the (?:present|current)) (?:[\w-]+,? ){0,4}?(?:study|trial|cohort|series|review|(?:meta-)?analysis), /;
const EPONYM =
  /^(?:Achilles|Bankart|Bayesian|Cobb|Constant|Cox|Dupuytren|Ewing|Harris|Kaplan|Kellgren|Lachman|Latarjet|Lisfranc|Lysholm|Oswestry|Oxford|Paget|Pavlik|Perthes|Ponseti|Tegner)$/;

/** A proper noun is capitalized inside a sentence, and never appears in lowercase. */
function isProperNoun(word: string, paper: PaperDetail): boolean {
  const abstract = joinAbstract(paper);
  const isCapitalizedInside = new RegExp(String.raw`[a-z,] ${word}\b`).test(abstract);
  return EPONYM.test(word) || (isCapitalizedInside && !abstract.includes(word.toLowerCase()));
}

/** Removes connectives, spreads and test statistics, and attributes "we" to the authors. */
function editPassage(passage: string): string {
  const trimmed = trimOpening(capitalize(trimOpening(passage).replace(SELF_INTRODUCTION, "")));
  const attributed = trimmed
    .replace(/\b[Ww]e\b/g, "the authors")
    .replace(/\b[Oo]ur\b/g, "the authors'");
  return capitalize(trimSpreads(trimLinks(attributed)));
}

function formatPassages({ paper, passages }: Evidence): string {
  const text = spellOutAbbreviations(
    passages.map(editPassage).join(" "),
    createPaperGlossary(paper),
  );
  // The app would render "[3]" as a citation marker.
  return text.replace(/\[(\d+)\]/g, "($1)");
}

/** The study's design and size, then its passages with the paper's own abbreviations spelled out. */
export function formatFinding(evidence: Evidence): string {
  const { paper, isBackground } = evidence;
  const clause = formatPassages(evidence).replace(CAPITALIZED_WORD, (word) =>
    isProperNoun(word, paper) ? word : word.toLowerCase(),
  );
  if (isBackground) return `${capitalize(describeStudy(paper))} explains that ${clause}`;
  // Avoids "In a cohort study, in patients with…".
  if (clause.startsWith("in "))
    return `${capitalize(describeStudy(paper))} reported that ${clause}`;
  return `${introduceStudy(paper)}, ${clause}`;
}

/** For a question about one paper, whose passages may be its aim or methods. */
export function formatExcerpt(evidence: Evidence): string {
  return `This is ${describeStudy(evidence.paper)}. From its abstract: ${formatPassages(evidence)}`;
}

import type { PaperDetail } from "@lamella/contract";

import { spellOutAbbreviations } from "../../summary/abbreviations";
import { capitalize, trimLinks, trimOpening } from "../../summary/trimSentence";
import { trimSpreads } from "../../summary/trimStatistics";
import type { Evidence } from "../answerTypes";
import { createPaperGlossary, joinAbstract } from "../retrieval/paperText";
import { introduceBackground, introduceStudy } from "./introduceStudy";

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

/** The study's design and size, then its passages with the paper's own abbreviations spelled out. */
export function formatFinding({ paper, passages, isBackground }: Evidence): string {
  const sentences = passages.map(editPassage);
  const quotation = spellOutAbbreviations(sentences.join(" "), createPaperGlossary(paper))
    .replace(CAPITALIZED_WORD, (word) => (isProperNoun(word, paper) ? word : word.toLowerCase()))
    // The app would render "[3]" as a citation marker.
    .replace(/\[(\d+)\]/g, "($1)");
  return `${isBackground ? introduceBackground(paper) : introduceStudy(paper)}, ${quotation}`;
}

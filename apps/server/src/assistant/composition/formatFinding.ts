import type { PaperDetail } from "@lamella/contract";

import { spellOutAbbreviations } from "../../summary/abbreviations";
import { trimLinks, trimOpening } from "../../summary/trimSentence";
import { trimSpreads } from "../../summary/trimStatistics";
import type { Evidence } from "../answerTypes";
import { createPaperGlossary, joinAbstract } from "../retrieval/paperText";
import { introduceStudy } from "./introduceStudy";

const CAPITALIZED_WORD = /^(?:A(?= )|[A-Z][a-z]+\b)/;
const EPONYM =
  /^(?:Achilles|Bankart|Bayesian|Cobb|Constant|Cox|Dupuytren|Ewing|Harris|Kaplan|Kellgren|Lachman|Latarjet|Lisfranc|Lysholm|Oswestry|Oxford|Paget|Pavlik|Perthes|Ponseti|Tegner)$/;

/** A proper noun is capitalized inside a sentence, and never appears in lowercase. */
function isProperNoun(word: string, paper: PaperDetail): boolean {
  const abstract = joinAbstract(paper);
  const isCapitalizedInside = new RegExp(String.raw`[a-z,] ${word}\b`).test(abstract);
  return EPONYM.test(word) || (isCapitalizedInside && !abstract.includes(word.toLowerCase()));
}

/**
 * The study's introduction followed by its passages. The only edits remove connectives, spreads and
 * test statistics, and spell out the paper's own abbreviations.
 */
export function formatFinding({ paper, passages }: Evidence): string {
  const sentences = passages.map((passage) => trimSpreads(trimLinks(trimOpening(passage))));
  const quotation = spellOutAbbreviations(sentences.join(" "), createPaperGlossary(paper))
    .replace(CAPITALIZED_WORD, (word) => (isProperNoun(word, paper) ? word : word.toLowerCase()))
    // The app would render "[3]" as a citation marker.
    .replace(/\[(\d+)\]/g, "($1)");
  return `${introduceStudy(paper)}, ${quotation}`;
}

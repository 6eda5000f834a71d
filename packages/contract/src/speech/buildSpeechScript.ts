import type { Paper } from "../api/papers";
import { describeEvidence } from "./describeEvidence";
import { normalizeForSpeech } from "./normalizeForSpeech";

/** Drops the catalog's subtitle, translation and qualifier, as in "Spine (Phila Pa 1976)". */
function shortenJournalName(name: string): string {
  return name.replace(/ [:=] .*| \([^)]*\)/g, "").replace(/\. /g, ", ");
}

function listWarnings(paper: Paper): string[] {
  const warnings: string[] = [];
  if (paper.retracted) warnings.push("This paper has been retracted");
  if (paper.expressionOfConcern)
    warnings.push("The journal has published an expression of concern");
  if (paper.preprint) warnings.push("This is a preprint, and has not been peer reviewed");
  if (paper.removed) warnings.push("Pub Med has removed this record");
  return warnings;
}

function terminateSentence(text: string): string {
  return /[.?!]$/.test(text) ? text : `${text}.`;
}

/** What the server's engine and the device's voice say. Warnings precede the findings they qualify. */
export function buildSpeechScript(paper: Paper): string {
  const sentences = [
    paper.title,
    shortenJournalName(paper.journal.name),
    ...listWarnings(paper),
    describeEvidence(paper),
    paper.summary,
  ];
  return normalizeForSpeech(sentences.filter(Boolean).map(terminateSentence).join(" "));
}

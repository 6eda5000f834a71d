import { TOPIC_QUERY_MAX_LENGTH } from "@lamella/contract";

import { fieldKindOf } from "./fields";
import { groupTokens, type Clause, type Group } from "./groups";
import { textTermsFor } from "./headingText";
import { endOf, isSearchable, tokenize, type Term } from "./tokenize";

/** Whether a paper could start to match on the day that NLM indexes it. */
export function dependsOnIndexing(query: string): boolean {
  return tokenize(query)
    .filter(isSearchable)
    .some((term) => !["text", "citation"].includes(fieldKindOf(term)));
}

function matchesByText(operand: Term | Group): boolean {
  if (operand.kind === "term") return ["text", "mixed"].includes(fieldKindOf(operand));
  return operand.clauses.reduce((soFar, clause) => {
    if (clause.operator === "NOT") return soFar;
    const matches = matchesByText(clause.operand);
    return clause.operator === "OR" ? soFar || matches : soFar && matches;
  }, true);
}

function runsOfAlternatives({ clauses }: Group): Clause[][] {
  const runs: Clause[][] = [];
  for (const clause of clauses) {
    if (clause.operator === "OR") runs.at(-1)?.push(clause);
    else runs.push([clause]);
  }
  return runs;
}

/** Widening an exclusion would lose papers, so nothing under a NOT counts. */
function headingsWithoutText(operand: Term | Group): Term[] {
  if (operand.kind === "term") return fieldKindOf(operand) === "heading" ? [operand] : [];
  return runsOfAlternatives(operand).flatMap((run) => {
    const wanted = run.filter(({ operator }) => operator !== "NOT").map((clause) => clause.operand);
    return wanted.some(matchesByText) ? [] : wanted.flatMap(headingsWithoutText);
  });
}

function widenHeading(query: string, heading: Term): string {
  const textTerms = textTermsFor(heading.text);
  if (textTerms.length === 0) return query;
  const group = `(${[heading.typed, ...textTerms].join(" OR ")})`;
  return query.slice(0, heading.start) + group + query.slice(endOf(heading));
}

/** The query with each MeSH heading also sought in titles and abstracts, if that adds anything. */
export function widerQuery(query: string): string | null {
  const wider = headingsWithoutText(groupTokens(tokenize(query))).reduceRight(widenHeading, query);
  return wider === query || wider.length > TOPIC_QUERY_MAX_LENGTH ? null : wider;
}

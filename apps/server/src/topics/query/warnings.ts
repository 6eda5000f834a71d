import type { SearchResult } from "../../pubmed/pubmedClient";
import { allowsProximity, fieldKindOf, isKnownTag, nearestTag } from "./fields";
import { groupTokens, type Group } from "./groups";
import { tokenize, type Term, type Token } from "./tokenize";

const MIXED_OPERATORS =
  "OR is mixed with AND or NOT without parentheses. PubMed reads from left to right, so put parentheses around the terms that OR joins.";

function unknownTagWarning({ tag }: Term): string | null {
  if (!tag || isKnownTag(tag.name)) return null;
  const near = tag.name.includes("~") ? tag.name.replace(/\s*~/, ":~") : nearestTag(tag.name);
  const advice = near ? ` Did you mean [${near}]?` : "";
  return `${tag.typed} isn't a known tag, so PubMed searches all fields instead.${advice}`;
}

function modifierFault({ tag, text, quoted }: Term, isIndexed: boolean): string | null {
  if (!tag?.modifier || !isKnownTag(tag.name)) return null;
  if (tag.modifier === "noexp") {
    return isIndexed ? null : "It works only with [mh], [majr], [sh] and [pt].";
  }
  if (!/^~\d+$/.test(tag.modifier)) return "A tag takes only :noexp, or a proximity such as :~2.";
  if (!allowsProximity(tag.name)) return "Proximity works only with [ti], [tiab] and [ad].";
  if (!quoted || !/[\s-]/.test(text))
    return "Proximity needs two or more words in quotation marks.";
  return text.includes("*") ? "Proximity doesn't work with a wildcard." : null;
}

function modifierWarning(term: Term): string | null {
  const fault = modifierFault(term, ["heading", "indexed"].includes(fieldKindOf(term)));
  return fault && `PubMed ignores what follows the colon in ${term.typed}. ${fault}`;
}

/** A phrase counts from its first word, so "vitamin d*" is sound. */
function wildcardWarning({ text, quoted, tag }: Term): string | null {
  const phrases = quoted || tag ? [text] : text.split(" ");
  const short = phrases.find((phrase) => /^.{0,3}\*/.test(phrase));
  return short
    ? `PubMed ignores the * in ${short}, since it needs four characters before it.`
    : null;
}

/** Inside a name, as in `Wounds and Injuries[mh]`, such a word is only a word. */
function lowerCaseWarning(term: Term, previous?: Token): string | null {
  if (term.quoted) return null;
  const followsTerm = previous && previous.kind !== "open" && previous.kind !== "operator";
  const word = term.text.split(" ").find((candidate, at) => {
    if (!/^(?:and|or|not)$/i.test(candidate)) return false;
    if (at === 0) return followsTerm;
    return !term.tag || (fieldKindOf(term) === "text" && candidate.toLowerCase() === "or");
  });
  return word
    ? `If “${word}” is meant as an operator, write it in capitals: ${word.toUpperCase()}.`
    : null;
}

function looseTagWarning({ typed }: Token, previous?: Token): string {
  return previous?.kind === "close"
    ? `PubMed ignores ${typed} after a group in parentheses. Put the tag after each term inside.`
    : `PubMed ignores ${typed} where it has no term of its own before it.`;
}

/** `a OR b NOT c` reads left to right just as it is meant, so it passes. */
function mixesOperators({ clauses }: Group): boolean {
  const operators = clauses.slice(1).map(({ operator }) => operator);
  const lastOr = operators.lastIndexOf("OR");
  return (
    (lastOr >= 0 && (operators.includes("AND") || operators.slice(0, lastOr).includes("NOT"))) ||
    clauses.some(({ operand }) => operand.kind === "group" && mixesOperators(operand))
  );
}

/** What PubMed runs without a word, though hardly as the writer meant it. */
export function syntaxWarnings(query: string): string[] {
  const tokens = tokenize(query);
  const warnings = tokens.flatMap((token, at) => {
    if (token.kind === "looseTag") return [looseTagWarning(token, tokens[at - 1])];
    if (token.kind !== "term") return [];
    return [
      unknownTagWarning(token),
      modifierWarning(token),
      wildcardWarning(token),
      lowerCaseWarning(token, tokens[at - 1]),
    ];
  });
  if (mixesOperators(groupTokens(tokens))) warnings.push(MIXED_OPERATORS);
  return [...new Set(warnings)].filter((warning) => warning !== null);
}

function quoteEach(terms: string[]): string[] {
  return [...new Set(terms)].map((term) => (term.includes('"') ? term : `“${term}”`));
}

export function replyWarnings({ notFound, ignored }: SearchResult): string[] {
  return [
    ...quoteEach(notFound).map(
      (term) => `PubMed didn't find ${term}. Check the spelling, or try other words.`,
    ),
    ...quoteEach(ignored).map((term) => `PubMed left ${term} out of the search.`),
  ];
}

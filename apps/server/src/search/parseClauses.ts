/** Matches a paper that contains any of `phrases`, or none of them if `isNegated`. */
export interface Clause {
  phrases: string[];
  isNegated: boolean;
  /** The final word of the input, which may be incomplete. Also included in `phrases`. */
  prefix?: string;
}

const TOKEN = /"[^"]*"|[^\s"()/-]+/g;
const ET_AL = /\bet\.? al\b\.?/gi;
const PUBMED_FIELD_TAG =
  /\[(?:ti|tiab|ab|tw|au|ta|dp|mh|majr|mesh(?: terms)?|title(?:\/abstract)?|author|journal|all fields)\]/gi;

/** A prefix shorter than 3 letters matches too many lexemes. */
const TRAILING_PREFIX = /(?<=^|[\s(/-])\p{L}{3,}$/u;

function normalizeText(text: string): string {
  // PostgreSQL's parser would skip from "<" to ">" as an XML tag.
  const plainText = text.normalize().replaceAll("<", " ").replace(/[“”„]/g, '"');
  return plainText.replace(ET_AL, " ").replace(PUBMED_FIELD_TAG, " ");
}

/** Splits `text` into clauses that must all match. As in PubMed, operators are uppercase. */
export function parseClauses(text: string): Clause[] {
  const normalized = normalizeText(text);
  const tokens = normalized.match(TOKEN) ?? [];
  const clauses: Clause[] = [];

  for (const [index, token] of tokens.entries()) {
    if (["AND", "OR", "NOT"].includes(token)) continue;
    const previousToken = tokens[index - 1];
    let clause = clauses.at(-1);
    if (!clause || previousToken !== "OR") {
      clause = { phrases: [], isNegated: previousToken === "NOT" };
      clauses.push(clause);
    }
    clause.phrases.push(token);
    const isPrefix = index === tokens.length - 1 && TRAILING_PREFIX.test(normalized);
    if (isPrefix && !clause.isNegated) clause.prefix = token;
  }
  return clauses;
}

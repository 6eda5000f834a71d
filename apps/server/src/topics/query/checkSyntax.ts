import { PubmedQueryError } from "../../pubmed/errors";
import { endOf, isSearchable, tokenize, type Span, type Token } from "./tokenize";

const CONTEXT_LENGTH = 20;

/** Nobody counts characters on a phone, so the place is shown by the words around it. */
function faultAt(query: string, span: Span, fault: string): PubmedQueryError {
  const from = Math.max(0, span.start - CONTEXT_LENGTH);
  const to = endOf(span) + CONTEXT_LENGTH;
  const before = query.slice(from, span.start);
  const after = query.slice(endOf(span), to);
  const lead = from > 0 ? `…${before.replace(/^\S*\s+(?=\S)/, "")}` : before;
  const tail = to < query.length ? `${after.replace(/(?<=\S)\s+\S*$/, "")}…` : after;
  return new PubmedQueryError(
    `${fault}, at character ${span.start + 1}: ${lead}${span.typed}${tail}`,
  );
}

function checkQuotes(query: string, tokens: Token[]): void {
  const last = tokens.find(({ typed }) => typed === '"');
  if (!last) return;
  // One missing mark shifts every later pair, so the first "phrase" that holds syntax is to blame.
  const shifted = tokens.find(
    (token) => token.kind === "term" && token.quoted && /\[|\b(?:AND|OR|NOT)\b/.test(token.text),
  );
  const { start } = shifted ?? last;
  throw faultAt(query, { typed: '"', start }, "A quotation mark is never closed");
}

function checkPairs(query: string, tokens: Token[]): void {
  checkQuotes(query, tokens);
  const open: Token[] = [];
  for (const token of tokens) {
    if (token.typed === "[") throw faultAt(query, token, "A square bracket is never closed");
    if (token.typed === "]") throw faultAt(query, token, "A square bracket is never opened");
    if (token.kind === "open") open.push(token);
    if (token.kind === "close" && !open.pop()) {
      throw faultAt(query, token, "A parenthesis is never opened");
    }
  }
  const unclosed = open.pop();
  if (unclosed) throw faultAt(query, unclosed, "A parenthesis is never closed");
}

function sequenceFault(token: Token, previous?: Token, next?: Token): string | null {
  if (token.kind === "open" && next?.kind === "close") return "A pair of parentheses is empty";
  if (token.kind === "term" && token.text === "") return "A pair of quotation marks is empty";
  if (token.kind !== "operator") return null;
  if (!previous || previous.kind === "open") return `${token.typed} needs a term before it`;
  if (!next || next.kind === "close") return `${token.typed} needs a term after it`;
  if (next.kind !== "operator") return null;
  return token.operator === "AND" && next.operator === "NOT"
    ? "PubMed takes NOT alone in place of AND NOT"
    : `Two operators stand in a row (${token.typed} ${next.typed})`;
}

/** A history number such as `#1` resolves only in the pubmed.gov session that created it. */
function refuseHistoryNumbers(tokens: Token[]): void {
  const historyNumber = tokens.find(({ typed }) => /^#\d+$/.test(typed));
  if (!historyNumber) return;
  throw new PubmedQueryError(
    `${historyNumber.typed} points to your search history on PubMed, which Lamella can't see. Replace it with that search's terms.`,
  );
}

/** PubMed would repair such a query in silence, and the repair could swallow an added clause. */
export function refuseUnpaired(query: string): void {
  checkPairs(query, tokenize(query));
}

/** Names the first fault that would make PubMed guess at what was meant. */
export function refuseBrokenQuery(query: string): void {
  const tokens = tokenize(query).filter(({ kind }) => kind !== "looseTag");
  checkPairs(query, tokens);
  refuseHistoryNumbers(tokens);
  for (const [at, token] of tokens.entries()) {
    const fault = sequenceFault(token, tokens[at - 1], tokens[at + 1]);
    if (fault) throw faultAt(query, token, fault);
  }
  if (!tokens.some(isSearchable))
    throw new PubmedQueryError("This query has no words to search for.");
}

import { PubmedQueryError } from "./errors";
import type { DateWindow } from "./pubmedClient";

/** The dates go into the query itself, the only form that is documented for every date field. */
export function searchTerm(query: string, window: DateWindow | undefined): string {
  refuseUnclosed(query);
  if (!window) return query;
  const days = `${window.from}:${window.to}`.replaceAll("-", "/");
  return `(${query}) AND (${window.fields.map((field) => `${days}[${field}]`).join(" OR ")})`;
}

/** PubMed would repair such a query in silence, and the repair could swallow the dates. */
function refuseUnclosed(query: string): void {
  const unquoted = query.replace(/"[^"]*"/g, "");
  if (unquoted.includes('"')) throw new PubmedQueryError("A quotation mark is never closed.");
  let depth = 0;
  for (const character of unquoted) {
    if (character === "(") depth++;
    if (character === ")" && --depth < 0) break;
  }
  if (depth !== 0) throw new PubmedQueryError("The parentheses don't pair up.");
}

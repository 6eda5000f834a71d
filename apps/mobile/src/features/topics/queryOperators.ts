export const QUERY_OPERATORS = ["AND", "OR", "NOT", "[tiab]", "[MeSH]"] as const;
export type QueryOperator = (typeof QUERY_OPERATORS)[number];

/** Adds an operator at the cursor: a Boolean between single spaces, a field tag against its word. */
export function insertOperator(
  query: string,
  cursor: number,
  operator: QueryOperator,
): { query: string; cursor: number } {
  const before = query.slice(0, cursor).trimEnd();
  const after = query.slice(cursor).trimStart();
  const isTag = operator.startsWith("[");
  const gapBefore = isTag || before === "" ? "" : " ";
  const gapAfter = isTag && after.startsWith(")") ? "" : " ";
  const head = before + gapBefore + operator + gapAfter;
  return { query: head + after, cursor: head.length };
}

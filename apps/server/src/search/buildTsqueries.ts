import { sql } from "drizzle-orm";

import type { Queryable } from "../db/database";
import type { Clause } from "./parseClauses";
import { listCompletions, listSpellings } from "./wordVariants";

function expandClause({ phrases, isNegated, prefix = "" }: Clause): Required<Clause> {
  const completions = listCompletions(prefix.toLowerCase());
  return { phrases: [...phrases, ...completions].flatMap(listSpellings), isNegated, prefix };
}

/**
 * Builds a `tsquery` for each of `clauses`, omitting those that contain only stop words.
 * `phraseto_tsquery` and `plainto_tsquery` build each term, so input can't inject an operator.
 */
export async function buildTsqueries(db: Queryable, clauses: Clause[]): Promise<string[]> {
  const { rows } = await db.execute<{ terms: string[]; isNegated: boolean }>(
    sql`select "isNegated", array(
          select query::text
          from unnest(phrases) phrase, phraseto_tsquery('english', searchable(phrase)) query
          where numnode(query) > 0
          union
          select plainto_tsquery('simple', searchable(prefix))::text || ':*'
          where numnode(plainto_tsquery('english', searchable(prefix))) > 0) as terms
        from json_to_recordset(${JSON.stringify(clauses.map(expandClause))}::json)
          as clause(phrases text[], "isNegated" boolean, prefix text)`,
  );
  return rows
    .filter(({ terms }) => terms.length > 0)
    .map(({ terms, isNegated }) => `${isNegated ? "!" : ""}(${terms.join(" | ")})`);
}

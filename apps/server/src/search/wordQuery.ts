import { sql, type SQL } from "drizzle-orm";

import type { Database } from "../db/database";
import { onlyRow, queryRows } from "../db/queryRows";

/** Fewer letters begin too many words. */
const UNFINISHED_WORD = /(?<=^|[\s/-])\p{L}{3,}$/u;

const STEMMED_ENDINGS = "al ation ative ence ility ing ion itis ity ive ized ment".split(" ");

/** The index holds "disloc", which "dislocat" doesn't begin, so a half-typed ending is finished. */
function completionsOf(word: string): string[] {
  return STEMMED_ENDINGS.flatMap((ending) =>
    [...ending].flatMap((_, typed) =>
      typed > 0 && word.endsWith(ending.slice(0, typed)) ? [word + ending.slice(typed)] : [],
    ),
  );
}

function phraseQueries(phrases: string[]): SQL {
  return sql`array(
    select distinct query::text
    from unnest(${sql.param(phrases)}::text[]) phrase,
      phraseto_tsquery('english', searchable(phrase)) query
    where numnode(query) > 0)`;
}

/**
 * The text as a `tsquery`: every word and quoted phrase, with the last word also as a prefix.
 * PostgreSQL's plain-text readers build each term, so nothing typed becomes an operator.
 */
export async function wordQuery(db: Database, text: string): Promise<string> {
  // The parser would skip from "<" to ">" as a tag.
  const terms = text.normalize().replaceAll("<", " ").replace(/[“”„]/g, '"');
  const last = UNFINISHED_WORD.exec(terms)?.[0] ?? "";
  const finished = terms.replace(UNFINISHED_WORD, "").match(/"[^"]*"|[^\s"/-]+/g) ?? [];

  const row = await queryRows<{ required: string[]; stems: string[]; prefix: string | null }>(
    db,
    sql`select ${phraseQueries(finished)} as required,
      ${phraseQueries([last, ...completionsOf(last)])} as stems,
      case when numnode(plainto_tsquery('english', ${last})) > 0
        then plainto_tsquery('simple', searchable(${last}))::text end as prefix`,
  ).then(onlyRow);

  const ending = row.prefix ? [[`${row.prefix}:*`, ...row.stems].join(" | ")] : [];
  return [...row.required, ...ending].map((term) => `(${term})`).join(" & ");
}

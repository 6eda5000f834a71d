import type { FeedQuery } from "@lamella/contract";
import { and, sql, type SQL } from "drizzle-orm";

import { isForUser, journalOf } from "./candidates";
import { cellsOf } from "./cells";

function scopeFor(userId: string, { subspecialty, topic, journal }: FeedQuery): SQL {
  const inCell = sql`pmid in (
    select pmid from ${cellsOf(userId)}
    where row_id = ${subspecialty} and topic_id is not distinct from ${topic ?? null})`;
  const scope = and(
    subspecialty ? inCell : undefined,
    topic ? sql`${topic} = any(topic_ids)` : undefined,
    journal ? sql`${journalOf} = ${journal}` : undefined,
  );
  return scope ?? isForUser;
}

/** Which of the candidates a request lists. */
export function filterFor(userId: string, query: FeedQuery): SQL {
  const { levels, designs, favoritesOnly } = query;
  const conditions = [scopeFor(userId, query)];
  if (levels?.length) conditions.push(sql`evidence_level = any(${sql.param(levels)})`);
  if (designs?.length) conditions.push(sql`design = any(${sql.param(designs)})`);
  if (favoritesOnly) conditions.push(sql`in_favorite`);
  return sql.join(conditions, sql` and `);
}

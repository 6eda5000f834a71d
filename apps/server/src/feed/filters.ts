import type { FeedQuery } from "@lamella/contract";
import { sql, type SQL } from "drizzle-orm";

import { isForUser } from "./candidates";

/** Which of the candidates a request lists. */
export function filterFor({ levels, designs }: FeedQuery): SQL {
  const conditions = [isForUser];
  if (levels?.length) conditions.push(sql`evidence_level = any(${sql.param(levels)})`);
  if (designs?.length) conditions.push(sql`design = any(${sql.param(designs)})`);
  return sql.join(conditions, sql` and `);
}

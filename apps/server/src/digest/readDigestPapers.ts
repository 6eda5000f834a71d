import type { Digest, User } from "@lamella/contract";
import { sql, type SQL } from "drizzle-orm";

import type { Database } from "../db/database";
import { onlyRow, queryRows } from "../db/queryRows";
import { isForUser, withCandidates } from "../feed/candidates";
import type { Period } from "../feed/period";
import { buildItemsJson, defineScored, selectRanked } from "../feed/ranking";

const TOP_ITEM_LIMIT = 10;
const TOPIC_ITEM_LIMIT = 3;
const NETWORK_ITEM_LIMIT = 5;

type DigestPapers = Pick<Digest, "total" | "topItems" | "topics" | "network">;

/** Selects one row, the contract's `DigestSection`, for the papers that satisfy `condition`. */
function selectSection(userId: string, condition: SQL, limit: number): SQL {
  const isTopPaper = sql`pmid in (select pmid from top_papers)`;
  const otherPapers = selectRanked(sql`${condition} and not ${isTopPaper}`, limit);
  return sql`
    select count(*) as total, count(*) filter (where ${isTopPaper}) as "topCount",
      ${buildItemsJson(userId, otherPapers)} as items
    from scored where ${condition}`;
}

/** A newly indexed paper belongs to an earlier period, so it is listed only under its topic. */
export async function readDigestPapers(
  db: Database,
  user: User,
  { startDate, endDate }: Period,
): Promise<DigestPapers> {
  const topicSection = selectSection(user.id, sql`t.id = any(topic_ids)`, TOPIC_ITEM_LIMIT);
  const networkSection = selectSection(user.id, sql`orcids is not null`, NETWORK_ITEM_LIMIT);
  const statement = sql`
    ${withCandidates(user, startDate, endDate)},
    ${defineScored(isForUser)},
    top_papers as materialized (${selectRanked(sql`not newly_indexed`, TOP_ITEM_LIMIT)})
    select (select count(*)::integer from scored) as total,
      ${buildItemsJson(user.id, sql`select * from top_papers`)} as "topItems",
      to_json(array(
        select to_jsonb(section) || jsonb_build_object('id', t.id, 'name', t.name)
        from topics t, lateral (${topicSection}) section
        where t.user_id = ${user.id} and (t.paused_at is null or section.total > 0)
        order by section.total = 0, t.created_at, t.id
      )) as topics,
      (select to_json(section) from (${networkSection}) section) as network`;
  return onlyRow(await queryRows<DigestPapers>(db, statement));
}

import type { TopicMatchPage, User } from "@lamella/contract";
import { sql } from "drizzle-orm";

import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";
import { paperJson } from "../papers/paperJson";
import { topicNotFound } from "./editTopics";

const PAGE_SIZE = 20;

export async function listTopicMatches(
  db: Database,
  user: User,
  topicId: string,
  offset: number,
): Promise<TopicMatchPage> {
  const [page] = await queryRows<Omit<TopicMatchPage, "nextOffset">>(
    db,
    sql`
      with topic as (select * from topics where id = ${topicId} and user_id = ${user.id}),
      matches as materialized (
        select m.pmid, m.week_start
        from topic t join search_matches m using (search_id)
        where (t.paused_at is null or m.found_at <= t.paused_at)
          and not exists (select from papers where pmid = m.pmid and not in_feeds)
          and m.pmid not in (select pmid from hidden_papers where user_id = ${user.id})
      ),
      page as (
        select * from matches order by week_start desc, pmid desc offset ${offset} limit ${PAGE_SIZE}
      )
      select (select count(*)::integer from matches) as total, to_json(array(
        select ${paperJson} from page join papers p using (pmid)
        order by page.week_start desc, pmid desc)) as items
      from topic`,
  );
  if (!page) throw topicNotFound();
  const nextOffset = offset + PAGE_SIZE;
  return { ...page, nextOffset: nextOffset < page.total ? nextOffset : null };
}

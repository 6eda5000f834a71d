import { weekStartOf, type Topic, type User } from "@lamella/contract";
import { sql } from "drizzle-orm";

import { queryRows } from "../db/queryRows";
import { withCandidates } from "../feed/candidates";
import type { Services } from "../services";

export async function listTopics({ db, now }: Services, user: User): Promise<Topic[]> {
  const rows = await queryRows<Omit<Topic, "lastRunAt"> & { lastRunAt: Date | null }>(
    db,
    sql`
      ${withCandidates(user, weekStartOf(now()))},
      counts as (select unnest(topic_ids) as id, count(*)::integer from candidates group by 1)
      select t.id, t.name, t.query, t.subspecialty_id as "subspecialtyId",
        case when t.paused_at is null then s.fault end as fault,
        s.last_run_at as "lastRunAt",
        coalesce(counts.count, 0) as "weekMatchCount",
        case when t.paused_at is not null then 'paused'
          when s.fault is null then 'active' else 'error' end as status,
        s.awaited and t.paused_at is null as searching
      from topics t join searches s on s.id = t.search_id left join counts on counts.id = t.id
      where t.user_id = ${user.id}
      order by t.created_at, t.id`,
  );
  return rows.map((row) => ({ ...row, lastRunAt: row.lastRunAt?.toISOString() ?? null }));
}

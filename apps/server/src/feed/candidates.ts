import { shiftDate, type IsoDate, type User } from "@lamella/contract";
import { sql, type SQL } from "drizzle-orm";

import { buildPeriodFilter } from "./period";

const RANKED_COLUMNS = sql.raw(
  "p.pmid, p.pub_date, p.evidence_level, p.design, p.journal_id, p.subspecialty_ids",
);

/**
 * Opens a statement with `candidates`: every paper from `startDate` through `endDate` that the user
 * could be shown, with what ties it to them. Every list and count starts here, so they can't disagree.
 */
export function withCandidates(
  user: User,
  startDate: IsoDate,
  endDate: IsoDate = shiftDate(startDate, 6),
): SQL {
  const period = { startDate, endDate };
  return sql`
    with interests as materialized (
      select
        coalesce(
          (select array_agg(id) from subspecialties where id = any(${sql.param(user.subspecialties)})),
          array(select id from subspecialties where is_default)
        ) as subspecialty_ids,
        array(select journal_id from favorite_journals where user_id = ${user.id}) as journal_ids
    ),
    hits as materialized (
      select pmid,
        array_agg(topic_id) filter (where topic_id is not null) as topic_ids,
        array_agg(orcid) filter (where orcid is not null) as orcids
      from (
        select m.pmid, t.id as topic_id, null as orcid
        from topics t join search_matches m using (search_id)
        where t.user_id = ${user.id} and ${buildPeriodFilter("m", period)}
          and (t.paused_at is null or m.found_at <= t.paused_at)
        union all
        select r.pmid, null, r.orcid
        from follows f join researcher_papers r on r.orcid = f.researcher_orcid
        where f.user_id = ${user.id} and ${buildPeriodFilter("r", period)}
      ) hit
      group by pmid
    ),
    week_papers as (
      select ${RANKED_COLUMNS}, p.orthopedic, hits.topic_ids, hits.orcids,
        p.created_on < ${startDate} as newly_indexed
      from hits join papers p using (pmid)
      where p.in_feeds
      union all
      select ${RANKED_COLUMNS}, true, null, null, false
      from papers p
      where ${buildPeriodFilter("p", period)} and p.orthopedic and p.in_feeds
        and p.pmid not in (select pmid from hits)
    ),
    candidates as not materialized (
      select p.*,
        p.subspecialty_ids && (select subspecialty_ids from interests) as in_subspecialty,
        array[p.journal_id] <@ (select journal_ids from interests) as in_favorite
      from week_papers p
      where p.pmid not in (select pmid from hidden_papers where user_id = ${user.id})
    )`;
}

/** Holds for the candidates that make up the user's own feed. */
export const isForUser: SQL = sql.raw(
  "(in_subspecialty or in_favorite or topic_ids is not null or orcids is not null)",
);

/** The journal that a candidate counts for: a general journal brings only its orthopedic papers. */
export const journalOf: SQL = sql.raw("(case when orthopedic then journal_id end)");

import { weekStartOf, type ListedJournal, type User } from "@lamella/contract";
import { sql } from "drizzle-orm";

import { queryRows } from "../db/queryRows";
import { journalOf, withCandidates } from "../feed/candidates";
import type { Services } from "../services";

/** The listed journals, the user's favorites, and any other with an orthopedic paper this week. */
export function listJournals({ db, now }: Services, user: User): Promise<ListedJournal[]> {
  return queryRows(
    db,
    sql`
      ${withCandidates(user, weekStartOf(now()))},
      counts as (select ${journalOf} as id, count(*)::integer from candidates group by 1)
      select id, name, abbreviation, issns, impact_factor::float8 as "impactFactor",
        id = any(journal_ids) as favorite, coalesce(count, 0) as "weekCount"
      from journals left join counts using (id), interests
      where (scope is not null and not historical) or count > 0 or id = any(journal_ids)
      order by favorite desc, "weekCount" desc, name`,
  );
}

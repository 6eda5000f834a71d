import { sql, type SQL } from "drizzle-orm";

/** The contract's reasons for a candidate `c`. */
export function reasonsJson(userId: string): SQL {
  return sql`
    array(
      select json_build_object('type', 'topic', 'refId', id, 'label', name)
      from topics where id = any(c.topic_ids) order by created_at, id
    ) || array(
      select json_build_object('type', 'network', 'refId', researcher_orcid, 'label', researcher_name)
      from follows where user_id = ${userId} and researcher_orcid = any(c.orcids)
      order by researcher_name
    ) || array(
      select json_build_object('type', 'subspecialty', 'refId', s.id, 'label', s.name)
      from subspecialties s, interests
      where s.id = any(c.subspecialty_ids) and s.id = any(interests.subspecialty_ids)
      order by s.display_order
    ) || array(
      select json_build_object('type', 'journal', 'refId', id, 'label', abbreviation)
      from journals where c.in_favorite and id = c.journal_id
    )`;
}

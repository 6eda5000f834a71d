import {
  UNFILED_ROW,
  type IsoDate,
  type Matrix,
  type MatrixRow,
  type User,
} from "@lamella/contract";
import { sql, type SQL } from "drizzle-orm";

import type { Database } from "../db/database";
import { onlyRow, queryRows } from "../db/queryRows";
import { withCandidates } from "../feed/candidates";
import { cellsOf } from "../feed/cells";

type RowHead = Pick<MatrixRow, "subspecialtyId" | "name" | "followed">;

interface MatrixParts {
  topics: Matrix["topics"];
  heads: RowHead[];
  /** By "row/topic", with no topic for "All papers". */
  counts: Record<string, number> | null;
}

/** Selects one row of `MatrixParts`. */
export function buildMatrixSql(user: User, weekStart: IsoDate): SQL {
  return sql`
    ${withCandidates(user, weekStart)}
    select
      to_json(array(
        select json_build_object('id', id, 'name', name)
        from topics where user_id = ${user.id} order by created_at, id
      )) as topics,
      to_json(array(
        select json_build_object('subspecialtyId', id, 'name', name, 'followed', id = any(subspecialty_ids))
        from subspecialties, interests order by id = any(subspecialty_ids) desc, display_order, id
      )) as heads,
      (
        select json_object_agg(concat(row_id, '/', topic_id), count)
        from (select row_id, topic_id, count(*) from ${cellsOf(user.id)} group by 1, 2) counted
      ) as counts`;
}

export async function readMatrix(db: Database, user: User, weekStart: IsoDate): Promise<Matrix> {
  const statement = buildMatrixSql(user, weekStart);
  const { topics, heads, counts } = onlyRow(await queryRows<MatrixParts>(db, statement));

  function rowOf(head: RowHead): MatrixRow {
    const countOf = (topicId: string): number => counts?.[`${head.subspecialtyId}/${topicId}`] ?? 0;
    return { ...head, total: countOf(""), counts: topics.map((topic) => countOf(topic.id)) };
  }

  const unfiled = rowOf({ subspecialtyId: UNFILED_ROW, name: null, followed: false });
  return { weekStart, topics, rows: heads.map(rowOf).concat(unfiled.total > 0 ? unfiled : []) };
}

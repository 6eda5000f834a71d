import type { Conference } from "@lamella/contract";
import { eq, getTableColumns, sql } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { conferences, conferenceSubspecialties } from "../db/schema/conferences";

/** Ordered by deadline, then start date, with nulls last. Includes past meetings. */
export function listConferences(db: Queryable): Promise<Conference[]> {
  const { conferenceId, subspecialtyId } = conferenceSubspecialties;
  const aggregatedIds = sql`array_agg(${subspecialtyId} order by ${subspecialtyId})`;
  return db
    .select({
      ...getTableColumns(conferences),
      subspecialtyIds: sql<string[]>`array_remove(${aggregatedIds}, null)`,
    })
    .from(conferences)
    .leftJoin(conferenceSubspecialties, eq(conferenceId, conferences.id))
    .groupBy(conferences.id)
    .orderBy(conferences.abstractDeadline, conferences.startDate, conferences.name);
}

import { shiftDate, type Conference, type IsoDate, type User } from "@lamella/contract";
import { sql } from "drizzle-orm";

import { listConferences } from "../conferences/listConferences";
import type { Database } from "../db/database";
import { queryRows } from "../db/queryRows";

const NEAR_DEADLINE_DAYS = 30;

/** Lists near deadlines of general meetings, starred ones and those in the user's subspecialties. */
export async function listNearDeadlines(
  db: Database,
  user: User,
  today: IsoDate,
): Promise<Conference[]> {
  const lastDate = shiftDate(today, NEAR_DEADLINE_DAYS);
  const [conferences, reminders] = await Promise.all([
    listConferences(db),
    queryRows<{ key: string }>(
      db,
      sql`select key from sync_records
          where user_id = ${user.id} and kind = 'reminder' and value is not null`,
    ),
  ]);

  function hasNearDeadline({ abstractDeadline }: Conference): boolean {
    return abstractDeadline !== null && abstractDeadline >= today && abstractDeadline <= lastDate;
  }

  function isRelevant({ id, subspecialtyIds }: Conference): boolean {
    return (
      user.subspecialties.length === 0 ||
      subspecialtyIds.length === 0 ||
      subspecialtyIds.some((subspecialtyId) => user.subspecialties.includes(subspecialtyId)) ||
      reminders.some(({ key }) => key === id)
    );
  }

  return conferences.filter(hasNearDeadline).filter(isRelevant);
}

import { oldestWeekStart, PAST_WEEKS, type FeedPage, type IsoDate } from "@lamella/contract";
import { sql } from "drizzle-orm";

import { onlyRow, queryRows } from "../db/queryRows";
import type { Services } from "../services";
import { HOUR_MS } from "../time";

/** Six hours between runs, and one for a run that is slow or retried. */
const OVERDUE_AFTER_MS = 7 * HOUR_MS;

type IngestStatus = Pick<
  FeedPage,
  "checkedAt" | "isCheckOverdue" | "screened" | "backfillProgress"
>;

interface IngestTotals {
  checkedAt: Date | null;
  screened: number | null;
  weeks: number;
  reachedOldest: boolean | null;
}

export async function readIngestStatus(
  { db, now }: Services,
  week: IsoDate,
): Promise<IngestStatus> {
  const { checkedAt, screened, weeks, reachedOldest } = onlyRow(
    await queryRows<IngestTotals>(
      db,
      sql`select max(checked_at) as "checkedAt", count(*)::integer as weeks,
            max(screened) filter (where week_start = ${week}) as screened,
            bool_or(week_start <= ${oldestWeekStart(now())}) as "reachedOldest"
          from ingested_weeks`,
    ),
  );
  return {
    checkedAt: checkedAt?.toISOString() ?? null,
    isCheckOverdue: checkedAt !== null && now().getTime() - checkedAt.getTime() > OVERDUE_AFTER_MS,
    screened: screened ?? 0,
    backfillProgress: reachedOldest ? null : weeks / (PAST_WEEKS + 1),
  };
}

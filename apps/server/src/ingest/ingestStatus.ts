import { oldestWeekStart, PAST_WEEKS, type FeedPage } from "@lamella/contract";
import { sql } from "drizzle-orm";

import { onlyRow, queryRows } from "../db/queryRows";
import type { Services } from "../services";

type IngestStatus = Pick<FeedPage, "checkedAt" | "backfillProgress">;

export async function readIngestStatus({ db, now }: Services): Promise<IngestStatus> {
  const oldestWeek = oldestWeekStart(now());
  const { checkedAt, weeks, reachedOldest } = onlyRow(
    await queryRows<{ checkedAt: Date | null; weeks: number; reachedOldest: boolean | null }>(
      db,
      sql`select max(checked_at) as "checkedAt", count(*)::integer as weeks,
            bool_or(week_start <= ${oldestWeek}) as "reachedOldest"
          from ingested_weeks`,
    ),
  );
  return {
    checkedAt: checkedAt?.toISOString() ?? null,
    backfillProgress: reachedOldest ? null : weeks / (PAST_WEEKS + 1),
  };
}

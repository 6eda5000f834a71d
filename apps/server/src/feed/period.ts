import { shiftDate, weekStartOf, type IsoDate } from "@lamella/contract";
import { sql, type SQL } from "drizzle-orm";

/** Both dates are inclusive. */
export interface Period {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** The date on which a row enters the feed, by table alias. It lies within the row's week. */
const ENTRY_DATES = {
  p: "p.created_on",
  m: `(select case when week_start = m.week_start then created_on
         else least(greatest(indexed_on, m.week_start), m.week_start + 6) end
       from papers where pmid = m.pmid)`,
  r: "(select greatest(created_on, r.week_start) from papers where pmid = r.pmid)",
};

/** Selects the papers `p`, search matches `m` or researcher papers `r` that enter in `period`. */
export function buildPeriodFilter(alias: keyof typeof ENTRY_DATES, period: Period): SQL {
  const { startDate, endDate } = period;
  const weekColumn = sql.raw(`${alias}.week_start`);
  const firstWeek = weekStartOf(startDate);
  // A whole week needs no entry date, which allows an index-only scan.
  if (startDate === firstWeek && endDate === shiftDate(firstWeek, 6)) {
    return sql`${weekColumn} = ${firstWeek}`;
  }
  return sql`${weekColumn} between ${firstWeek} and ${endDate}
    and ${sql.raw(ENTRY_DATES[alias])} <@ daterange(${startDate}, ${endDate}, '[]')`;
}

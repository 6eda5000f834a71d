import {
  shiftDate,
  weekStartOf,
  type FeedItem,
  type FeedPage,
  type FeedQuery,
  type IsoDate,
  type User,
} from "@lamella/contract";
import { sql, type SQL } from "drizzle-orm";

import type { Database } from "../db/database";
import { onlyRow, queryRows } from "../db/queryRows";
import { readIngestStatus } from "../ingest/ingestStatus";
import type { Services } from "../services";
import { withCandidates } from "./candidates";
import { readCursor, writeCursor, type Cursor } from "./cursor";
import { filterFor } from "./filters";
import { buildItemsJson, defineScored, selectRanked } from "./ranking";
import { POINTS_PER_SCORE } from "./score";

export const DEFAULT_PAGE_SIZE = 20;

interface FeedList {
  user: User;
  week: IsoDate;
  query: FeedQuery;
}

/** Selects one row: the `total` of the list, and its first `limit` `items` past `after`. */
export function buildFeedPageSql(
  { user, week, query }: FeedList,
  after: Cursor | undefined,
  limit: number,
): SQL {
  const isAfterCursor = after
    ? sql`(points, pub_date, pmid) < (${after.points}, ${after.pubDate}, ${after.pmid})`
    : sql`true`;
  return sql`
    ${withCandidates(user, week)},
    ${defineScored(filterFor(user.id, query))}
    select (select count(*)::integer from scored) as total,
      ${buildItemsJson(user.id, selectRanked(isAfterCursor, limit))} as items`;
}

async function count(db: Database, { user, week, query }: FeedList): Promise<number> {
  const statement = sql`
    ${withCandidates(user, week)}
    select count(*)::integer as total from candidates where ${filterFor(user.id, query)}`;
  return onlyRow(await queryRows<{ total: number }>(db, statement)).total;
}

function cursorAfter({ paper, score }: FeedItem, week: IsoDate): string {
  const { pubDate, pmid } = paper;
  return writeCursor({ week, points: Math.round(score * POINTS_PER_SCORE), pubDate, pmid });
}

/** Ranks on read: a stored feed for each user would take tens of millions of rows a week. */
export async function readFeed(
  services: Services,
  user: User,
  query: FeedQuery,
): Promise<FeedPage> {
  const { db, now } = services;
  const { limit = DEFAULT_PAGE_SIZE } = query;
  const after = query.cursor ? readCursor(query.cursor) : undefined;
  const week = weekStartOf(after?.week ?? query.week ?? now());
  const pageSql = buildFeedPageSql({ user, week, query }, after, limit + 1);
  const [{ items, total }, ingestStatus] = await Promise.all([
    queryRows<Pick<FeedPage, "items" | "total">>(db, pageSql).then(onlyRow),
    readIngestStatus(services, week),
  ]);
  const lastBeforeMore = items.length > limit ? items[limit - 1] : undefined;
  const weekBefore = { user, week: shiftDate(week, -7), query };
  return {
    items: items.slice(0, limit),
    total,
    nextCursor: lastBeforeMore ? cursorAfter(lastBeforeMore, week) : null,
    weekStart: week,
    previousWeekTotal: lastBeforeMore ? null : await count(db, weekBefore),
    ...ingestStatus,
    // Topics bring papers between two ingests, which take the count.
    screened: Math.max(ingestStatus.screened, total),
  };
}

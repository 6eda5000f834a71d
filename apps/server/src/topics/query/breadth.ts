import { shiftDate, TOPIC_WEEKLY_HIT_LIMIT, utcDateOf } from "@lamella/contract";

import { PubmedQueryError } from "../../pubmed/errors";
import type { CallPriority, DateWindow } from "../../pubmed/pubmedClient";
import type { Services } from "../../services";

type Counter = Pick<Services, "pubmed" | "now">;

/** Hits among the records created in the last `days` days, today included. */
export async function countRecentHits(
  { pubmed, now }: Counter,
  query: string,
  days: number,
  priority: CallPriority,
): Promise<number> {
  const to = utcDateOf(now());
  const window: DateWindow = { from: shiftDate(to, 1 - days), to, fields: ["crdt"] };
  return (await pubmed.search(query, { priority, limit: 0, window })).count;
}

export async function findBreadthFault(
  services: Counter,
  query: string,
  priority: CallPriority,
): Promise<string | null> {
  const count = await countRecentHits(services, query, 7, priority);
  if (count <= TOPIC_WEEKLY_HIT_LIMIT) return null;
  const found = count.toLocaleString("en-US");
  const limit = TOPIC_WEEKLY_HIT_LIMIT.toLocaleString("en-US");
  return `This query is too broad: it found ${found} papers in the last 7 days, and the limit is ${limit}. Narrow it with AND and another term.`;
}

export async function refuseTooBroad(
  services: Counter,
  query: string,
  priority: CallPriority,
): Promise<void> {
  const fault = await findBreadthFault(services, query, priority);
  if (fault) throw new PubmedQueryError(fault);
}

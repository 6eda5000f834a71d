import {
  oldestWeekStart,
  shiftDate,
  TOPIC_WEEKLY_HIT_LIMIT,
  utcDateOf,
  type TopicFault,
} from "@lamella/contract";
import { eq } from "drizzle-orm";

import { searches } from "../db/schema/topics";
import { splitIntoBatches } from "../outside/splitIntoBatches";
import { PubmedQueryError, PubmedUnavailableError } from "../pubmed/errors";
import { FETCH_BATCH_SIZE } from "../pubmed/pubmedClient";
import { resumeDate } from "../pubmed/searchTerm";
import type { Services } from "../services";
import { shiftMoment } from "../time";
import { refuseTooBroad } from "./query/breadth";
import { dependsOnIndexing } from "./query/indexing";
import { RUN_INTERVAL_MS } from "./searchSchedule";
import { storeMatches } from "./storeMatches";

type Search = typeof searches.$inferSelect;

async function collectMatches(services: Services, search: Search, now: Date): Promise<void> {
  const { query, lastRunAt, fault } = search;
  const oldest = oldestWeekStart(now);
  const resume = lastRunAt ? resumeDate(lastRunAt) : oldest;
  const watchesIndexing = dependsOnIndexing(query);

  // A routine run measures its breadth only once its own hits give cause, which saves a call.
  const isUnproven = !lastRunAt || fault?.kind === "query";
  if (isUnproven) await refuseTooBroad(services, query, "background");
  const found = await services.pubmed.searchAll(query, {
    from: resume > oldest ? resume : oldest,
    to: utcDateOf(now),
    fields: watchesIndexing ? ["crdt", "mhda"] : ["crdt"],
  });
  if (!isUnproven && found.length > TOPIC_WEEKLY_HIT_LIMIT) {
    await refuseTooBroad(services, query, "background");
  }

  const lastDayCovered = lastRunAt ? utcDateOf(lastRunAt) : shiftDate(oldest, -1);
  const passedOverUntil = watchesIndexing ? lastDayCovered : null;
  for (const pmids of splitIntoBatches(found, FETCH_BATCH_SIZE)) {
    await storeMatches(services, { searchId: search.id, pmids, passedOverUntil });
  }
}

function faultFor(error: unknown): TopicFault {
  if (error instanceof PubmedQueryError) return { kind: "query", message: error.message };
  if (!(error instanceof PubmedUnavailableError)) throw error;
  return {
    kind: "outage",
    message: "PubMed didn't answer. Lamella keeps trying and will catch up.",
  };
}

export async function runSearch(services: Services, searchId: number): Promise<void> {
  const now = services.now();
  const thisSearch = eq(searches.id, searchId);
  const [search] = await services.db.select().from(searches).where(thisSearch);
  if (!search) return;
  const fault = await collectMatches(services, search, now).then(() => null, faultFor);
  await services.db
    .update(searches)
    .set({
      fault,
      awaited: false,
      ...(!fault && { lastRunAt: now }),
      ...(fault?.kind !== "outage" && { dueAt: shiftMoment(now, RUN_INTERVAL_MS) }),
    })
    .where(thisSearch);
}

import {
  getRecordId,
  routes,
  type SyncReply,
  type SyncRequest,
  type User,
} from "@lamella/contract";

import type { Serve } from "../http/serve";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { pushEdits, type PushOutcome } from "./pushEdits";
import { listRecordsAfter } from "./recordStore";

const PULL_PAGE_SIZE = 1000;

const PUSH_RATE_LIMIT: RateLimit = {
  name: "sync pushes by a user",
  allowed: 2000,
  windowMs: 10 * MINUTE_MS,
  complaint: "That is a lot of changes in a short time.",
};

async function syncRecords(
  services: Services,
  user: User,
  request: SyncRequest,
): Promise<SyncReply> {
  let outcome: PushOutcome = { results: [], editedRecords: [] };
  if (request.edits.length > 0) {
    await spendAllowance(services, PUSH_RATE_LIMIT, user.id);
    outcome = await pushEdits(services, user, request);
  }
  const page = await listRecordsAfter(services.db, user.id, request.cursor, PULL_PAGE_SIZE);
  // A device drops an edit from its queue on this reply, so it needs the record now, not pages later.
  const pageIds = new Set(page.map(getRecordId));
  const recordsOutsidePage = outcome.editedRecords
    .filter((record) => !pageIds.has(getRecordId(record)))
    .map(({ editedAt, ...record }) => record);
  return {
    results: outcome.results,
    records: [...page, ...recordsOutsidePage],
    cursor: page.at(-1)?.version ?? request.cursor,
    hasMore: page.length === PULL_PAGE_SIZE,
  };
}

export function serveSync(serve: Serve, services: Services): void {
  serve(routes.syncRecords, ({ user, body }) => syncRecords(services, user, body));
}

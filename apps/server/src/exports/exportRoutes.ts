import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import { requireCollection } from "../library/readLibrary";
import { requirePlanCapacity } from "../limits/planLimit";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { HOUR_MS } from "../time";
import { buildExportFile } from "./buildExportFile";
import { readCitations } from "./readCitations";

const EXPORT_RATE_LIMIT: RateLimit = {
  name: "exports",
  allowed: 120,
  windowMs: HOUR_MS,
  complaint: "You've exported many files in a short time.",
};

export function serveExports(serve: Serve, services: Services): void {
  const { db } = services;
  serve(routes.exportPapers, async ({ user, body: { format, collectionId } }) => {
    // A plan allows either no exports or unlimited exports, so usage is not counted.
    requirePlanCapacity(user, "exports", 0);
    await spendAllowance(services, EXPORT_RATE_LIMIT, user.id);
    const collection = collectionId ? await requireCollection(db, user.id, collectionId) : null;
    const citations = await readCitations(db, user.id, collectionId);
    return buildExportFile(format, collection?.name ?? "All saved", citations);
  });
}

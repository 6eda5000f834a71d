import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { findReference } from "./findReference";
import { parseReference } from "./parseReference";
import { searchFullText } from "./searchFullText";

/** A rare phrase of common words can take a second of database time. */
const WORD_SEARCH_RATE_LIMIT: RateLimit = {
  name: "word searches by a user",
  allowed: 600,
  windowMs: 10 * MINUTE_MS,
  complaint: "That is a lot of searches in a short time.",
};

export function serveSearch(serve: Serve, services: Services): void {
  serve(routes.searchPapers, async ({ user, query: { q, offset = 0 } }) => {
    const reference = parseReference(q);
    if (!reference) {
      await spendAllowance(services, WORD_SEARCH_RATE_LIMIT, user.id);
      return searchFullText(services.db, q, offset);
    }
    const items = await findReference(services, user, reference);
    return {
      readAs: reference.kind,
      items,
      total: items.length,
      isPartial: false,
      nextOffset: null,
    };
  });
}

import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { findReference } from "./findReference";
import { readReference } from "./readReference";
import { searchWords } from "./searchWords";

export function serveSearch(serve: Serve, services: Services): void {
  serve(routes.searchPapers, async ({ user, query: { q, offset = 0 } }) => {
    const reference = readReference(q);
    if (!reference) return searchWords(services.db, q, offset);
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

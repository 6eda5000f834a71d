import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { findReference } from "./findReference";
import { parseReference } from "./parseReference";
import { searchFullText } from "./searchFullText";

export function serveSearch(serve: Serve, services: Services): void {
  serve(routes.searchPapers, async ({ user, query: { q, offset = 0 } }) => {
    const reference = parseReference(q);
    if (!reference) return searchFullText(services.db, q, offset);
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

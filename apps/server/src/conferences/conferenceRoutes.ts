import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { listConferences } from "./listConferences";

export function serveConferences(serve: Serve, { db }: Services): void {
  serve(routes.listConferences, async () => ({ items: await listConferences(db) }));
}

import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { listSubspecialties } from "./taxonomyStore";

export function serveTaxonomy(serve: Serve, { db }: Services): void {
  serve(routes.listSubspecialties, async () => ({ items: await listSubspecialties(db) }));
}

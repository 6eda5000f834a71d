import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { listJournals } from "./listJournals";

export function serveJournals(serve: Serve, services: Services): void {
  serve(routes.listJournals, async ({ user }) => ({ items: await listJournals(services, user) }));
}

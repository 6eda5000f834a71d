import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { readDigest } from "./readDigest";

export function serveDigest(serve: Serve, services: Services): void {
  serve(routes.readDigest, ({ user, query }) => readDigest(services, user, query.timeZone));
}

import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { readFeed } from "./readFeed";

export function serveFeed(serve: Serve, services: Services): void {
  serve(routes.readFeed, ({ user, query }) => readFeed(services, user, query));
}

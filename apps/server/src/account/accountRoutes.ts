import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { updateUser } from "./users";

export function serveAccount(serve: Serve, services: Services): void {
  serve(routes.readMe, async ({ user }) => user);
  serve(routes.updateMe, ({ user, body }) => updateUser(services, user, body));
}

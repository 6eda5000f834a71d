import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { readProfile } from "./readProfile";

export function serveProfile(serve: Serve, { db }: Services): void {
  serve(routes.readProfile, ({ user }) => readProfile(db, user.id));
}

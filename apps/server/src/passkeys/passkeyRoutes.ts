import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { deletePasskey, listPasskeyRows, toPasskey } from "./passkeyStore";
import { registerPasskey, startRegistration } from "./registration";
import { arePasskeysEnabled } from "./relyingParty";

export function servePasskeys(serve: Serve, services: Services): void {
  const { db, settings } = services;

  serve(routes.listPasskeys, async ({ user }) => {
    const rows = await listPasskeyRows(db, user.id);
    return { isEnabled: arePasskeysEnabled(settings), items: rows.map(toPasskey) };
  });
  serve(routes.startPasskeyRegistration, ({ user }) => startRegistration(services, user));
  serve(routes.registerPasskey, ({ user, body }) => registerPasskey(services, user.id, body));
  serve(routes.deletePasskey, ({ user, params }) => deletePasskey(db, user.id, params.id));
}

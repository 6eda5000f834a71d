import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { copySharedList } from "./copySharedList";
import { readSharedList } from "./readSharedList";
import { createShare, listShares, revokeShare, updateShareMode } from "./shareStore";

const COPY_RATE_LIMIT: RateLimit = {
  name: "shared list copies by a user",
  allowed: 60,
  windowMs: 10 * MINUTE_MS,
  complaint: "That is a lot of lists to add in a short time.",
};

export function serveShares(serve: Serve, services: Services): void {
  const { db } = services;
  serve(routes.listShares, async ({ user }) => ({ items: await listShares(db, user.id) }));
  serve(routes.createShare, ({ user, body }) => createShare(services, user.id, body));
  serve(routes.updateShare, ({ user, params, body }) =>
    updateShareMode(db, user.id, params.id, body.mode),
  );
  serve(routes.revokeShare, ({ user, params }) => revokeShare(db, user.id, params.id));
  serve(routes.readSharedList, ({ params, query }) =>
    readSharedList(db, params.token, query.offset),
  );
  serve(routes.copySharedList, async ({ user, params }) => {
    await spendAllowance(services, COPY_RATE_LIMIT, user.id);
    return { collectionId: await copySharedList(services, user, params.token) };
  });
}

import { routes } from "@lamella/contract";
import { and, eq } from "drizzle-orm";

import { hiddenPapers } from "../db/schema/interests";
import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { readFeed } from "./readFeed";

export function serveFeed(serve: Serve, services: Services): void {
  const { db } = services;

  serve(routes.readFeed, ({ user, query }) => readFeed(services, user, query));

  serve(routes.hidePaper, async ({ user, params: { pmid } }) => {
    await db.insert(hiddenPapers).values({ userId: user.id, pmid }).onConflictDoNothing();
  });

  serve(routes.unhidePaper, async ({ user, params: { pmid } }) => {
    await db
      .delete(hiddenPapers)
      .where(and(eq(hiddenPapers.userId, user.id), eq(hiddenPapers.pmid, pmid)));
  });
}

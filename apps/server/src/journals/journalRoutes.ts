import { routes } from "@lamella/contract";
import { and, eq } from "drizzle-orm";

import { favoriteJournals } from "../db/schema/interests";
import { journals } from "../db/schema/taxonomy";
import { Refusal } from "../http/refusal";
import type { Serve } from "../http/serve";
import type { Services } from "../services";
import { listJournals } from "./listJournals";

export function serveJournals(serve: Serve, services: Services): void {
  const { db } = services;

  serve(routes.listJournals, async ({ user }) => ({ items: await listJournals(services, user) }));

  serve(routes.favorJournal, async ({ user, params: { id } }) => {
    if ((await db.$count(journals, eq(journals.id, id))) === 0) {
      throw new Refusal("not_found", "Lamella doesn't know that journal.");
    }
    await db
      .insert(favoriteJournals)
      .values({ userId: user.id, journalId: id })
      .onConflictDoNothing();
  });

  serve(routes.unfavorJournal, async ({ user, params: { id } }) => {
    await db
      .delete(favoriteJournals)
      .where(and(eq(favoriteJournals.userId, user.id), eq(favoriteJournals.journalId, id)));
  });
}

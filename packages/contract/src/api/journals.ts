import { z } from "zod";

import { journalIdSchema } from "../fields";
import { defineRoute } from "../route";
import { journalSchema } from "./papers";

export const listedJournalSchema = journalSchema.extend({
  issns: z.array(z.string()),
  favorite: z.boolean(),
  /** The length of `/feed?journal=`: its orthopedic papers this week. */
  weekCount: z.number(),
});
export type ListedJournal = z.infer<typeof listedJournalSchema>;

const journalParamsSchema = z.object({ id: journalIdSchema });

export const journalRoutes = {
  listJournals: defineRoute({
    method: "GET",
    path: "/journals",
    summary: "List the journals that a user can favor: favorites first, then the week's busiest",
    response: z.object({ items: z.array(listedJournalSchema) }),
  }),
  favorJournal: defineRoute({
    method: "PUT",
    path: "/journals/:id/favorite",
    summary: "Make a journal a favorite",
    params: journalParamsSchema,
  }),
  unfavorJournal: defineRoute({
    method: "DELETE",
    path: "/journals/:id/favorite",
    summary: "Take a journal off the favorites",
    params: journalParamsSchema,
  }),
};

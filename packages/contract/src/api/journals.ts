import { z } from "zod";

import { defineRoute } from "../route";
import { journalSchema } from "./papers";

export const listedJournalSchema = journalSchema.extend({
  issns: z.array(z.string()),
  favorite: z.boolean(),
  /** The length of `/feed?journal=`: its orthopedic papers this week. */
  weekCount: z.number(),
});
export type ListedJournal = z.infer<typeof listedJournalSchema>;

export const journalRoutes = {
  listJournals: defineRoute({
    method: "GET",
    path: "/journals",
    summary: "List the journals that a user can favor: favorites first, then the week's busiest",
    response: z.object({ items: z.array(listedJournalSchema) }),
  }),
};

import { z } from "zod";

import { dateSchema } from "../fields";
import { defineRoute } from "../route";

export const conferenceSchema = z.object({
  id: z.string(),
  name: z.string(),
  organizer: z.string().nullable(),
  subspecialtyIds: z.array(z.string()),
  startDate: dateSchema.nullable(),
  endDate: dateSchema.nullable(),
  city: z.string().nullable(),
  abstractDeadline: dateSchema.nullable(),
  url: z.string(),
});
export type Conference = z.infer<typeof conferenceSchema>;

export const conferenceRoutes = {
  listConferences: defineRoute({
    method: "GET",
    path: "/conferences",
    summary: "List all meetings by abstract deadline",
    response: z.object({ items: z.array(conferenceSchema) }),
  }),
};

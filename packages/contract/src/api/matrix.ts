import { z } from "zod";

import { dateSchema } from "../fields";
import { defineRoute } from "../route";
import { topicSchema } from "./topics";

/** The matrix row of topic matches that have no subspecialty, of their own or their topic's. */
export const UNFILED_ROW = "no-subspecialty";

export const matrixRowSchema = z.object({
  subspecialtyId: z.string(),
  /** Null for `UNFILED_ROW`, which comes last and only when it has papers. */
  name: z.string().nullable(),
  /** One of the subspecialties that make up the user's feed. These rows come first. */
  followed: z.boolean(),
  /** The "All papers" column: the length of `/feed?week=&subspecialty=`. */
  total: z.number(),
  /** In the order of `topics`: the length of `/feed?week=&subspecialty=&topic=`. */
  counts: z.array(z.number()),
});
export type MatrixRow = z.infer<typeof matrixRowSchema>;

export const matrixSchema = z.object({
  weekStart: dateSchema,
  topics: z.array(topicSchema.pick({ id: true, name: true })),
  rows: z.array(matrixRowSchema),
});
export type Matrix = z.infer<typeof matrixSchema>;

export const matrixRoutes = {
  readMatrix: defineRoute({
    method: "GET",
    path: "/matrix",
    summary: "Count a week's papers by subspecialty and topic",
    query: z.object({ week: dateSchema.optional() }),
    response: matrixSchema,
  }),
};

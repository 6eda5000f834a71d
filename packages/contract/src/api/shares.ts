import { z } from "zod";

import { idSchema, momentSchema } from "../fields";
import { defineRoute } from "../route";

export const SHARE_MODES = ["read", "copy"] as const;
export type ShareMode = (typeof SHARE_MODES)[number];

export const shareSchema = z.object({
  id: idSchema,
  collectionId: idSchema,
  token: z.string(),
  mode: z.enum(SHARE_MODES),
  createdAt: momentSchema,
});
export type Share = z.infer<typeof shareSchema>;

export const shareRoutes = {
  listShares: defineRoute({
    method: "GET",
    path: "/shares",
    summary: "List the user's active shares",
    response: z.object({ items: z.array(shareSchema) }),
  }),
};

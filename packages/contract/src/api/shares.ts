import { z } from "zod";

import { idSchema, momentSchema } from "../fields";
import { defineRoute } from "../route";
import { paperSchema } from "./papers";

export const SHARE_MODES = ["read", "copy"] as const;
export type ShareMode = (typeof SHARE_MODES)[number];

const shareModeSchema = z.enum(SHARE_MODES, "Choose read or copy.");

export const shareSchema = z.object({
  id: idSchema,
  collectionId: idSchema,
  token: z.string(),
  mode: shareModeSchema,
  createdAt: momentSchema,
});
export type Share = z.infer<typeof shareSchema>;

/** Public to anyone with the token, so it must hold no note and nothing about the owner. */
export const sharedListPageSchema = z.object({
  name: z.string(),
  mode: shareModeSchema,
  items: z.array(paperSchema),
  total: z.number(),
  nextOffset: z.number().nullable(),
});
export type SharedListPage = z.infer<typeof sharedListPageSchema>;

const shareParamsSchema = z.object({ id: idSchema });

/** Accepts any string, so that a malformed token gets the same reply as a revoked one. */
const tokenParamsSchema = z.object({ token: z.string() });

export const shareRoutes = {
  listShares: defineRoute({
    method: "GET",
    path: "/shares",
    summary: "List the user's active shares",
    response: z.object({ items: z.array(shareSchema) }),
  }),
  createShare: defineRoute({
    method: "POST",
    path: "/shares",
    summary: "Share a collection. One that is already shared keeps its token",
    body: z.object({ collectionId: idSchema, mode: shareModeSchema.default("read") }),
    response: shareSchema,
    status: 201,
  }),
  updateShare: defineRoute({
    method: "PATCH",
    path: "/shares/:id",
    summary: "Change a share's mode",
    params: shareParamsSchema,
    body: z.object({ mode: shareModeSchema }),
    response: shareSchema,
  }),
  revokeShare: defineRoute({
    method: "DELETE",
    path: "/shares/:id",
    summary: "Revoke a share",
    params: shareParamsSchema,
  }),
  readSharedList: defineRoute({
    method: "GET",
    path: "/shared/:token",
    summary: "Read one page of a shared collection",
    isPublic: true,
    params: tokenParamsSchema,
    query: z.object({ offset: z.coerce.number<number>().int().min(0).default(0) }),
    response: sharedListPageSchema,
  }),
  copySharedList: defineRoute({
    method: "POST",
    path: "/shared/:token/copy",
    summary: "Copy a shared collection into the user's library",
    params: tokenParamsSchema,
    response: z.object({ collectionId: idSchema }),
  }),
};

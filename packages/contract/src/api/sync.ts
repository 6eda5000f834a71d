import { z } from "zod";

import { errorReplySchema } from "../errors";
import { idSchema } from "../fields";
import { defineRoute } from "../route";

export const MAX_EDITS_PER_SYNC = 500;
export const MAX_SYNC_BODY_BYTES = 1024 * 1024;

/** Milliseconds since the epoch on the device's clock, which may be wrong. */
const deviceTimeSchema = z.number().int();

/** `kind`, `key` and `value` are validated per edit, so one invalid edit can't block a batch. */
export const editSchema = z.object({
  id: idSchema,
  kind: z.string(),
  key: z.string(),
  value: z.unknown(),
  editedAt: deviceTimeSchema,
  /** The edit, confirmed or still queued, whose value the device showed when this one was made. */
  baseEditId: idSchema.nullable(),
});
export type Edit = z.infer<typeof editSchema>;

export const editResultSchema = z.object({
  id: z.string(),
  /** `superseded` means that a later edit of the same record had already arrived. */
  status: z.enum(["applied", "superseded", "refused"]),
  error: errorReplySchema.optional(),
});
export type EditResult = z.infer<typeof editResultSchema>;

export const syncedRecordSchema = z.object({
  kind: z.string(),
  key: z.string(),
  /** Null for a deleted record. */
  value: z.unknown(),
  editId: z.string(),
  /** Rises with each write to the account. */
  version: z.number(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export const syncRequestSchema = z.object({
  /** The server compares this with its own clock to correct each `editedAt`. */
  sentAt: deviceTimeSchema,
  /** The `cursor` of the last reply that the device stored, or 0. */
  cursor: z.number().int().min(0),
  edits: z.array(editSchema).max(MAX_EDITS_PER_SYNC),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  /** One per edit, in order. A repeated edit gets its first result again. */
  results: z.array(editResultSchema),
  /** The next page after `cursor`, plus the current state of every record that the request edited. */
  records: z.array(syncedRecordSchema),
  cursor: z.number(),
  hasMore: z.boolean(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const syncRoutes = {
  syncRecords: defineRoute({
    method: "POST",
    path: "/sync",
    summary: "Apply queued edits in order, each once, and read the records changed since a cursor",
    body: syncRequestSchema,
    bodyLimitBytes: MAX_SYNC_BODY_BYTES,
    response: syncReplySchema,
  }),
};

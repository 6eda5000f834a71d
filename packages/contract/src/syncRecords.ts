import { z } from "zod";

import { journalIdSchema, lineSchema, momentSchema, pmidSchema } from "./fields";

export const NOTE_MAX_LENGTH = 2000;
export const COLLECTION_NAME_MAX_LENGTH = 80;

/** A storage bound that applies to every plan. */
export const MAX_COLLECTIONS = 1000;

export const DEFAULT_REMINDER_DAYS = 7;

/** Monday at 07:00, in the device's time zone. */
export const DEFAULT_DIGEST_SCHEDULE = { day: 1, hour: 7 };

/** Keys are compared as text on both sides, so they are validated and never normalized. */
const uuidKeySchema = z.uuid().lowercase();

export function buildMembershipKey(collectionId: string, pmid: string): string {
  return `${collectionId}:${pmid}`;
}

export function parseMembershipKey(key: string): { collectionId: string; pmid: string } {
  const [collectionId = "", pmid = ""] = key.split(":");
  return { collectionId, pmid };
}

export const collectionNameSchema = lineSchema("name", COLLECTION_NAME_MAX_LENGTH);

export const noteTextSchema = z
  .string()
  // PostgreSQL's jsonb rejects NUL and unpaired surrogates.
  .overwrite((text) => text.replace(/[\0\p{Cs}]/gu, ""))
  .max(NOTE_MAX_LENGTH, `Keep the note to ${NOTE_MAX_LENGTH} characters or fewer.`);

/** Each kind of record that syncs, with the schemas of its key and value. */
export const RECORD_SCHEMAS = {
  saved: { key: pmidSchema, value: z.object({ savedAt: momentSchema }) },
  note: { key: pmidSchema, value: z.object({ text: noteTextSchema }) },
  /** A note that lost to a concurrent edit, keyed by its edit id. The server creates these. */
  noteConflict: { key: uuidKeySchema, value: z.object({ pmid: pmidSchema, text: noteTextSchema }) },
  collection: {
    key: uuidKeySchema,
    value: z.object({ name: collectionNameSchema, createdAt: momentSchema }),
  },
  collectionOrder: {
    key: z.literal("all"),
    value: z.object({ ids: z.array(uuidKeySchema).max(MAX_COLLECTIONS) }),
  },
  /** Counts only while its collection exists and its paper is saved. */
  membership: {
    key: z.string().regex(/^[0-9a-f-]{36}:[1-9]\d{0,8}$/),
    value: z.object({ addedAt: momentSchema }),
  },
  hidden: { key: pmidSchema, value: z.object({}) },
  favoriteJournal: { key: journalIdSchema, value: z.object({}) },
  /** Keyed by conference id. */
  reminder: {
    key: z.string().regex(/^[a-z0-9-]{1,60}$/),
    value: z.object({ daysBefore: z.int().min(0).max(365), createdAt: momentSchema }),
  },
  /** Day 0 is Sunday. */
  digestSchedule: {
    key: z.literal("account"),
    value: z.object({ day: z.int().min(0).max(6), hour: z.int().min(0).max(23) }),
  },
  /** A category without a record is enabled. */
  notificationSetting: {
    key: z.enum(["digest", "deadlines"]),
    value: z.object({ enabled: z.boolean() }),
  },
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordValue<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]["value"]>;

/** The whole new value of one record. A null value deletes it. */
export type RecordChange = {
  [Kind in RecordKind]: { kind: Kind; key: string; value: RecordValue<Kind> | null };
}[RecordKind];

export function isRecordKind(kind: string): kind is RecordKind {
  return Object.hasOwn(RECORD_SCHEMAS, kind);
}

/** Identifies a record among all kinds of one account. */
export function getRecordId({ kind, key }: { kind: string; key: string }): string {
  return `${kind}/${key}`;
}

import {
  buildMembershipKey,
  NOTE_MAX_LENGTH,
  parseMembershipKey,
  type RecordChange,
  type RecordKind,
} from "@lamella/contract";

import type { RecordMap } from "./libraryRecords";

export interface RecordSource {
  getRecords<Kind extends RecordKind>(kind: Kind): RecordMap<Kind>;
}

/** The inputs of every edit to one paper. `now` is an ISO timestamp. */
export interface PaperEditContext {
  source: RecordSource;
  pmid: string;
  now: string;
}

/**
 * Keeps an existing `savedAt`. Note and membership writes include this change, so that they
 * override an earlier removal of the paper on another device.
 */
export function buildSaveChanges({ source, pmid, now }: PaperEditContext): RecordChange[] {
  const value = source.getRecords("saved").get(pmid) ?? { savedAt: now };
  return [{ kind: "saved", key: pmid, value }];
}

export function hasNoteOrCollection(source: RecordSource, pmid: string): boolean {
  const memberships = source.getRecords("membership");
  const collectionIds = [...source.getRecords("collection").keys()];
  const isInCollection = collectionIds.some((id) => memberships.has(buildMembershipKey(id, pmid)));
  return isInCollection || source.getRecords("note").has(pmid);
}

/** Always deletes the note: the server may hold one that this device has not pulled. */
export function buildUnsaveChanges({ source, pmid }: PaperEditContext): RecordChange[] {
  const membershipKeys = [...source.getRecords("membership").keys()].filter(
    (key) => parseMembershipKey(key).pmid === pmid,
  );
  return [
    { kind: "saved", key: pmid, value: null },
    { kind: "note", key: pmid, value: null },
    ...membershipKeys.map((key): RecordChange => ({ kind: "membership", key, value: null })),
  ];
}

export function buildAddChanges(context: PaperEditContext, collectionId: string): RecordChange[] {
  const key = buildMembershipKey(collectionId, context.pmid);
  const value = context.source.getRecords("membership").get(key) ?? { addedAt: context.now };
  return [...buildSaveChanges(context), { kind: "membership", key, value }];
}

export function buildRemoveChanges(
  { pmid }: PaperEditContext,
  collectionId: string,
): RecordChange[] {
  return [{ kind: "membership", key: buildMembershipKey(collectionId, pmid), value: null }];
}

export function buildMoveChanges(
  context: PaperEditContext,
  sourceId: string,
  targetId: string,
): RecordChange[] {
  return [...buildAddChanges(context, targetId), ...buildRemoveChanges(context, sourceId)];
}

/** Blank `text` deletes the note. */
export function buildNoteChanges(context: PaperEditContext, text: string): RecordChange[] {
  const trimmedText = text.trim();
  const value = trimmedText ? { text: trimmedText } : null;
  return [...buildSaveChanges(context), { kind: "note", key: context.pmid, value }];
}

/** Reverts `changes` to a saved paper. It reads the current values, so call it before the write. */
export function buildUndoChanges(
  context: PaperEditContext,
  changes: RecordChange[],
): RecordChange[] {
  const undoChanges = buildSaveChanges(context);
  for (const { kind, key, value } of changes) {
    const currentValue = context.source.getRecords(kind).get(key) ?? null;
    if (kind !== "saved" && currentValue !== value) {
      undoChanges.push({ kind, key, value: currentValue } as RecordChange);
    }
  }
  return undoChanges;
}

/** Returns null when the result would exceed `NOTE_MAX_LENGTH`. */
export function mergeNotes(currentText: string, otherText: string): string | null {
  const mergedText = `${currentText}\n\n${otherText}`;
  return mergedText.length <= NOTE_MAX_LENGTH ? mergedText : null;
}

import { getRecordId, type EditResult, type RecordChange, type User } from "@lamella/contract";

import type { Queryable } from "../db/database";
import { Refusal } from "../http/refusal";
import { updateDerivedTables } from "./derivedTables";
import { createEditValidator } from "./editValidator";
import { mergeEdit } from "./mergeEdit";
import type { ParsedEdit } from "./parseEdit";
import { readRecords, writeRecords, type RecordState } from "./recordStore";

export function buildRefusedResult(id: string, refusal: Refusal): EditResult {
  return { id, status: "refused", error: refusal.toReply() };
}

/** A note that revises a losing note replaces that note's conflict record. */
function getRevisedConflict(edit: ParsedEdit): Pick<RecordChange, "kind" | "key"> | undefined {
  if (edit.kind !== "note" || !edit.baseEditId) return undefined;
  return { kind: "noteConflict", key: edit.baseEditId };
}

/**
 * Merges up to `MAX_EDITS_PER_SYNC` edits in order and stores the outcome. Call under `lockUser`.
 * A refused edit does not stop the ones after it.
 */
export async function applyEdits(
  tx: Queryable,
  user: User,
  edits: ParsedEdit[],
  now: Date,
): Promise<EditResult[]> {
  const references = [...edits, ...edits.flatMap((edit) => getRevisedConflict(edit) ?? [])];
  const storedRecords = await readRecords(tx, user.id, references);
  const records = new Map<string, RecordState>(
    storedRecords.map((record) => [getRecordId(record), record]),
  );
  const changedRecords = new Map<string, RecordState>();
  const validateEdit = await createEditValidator(tx, user, edits);

  function stageRecord(record: RecordState): void {
    records.set(getRecordId(record), record);
    changedRecords.set(getRecordId(record), record);
  }

  function applyEdit(edit: ParsedEdit): EditResult {
    const current = records.get(getRecordId(edit));
    const { status, writes } = mergeEdit(edit, current);
    try {
      if (status === "applied") validateEdit(edit, current);
    } catch (error) {
      if (error instanceof Refusal) return buildRefusedResult(edit.id, error);
      throw error;
    }
    const conflictReference = getRevisedConflict(edit);
    const conflict = conflictReference && records.get(getRecordId(conflictReference));
    if (conflict?.value) stageRecord({ ...conflict, value: null });
    writes.forEach(stageRecord);
    return { id: edit.id, status };
  }

  const results = edits.map(applyEdit);
  await writeRecords(tx, user.id, [...changedRecords.values()], now);
  await updateDerivedTables(tx, user.id, [...changedRecords.values()]);
  return results;
}

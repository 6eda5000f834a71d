import type { ParsedEdit } from "./parseEdit";
import type { RecordState } from "./recordStore";

export interface MergeResult {
  status: "applied" | "superseded";
  writes: RecordState[];
}

function getNoteText(record: RecordState): string {
  return record.kind === "note" && record.value ? record.value.text : "";
}

/** Keeps the text of a note that lost, unless it is empty or equals the winning text. */
function buildNoteConflicts(loser: RecordState, winner: RecordState): RecordState[] {
  const text = getNoteText(loser);
  if (text === "" || text === getNoteText(winner)) return [];
  const { editId, editedAt, key: pmid } = loser;
  return [{ kind: "noteConflict", key: editId, value: { pmid, text }, editId, editedAt }];
}

/** Last write wins. Clocks decide only between edits that were made without knowledge of each other. */
export function mergeEdit(edit: ParsedEdit, current: RecordState | undefined): MergeResult {
  const { id: editId, baseEditId, ...change } = edit;
  const incoming: RecordState = { ...change, editId };
  if (!current) return { status: "applied", writes: [incoming] };

  const isNewer = incoming.editedAt >= current.editedAt;
  if (baseEditId === current.editId) {
    const editedAt = isNewer ? incoming.editedAt : current.editedAt;
    return { status: "applied", writes: [{ ...incoming, editedAt }] };
  }
  return isNewer
    ? { status: "applied", writes: [incoming, ...buildNoteConflicts(current, incoming)] }
    : { status: "superseded", writes: buildNoteConflicts(incoming, current) };
}

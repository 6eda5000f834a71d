import { isRecordKind, RECORD_SCHEMAS, type Edit, type RecordChange } from "@lamella/contract";

import { describeIssue } from "../http/describeIssue";
import { Refusal } from "../http/refusal";

/** A validated edit, with `editedAt` on the server's clock. */
export type ParsedEdit = RecordChange & Pick<Edit, "id" | "baseEditId"> & { editedAt: Date };

/** Uses only the edit's age, in which the offset of the device's clock cancels out. */
function correctEditTime(editedAt: number, sentAt: number, receivedAt: Date): Date {
  const ageMs = Math.max(0, sentAt - editedAt);
  return new Date(Math.max(0, receivedAt.getTime() - ageMs));
}

export function parseEdit(edit: Edit, sentAt: number, receivedAt: Date): ParsedEdit | Refusal {
  if (!isRecordKind(edit.kind)) {
    return new Refusal("invalid_input", "The server doesn't know this kind of change.", {
      field: "kind",
    });
  }
  const schemas = RECORD_SCHEMAS[edit.kind];
  const keyIssue = schemas.key.safeParse(edit.key, { error: describeIssue }).error?.issues[0];
  if (keyIssue) return new Refusal("invalid_input", keyIssue.message, { field: "key" });

  const { data: value, error } = schemas.value
    .nullable()
    .safeParse(edit.value, { error: describeIssue });
  const valueIssue = error?.issues[0];
  if (valueIssue) return new Refusal("invalid_input", valueIssue.message, { field: "value" });

  const editedAt = correctEditTime(edit.editedAt, sentAt, receivedAt);
  return { ...edit, value, editedAt } as ParsedEdit;
}

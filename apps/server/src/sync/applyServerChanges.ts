import { randomUUID } from "node:crypto";

import {
  MAX_EDITS_PER_SYNC,
  type ErrorCode,
  type RecordChange,
  type User,
} from "@lamella/contract";

import { lockUser } from "../account/users";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { applyEdits } from "./applyEdits";

/** Applies changes that the server makes for `user`. If one is refused, it throws and stores none. */
export async function applyServerChanges(
  { db, now }: Services,
  user: User,
  changes: RecordChange[],
): Promise<void> {
  const editedAt = now();
  const edits = changes.map((change) => ({
    ...change,
    id: randomUUID(),
    baseEditId: null,
    editedAt,
  }));
  await db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    for (let offset = 0; offset < edits.length; offset += MAX_EDITS_PER_SYNC) {
      const batch = edits.slice(offset, offset + MAX_EDITS_PER_SYNC);
      const results = await applyEdits(tx, user, batch, editedAt);
      const error = results.find((result) => result.error)?.error;
      if (!error) continue;
      const { code, message, ...details } = error;
      throw new Refusal(code as ErrorCode, message, details);
    }
  });
}

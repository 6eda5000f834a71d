import type { EditResult, SyncRequest, User } from "@lamella/contract";
import { and, eq, inArray } from "drizzle-orm";

import { lockUser } from "../account/users";
import type { Queryable } from "../db/database";
import { processedEdits } from "../db/schema/sync";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { applyEdits, buildRefusedResult } from "./applyEdits";
import { parseEdit, type ParsedEdit } from "./parseEdit";
import { readRecords, type StoredRecord } from "./recordStore";

export interface PushOutcome {
  results: EditResult[];
  editedRecords: StoredRecord[];
}

async function readStoredResults(
  tx: Queryable,
  userId: string,
  editIds: string[],
): Promise<EditResult[]> {
  const rows = await tx
    .select({ result: processedEdits.result })
    .from(processedEdits)
    .where(and(eq(processedEdits.userId, userId), inArray(processedEdits.editId, editIds)));
  return rows.map((row) => row.result);
}

/** Applies each edit id at most once, in one transaction. */
export async function pushEdits(
  { db, now }: Services,
  user: User,
  { edits, sentAt }: SyncRequest,
): Promise<PushOutcome> {
  const receivedAt = now();
  const resultsById = new Map<string, EditResult>();
  const validEdits = new Map<string, ParsedEdit>();
  for (const edit of edits) {
    const parsed = parseEdit(edit, sentAt, receivedAt);
    if (parsed instanceof Refusal) resultsById.set(edit.id, buildRefusedResult(edit.id, parsed));
    else validEdits.set(edit.id, parsed);
  }

  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    for (const result of await readStoredResults(tx, user.id, [...validEdits.keys()])) {
      resultsById.set(result.id, result);
    }
    const newEdits = [...validEdits.values()].filter((edit) => !resultsById.has(edit.id));
    if (newEdits.length > 0) {
      const newResults = await applyEdits(tx, user, newEdits, receivedAt);
      await tx.insert(processedEdits).values(
        newResults.map((result) => ({
          userId: user.id,
          editId: result.id,
          result,
          processedAt: receivedAt,
        })),
      );
      for (const result of newResults) resultsById.set(result.id, result);
    }
    return {
      results: edits.flatMap((edit) => resultsById.get(edit.id) ?? []),
      editedRecords: await readRecords(tx, user.id, [...validEdits.values()]),
    };
  });
}

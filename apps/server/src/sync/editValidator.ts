import { MAX_COLLECTIONS, type RecordKind, type User } from "@lamella/contract";
import { eq, inArray } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { papers } from "../db/schema/papers";
import { syncRecords } from "../db/schema/sync";
import { journals } from "../db/schema/taxonomy";
import { Refusal } from "../http/refusal";
import { countCollections } from "../library/readLibrary";
import { requirePlanCapacity } from "../limits/planLimit";
import type { ParsedEdit } from "./parseEdit";
import type { RecordState } from "./recordStore";

const MAX_RECORDS_PER_USER = 200_000;

/** Throws a `Refusal` if `edit` may not replace `current`; otherwise counts it against the limits. */
export type EditValidator = (edit: ParsedEdit, current: RecordState | undefined) => void;

async function findExistingKeys(
  tx: Queryable,
  edits: ParsedEdit[],
  kind: RecordKind,
  column: typeof papers.pmid | typeof journals.id,
): Promise<Set<string>> {
  const keys = edits.filter((edit) => edit.kind === kind && edit.value).map((edit) => edit.key);
  if (keys.length === 0) return new Set();
  const rows = await tx.select({ key: column }).from(column.table).where(inArray(column, keys));
  return new Set(rows.map((row) => row.key));
}

/** Loads what validating `edits` needs, in a fixed number of queries. Call under `lockUser`. */
export async function createEditValidator(
  tx: Queryable,
  user: User,
  edits: ParsedEdit[],
): Promise<EditValidator> {
  const pmids = await findExistingKeys(tx, edits, "saved", papers.pmid);
  const journalIds = await findExistingKeys(tx, edits, "favoriteJournal", journals.id);
  let recordCount = await tx.$count(syncRecords, eq(syncRecords.userId, user.id));
  let collectionCount = await countCollections(tx, user.id);

  return ({ kind, key, value }, current) => {
    if (kind === "saved" && value && !pmids.has(key)) {
      throw new Refusal("not_found", "Lamella doesn't have that paper.");
    }
    if (kind === "favoriteJournal" && value && !journalIds.has(key)) {
      throw new Refusal("not_found", "Lamella doesn't know that journal.");
    }
    if (!current && recordCount >= MAX_RECORDS_PER_USER) {
      throw new Refusal("too_large", "This account has no room for more items.");
    }
    if (kind === "collection" && value && !current?.value) {
      requirePlanCapacity(user, "collections", collectionCount);
      if (collectionCount >= MAX_COLLECTIONS) {
        throw new Refusal("too_large", `A library holds up to ${MAX_COLLECTIONS} collections.`);
      }
      collectionCount += 1;
    }
    if (kind === "collection" && !value && current?.value) collectionCount -= 1;
    if (!current) recordCount += 1;
  };
}

import { buildMembershipKey, type RecordChange, type User } from "@lamella/contract";

import { Refusal } from "../http/refusal";
import { requireCollection } from "../library/readLibrary";
import type { Services } from "../services";
import { applyServerChanges } from "../sync/applyServerChanges";
import { readRecords } from "../sync/recordStore";
import { shiftMoment } from "../time";
import { listCollectionPmids } from "./readSharedList";
import { requireShare } from "./shareStore";

/** The changes that save `pmids` into a collection. A paper that is already saved keeps `savedAt`. */
async function buildAdditions(
  { db, now }: Services,
  userId: string,
  collectionId: string,
  pmids: string[],
): Promise<RecordChange[]> {
  const references = pmids.map((key) => ({ kind: "saved" as const, key }));
  const savedAtByPmid = new Map<string, string>();
  for (const { kind, key, value } of await readRecords(db, userId, references)) {
    if (kind === "saved" && value) savedAtByPmid.set(key, value.savedAt);
  }
  const copiedAt = now();
  return pmids.flatMap((pmid, index): RecordChange[] => {
    // Timestamps descend by 1 ms to preserve the order of `pmids`.
    const addedAt = shiftMoment(copiedAt, -index).toISOString();
    return [
      { kind: "saved", key: pmid, value: { savedAt: savedAtByPmid.get(pmid) ?? addedAt } },
      { kind: "membership", key: buildMembershipKey(collectionId, pmid), value: { addedAt } },
    ];
  });
}

function buildRemoval(collectionId: string, pmid: string): RecordChange {
  return { kind: "membership", key: buildMembershipKey(collectionId, pmid), value: null };
}

/** Returns the id of the collection that holds the list in the library of `user`. */
export async function copySharedList(
  services: Services,
  user: User,
  token: string,
): Promise<string> {
  const { db, now } = services;
  const share = await requireShare(db, token);
  if (share.mode !== "copy") throw new Refusal("forbidden", "This list is read-only.");
  if (share.userId === user.id) return share.collectionId;

  // Record keys are scoped to a user, so reusing the share's id makes the copy idempotent.
  const copyId = share.id;
  const sourcePmids = await listCollectionPmids(db, share.userId, share.collectionId);
  const existingPmids = new Set(await listCollectionPmids(db, user.id, copyId));
  const [existingCopy] = await readRecords(db, user.id, [{ kind: "collection", key: copyId }]);

  if (existingCopy?.value) {
    const missingPmids = sourcePmids.filter((pmid) => !existingPmids.has(pmid));
    const additions = await buildAdditions(services, user.id, copyId, missingPmids);
    await applyServerChanges(services, user, additions);
    return copyId;
  }

  const { name } = await requireCollection(db, share.userId, share.collectionId);
  await applyServerChanges(services, user, [
    { kind: "collection", key: copyId, value: { name, createdAt: now().toISOString() } },
    // A deleted copy leaves its memberships behind, and they would count again.
    ...[...existingPmids].map((pmid) => buildRemoval(copyId, pmid)),
    ...(await buildAdditions(services, user.id, copyId, sourcePmids)),
  ]);
  return copyId;
}

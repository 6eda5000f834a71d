import { parseMembershipKey, type RecordKind, type RecordValue } from "@lamella/contract";

export type RecordMap<Kind extends RecordKind> = ReadonlyMap<string, RecordValue<Kind>>;

/** The live records of the given kinds, by kind. */
export type RecordMaps<Kinds extends RecordKind> = { [Kind in Kinds]: RecordMap<Kind> };

export const COLLECTION_ORDER_KEY = "all";

export interface Collection {
  id: string;
  name: string;
  createdAt: string;
  /** Most recently added first. */
  pmids: string[];
}

interface TimestampedPmid {
  pmid: string;
  timestamp: number;
}

function sortNewestFirst(entries: TimestampedPmid[]): string[] {
  return entries
    .sort((a, b) => b.timestamp - a.timestamp || Number(b.pmid) - Number(a.pmid))
    .map(({ pmid }) => pmid);
}

/** Most recently saved first. */
export function listSavedPmids(saved: RecordMap<"saved">): string[] {
  return sortNewestFirst(
    [...saved].map(([pmid, { savedAt }]) => ({ pmid, timestamp: Date.parse(savedAt) })),
  );
}

/** Collections that `collectionOrder` omits go last, oldest first. */
function listCollectionIds(records: RecordMaps<"collection" | "collectionOrder">): string[] {
  const orderedIds = records.collectionOrder.get(COLLECTION_ORDER_KEY)?.ids ?? [];
  const idsByCreation = [...records.collection]
    .map(([id, { createdAt }]) => ({ id, timestamp: Date.parse(createdAt) }))
    .sort((a, b) => a.timestamp - b.timestamp || a.id.localeCompare(b.id))
    .map(({ id }) => id);
  return [...new Set([...orderedIds, ...idsByCreation])];
}

/** In display order. A membership counts only while its collection exists and its paper is saved. */
export function listCollections(
  records: RecordMaps<"collection" | "collectionOrder" | "membership" | "saved">,
): Collection[] {
  const membersById = new Map<string, TimestampedPmid[]>(
    listCollectionIds(records).map((id) => [id, []]),
  );
  for (const [key, { addedAt }] of records.membership) {
    const { collectionId, pmid } = parseMembershipKey(key);
    if (records.saved.has(pmid)) {
      membersById.get(collectionId)?.push({ pmid, timestamp: Date.parse(addedAt) });
    }
  }
  return [...membersById].flatMap(([id, members]) => {
    const value = records.collection.get(id);
    return value ? [{ id, ...value, pmids: sortNewestFirst(members) }] : [];
  });
}

import { randomUUID } from "node:crypto";

const CREATED_AT = "2031-03-01T00:00:00.000Z";

/** A `/sync` body for changes made just now. A change may override any field of its edit. */
export function buildSyncBody(changes, { sentAt = 0, cursor = 0 } = {}) {
  const edits = changes.map((change) => ({
    id: randomUUID(),
    editedAt: sentAt,
    baseEditId: null,
    ...change,
  }));
  return { sentAt, cursor, edits };
}

export function buildHideBody(pmid, isHidden = true) {
  return buildSyncBody([{ kind: "hidden", key: String(pmid), value: isHidden ? {} : null }]);
}

export function buildFavoriteBody(journalId, isFavorite = true) {
  return buildSyncBody([
    { kind: "favoriteJournal", key: journalId, value: isFavorite ? {} : null },
  ]);
}

/** The changes that create a collection and save `pmids` into it. */
export function buildCollectionChanges({
  id = randomUUID(),
  name = "Reading list",
  pmids = [],
} = {}) {
  return [
    { kind: "collection", key: id, value: { name, createdAt: CREATED_AT } },
    ...pmids.flatMap((pmid) => [
      { kind: "saved", key: pmid, value: { savedAt: CREATED_AT } },
      { kind: "membership", key: `${id}:${pmid}`, value: { addedAt: CREATED_AT } },
    ]),
  ];
}

import { type Edit, MAX_EDITS_PER_SYNC, MAX_SYNC_BODY_BYTES } from "@lamella/contract";

/** Well below the server's limit, so that a batch uploads within the timeout on a slow network. */
export const MAX_BATCH_BYTES = MAX_SYNC_BODY_BYTES / 8;

export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** The longest prefix of `edits` that fits in one request, and at least the first edit. */
export function selectBatch(edits: Edit[]): Edit[] {
  const batch: Edit[] = [];
  let byteCount = 0;
  for (const edit of edits.slice(0, MAX_EDITS_PER_SYNC)) {
    byteCount += countJsonBytes(edit);
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) break;
    batch.push(edit);
  }
  return batch;
}

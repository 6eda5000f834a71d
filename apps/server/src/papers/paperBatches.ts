/** Held by whatever rewrites stored papers, so that an old record never overwrites a new one. */
export const REWRITE_LOCK = "rewrite papers";

/** Walks all stored papers in little memory. `readAfter` gives the next ones, in PMID order. */
export async function* paperBatches<Row extends { pmid: string }>(
  readAfter: (pmid: string) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let batch = await readAfter("0");
  for (let last = batch.at(-1); last; last = batch.at(-1)) {
    yield batch;
    batch = await readAfter(last.pmid);
  }
}

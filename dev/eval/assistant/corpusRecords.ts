import { readdir } from "node:fs/promises";
import { join } from "node:path";

import { loadRowMaker } from "@lamella/server/papers/paperRows";
import { storePapers } from "@lamella/server/papers/storePapers";
import { FETCH_BATCH_SIZE } from "@lamella/server/pubmed/pubmedClient";
import { readRecordFile } from "@lamella/server/pubmed/readRecordFile";
import type { PubmedRecord } from "@lamella/server/pubmed/record";
import type { Services } from "@lamella/server/services";

export type RecordsByPmid = Map<string, PubmedRecord>;

/** Reads the `.xml` and `.xml.gz` files in the `records` subdirectory of `corpusDirectory`. */
export async function readCorpusRecords(corpusDirectory: string): Promise<RecordsByPmid> {
  const recordsDirectory = join(corpusDirectory, "records");
  const fileNames = (await readdir(recordsDirectory)).filter((name) => /\.xml(\.gz)?$/i.test(name));
  const records: RecordsByPmid = new Map();
  for (const fileName of fileNames.sort()) {
    for await (const entry of readRecordFile(join(recordsDirectory, fileName))) {
      if (entry.kind === "record") records.set(entry.record.pmid, entry.record);
    }
  }
  return records;
}

export async function storeCorpusRecords(
  services: Services,
  records: PubmedRecord[],
): Promise<void> {
  const makeRows = await loadRowMaker(services);
  for (let offset = 0; offset < records.length; offset += FETCH_BATCH_SIZE) {
    await storePapers(services, makeRows, records.slice(offset, offset + FETCH_BATCH_SIZE));
  }
}

import { CallFailure } from "../outside/callFailure";
import { PubmedDocumentError } from "./errors";
import { iterateCooperatively } from "./iterateCooperatively";
import { parseRecords } from "./parseRecords";
import type { FetchResult } from "./pubmedClient";

/** Reads an EFetch reply, and accounts for each PMID that was asked for exactly once. */
export async function readFetchReply(
  chunks: AsyncIterable<string> | Iterable<string>,
  pmids: readonly string[],
): Promise<FetchResult> {
  const result: FetchResult = { records: [], missing: [], unreadable: [] };
  const awaited = new Set(pmids);
  let hasNamelessRecord = false;
  try {
    for await (const entry of iterateCooperatively(parseRecords(chunks))) {
      if (entry.kind === "record") {
        if (awaited.delete(entry.record.pmid)) result.records.push(entry.record);
      } else if (entry.kind === "unreadable") {
        if (entry.pmid && awaited.delete(entry.pmid)) result.unreadable.push(entry.pmid);
        else hasNamelessRecord = true;
      }
    }
  } catch (error) {
    if (!(error instanceof PubmedDocumentError)) throw error;
    throw new CallFailure("sent no whole set of records");
  }
  // A record too broken to name could be any of the rest, so none of them may pass for deleted.
  (hasNamelessRecord ? result.unreadable : result.missing).push(...awaited);
  return result;
}

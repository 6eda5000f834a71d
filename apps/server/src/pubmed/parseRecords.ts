import type { PubmedRecord } from "./record";
import { children, parseElement } from "./xml/element";
import { EntrySplitter } from "./xml/entrySplitter";
import { readPmid, readRecord } from "./xml/readRecord";

export type ParsedEntry =
  | { kind: "record"; record: PubmedRecord }
  | { kind: "deleted"; pmid: string }
  | { kind: "unreadable"; pmid: string | null; reason: string };

/**
 * Streams the entries of a PubmedArticleSet in order. A broken record is reported and passed over.
 * A document that is cut short or is not PubMed's ends in a `PubmedDocumentError`.
 */
export async function* parseRecords(
  chunks: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<ParsedEntry> {
  const splitter = new EntrySplitter();
  for await (const chunk of chunks) {
    for (const xml of splitter.split(chunk)) {
      for (const entry of parseEntry(xml)) yield entry;
    }
  }
  splitter.finish();
}

function parseEntry(xml: string): ParsedEntry[] {
  try {
    const element = parseElement(withoutReferences(xml));
    if (element.name.startsWith("Delete")) {
      return children(element, "PMID").map((pmid) => ({ kind: "deleted", pmid: readPmid(pmid) }));
    }
    return [{ kind: "record", record: readRecord(element) }];
  } catch (error) {
    // Later PMIDs in a record belong to the papers that it links to.
    const ownPmid = /<(?:MedlineCitation|BookDocument)[^<>]*>\s*<PMID[^<>]*>\s*(\d+)\s*</.exec(xml);
    return [{ kind: "unreadable", pmid: ownPmid?.[1] ?? null, reason: (error as Error).message }];
  }
}

/** References are never read, and where a record has them they are most of its bulk. */
function withoutReferences(xml: string): string {
  return xml.replace(/<ReferenceList>[^]*<\/ReferenceList>/, "");
}

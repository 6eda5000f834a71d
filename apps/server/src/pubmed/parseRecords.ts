import type { PubmedRecord } from "./record";
import { children, parseElement } from "./xml/element";
import { EntrySplitter } from "./xml/entrySplitter";
import { readPmid, readRecord } from "./xml/readRecord";

export type ParsedEntry =
  | { kind: "record"; record: PubmedRecord }
  | { kind: "deleted"; pmid: string }
  | { kind: "unreadable"; pmid: string | null; reason: string };

const UNREAD_ELEMENTS = [
  "AffiliationInfo",
  "ChemicalList",
  "CitationSubset",
  "CoiStatement",
  "DateCompleted",
  "GrantList",
  "InvestigatorList",
  "OtherAbstract",
  "PublicationStatus",
  'PubMedPubDate(?= PubStatus="(?!entrez|medline))',
].join("|");
/** Most of a full record's bulk, cut before parsing. Reference lists nest, and the others don't. */
const NEVER_READ = new RegExp(
  `<(?:ReferenceList>[^]*</ReferenceList>|(${UNREAD_ELEMENTS})(?: [^<>/]*)?>[^]*?(?:</\\1\\s*>|$))`,
  "g",
);

/**
 * Streams the entries of a PubmedArticleSet in order. A broken record is reported and passed over.
 * A document that is cut short or is not PubMed's ends in a `PubmedDocumentError`.
 */
export async function* parseRecords(
  chunks: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<ParsedEntry> {
  for await (const batch of splitEntries(chunks)) yield* batch.flatMap(parseEntry);
}

/** For each chunk, the XML of the entries that end in it. */
export async function* splitEntries(
  chunks: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<string[]> {
  const splitter = new EntrySplitter();
  for await (const chunk of chunks) {
    const batch: string[] = [];
    try {
      for (const xml of splitter.split(chunk)) batch.push(xml);
    } finally {
      // The entries before a fault still count.
      if (batch.length > 0) yield batch;
    }
  }
  splitter.finish();
}

export function parseEntry(xml: string): ParsedEntry[] {
  try {
    const element = parseElement(xml.replace(NEVER_READ, ""));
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

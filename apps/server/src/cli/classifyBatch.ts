import { parseRawEntry } from "../pubmed/readRecordFile";
import { SEED_TAXONOMY } from "../taxonomy/seedTaxonomy";
import { createTagger } from "../taxonomy/tagger";
import type { Batch } from "./classifyInput";
import { classifyLine } from "./classifyLine";

export interface Outcome {
  lines: Uint8Array;
  complaints: string[];
}

export function createBatchClassifier(): (batch: Batch) => Outcome {
  const tagger = createTagger(SEED_TAXONOMY);
  return ({ path, entries, fault }) => {
    const lines: Buffer[] = [];
    const faults = fault ? [fault] : [];
    for (const entry of entries.flatMap(parseRawEntry)) {
      if (entry.kind === "record") lines.push(Buffer.from(classifyLine(entry.record, tagger)));
      if (entry.kind === "unreadable") {
        faults.push(`Skipped record ${entry.pmid ?? "without a PMID"}: ${entry.reason}`);
      }
    }
    return { lines: Buffer.concat(lines), complaints: faults.map((each) => `${path}: ${each}`) };
  };
}

import { existsSync, statSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join } from "node:path";

import { type Assessment, assessPaper } from "@lamella/server/papers/assessPaper";
import { readRecordFile } from "@lamella/server/pubmed/readRecordFile";
import type { PubmedRecord } from "@lamella/server/pubmed/record";
import { SEED_TAXONOMY } from "@lamella/server/taxonomy/seedTaxonomy";
import { createTagger } from "@lamella/server/taxonomy/tagger";

import { type LabelRow, MODEL_COLUMNS, readLabels, SOURCE_COLUMNS } from "./labels";
import { ingestFolder } from "./wholePath";

type Reading = Assessment & Pick<PubmedRecord, "sections">;

/** A record's labels, beside all that Lamella made of it. */
export interface Case {
  pmid: number;
  source?: LabelRow<typeof SOURCE_COLUMNS>;
  model?: LabelRow<typeof MODEL_COLUMNS>;
  full: Reading;
  /** Records without an abstract have no blind copy. */
  blind?: Reading;
  reachedDatabase: boolean;
}

const LAYOUT = ["records", "blind.xml.gz", "labels.csv", "model-labels.csv"];

function checkLayout(folder: string): void {
  if (!existsSync(folder)) throw new Error(`There is no folder ${folder}.`);
  if (!statSync(folder).isDirectory()) throw new Error(`${folder} is a file. Name its folder.`);
  const missing = LAYOUT.filter((name) => !existsSync(join(folder, name)));
  if (missing.length > 0) {
    throw new Error(`${folder} lacks ${missing.join(", ")}. docs/evidence.md gives the layout.`);
  }
}

async function assessFiles(paths: string[]): Promise<Map<string, Reading>> {
  const tagger = createTagger(SEED_TAXONOMY);
  const readings = new Map<string, Reading>();
  for (const path of paths) {
    try {
      for await (const entry of readRecordFile(path)) {
        if (entry.kind === "unreadable")
          console.error(`${path}: Skipped a record: ${entry.reason}`);
        if (entry.kind !== "record") continue;
        const { pmid, sections } = entry.record;
        readings.set(pmid, { ...assessPaper(entry.record, tagger), sections });
      }
    } catch (cause) {
      throw new Error(`Cannot read ${path}: ${(cause as Error).message}`, { cause });
    }
  }
  return readings;
}

export async function readCases(folder: string): Promise<Case[]> {
  checkLayout(folder);
  const source = await readLabels(join(folder, "labels.csv"), SOURCE_COLUMNS);
  const model = await readLabels(join(folder, "model-labels.csv"), MODEL_COLUMNS);
  const records = join(folder, "records");
  const names = (await readdir(records)).filter((name) => /\.xml(\.gz)?$/i.test(name));
  const readings = await assessFiles(names.map((name) => join(records, name)));
  if (readings.size === 0) throw new Error(`${records} holds no PubMed records.`);
  const blind = await assessFiles([join(folder, "blind.xml.gz")]);
  const stored = await ingestFolder(records);

  return [...readings].map(([pmid, full]) => ({
    pmid: Number(pmid),
    source: source.get(pmid),
    model: model.get(pmid),
    full,
    blind: blind.get(pmid),
    reachedDatabase: stored.has(pmid),
  }));
}

export function isHeldAside({ pmid }: Case): boolean {
  return pmid % 16 < 4;
}

import { resolve } from "node:path";
import { pipeline } from "node:stream/promises";

import { PubmedDocumentError } from "../pubmed/errors";
import { readRecordFile } from "../pubmed/readRecordFile";
import { SEED_TAXONOMY } from "../taxonomy/seedTaxonomy";
import { createTagger } from "../taxonomy/tagger";
import { classifyLine } from "./classifyLine";

const USAGE = `Usage: npm run -s classify -- FILE...
Reads PubMed XML (.xml or .xml.gz) and prints one JSON line for each record.`;

const FILE_FAULTS: Record<string, string> = {
  ENOENT: "There is no such file.",
  ENOTDIR: "There is no such file.",
  EISDIR: "It is a folder. Name the files in it.",
  EACCES: "You have no permission to read it.",
  Z_DATA_ERROR: "It is not a gzip file, or it is damaged.",
  Z_BUF_ERROR: "It is cut short: its gzip data ends early.",
};

function complain(path: string, fault: string): void {
  console.error(`${path}: ${fault}`);
  process.exitCode = 1;
}

/** A bad record or file is reported, and the rest still go through. */
async function* classifyFiles(paths: string[]): AsyncGenerator<string> {
  const tagger = createTagger(SEED_TAXONOMY);
  for (const path of paths) {
    try {
      // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
      for await (const entry of readRecordFile(resolve(process.env.INIT_CWD ?? "", path))) {
        if (entry.kind === "record") yield classifyLine(entry.record, tagger);
        if (entry.kind === "unreadable") {
          complain(path, `Skipped record ${entry.pmid ?? "without a PMID"}: ${entry.reason}`);
        }
      }
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      if (!code && !(error instanceof PubmedDocumentError)) throw error;
      complain(path, FILE_FAULTS[code ?? ""] ?? message);
    }
  }
}

const paths = process.argv.slice(2);
if (paths.includes("--help") || paths.includes("-h")) {
  console.log(USAGE);
} else if (paths.length === 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  await pipeline(classifyFiles(paths), process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` has seen enough.
    if (error.code !== "EPIPE") throw error;
  });
}

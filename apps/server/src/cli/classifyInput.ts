import { stat } from "node:fs/promises";
import { resolve } from "node:path";

import { PubmedDocumentError } from "../pubmed/errors";
import { type RawEntry, readRawEntries } from "../pubmed/readRecordFile";

/** Neighbouring entries of a file, or the fault that ended it. */
export interface Batch {
  path: string;
  entries: RawEntry[];
  fault?: string;
}

const FILE_FAULTS: Record<string, string> = {
  ENOENT: "There is no such file.",
  ENOTDIR: "There is no such file.",
  EISDIR: "It is a folder. Name the files in it.",
  EACCES: "You have no permission to read it.",
  Z_DATA_ERROR: "It is not a gzip file, or it is damaged.",
  Z_BUF_ERROR: "It is cut short: its gzip data ends early.",
};

export async function* readBatches(paths: string[]): AsyncGenerator<Batch> {
  for (const path of paths) {
    try {
      for await (const entries of readRawEntries(locate(path))) yield { path, entries };
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      if (!code && !(error instanceof PubmedDocumentError)) throw error;
      yield { path, entries: [], fault: FILE_FAULTS[code ?? ""] ?? message };
    }
  }
}

export async function countBytes(paths: string[]): Promise<number> {
  const files = await Promise.allSettled(paths.map((path) => stat(locate(path))));
  return files.reduce((sum, file) => sum + (file.status === "fulfilled" ? file.value.size : 0), 0);
}

/** npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD. */
function locate(path: string): string {
  return resolve(process.env.INIT_CWD ?? "", path);
}

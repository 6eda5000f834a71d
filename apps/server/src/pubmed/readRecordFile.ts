import { createReadStream } from "node:fs";
import { pipeline, type Readable } from "node:stream";
import { createGunzip } from "node:zlib";

import { type ParsedEntry, parseEntry, splitEntries } from "./parseRecords";

/**
 * An entry's UTF-8 bytes, one to a character. V8 doubles the width of a whole string for a single
 * "≥", which slows all that reads it, so each entry is decoded alone.
 */
export type RawEntry = string;

const CHUNK_BYTES = 64 * 1024;

/** Streams the entries of a `.xml` or `.xml.gz` file. */
export async function* readRecordFile(path: string): AsyncGenerator<ParsedEntry> {
  for await (const batch of readRawEntries(path)) yield* batch.flatMap(parseRawEntry);
}

/** Cuts a file into batches of entries that any thread can parse. */
export function readRawEntries(path: string): AsyncGenerator<RawEntry[]> {
  const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  // The pipeline hands any error to its last stream, where the reader meets it.
  const bytes: Readable = /\.gz$/i.test(path)
    ? pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }), () => undefined)
    : file;
  return splitEntries(bytes.setEncoding("latin1"));
}

export function parseRawEntry(entry: RawEntry): ParsedEntry[] {
  return parseEntry(Buffer.from(entry, "latin1").toString());
}

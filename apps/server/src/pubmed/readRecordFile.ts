import { createReadStream } from "node:fs";
import { pipeline, type Readable } from "node:stream";
import { createGunzip } from "node:zlib";

import { type ParsedEntry, parseRecords } from "./parseRecords";

const CHUNK_BYTES = 64 * 1024;

/** Streams the entries of a `.xml` or `.xml.gz` file. */
export async function* readRecordFile(path: string): AsyncGenerator<ParsedEntry> {
  const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  // The pipeline hands any error to its last stream, where the reader meets it.
  const bytes: Readable = /\.gz$/i.test(path)
    ? pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }), () => undefined)
    : file;
  yield* parseRecords(bytes.setEncoding("utf8"));
}

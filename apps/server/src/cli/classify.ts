import { pipeline } from "node:stream/promises";
import { parentPort } from "node:worker_threads";

import { classifyFiles, serveBatches } from "./classifyThreads";

const USAGE = `Usage: npm run -s classify -- FILE...
Reads PubMed XML (.xml or .xml.gz) and prints one JSON line for each record.`;

/** A bad record or file is reported, and the rest still go through. */
async function* linesOf(paths: string[]): AsyncGenerator<Uint8Array> {
  for await (const { lines, complaints } of classifyFiles(paths, new URL(import.meta.url))) {
    for (const complaint of complaints) {
      console.error(complaint);
      process.exitCode = 1;
    }
    yield lines;
  }
}

const paths = process.argv.slice(2);
if (parentPort) {
  serveBatches(parentPort);
} else if (paths.includes("--help") || paths.includes("-h")) {
  console.log(USAGE);
} else if (paths.length === 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  await pipeline(linesOf(paths), process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` has seen enough.
    if (error.code !== "EPIPE") throw error;
  });
}

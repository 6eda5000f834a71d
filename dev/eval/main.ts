import { readFile, writeFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { explainError } from "@lamella/server/log";

import { isHeldAside, readCases } from "./corpus";
import { describeDrops, fingerprintOf, type Floors, floorsOf } from "./floors";
import { formatResults, measureCases } from "./results";

const USAGE = `Usage: npm run eval -- FOLDER [--record] [--floors FILE]
Measures Lamella on a labelled corpus, and fails when a figure drops below its floor.
  --record       Make this run's figures the floors.
  --floors FILE  Keep the floors here, in place of dev/eval/floors.json.`;

/** npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD. */
function fromCaller(path: string): string {
  return resolve(process.env.INIT_CWD ?? "", path);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      record: { type: "boolean" },
      floors: { type: "string", default: resolve("dev/eval/floors.json") },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return console.log(USAGE);
  const [folder] = positionals;
  if (!folder || positionals.length > 1) throw new Error(USAGE);

  const cases = await readCases(fromCaller(folder));
  const results = measureCases(cases);
  const heldAside = cases.filter(isHeldAside).length;
  console.log(`Records: ${cases.length}. Held aside: ${heldAside}.\n\n${formatResults(results)}\n`);

  const floorsPath = fromCaller(values.floors);
  const corpus = fingerprintOf(cases);
  if (values.record) {
    const floors: Floors = { corpus, floors: floorsOf(results) };
    await writeFile(floorsPath, `${JSON.stringify(floors, null, 2)}\n`);
    return console.log(`Recorded the floors in ${floorsPath}.`);
  }
  const recorded = JSON.parse(await readFile(floorsPath, "utf8")) as Floors;
  if (recorded.corpus !== corpus) {
    return console.log("The floors come from other records, so none was checked.");
  }
  const drops = describeDrops(results, recorded.floors);
  if (drops.length > 0) throw new Error(drops.join("\n"));
  console.log("No figure is below its floor.");
}

main().catch((error: unknown) => {
  console.error(explainError(error));
  process.exitCode = 1;
});

import { readFile, stat } from "node:fs/promises";
import { resolve } from "node:path";

import { readImpactTable } from "../journals/impactTable";
import { importImpactFactors, type ImportReport } from "../journals/importImpactFactors";
import { runDatabaseCommand } from "./databaseCommand";

/** A table of every indexed journal is about 5 MB. */
const MAX_FILE_MB = 50;
const NAMES_SHOWN = 20;

async function readText(path: string): Promise<string> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (file.size > MAX_FILE_MB * 1e6) throw new Error(`The file is over ${MAX_FILE_MB} MB.`);
  return readFile(path, "utf8");
}

function printList(heading: string, lines: string[], shown = lines.length): void {
  console.log(`${heading}: ${lines.length}`);
  for (const line of lines.slice(0, shown)) console.log(`  ${line}`);
  if (lines.length > shown) console.log(`  and ${lines.length - shown} more`);
}

function printReport({ matched, unmatched, coreWithout }: ImportReport): void {
  const values = matched.map(
    ({ name, impactFactor }) =>
      `${name}: ${impactFactor === 0 ? "<0.1" : (impactFactor ?? "none")}`,
  );
  printList("Journals matched", values);
  printList("Rows that match no journal", unmatched, NAMES_SHOWN);
  printList("Core journals with no impact factor", coreWithout, NAMES_SHOWN);
}

const [path, ...extra] = process.argv.slice(2);
if (!path || path.startsWith("-") || extra.length > 0) {
  console.error("Usage: npm run import:impact-factors -- FILE");
  process.exitCode = 2;
} else {
  await runDatabaseCommand(async (db) => {
    // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
    const rows = readImpactTable(await readText(resolve(process.env.INIT_CWD ?? "", path)));
    printReport(await importImpactFactors(db, rows));
  });
  if (process.exitCode) console.error("No impact factor was changed.");
}

// Usage: tsx .ci/checkBundles.ts EXPORT_FOLDER PLATFORM...
// Fails if a bundle of `expo export --source-maps` holds a module from dev/ or test/.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

// Metro names each source by its path from the repository's root.
const APP_SOURCE = /^\/apps\/mobile\/src\//;
const FORBIDDEN_SOURCE = /^\/(dev|test)\/|\/@lamella\/dev\//;

function sourcesOf(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => /\.(js|hbc)$/.test(name))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, `${name}.map`), "utf8")).sources);
}

function faultsOf(sources: string[]): string[] {
  // Were the paths to take another form, every bundle would pass unseen.
  if (!sources.some((source) => APP_SOURCE.test(source)))
    return ["names none of the app's modules"];
  return sources.filter((source) => FORBIDDEN_SOURCE.test(source)).map((path) => `holds ${path}`);
}

const [exportFolder, ...platforms] = process.argv.slice(2);
if (!exportFolder || platforms.length === 0) throw new Error("Name an export and its platforms.");

for (const platform of platforms) {
  const sources = sourcesOf(join(exportFolder, "_expo/static/js", platform));
  const faults = faultsOf(sources);
  for (const fault of faults) console.error(`The ${platform} bundle ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
  else console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

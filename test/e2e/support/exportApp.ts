import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { runExpo } from "./devModules";

async function exportTo(folder) {
  console.log("Exporting the app for the web. E2E_WEB_ROOT=FOLDER keeps an export and reuses it.");
  const expo = runExpo(
    ["export", "--platform", "web", "--output-dir", folder],
    { apiUrl: "", hasRealPapers: false },
    ["ignore", "ignore", "inherit"],
  );
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error("The app's web export failed.");
}

export default async function exportApp() {
  const kept = process.env.E2E_WEB_ROOT;
  const folder = kept ? resolve(kept) : await mkdtemp(join(tmpdir(), "lamella-web-"));
  process.env.E2E_WEB_ROOT = folder;

  if (!kept || !existsSync(folder)) await exportTo(folder);
  if (!existsSync(join(folder, "index.html"))) throw new Error(`${folder} holds no web export.`);
  return async () => {
    if (!kept) await rm(folder, { recursive: true });
  };
}

import { writeFile } from "node:fs/promises";

import { format, resolveConfig } from "prettier";

import { buildOpenApiDocument } from "./buildDocument";

const OUTPUT_PATH = "docs/openapi.json";

async function writeDocument(): Promise<void> {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(buildOpenApiDocument()), options));
  console.log(`Wrote ${OUTPUT_PATH}`);
}

void writeDocument();

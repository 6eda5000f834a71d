import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { buildOpenApiDocument } from "../../../dev/openapi/buildDocument";

test("docs/openapi.json matches the contract", () => {
  const committedDocument = JSON.parse(readFileSync("docs/openapi.json", "utf8"));
  expect(committedDocument, "Run `npm run openapi`").toEqual(buildOpenApiDocument());
});

test("every reference in the document resolves", () => {
  const document = buildOpenApiDocument();
  const references = [...JSON.stringify(document).matchAll(/"\$ref":"#\/([^"]+)"/g)];
  expect(references.map(([, path]) => path)).toContain("components/schemas/Paper");
  for (const [, path] of references) expect(document).toHaveProperty(path.split("/"));
});

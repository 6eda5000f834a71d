import "@citation-js/plugin-bibtex";
import "@citation-js/plugin-ris";

import { Cite } from "@citation-js/core";
import { parse } from "csv-parse/sync";

/** RIS and BibTeX parse to CSL-JSON items. */
export function parseRis(content) {
  return new Cite(content, { forceType: "@ris/file", generateGraph: false }).data;
}

export function parseBibtex(content) {
  return new Cite(content, { forceType: "@biblatex/text", generateGraph: false }).data;
}

export function parseCsv(content) {
  return parse(content, { bom: true, columns: true });
}

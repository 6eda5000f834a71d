import type { ExportFile, ExportFormat } from "@lamella/contract";

import type { Citation } from "./citation";
import { formatBibtex } from "./formatBibtex";
import { formatCsv } from "./formatCsv";
import { formatRis } from "./formatRis";

const FILE_TYPES = {
  ris: { extension: "ris", mimeType: "application/x-research-info-systems", serialize: formatRis },
  bibtex: { extension: "bib", mimeType: "text/x-bibtex", serialize: formatBibtex },
  csv: { extension: "csv", mimeType: "text/csv", serialize: formatCsv },
};

/** In code points, of up to 4 bytes each: file systems limit a name to 255 bytes. */
const BASE_NAME_MAX_LENGTH = 60;

/** Keeps only the letters and digits of `listName`, so the result is never a path. */
function buildBaseName(listName: string): string {
  const words = listName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ["Papers"];
  return Array.from(words.join("-")).slice(0, BASE_NAME_MAX_LENGTH).join("");
}

export function buildExportFile(
  format: ExportFormat,
  listName: string,
  citations: Citation[],
): ExportFile {
  const { extension, mimeType, serialize } = FILE_TYPES[format];
  return {
    fileName: `${buildBaseName(listName)}.${extension}`,
    mimeType,
    content: serialize(citations),
  };
}

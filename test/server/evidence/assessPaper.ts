import { assessEvidence } from "../../../apps/server/src/evidence/assessEvidence";
import type { PubmedRecord } from "../../../apps/server/src/pubmed/record";

interface Paper {
  title?: string;
  /** Plain text, or the sections by label. */
  abstract?: string | Record<string, string>;
  types?: string[];
  mesh?: string[];
}

export function assessPaper({
  title = "Knee surgery.",
  abstract = {},
  types = [],
  mesh = [],
}: Paper) {
  const sections = typeof abstract === "string" ? [[null, abstract]] : Object.entries(abstract);
  return assessEvidence({
    title,
    sections: sections.map(([label, text]) => ({ label, text, category: null })),
    publicationTypes: types.map((name) => ({ ui: null, name })),
    meshHeadings: mesh.map((name) => ({
      ui: null,
      name,
      major: false,
      qualifiers: [] as string[],
    })),
  } as PubmedRecord);
}

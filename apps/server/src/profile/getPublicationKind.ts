import type { PublicationKind } from "@lamella/contract";

import type { OrcidWork } from "../orcid/orcidClient";

const KINDS_BY_WORK_TYPE = new Map<string, PublicationKind>([
  ["journal-article", "paper"],
  ["conference-paper", "paper"],
  ["review", "paper"],
  ["preprint", "preprint"],
  ["conference-abstract", "abstract"],
  ["book-chapter", "chapter"],
  ["book", "book"],
  ["edited-book", "book"],
  ["data-set", "dataSet"],
]);

/** A work of an unmapped `type` is a paper only if it has a `pmid`. */
export function getPublicationKind({ type, pmid }: OrcidWork): PublicationKind {
  return KINDS_BY_WORK_TYPE.get(type) ?? (pmid ? "paper" : "other");
}

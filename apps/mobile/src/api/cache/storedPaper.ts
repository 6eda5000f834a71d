import { type Paper, type PaperDetail, paperDetailSchema, paperSchema } from "@lamella/contract";
import { z } from "zod";

export const storedPaperSchema = z.union([paperDetailSchema, paperSchema]);

/**
 * The metadata of a stored paper. All of it is encoded in the storage key, so the list of keys is
 * the index: launch reads no paper, and there is no separate index to fall out of step.
 */
export interface PaperEntry {
  key: string;
  pmid: string;
  fetchedAt: number;
  cardSize: number;
  /** What the details add to the card. 0 when only the card is stored. */
  abstractSize: number;
}

export function isPaperDetail(paper: Paper): paper is PaperDetail {
  return "abstractSections" in paper;
}

/** Strips the fields that only `PaperDetail` has. */
export function toCard(paper: Paper): Paper {
  return paperSchema.parse(paper);
}

export function serializePaper(
  prefix: string,
  paper: Paper,
  fetchedAt: number,
): { entry: PaperEntry; text: string } {
  const { pmid } = paper;
  const text = JSON.stringify(paper);
  const cardSize = isPaperDetail(paper) ? JSON.stringify(toCard(paper)).length : text.length;
  const abstractSize = text.length - cardSize;
  const key = prefix + [pmid, fetchedAt, cardSize, abstractSize].join(".");
  return { entry: { key, pmid, fetchedAt, cardSize, abstractSize }, text };
}

export function parsePaperKey(prefix: string, key: string): PaperEntry {
  const [pmid = "", ...numbers] = key.slice(prefix.length).split(".");
  const [fetchedAt = 0, cardSize = 0, abstractSize = 0] = numbers.map(Number);
  return { key, pmid, fetchedAt, cardSize, abstractSize };
}

import type { Paper } from "@lamella/contract";

const LABORATORY_WORK: Paper["studyType"][] = [
  "cadaver-study",
  "animal-study",
  "laboratory-study",
  "simulation-study",
];

/** Why a paper lacks a chip. Work that takes no level differs from work that we couldn't grade. */
export function evidenceGapOf(paper: Paper): "design" | "laboratory" | "level" | null {
  if (paper.design === null) return "design";
  if (paper.evidenceLevel !== null) return null;
  return LABORATORY_WORK.includes(paper.studyType) ? "laboratory" : "level";
}

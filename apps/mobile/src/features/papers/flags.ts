import type { Paper } from "@lamella/contract";

const FLAGS = [
  { name: "retracted", tone: "error" },
  { name: "expressionOfConcern", tone: "warning" },
  { name: "preprint", tone: "warning" },
] as const;

/** The reasons to doubt a paper, gravest first. */
export function flagsOf(paper: Paper): (typeof FLAGS)[number][] {
  return FLAGS.filter(({ name }) => paper[name]);
}

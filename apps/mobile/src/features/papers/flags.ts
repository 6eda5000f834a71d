import type { Paper } from "@lamella/contract";

const FLAGS = [
  { name: "retracted", tone: "error", icon: "close-circle-outline" },
  { name: "expressionOfConcern", tone: "warning", icon: "warning-outline" },
  { name: "removed", tone: "warning", icon: "archive-outline" },
  { name: "preprint", tone: "warning", icon: "hourglass-outline" },
] as const;

/** The reasons to doubt a paper, gravest first. */
export function flagsOf(paper: Paper): (typeof FLAGS)[number][] {
  return FLAGS.filter(({ name }) => paper[name]);
}

import { type Case, isHeldAside } from "./corpus";
import { MEASURES } from "./measures";
import type { Score } from "./statistics";

export interface Result {
  name: string;
  goal: number;
  heldAside: Score;
  all: Score;
}

export function measureCases(cases: Case[]): Result[] {
  const heldAside = cases.filter(isHeldAside);
  return MEASURES.map(({ name, goal, score }) => ({
    name,
    goal,
    heldAside: score(heldAside),
    all: score(cases),
  }));
}

/** Down, so that a figure just short of its goal never reads as the goal. */
export function roundDown(value: number): number {
  return Math.floor(value * 1000 + 1e-9) / 1000;
}

function formatScore({ value, cases, hits }: Score, goal: number): string {
  if (value === null) return "too few cases";
  const count = hits === undefined ? `n = ${cases}` : `${hits}/${cases}`;
  return `${roundDown(value).toFixed(3)} (${count})${value < goal ? " missed" : ""}`;
}

/** A Markdown table, padded to read well in a terminal too. */
export function formatResults(results: Result[]): string {
  const heads = ["Measure", "Goal", "Held aside", "All records"];
  const rows = results.map(({ name, goal, heldAside, all }) => [
    name,
    goal.toFixed(3).replace(/0$/, ""),
    formatScore(heldAside, goal),
    formatScore(all, goal),
  ]);
  const widths = heads.map((head, column) =>
    Math.max(head.length, ...rows.map((row) => row[column]?.length ?? 0)),
  );
  return [heads, widths.map((width) => "-".repeat(width)), ...rows]
    .map((row) => `| ${row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join(" | ")} |`)
    .join("\n");
}

import { hash } from "node:crypto";

import type { Case } from "./corpus";
import { type Result, roundDown } from "./results";

/** Figures over all records of one corpus. They say nothing of another. */
export interface Floors {
  corpus: string;
  floors: Record<string, number>;
}

export function fingerprintOf(cases: Case[]): string {
  const pmids = cases.map(({ pmid }) => pmid).sort((a, b) => a - b);
  return hash("sha256", pmids.join()).slice(0, 16);
}

export function floorsOf(results: Result[]): Floors["floors"] {
  return Object.fromEntries(
    results.flatMap(({ name, all }) => (all.value === null ? [] : [[name, roundDown(all.value)]])),
  );
}

export function describeDrops(results: Result[], floors: Floors["floors"]): string[] {
  const figures = floorsOf(results);
  return Object.entries(floors)
    .filter(([name, floor]) => (figures[name] ?? -Infinity) < floor)
    .map(([name, floor]) => `${name} dropped from ${floor} to ${figures[name] ?? "nothing"}.`);
}

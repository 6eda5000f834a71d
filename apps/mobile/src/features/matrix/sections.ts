import type { MatrixRow } from "@lamella/contract";

export interface MatrixSection {
  kind: "followed" | "other" | "all";
  rows: MatrixRow[];
}

export function sectionsOf(rows: MatrixRow[]): MatrixSection[] {
  const followed = rows.filter((row) => row.followed);
  if (followed.length === 0 || followed.length === rows.length) return [{ kind: "all", rows }];
  return [
    { kind: "followed", rows: followed },
    { kind: "other", rows: rows.filter((row) => !row.followed) },
  ];
}

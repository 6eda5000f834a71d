import type { EvidenceLevel, StudyType } from "@lamella/contract";

import type { Mention } from "./wording";

/** A conclusion with the words that it rests on, the deciding ones first. */
export interface Finding<Value> {
  value: Value;
  basis: Mention[];
}

export type DesignFinding = Finding<StudyType> | undefined;
export type LevelFinding = Finding<EvidenceLevel> | undefined;

/** There is no finding without deciding words, which lets rules be chained with `??`. */
export function because<const Value>(
  value: Value,
  deciding: Mention | undefined,
  ...supporting: (Mention | undefined)[]
): Finding<Value> | undefined {
  return deciding && { value, basis: [deciding, ...supporting.filter((mention) => !!mention)] };
}

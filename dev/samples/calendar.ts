import { shiftDate, weekStartOf } from "@lamella/contract";
import type { SamplePaper } from "./samplePaper";

/** The current week's papers spread over the days that have begun, so none is in the future. */
export function createDateOf(paper: SamplePaper, now: Date): string {
  const daysBegun = paper.weeksAgo === 0 ? now.getUTCDay() || 7 : 7;
  return shiftDate(weekStartOf(now), (paper.pmid % daysBegun) - 7 * paper.weeksAgo);
}

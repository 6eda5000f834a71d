/** Scores are shown as whole points out of 100. */
export function toPoints(score: number): number {
  return Math.round(score * 100);
}

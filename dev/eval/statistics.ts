export interface Score {
  /** Null where the cases don't define one. */
  value: number | null;
  cases: number;
  /** For a share, the cases that count toward it. */
  hits?: number;
}

export type Pair<Value> = [found: Value, labelled: Value];

function divide(part: number, whole: number): number | null {
  return whole === 0 ? null : part / whole;
}

export function share<Case>(cases: Case[], isHit: (item: Case) => boolean): Score {
  const hits = cases.filter(isHit).length;
  return { value: divide(hits, cases.length), cases: cases.length, hits };
}

/** Cohen's kappa, unweighted. */
export function kappa<Value>(pairs: Pair<Value>[]): Score {
  const cases = pairs.length;
  const agreed = pairs.filter(([found, labelled]) => found === labelled).length;
  let byChance = 0;
  for (const value of new Set(pairs.map(([found]) => found))) {
    const timesFound = pairs.filter(([found]) => found === value).length;
    byChance += timesFound * pairs.filter(([, labelled]) => labelled === value).length;
  }
  return { value: divide(cases * agreed - byChance, cases ** 2 - byChance), cases };
}

export function f1(pairs: Pair<boolean>[]): Score {
  const right = pairs.filter(([found, labelled]) => found && labelled).length;
  const wrong = pairs.filter(([found, labelled]) => found !== labelled).length;
  return { value: divide(2 * right, 2 * right + wrong), cases: pairs.length };
}

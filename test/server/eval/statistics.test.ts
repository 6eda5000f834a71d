import { expect, test } from "vitest";

import { f1, kappa, share } from "../../../dev/eval/statistics";

const pairs = (...cells) => cells.flatMap(([count, ...pair]) => Array(count).fill(pair));

test("kappa discounts the agreement that chance gives", () => {
  // 35 of 50 agree. Chance gives 0.5 × 0.6 + 0.5 × 0.4 = 0.5, so (0.7 - 0.5) / 0.5.
  expect(kappa(pairs([20, 1, 1], [5, 1, 2], [10, 2, 1], [15, 2, 2])).value).toBeCloseTo(0.4);
  // 7 of 10 agree. Chance gives (4 × 3 + 4 × 3 + 2 × 4) / 100 = 0.32.
  const threeLevels = pairs([3, 1, 1], [1, 1, 2], [2, 2, 2], [2, 2, 3], [2, 3, 3]);
  expect(kappa(threeLevels).value).toBeCloseTo(0.38 / 0.68);
});

test("kappa runs from -1 to 1, and a constant guess earns 0", () => {
  expect(kappa(pairs([2, 1, 1], [3, 4, 4])).value).toBe(1);
  expect(kappa(pairs([2, 1, 2], [2, 2, 1])).value).toBe(-1);
  expect(kappa(pairs([9, 3, 3], [1, 3, 4])).value).toBe(0);
});

test("F1 is the harmonic mean of precision and recall, whatever the true negatives", () => {
  // Precision 6/8 and recall 6/10: 2 × 0.75 × 0.6 / 1.35.
  const found = pairs([6, true, true], [2, true, false], [4, false, true], [88, false, false]);
  expect(f1(found)).toEqual({ value: 2 / 3, cases: 100 });
});

test("a figure that its cases don't define has no value", () => {
  expect(share([], Boolean).value).toBeNull();
  expect(kappa(pairs([4, 3, 3])).value).toBeNull();
  expect(f1(pairs([4, false, false])).value).toBeNull();
});

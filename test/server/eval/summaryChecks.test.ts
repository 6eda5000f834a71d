import { expect, test } from "vitest";

import { isFreeOfBoilerplate, keepsToNumbersOf } from "../../../dev/eval/summaryChecks";

test.each([
  ["Pain fell. Conclusions: Bracing helps.", false],
  ["Bracing helps. Level of evidence: III.", false],
  ["Bracing helps. Therapeutic Level II.", false],
  ["Bracing helps (NCT01234567).", false],
  ["Bracing helps. © 2031 The Authors.", false],
  ["The results at a Level I trauma center were good.", true],
])("%s is free of boilerplate: %s", (summary, isFree) => {
  expect(isFreeOfBoilerplate(summary)).toBe(isFree);
});

test("a summary's numbers must stand whole in the abstract", () => {
  const sections = [{ label: null, text: "In 112 knees, flexion rose by 12.5 degrees." }];
  expect(keepsToNumbersOf(sections, "Flexion rose by 12.5.")).toBe(true);
  expect(keepsToNumbersOf(sections, "Flexion rose by 12.")).toBe(false);
});

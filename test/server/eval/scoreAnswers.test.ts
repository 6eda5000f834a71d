import { expect, test } from "vitest";

import { isExpectedAnswer, isVerbatim } from "../../../dev/eval/assistant/scoreAnswers";

test.each([
  ["passes with two citations, one labelled", ["1", "9"], true],
  ["fails with two unlabelled citations", ["7", "9"], false],
  ["fails with one citation", ["1"], false],
  ["fails with one paper cited twice", ["1", "1"], false],
])("an answerable question %s", (_, citations, expected) => {
  const result = { answerable: true, relevantPmids: ["1", "2"], answer: { citations } };
  expect(isExpectedAnswer(result)).toBe(expected);
});

test.each([
  ["passes with no citation", [], true],
  ["passes with one citation", ["1"], true],
  ["fails with two citations", ["1", "9"], false],
])("an unanswerable question %s", (_, citations, expected) => {
  const result = { answerable: false, relevantPmids: ["1"], answer: { citations } };
  expect(isExpectedAnswer(result)).toBe(expected);
});

test.each([
  ["accepts a sentence of the abstract", "Pain fell by 2 points.", true],
  ["rejects a changed number", "Pain fell by 3 points.", false],
  ["rejects an empty passage", "", false],
])("isVerbatim %s", (_, passage, expected) => {
  const record = { sections: [{ text: "We enrolled 40 knees. Pain fell by 2 points." }] };
  expect(isVerbatim(passage, record)).toBe(expected);
});

test("isVerbatim rejects a passage whose paper is not in the corpus", () => {
  expect(isVerbatim("Pain fell by 2 points.", undefined)).toBe(false);
});

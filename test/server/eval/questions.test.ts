import { describe, expect, test } from "vitest";

import { HELD_OUT_QUESTIONS, TUNING_QUESTIONS } from "../../../dev/eval/assistant/questions";

describe.each([
  ["tuning", TUNING_QUESTIONS],
  ["held-out", HELD_OUT_QUESTIONS],
])("the %s set", (_, questions) => {
  test("has 30 answerable and 15 unanswerable questions", () => {
    expect(questions.filter(({ answerable }) => answerable)).toHaveLength(30);
    expect(questions.filter(({ answerable }) => !answerable)).toHaveLength(15);
  });

  test("marks a question answerable exactly when it has two or more relevant PMIDs", () => {
    for (const { question, answerable, relevantPmids } of questions) {
      expect(answerable, question).toBe(new Set(relevantPmids).size >= 2);
    }
  });
});

test("the held-out set shares no question with the tuning set", () => {
  const tuningTexts = new Set(TUNING_QUESTIONS.map(({ question }) => question));
  expect(HELD_OUT_QUESTIONS.filter(({ question }) => tuningTexts.has(question))).toEqual([]);
});

import { mergeExchanges } from "@/features/assistant/exchanges";
import { parseAnswer } from "@/features/assistant/parseAnswer";
import { getUsedCount } from "@/features/assistant/useQuota";

const QUESTION = { id: "q1", role: "user", text: "Does TXA work?" };
const ANSWER = { id: "a1", role: "assistant", text: "Loss fell. [1]", sources: [] };
const PENDING = {
  id: "q1",
  question: QUESTION.text,
  answer: { text: "Loss", sources: [] },
  isComplete: false,
};

test("a stored answer replaces the device's partial answer", () => {
  expect(mergeExchanges([QUESTION, ANSWER], [PENDING])).toMatchObject([
    { answer: ANSWER, isComplete: true },
  ]);
});

test("a partial answer is kept while the server has only the question", () => {
  expect(mergeExchanges([QUESTION], [PENDING])).toEqual([PENDING]);
});

test("an unanswered question does not take the next question's answer", () => {
  const exchanges = mergeExchanges([{ ...QUESTION, id: "q0" }, QUESTION, ANSWER], []);
  expect(exchanges.map(({ answer }) => answer)).toEqual([undefined, ANSWER]);
});

test("a failed question stays before a later answered one", () => {
  const exchanges = mergeExchanges([QUESTION, ANSWER], [{ ...PENDING, id: "q0", index: 0 }]);
  expect(exchanges.map(({ id }) => id)).toEqual(["q0", "q1"]);
});

test("only a marker with a source becomes a citation", () => {
  const source = { number: 1 };
  expect(parseAnswer({ text: "Age was 61 [12]. [1]", sources: [source] })).toEqual([
    ["Age was 61 ", "[12]", ". ", source],
  ]);
});

test.each([
  ["2031-03-11T23:59:59Z", 5],
  ["2031-03-12T00:00:00Z", 0],
])("at %s a cached quota counts %i used questions", (now, expectedCount) => {
  const quota = { used: 5, limit: 5, resetsAt: "2031-03-12T00:00:00.000Z" };
  expect(getUsedCount(quota, new Date(now))).toBe(expectedCount);
});

import { expect, test } from "vitest";

import { askQuestion, buildTrial, startRetrievalServer } from "./retrievalServer";

const { METHODS, RESULTS, CONCLUSIONS } = buildTrial(1).abstract;
const CONTEXT = { contextPmid: "1" };

test.each([
  ["What did they find?", [CONCLUSIONS, RESULTS]],
  ["How many patients?", [METHODS]],
  ["What were the methods?", [METHODS]],
  ["Did it reduce bleeding?", [CONCLUSIONS, RESULTS]],
  ["Did it reduce infections?", []],
  ["Who funded it?", []],
])("a paper in context is quoted where its abstract answers: %s", async (question, expected) => {
  const server = await startRetrievalServer([buildTrial(1)]);
  expect((await askQuestion(server, question, CONTEXT)).passages).toEqual(expected);
});

test("a retracted paper in context is reported as retracted, not quoted", async () => {
  const server = await startRetrievalServer([buildTrial(1, { types: ["Retracted Publication"] })]);
  expect(await askQuestion(server, "What did they find?", CONTEXT)).toMatchObject({
    paragraphs: [expect.stringContaining("retracted")],
    pmids: [],
  });
});

test("other studies are found from the title of the paper in context", async () => {
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2), buildTrial(3)]);
  expect((await askQuestion(server, "What do other studies show?", CONTEXT)).pmids).toEqual([
    1, 3, 2,
  ]);
});

test("a question can refer to a source of the last answer", async () => {
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2)]);
  const answer = await askQuestion(server, "How many patients were in the second study?", {
    previousCitations: ["2", "1"],
  });
  expect(answer.passages).toEqual([METHODS]);
});

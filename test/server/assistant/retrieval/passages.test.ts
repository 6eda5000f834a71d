import { expect, test } from "vitest";

import { askQuestion, buildTrial, startRetrievalServer, TXA_QUESTION } from "./retrievalServer";

async function askFollowUp(abstract, text) {
  const server = await startRetrievalServer([1, 2].map((pmid) => buildTrial(pmid, { abstract })));
  const { passages } = await askQuestion(server, TXA_QUESTION);
  return askQuestion(server, text, {
    previousQuestions: [TXA_QUESTION],
    previousPassages: passages,
  });
}

test("a follow-up does not repeat the last answer's passage", async () => {
  const abstract = { RESULTS: "Infection rates did not differ between groups." };
  const { passages } = await askFollowUp(abstract, "and infection risk?");
  expect(passages).toEqual([abstract.RESULTS, abstract.RESULTS]);
});

test("a follow-up repeats a passage that is its only answer", async () => {
  const abstract = { CONCLUSIONS: "Tranexamic acid reduced blood loss and infection." };
  const { passages } = await askFollowUp(abstract, "and infection risk?");
  expect(passages).toEqual([abstract.CONCLUSIONS, abstract.CONCLUSIONS]);
});

test("a result of a case series is quoted although only the title names the operation", async () => {
  const result = "Mean pain decreased from 8.1 to 2.9 points.";
  const server = await startRetrievalServer(
    [1, 2].map((pmid) => ({
      pmid,
      title: `Vertebroplasty in one center: series ${pmid}`,
      abstract: { METHODS: `We reviewed ${50 + pmid} patients.`, RESULTS: result },
    })),
  );
  const { passages } = await askQuestion(server, "Does vertebroplasty relieve pain?");
  expect(passages).toEqual([result, result]);
});

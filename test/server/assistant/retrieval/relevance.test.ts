import { fetchPapers } from "@lamella/server/papers/fetchPapers";
import { expect, test } from "vitest";

import { sampleArticles } from "../../../../dev/samples/sampleArticles";
import { startTestServer, TEST_NOW } from "../../../support/testServer";
import { askQuestion, buildTrial, startRetrievalServer, TXA_QUESTION } from "./retrievalServer";

test("the sample papers answer the app's example questions", async () => {
  const server = await startTestServer({ articles: sampleArticles(new Date(TEST_NOW)) });
  await fetchPapers(
    server.services,
    server.pubmed.listArticles().map(({ pmid }) => pmid),
    "interactive",
  );
  for (const question of [
    TXA_QUESTION,
    "What affects healing after rotator cuff repair?",
    "How should an Achilles tendon rupture be treated?",
    "Does robotic assistance improve total knee arthroplasty?",
  ]) {
    expect((await askQuestion(server, question)).pmids.length, question).toBeGreaterThanOrEqual(2);
  }
});

test("a question is declined if the papers miss any one of its concepts", async () => {
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2)]);
  for (const question of [
    "Does Zorblaxin reduce blood loss in hip arthroplasty?",
    "Does coffee reduce blood loss in hip arthroplasty?",
    "Does tranexamic acid reduce hair loss in hip arthroplasty?",
    "Does tranexamic acid reduce infection in hip arthroplasty?",
    "Does tranexamic acid reduce blood loss in hip arthroscopy?",
    "Is tranexamic acid better than aspirin in hip arthroplasty?",
  ]) {
    expect((await askQuestion(server, question)).pmids, question).toEqual([]);
  }
});

test("one relevant paper yields a notice and no claim", async () => {
  const server = await startRetrievalServer([buildTrial(1)]);
  expect(await askQuestion(server, TXA_QUESTION)).toMatchObject({
    paragraphs: [expect.stringContaining("fewer than 2 relevant papers")],
    pmids: [],
  });
});

test("retracted papers, notices and protocols are never cited", async () => {
  const server = await startRetrievalServer([
    buildTrial(1),
    buildTrial(2),
    buildTrial(3, { types: ["Journal Article", "Retracted Publication"] }),
    buildTrial(4, { types: ["Published Erratum"] }),
    buildTrial(5, { types: ["Clinical Trial Protocol"] }),
  ]);
  expect((await askQuestion(server, TXA_QUESTION)).pmids).toEqual([2, 1]);
});

test("a site and a procedure must belong to one phrase", async () => {
  const otherOperation = buildTrial(3, {
    title: "Tranexamic acid for hip fracture after knee arthroplasty",
  });
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2), otherOperation]);
  expect((await askQuestion(server, TXA_QUESTION)).pmids).toEqual([2, 1]);
});

test("a site elsewhere in the title does not localize a condition", async () => {
  const server = await startRetrievalServer(
    [1, 2].map((pmid) =>
      buildTrial(pmid, {
        title: `Tranexamic acid for fracture after hip arthroplasty: report ${pmid}`,
      }),
    ),
  );
  const question = "Does tranexamic acid reduce blood loss in hip fracture?";
  expect((await askQuestion(server, question)).pmids).toEqual([]);
});

test("a paper is relevant if only its conclusion names the focus", async () => {
  const title = "Blood loss in total hip arthroplasty";
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2, { title })]);
  expect((await askQuestion(server, TXA_QUESTION)).pmids).toEqual([2, 1]);
});

test("a paper on another joint is irrelevant although its background names the setting", async () => {
  const shoulderTrial = buildTrial(3, {
    title: "Tranexamic acid and blood loss in shoulder arthroplasty",
    abstract: { BACKGROUND: "Tranexamic acid is widely used in hip arthroplasty." },
  });
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2), shoulderTrial]);
  expect((await askQuestion(server, TXA_QUESTION)).pmids).toEqual([2, 1]);
});

test("the conclusion is quoted if only the title names the outcome", async () => {
  const abstract = {
    RESULTS: "Follow-up was complete.",
    CONCLUSIONS: "Tranexamic acid was effective.",
  };
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2, { abstract })]);
  expect((await askQuestion(server, TXA_QUESTION)).passages).toContain(abstract.CONCLUSIONS);
});

test("higher evidence precedes a larger study", async () => {
  const server = await startRetrievalServer([
    buildTrial(1, { abstract: { "LEVEL OF EVIDENCE": "Level I." } }),
    buildTrial(900, { abstract: { "LEVEL OF EVIDENCE": "Level II." } }),
  ]);
  expect((await askQuestion(server, TXA_QUESTION)).pmids).toEqual([1, 900]);
});

test("a disagreeing finding is kept beside stronger papers", async () => {
  const nullResult = buildTrial(1, {
    abstract: {
      "CONCLUSIONS": "Tranexamic acid did not reduce blood loss.",
      "LEVEL OF EVIDENCE": "Level III.",
    },
  });
  const server = await startRetrievalServer([
    nullResult,
    ...[2, 3, 4, 5, 6].map((pmid) => buildTrial(pmid)),
  ]);
  expect((await askQuestion(server, TXA_QUESTION)).pmids).toEqual([6, 5, 4, 3, 1]);
});

test("a sentence about an unnamed group is not quoted", async () => {
  const abstract = { RESULTS: "Blood loss was 30% lower with tranexamic acid than in group B." };
  const server = await startRetrievalServer([
    buildTrial(1, { abstract }),
    buildTrial(2, { abstract }),
  ]);
  expect(new Set((await askQuestion(server, TXA_QUESTION)).passages)).toEqual(
    new Set(["Tranexamic acid reduced blood loss."]),
  );
});

test("asking for more cites papers that the last answer didn't", async () => {
  const server = await startRetrievalServer([1, 2, 3, 4].map((pmid) => buildTrial(pmid)));
  const thread = { previousQuestions: [TXA_QUESTION], previousCitations: ["4", "3"] };
  expect((await askQuestion(server, "Any other studies?", thread)).pmids).toEqual([2, 1]);
});

test("a secondary outcome is quoted after the conclusion that names the treatment", async () => {
  const abstract = { RESULTS: "Infection rates did not differ between groups." };
  const server = await startRetrievalServer([
    buildTrial(1, { abstract }),
    buildTrial(2, { abstract }),
  ]);
  const { paragraphs } = await askQuestion(server, "and infection risk?", {
    previousQuestions: [TXA_QUESTION],
  });
  expect(paragraphs[0]).toBe(
    "In a randomized trial of 102 patients, tranexamic acid reduced blood loss. Infection rates did not differ between groups.",
  );
});

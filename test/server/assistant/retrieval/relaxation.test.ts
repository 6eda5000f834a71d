import { listRelaxations } from "@lamella/server/assistant/retrieval/question/relaxQuestion";
import { resolveQuestion } from "@lamella/server/assistant/retrieval/question/resolveQuestion";
import { expect, test } from "vitest";

import { askQuestion, buildTrial, startRetrievalServer } from "./retrievalServer";

const ELDERLY_QUESTION = "Does TXA reduce blood loss in hip arthroplasty in the elderly?";

function listOptionalTerms(question) {
  const concepts = listRelaxations(resolveQuestion([question])).flatMap(
    ({ omittedConcepts }) => omittedConcepts,
  );
  return [...new Set(concepts.map(({ name }) => name))];
}

test.each([
  ["Is TXA worth the hassle in hip replacement?", "hassle"],
  ["Any proof that TXA works in hip replacement?", "proof"],
  ["Is shockwave good for a grumbling Achilles tendinopathy?", "grumbling"],
])("an aside or a modifier is optional: %s", (question, expected) => {
  expect(listOptionalTerms(question)).toEqual([expected]);
});

test.each([
  "TXA zorblaxin blood loss hip replacement",
  "After hip replacement does coffee reduce blood loss?",
  "Does a knee pillow reduce pain after TKA?",
  "Does PRP with ozone help Achilles tendinopathy?",
  "Does a nerve block give you hiccups after ACLR?",
  "Does the brace itch after ACL surgery?",
  "Does PRP beat ozone for Achilles tendinopathy?",
  "Kyphoplasty in pregnancy",
])("what the question asks about is never optional: %s", (question) => {
  expect(listOptionalTerms(question)).toEqual([]);
});

test("an unlisted verb between two phrases is ignored", async () => {
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2)]);
  const { paragraphs, pmids } = await askQuestion(server, "Does TXA slash blood loss in THA?");
  expect(pmids).toEqual([2, 1]);
  expect(paragraphs).toHaveLength(2);
});

test("a person's action is the focus, and is not ignored", () => {
  const [focus] = resolveQuestion(["Should I shave my leg before ACL surgery?"]);
  expect(focus).toMatchObject({ role: "focus", concepts: [{ name: "shave" }] });
});

test("a subject is kept although a function word shares its stem", async () => {
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2)]);
  expect((await askQuestion(server, "Does fasting reduce blood loss in THA?")).pmids).toEqual([]);
});

test("a relaxed answer opens by naming the omitted concept", async () => {
  const server = await startRetrievalServer([buildTrial(1), buildTrial(2)]);
  const { paragraphs, pmids } = await askQuestion(server, ELDERLY_QUESTION);
  expect(paragraphs[0]).toContain("leaves out “elderly”");
  expect(pmids).toEqual([2, 1]);
});

test("a question is not relaxed if two papers cover all of it", async () => {
  const title = "Tranexamic acid and blood loss in elderly patients undergoing hip arthroplasty";
  const server = await startRetrievalServer([
    ...[1, 2].map((pmid) => buildTrial(pmid, { title: `${title}: report ${pmid}` })),
    buildTrial(3),
  ]);
  expect((await askQuestion(server, ELDERLY_QUESTION)).pmids).toEqual([2, 1]);
});

import { MAX_PAPERS_PER_BATCH } from "@lamella/contract";
import { expect, test } from "vitest";

import { articleXml } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

async function signInWithPapers() {
  const server = await startTestServer({ articles: [1, 2, 3].map((pmid) => articleXml({ pmid })) });
  await server.tasks.ingest();
  return server.signIn();
}

test("a batch holds each known paper once, with the same details as a single read", async () => {
  const user = await signInWithPapers();
  const { body } = await user.post("/papers/batch", { pmids: ["3", "999", "1", "3"] });
  expect(body).toEqual([(await user.get("/papers/1")).body, (await user.get("/papers/3")).body]);
});

test("an empty batch returns no papers", async () => {
  const user = await signInWithPapers();
  expect((await user.post("/papers/batch", { pmids: [] })).body).toEqual([]);
});

test.each([
  [["1", "one"], "That is not a PubMed ID."],
  [Array(MAX_PAPERS_PER_BATCH + 1).fill("1"), "Ask for 50 papers or fewer at a time."],
])("invalid batch %# is refused with its cause", async (pmids, message) => {
  const user = await signInWithPapers();
  const { body } = await user.post("/papers/batch", { pmids });
  expect(body).toMatchObject({ code: "invalid_input", message });
});

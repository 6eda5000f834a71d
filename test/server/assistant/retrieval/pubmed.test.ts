import { PUBMED_CALLS } from "@lamella/server/limits/pubmedCalls";
import { spendAllowance } from "@lamella/server/limits/rateLimit";
import { expect, test } from "vitest";

import { askQuestion, buildTrial, startRetrievalServer, TXA_QUESTION } from "./retrievalServer";

const startServer = () => startRetrievalServer([buildTrial(1), buildTrial(2)], [buildTrial(3)]);
const listSearches = (server) =>
  server.pubmed.requests.filter(({ endpoint }) => endpoint === "esearch");

test("an answer cites a paper that only PubMed had", async () => {
  const server = await startServer();
  // On a slow machine the first search can exceed its timeout, and is stored for the next question.
  await expect
    .poll(async () => (await askQuestion(server, TXA_QUESTION)).pmids, { timeout: 20_000 })
    .toEqual([3, 2, 1]);
});

test("PubMed receives no name or number from a case description", async () => {
  const server = await startServer();
  await askQuestion(server, `Mr. Tobias Hand, 72, lives in Leeds. ${TXA_QUESTION}`);
  await expect.poll(() => listSearches(server)).toHaveLength(1);
  expect(listSearches(server)[0].params.term).not.toMatch(/tobias|hand|leeds|\d/i);
});

test.each(["outage", "slow"])("stored papers answer when PubMed fails: %s", async (mode) => {
  const server = await startServer();
  server.pubmed.fail(mode);
  expect((await askQuestion(server, TXA_QUESTION)).pmids).toEqual([2, 1]);
});

test("a user over the PubMed rate limit is answered without a search", async () => {
  const server = await startServer();
  await spendAllowance(server.services, PUBMED_CALLS, "user-1");
  await server.sql("update rate_counters set used = $1", [PUBMED_CALLS.allowed]);
  expect((await askQuestion(server, TXA_QUESTION, { userId: "user-1" })).pmids).toEqual([2, 1]);
  expect(listSearches(server)).toEqual([]);
});

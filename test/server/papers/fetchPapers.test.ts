import { fetchPapers } from "@lamella/server/papers/fetchPapers";
import { FETCH_BATCH_SIZE } from "@lamella/server/pubmed/pubmedClient";
import { expect, test, vi } from "vitest";

import { articleXml } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

/** One full batch, and one more PMID in a second batch. */
const PMIDS = Array.from({ length: FETCH_BATCH_SIZE + 1 }, (_, index) => String(1001 + index));

function startServer() {
  return startTestServer({ articles: PMIDS.map((pmid) => articleXml({ pmid })) });
}

async function countPapers({ sql }) {
  return (await sql("select from papers join paper_index using (pmid)")).length;
}

test("stores every batch, and returns the PMIDs that PubMed did not send", async () => {
  const server = await startServer();
  const missingPmids = await fetchPapers(server.services, ["1", ...PMIDS, "2"], "background");
  expect(missingPmids).toEqual(["1", "2"]);
  expect(await countPapers(server)).toBe(PMIDS.length);
});

test("fetches the next batch while a write is pending", async () => {
  const server = await startServer();
  let fetching;
  await server.services.db.transaction(async (tx) => {
    await tx.execute("lock table papers in share mode");
    fetching = fetchPapers(server.services, PMIDS, "background");
    await vi.waitFor(() => expect(server.pubmed.requests).toHaveLength(2), { timeout: 30_000 });
  });
  await fetching;
});

test("a failed fetch rejects only after the previous batch is stored", async () => {
  const server = await startServer();
  server.pubmed.fail("invalidKey", { matching: PMIDS.at(-1) });
  await expect(fetchPapers(server.services, PMIDS, "background")).rejects.toThrow("PubMed");
  expect(await countPapers(server)).toBe(FETCH_BATCH_SIZE);
});

test("a failed write rejects", async () => {
  const server = await startServer();
  await server.sql("alter table paper_index rename to renamed_index");
  await expect(fetchPapers(server.services, PMIDS, "background")).rejects.toThrow("paper_index");
});

import { expect, test } from "vitest";

import { articleXml, pmidsOf } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

const INDEXED = { created: "2031-02-25", mesh: ["Humans"] };

async function start(papers) {
  const server = await startTestServer({ articles: papers.map(articleXml) });
  await server.tasks.ingest();
  await server.tasks.refreshPapers();
  const user = await server.signIn({ subspecialties: ["knee"] });
  return {
    ...server,
    paper: async (pmid) => (await user.get(`/papers/${pmid}`)).body,
    feed: async (week = "2031-02-24") => pmidsOf(await user.get(`/feed?week=${week}`)),
    refreshNextDay: () => (server.clock.advance({ days: 1 }), server.tasks.refreshPapers()),
  };
}

test("a paper is classified again when PubMed indexes it, and keeps its week", async () => {
  const { pubmed, refreshNextDay, paper, feed } = await start([{ pmid: 1, created: "2031-02-25" }]);
  expect((await paper(1)).design).toBeNull();
  const types = ["Randomized Controlled Trial"];
  await pubmed.addArticles([articleXml({ pmid: 1, ...INDEXED, indexed: "2031-03-13", types })]);
  await refreshNextDay();
  expect(await paper(1)).toMatchObject({ design: "RCT", designSource: "indexing" });
  expect([await feed(), await feed("2031-03-10")]).toEqual([[1], []]);
});

test("a retraction during an outage still takes the paper out of feeds, and only it is fetched", async () => {
  const server = await start([1, 2].map((pmid) => ({ pmid, ...INDEXED })));
  const { pubmed, refreshNextDay, paper, feed } = server;
  await pubmed.addArticles([
    articleXml({ pmid: 1, ...INDEXED, revised: "2031-03-13", links: ["RetractionIn"] }),
  ]);
  pubmed.fail("outage");
  for (let day = 0; day < 5; day++) await expect(refreshNextDay()).rejects.toThrow("PubMed");
  pubmed.recover();
  await refreshNextDay();
  expect((await paper(1)).retracted).toBe(true);
  expect(await feed()).toEqual([2]);
  expect(pubmed.requests.at(-1).params.id).toBe("1");
});

test("a deleted record leaves feeds, stays readable, and returns if PubMed restores it", async () => {
  const { pubmed, refreshNextDay, paper, feed } = await start([{ pmid: 1, ...INDEXED }]);
  pubmed.removeArticle("1");
  await refreshNextDay();
  expect([(await paper(1)).removed, await feed()]).toEqual([true, []]);
  await pubmed.addArticles([articleXml({ pmid: 1, ...INDEXED })]);
  await refreshNextDay();
  expect([(await paper(1)).removed, await feed()]).toEqual([false, [1]]);
});

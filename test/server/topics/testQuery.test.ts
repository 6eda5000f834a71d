import { refuseTooBroad } from "@lamella/server/topics/query/breadth";
import { expect, test } from "vitest";

import { articleXml } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

async function start(articles) {
  const server = await startTestServer({ articles: articles.map(articleXml) });
  const user = await server.signIn();
  return {
    ...server,
    run: async (query) => (await user.post("/topics/test", { query })).body,
    user,
  };
}

test("counts hits, and lists the latest three papers, which can be opened", async () => {
  const { run, user, pubmed } = await start([
    { pmid: 1, created: "2031-02-10" },
    { pmid: 2, created: "2031-02-11" },
    { pmid: 3 },
    { pmid: 10 },
    { pmid: 11, types: ["Published Erratum"] },
  ]);
  const result = await run("knee[tiab]");
  expect(result).toMatchObject({ count: 5, last30DaysCount: 4, faults: [], widerQuery: null });
  expect(result.translation).toBe('"knee"[Title/Abstract]');
  expect(result.latest.map(({ pmid }) => pmid)).toEqual(["10", "3", "2"]);
  expect((await user.get("/papers/10")).status).toBe(200);
  expect(pubmed.requests).toHaveLength(3);
  await run("knee[tiab]");
  expect(pubmed.requests).toHaveLength(5);
});

test("a broken query costs no call, and one without hits costs one", async () => {
  const { run, pubmed } = await start([{ pmid: 1 }]);
  expect(await run("knee AND")).toMatchObject({ code: "invalid_query" });
  const result = await run('"Arthroplasty, Replacement, Knee"[MeSH]');
  expect(result).toMatchObject({ count: 0, last30DaysCount: 0, latest: [] });
  expect(pubmed.requests).toHaveLength(1);
  expect((await run(result.widerQuery)).count).toBe(1);
});

test("names what PubMed dropped, without blocking", async () => {
  const { run } = await start([{ pmid: 1 }]);
  const { faults } = await run('the knee[taib] OR "zzq graft"[tiab]');
  expect(faults).toEqual(
    ["[taib]", '"zzq graft"[tiab]', "“the”"].map((part) => ({
      message: expect.stringContaining(part),
      blocks: false,
    })),
  );
});

test("the counts come back when only the titles fail", async () => {
  const { run, pubmed } = await start([{ pmid: 777777 }]);
  pubmed.fail("outage", { matching: "777777" });
  expect(await run("knee")).toMatchObject({ count: 1, last30DaysCount: 1, latest: [] });
});

test("a query is too broad from its 1,001st hit in seven days", async () => {
  const week = Array.from({ length: 1000 }, (_, at) => ({ pmid: at + 10 }));
  const { run, pubmed, services } = await start([...week, { pmid: 1, created: "2031-03-05" }]);
  expect((await run("knee")).faults).toEqual([]);
  await refuseTooBroad(services, "knee", "interactive");

  await pubmed.addArticles([articleXml({ pmid: 2, created: "2031-03-06" })]);
  expect((await run("knee")).faults).toEqual([
    { message: expect.stringContaining("1,001"), blocks: true },
  ]);
  await expect(refuseTooBroad(services, "knee", "interactive")).rejects.toThrow("1,001 papers");
});

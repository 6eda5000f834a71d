import { expect, test } from "vitest";

import { articleXml, pmidsOf } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

const start = (papers) => startTestServer({ articles: papers.map(articleXml) });
const held = async ({ sql }) =>
  (await sql("select pmid from papers order by 1")).map((row) => row.pmid);
const fetched = ({ pubmed }) =>
  pubmed.requests.filter((call) => call.endpoint === "efetch").map((call) => call.params.id);

test("the first run reaches 12 weeks back, newest first, and a second fetches nothing", async () => {
  const server = await start([
    { pmid: 1, created: "2030-12-15" },
    { pmid: 2, created: "2030-12-16" },
    { pmid: 3, created: "2031-03-12" },
  ]);
  await server.tasks.ingest();
  await server.tasks.ingest();
  expect(fetched(server)).toEqual(["3", "2"]);
});

test("a core journal brings all its papers, and another journal only its orthopedic ones", async () => {
  const title = "How residents choose a mentor";
  const server = await start([
    { pmid: 1, title, journal: { id: "101231512", name: "Acta orthopaedica" } },
    { pmid: 2, title },
    { pmid: 3 },
  ]);
  await server.tasks.ingest();
  expect(await held(server)).toEqual([1, 3]);
});

test("a run that breaks off shows its progress, and the next one catches up", async () => {
  const server = await start([{ pmid: 1, created: "2031-01-08" }, { pmid: 2 }]);
  const user = await server.signIn({ subspecialties: ["knee"] });
  expect((await user.get("/feed")).body).toMatchObject({ backfillProgress: 0, checkedAt: null });
  server.pubmed.fail("backendError", { matching: "2031/02/24" });
  await expect(server.tasks.ingest()).rejects.toThrow("PubMed");
  expect((await user.get("/feed")).body).toMatchObject({ backfillProgress: 2 / 13, total: 1 });

  server.pubmed.recover();
  server.clock.advance({ days: 9 });
  await server.pubmed.addArticles([articleXml({ pmid: 3, created: "2031-03-14" })]);
  await server.tasks.ingest();
  expect(await held(server)).toEqual([1, 2, 3]);
});

test("a query that the operator broke stops no other", async () => {
  const server = await start([{ pmid: 1 }]);
  await server.sql("update subspecialties set query = '(spine' where id = 'spine'");
  await server.tasks.ingest();
  expect(await held(server)).toEqual([1]);
});

test("a record that the database refuses costs only itself", async () => {
  const server = await start([1, 2, 3, 5, 6].map((pmid) => ({ pmid })));
  await server.sql("alter table papers add check (pmid <> 3)");
  await server.tasks.ingest();
  expect(await held(server)).toEqual([1, 2, 5, 6]);
});

test("letters, comments, errata, retraction notices and retracted papers stay out of feeds", async () => {
  const types = [
    "Letter",
    "Comment",
    "Published Erratum",
    "Retraction Notice",
    "Retracted Publication",
  ];
  const server = await start([
    { pmid: 1 },
    ...types.map((type, n) => ({ pmid: n + 2, types: [type] })),
  ]);
  const user = await server.signIn({ subspecialties: ["knee"] });
  await user.post("/topics", { name: "Stiffness", query: "stiffness" });
  await Promise.all([server.tasks.ingest(), server.runJobs()]);
  expect(pmidsOf(await user.get("/feed"))).toEqual([1]);
});

import { feedPageSchema, paperDetailSchema } from "@lamella/contract";
import { expect, test } from "vitest";

import { articleXml, pmidsOf } from "../../support/articles";
import { buildHideBody } from "../../support/edits";
import { startTestServer } from "../../support/testServer";

async function startWith(papers, profile = { subspecialties: ["knee"] }) {
  const server = await startTestServer({ articles: papers.map(articleXml) });
  await server.tasks.ingest();
  return { ...server, user: await server.signIn(profile) };
}

const SPINE = { pmid: 9, title: "Lumbar fusion for degenerative spondylolisthesis" };

test("the feed and a paper come as the contract describes them", async () => {
  const abstract = { RESULTS: "Flexion rose by 12 degrees (P < .001)." };
  const { user } = await startWith([{ pmid: 1, abstract }, SPINE]);
  const feed = feedPageSchema.parse((await user.get("/feed")).body);
  expect(feed).toMatchObject({ total: 1, weekStart: "2031-03-10", backfillProgress: null });
  expect(feed.items[0].reasons).toEqual([{ type: "subspecialty", refId: "knee", label: "Knee" }]);
  const paper = paperDetailSchema.parse((await user.get("/papers/1")).body);
  expect(paper.abstractSections).toEqual([
    { label: "RESULTS", category: null, text: abstract.RESULTS },
  ]);
});

test("a user with no subspecialties gets those that the operator marks", async () => {
  const { user, sql } = await startWith([{ pmid: 1 }, SPINE], {});
  await sql("update subspecialties set is_default = (id = 'spine')");
  expect(pmidsOf(await user.get("/feed"))).toEqual([9]);
});

test("the week turns at Monday 00:00 UTC", async () => {
  const { user, clock } = await startWith([
    { pmid: 1, created: "2031-03-09" },
    { pmid: 2, created: "2031-03-10" },
  ]);
  clock.set("2031-03-16T23:59:59Z");
  expect(pmidsOf(await user.get("/feed"))).toEqual([2]);
  clock.set("2031-03-17T00:00:00Z");
  expect((await user.get("/feed")).body).toMatchObject({
    total: 0,
    previousWeekTotal: 1,
    backfillProgress: null,
  });
  expect(pmidsOf(await user.get("/feed?week=2031-03-05"))).toEqual([1]);
});

test("a cursor holds its place through new papers, hides and the week's end", async () => {
  const { user, pubmed, tasks, clock } = await startWith([1, 2, 3, 5].map((pmid) => ({ pmid })));
  const first = await user.get("/feed?limit=2");
  await pubmed.addArticles([articleXml({ pmid: 6 })]);
  await tasks.ingest();
  await user.post("/sync", buildHideBody(3));
  clock.advance({ days: 7 });
  const second = await user.get(`/feed?limit=2&cursor=${first.body.nextCursor}`);
  expect([...pmidsOf(first), ...pmidsOf(second)]).toEqual([5, 3, 2, 1]);
});

test("a hide outlasts a new topic, binds only its user, and can be undone", async () => {
  const { user, signIn, runJobs } = await startWith([{ pmid: 1 }]);
  await user.post("/sync", buildHideBody(1));
  await user.post("/topics", { name: "Stiffness", query: "stiffness" });
  await runJobs();
  expect(pmidsOf(await user.get("/feed"))).toEqual([]);
  expect(pmidsOf(await (await signIn({ subspecialties: ["knee"] })).get("/feed"))).toEqual([1]);
  await user.post("/sync", buildHideBody(1, false));
  expect(pmidsOf(await user.get("/feed"))).toEqual([1]);
});

test("a bad parameter is refused by name", async () => {
  const { user } = await startWith([]);
  for (const query of ["cursor=x", "week=2031-02-30", "levels=7", "designs=trial", "limit=0"]) {
    const { status, body } = await user.get(`/feed?${query}`);
    expect([status, body.field.split(".")[0]]).toEqual([400, query.split("=")[0]]);
  }
});

import { digestSchema, shiftDate } from "@lamella/contract";
import { expect, test } from "vitest";

import { articleXml } from "../../support/articles";
import { buildHideBody, buildSyncBody } from "../../support/edits";
import { startTestServer } from "../../support/testServer";

const ORCID = "0000-0002-1825-0097";
const LAST_WEEK = "2031-03-03";
const SPINE_TITLE = "Lumbar fusion for degenerative spondylolisthesis";

const listPmids = (items) => items.map(({ paper }) => Number(paper.pmid));
const readDigest = async (user) =>
  digestSchema.parse((await user.get("/digest?timeZone=America/Chicago")).body);
const setDigestDay = (user, day) =>
  user.post(
    "/sync",
    buildSyncBody([{ kind: "digestSchedule", key: "account", value: { day, hour: 7 } }]),
  );
const buildLastWeekPapers = (length) =>
  Array.from({ length }, (_, index) => ({ pmid: index + 1, created: LAST_WEEK }));

async function startWithPapers(papers) {
  const server = await startTestServer({ articles: papers.map(articleXml) });
  await server.tasks.ingest();
  return { ...server, user: await server.signIn({ subspecialties: ["knee"] }) };
}

test("Monday's top ten equals the first ten of last week's feed", async () => {
  const trial = { pmid: 99, created: "2031-03-09", types: ["Randomized Controlled Trial"] };
  const { user } = await startWithPapers([...buildLastWeekPapers(12), trial, { pmid: 100 }]);
  const feed = (await user.get(`/feed?week=${LAST_WEEK}&limit=10`)).body;
  expect(await readDigest(user)).toMatchObject({ total: 13, topItems: feed.items });
});

test("consecutive midweek digests contain each paper exactly once", async () => {
  const dailyPapers = Array.from({ length: 16 }, (_, index) => ({
    pmid: index + 1,
    created: shiftDate("2031-02-25", index),
  }));
  const { user, clock, runJobs } = await startWithPapers(dailyPapers);
  await user.post("/topics", { name: "Stiffness", query: "stiffness" });
  await runJobs();
  await setDigestDay(user, 3);
  clock.set("2031-03-12T11:59:59Z");
  expect(listPmids((await readDigest(user)).topItems)).toEqual([8, 7, 6, 5, 4, 3, 2]);
  clock.set("2031-03-12T12:00:00Z");
  expect(listPmids((await readDigest(user)).topItems)).toEqual([15, 14, 13, 12, 11, 10, 9]);
});

test("a hidden paper is replaced by the next in rank", async () => {
  const { user } = await startWithPapers(buildLastWeekPapers(11));
  await user.post("/sync", buildHideBody(11));
  expect(listPmids((await readDigest(user)).topItems)).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
});

test("a topic counts all its matches and lists three that are not in the top ten", async () => {
  const { user, runJobs } = await startWithPapers(buildLastWeekPapers(14));
  await user.post("/topics", { name: "Stiffness", query: "stiffness" });
  await runJobs();
  const [topic] = (await readDigest(user)).topics;
  expect(topic).toMatchObject({ name: "Stiffness", total: 14, topCount: 10 });
  expect(listPmids(topic.items)).toEqual([4, 3, 2]);
});

test("an older paper that matches on indexing is listed only under its topic", async () => {
  const { user, runJobs } = await startWithPapers([
    { pmid: 1, created: "2030-10-01", indexed: "2031-03-10", mesh: ["Menisci, Tibial"] },
    { pmid: 2, created: "2030-10-01", indexed: "2031-03-11", mesh: ["Menisci, Tibial"] },
  ]);
  await user.post("/topics", { name: "Meniscus", query: '"Menisci, Tibial"[MeSH]' });
  await runJobs();
  await setDigestDay(user, 2);
  const digest = await readDigest(user);
  expect(digest.topItems).toEqual([]);
  expect(digest.topics[0].items).toMatchObject([{ paper: { pmid: "1" }, newlyIndexed: true }]);
});

test("a followed researcher's paper outside the top ten is in the network section", async () => {
  const authors = [{ foreName: "Ada", lastName: "Tester", orcid: ORCID }];
  const { user, sql } = await startWithPapers([
    ...buildLastWeekPapers(10),
    { pmid: 20, title: SPINE_TITLE, authors, created: "2031-03-05" },
    { pmid: 21, title: SPINE_TITLE, authors, created: "2031-03-06" },
  ]);
  await sql(
    "insert into follows (user_id, researcher_orcid, researcher_name) values ($1, $2, 'Ada Tester')",
    [user.id, ORCID],
  );
  await setDigestDay(user, 4);
  expect(listPmids((await readDigest(user)).network.items)).toEqual([20]);
});

test.each(["", "?timeZone=", "?timeZone=Mars/Olympus", "?timeZone=UTC&timeZone=UTC"])(
  "GET /digest%s is a 400 that names the expected format",
  async (queryString) => {
    const user = await (await startTestServer()).signIn();
    expect(await user.get(`/digest${queryString}`)).toMatchObject({
      status: 400,
      body: { code: "invalid_input", message: expect.stringContaining("IANA time zone") },
    });
  },
);

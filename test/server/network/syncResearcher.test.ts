import { fetchPapers } from "@lamella/server/papers/fetchPapers";
import { expect, test } from "vitest";

import {
  buildArticle,
  followResearcher,
  JOSE,
  JOSE_WITHOUT_ID,
  listPmids,
  startNetworkServer,
} from "./networkServer";

/** Paper 1 has the iD in PubMed, 2 and 3 are ORCID works, and 4 only has the same name. */
const FIXTURE = {
  papers: [
    { pmid: 1, authors: [JOSE] },
    ...[2, 3, 4].map((pmid) => ({ pmid, authors: [JOSE_WITHOUT_ID] })),
  ],
  works: [
    { title: "In both sources", pmid: 1 },
    { title: "By PMID", pmid: 2 },
    { title: "By DOI", doi: "10.5555/TEST.3" },
  ],
};
const PAPERS_PATH = `/researchers/${JOSE.orcid}/papers`;

test("a paper outside orthopedics enters the feed with the network reason and term", async () => {
  const { user, followAndSync } = await startNetworkServer({
    papers: [{ pmid: 1, authors: [JOSE] }],
  });
  await followAndSync();
  expect((await user.get("/feed")).body.items).toMatchObject([
    { score: 0.1, reasons: [{ type: "network", refId: JOSE.orcid, label: "José García-Ruiz" }] },
  ]);
});

test("papers match by iD or ORCID work, and never by name", async () => {
  const { user, services, followAndSync } = await startNetworkServer(FIXTURE);
  await fetchPapers(services, ["4"], "background");
  await followAndSync();
  expect(await listPmids(user, PAPERS_PATH)).toEqual([3, 2, 1]);
});

test("the daily sync fetches a new paper", async () => {
  const { user, pubmed, followAndSync, runScheduleAfter } = await startNetworkServer();
  await followAndSync();
  await pubmed.addArticles([buildArticle({ pmid: 5, authors: [JOSE] })]);
  await runScheduleAfter({ hours: 23 });
  expect(await listPmids(user, "/feed")).toEqual([]);
  await runScheduleAfter({ hours: 1 });
  expect(await listPmids(user, "/feed")).toEqual([5]);
});

test("followers share one sync a day", async () => {
  const { orcid, signIn, followAndSync, runScheduleAfter } = await startNetworkServer();
  await followAndSync();
  await followResearcher(await signIn(), JOSE);
  await runScheduleAfter({ hours: 1 });
  await runScheduleAfter({ days: 1 });
  expect(orcid.requests.filter((url) => url.endsWith("/works"))).toHaveLength(2);
});

test("viewing a researcher syncs once, and not daily", async () => {
  const { user, orcid, runJobs, runScheduleAfter } = await startNetworkServer(FIXTURE);
  await user.put(`/researchers/${JOSE.orcid}/sync`);
  await runJobs();
  await runScheduleAfter({ days: 1 });
  expect(await listPmids(user, PAPERS_PATH)).toEqual([3, 2, 1]);
  expect(orcid.requests.filter((url) => url.endsWith("/works"))).toHaveLength(1);
});

test("an ORCID outage does not block PubMed's papers", async () => {
  const { user, orcid, followAndSync, listFollows } = await startNetworkServer(FIXTURE);
  orcid.fail();
  await followAndSync();
  expect(await listPmids(user, PAPERS_PATH)).toEqual([1]);
  expect(await listFollows()).toMatchObject([{ syncStatus: "outage" }]);
});

test("a PubMed outage does not block linking stored ORCID works", async () => {
  const { user, services, pubmed, followAndSync } = await startNetworkServer(FIXTURE);
  await fetchPapers(services, ["3"], "background");
  pubmed.fail("outage");
  await followAndSync();
  expect(await listPmids(user, PAPERS_PATH)).toEqual([3]);
});

test("a failed sync is retried after 30 minutes", async () => {
  const { user, orcid, followAndSync, runScheduleAfter } = await startNetworkServer(FIXTURE);
  orcid.fail();
  await followAndSync();
  orcid.recover();
  await runScheduleAfter({ minutes: 30 });
  expect(await listPmids(user, PAPERS_PATH)).toEqual([3, 2, 1]);
});

test("a deactivated record keeps its links and reports noRecord", async () => {
  const { user, orcid, followAndSync, runScheduleAfter, listFollows } =
    await startNetworkServer(FIXTURE);
  await followAndSync();
  orcid.addResearchers([{ ...JOSE, state: "deactivated" }]);
  await runScheduleAfter({ days: 1 });
  expect(await listPmids(user, PAPERS_PATH)).toEqual([3, 2, 1]);
  expect(await listFollows()).toMatchObject([{ syncStatus: "noRecord" }]);
});

test("links from ORCID works survive a paper's revision", async () => {
  const { user, services, followAndSync } = await startNetworkServer(FIXTURE);
  await followAndSync();
  await fetchPapers(services, ["1", "2", "3"], "background");
  expect(await listPmids(user, PAPERS_PATH)).toEqual([3, 2, 1]);
});

test("a revision that removes the iD unlinks a paper that ORCID does not list", async () => {
  const { user, services, pubmed, followAndSync } = await startNetworkServer({
    papers: FIXTURE.papers,
  });
  await followAndSync();
  await pubmed.addArticles([buildArticle({ pmid: 1, authors: [JOSE_WITHOUT_ID] })]);
  await fetchPapers(services, ["1"], "background");
  expect(await listPmids(user, PAPERS_PATH)).toEqual([]);
});

test("a work removed from ORCID is unlinked unless PubMed has the iD", async () => {
  const { user, orcid, followAndSync, runScheduleAfter } = await startNetworkServer(FIXTURE);
  await followAndSync();
  orcid.addResearchers([{ ...JOSE, works: [] }]);
  await runScheduleAfter({ days: 1 });
  expect(await listPmids(user, PAPERS_PATH)).toEqual([1]);
});

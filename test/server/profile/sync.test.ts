import { expect, test } from "vitest";

import { articleXml, pmidsOf } from "../../support/articles";
import { ANA, BEN, startProfileServer } from "./profileServer";

test("the daily sync replaces the rows", async () => {
  const { orcid, linkAndSync, runScheduleAfter, listTitles } = await startProfileServer();
  await linkAndSync();
  const works = [{ title: "Undated" }, { title: "Old", year: 2020 }, { title: "New", year: 2031 }];
  orcid.addResearchers([{ ...ANA, works }]);
  await runScheduleAfter({ hours: 23 });
  expect(await listTitles()).toEqual(["First"]);
  await runScheduleAfter({ hours: 1 });
  expect(await listTitles()).toEqual(["New", "Old", "Undated"]);
});

test.each(["outage", "quota", "wrongShape"])("%s keeps the old rows", async (mode) => {
  const { orcid, linkAndSync, runScheduleAfter, readProfile } = await startProfileServer();
  const before = await linkAndSync();
  orcid.fail(mode, { matching: "/works" });
  await runScheduleAfter({ days: 1 });
  expect(await readProfile()).toEqual({ ...before, fault: "unavailable" });
});

test("a record that is locked later keeps its rows and reports the fault", async () => {
  const { orcid, linkAndSync, runScheduleAfter, readProfile } = await startProfileServer();
  const before = await linkAndSync();
  orcid.addResearchers([{ ...ANA, state: "locked" }]);
  await runScheduleAfter({ days: 1 });
  expect(await readProfile()).toEqual({ ...before, fault: "locked" });
});

test("a record that is merged later moves the link", async () => {
  const { orcid, linkAndSync, runScheduleAfter, readProfile } = await startProfileServer();
  await linkAndSync();
  orcid.addResearchers([{ ...ANA, mergedInto: BEN.orcid }]);
  await runScheduleAfter({ days: 1 });
  expect(await readProfile()).toMatchObject({
    orcidId: BEN.orcid,
    publications: [{ title: "By Ben" }],
  });
});

test("a work with only a DOI gets its PMID, journal and year from PubMed", async () => {
  const doi = "10.1016/S0140-6736(20)30001-X";
  const { linkAndSync } = await startProfileServer({
    works: [{ title: "Trial", doi }],
    articles: [articleXml({ pmid: 7, doi, created: "2020-05-05" })],
  });
  expect((await linkAndSync()).publications).toMatchObject([
    { pmid: "7", isStored: true, journal: "Test Journal", year: 2020, doi: doi.toLowerCase() },
  ]);
});

test("a DOI that contains query syntax doesn't affect the other works", async () => {
  const dois = ['10.5555/a"b', "10.5555/c[1", "10.5555/d(1", "10.5555/test.7"];
  const { linkAndSync } = await startProfileServer({
    works: dois.map((doi) => ({ title: doi, doi })),
    articles: [articleXml({ pmid: 7 })],
  });
  expect((await linkAndSync()).publications.map(({ pmid }) => pmid)).toEqual([
    "7",
    null,
    null,
    null,
  ]);
});

test("the list fills during a PubMed outage, and its papers follow", async () => {
  const { pubmed, linkAndSync, runScheduleAfter, readProfile } = await startProfileServer({
    works: [{ title: "Trial", pmid: 7 }],
    articles: [articleXml({ pmid: 7 })],
  });
  pubmed.fail("outage");
  expect(await linkAndSync()).toMatchObject({ fault: null, publications: [{ isStored: false }] });
  pubmed.recover();
  await runScheduleAfter({ minutes: 15 });
  expect((await readProfile()).publications).toMatchObject([{ isStored: true }]);
});

test("first authorship comes from PubMed's authors, then from ORCID's contributors", async () => {
  const contributors = [{ name: "Goncalves, A." }, { name: "Okafor, B." }];
  const { linkAndSync } = await startProfileServer({
    works: [
      { title: "First in PubMed", pmid: 1 },
      { title: "Second in PubMed", pmid: 2, contributors },
      { title: "First in ORCID", contributors },
      { title: "Second in ORCID", contributors: contributors.toReversed() },
      { title: "Unknown" },
    ],
    articles: [
      articleXml({ pmid: 1, authors: [ANA, BEN] }),
      articleXml({ pmid: 2, authors: [BEN, ANA] }),
    ],
  });
  const firstAuthored = (await linkAndSync()).publications.filter(({ firstAuthor }) => firstAuthor);
  expect(firstAuthored.map(({ title }) => title)).toEqual(["First in PubMed", "First in ORCID"]);
});

test("the totals merge a journal's spellings and include years without papers", async () => {
  const { linkAndSync } = await startProfileServer({
    works: [
      {
        title: "A",
        year: 2020,
        journal: "J Bone Joint Surg Am",
        contributors: [{ name: "Ana Gonçalves" }],
      },
      { title: "B", year: 2022, journal: "The Journal of bone and joint surgery. American volume" },
      { title: "C", year: 2022, journal: "Hip Letters" },
      { title: "D" },
    ],
  });
  expect((await linkAndSync()).totals).toEqual({
    paperCount: 4,
    firstAuthorCount: 1,
    yearsActive: 3,
    topJournals: [
      { name: expect.stringMatching(/bone (and|&) joint surgery/i), count: 2 },
      { name: "Hip Letters", count: 1 },
    ],
    countsByYear: [
      { year: 2020, count: 1 },
      { year: 2021, count: 0 },
      { year: 2022, count: 2 },
    ],
  });
});

test("old papers stored for a profile stay out of the current feed", async () => {
  const { user, linkAndSync } = await startProfileServer({
    works: [1, 2, 3].map((pmid) => ({ title: `Work ${pmid}`, pmid })),
    articles: [
      articleXml({ pmid: 1, created: "2024-01-10" }),
      articleXml({ pmid: 2, published: "2019-01-10" }),
      articleXml({ pmid: 3 }),
    ],
  });
  await linkAndSync();
  expect(pmidsOf(await user.get("/feed"))).toEqual([3]);
});

test("a record with over a thousand works syncs in batches", async () => {
  const works = Array.from({ length: 1_050 }, (_, index) => ({
    title: `Work ${index}`,
    doi: `10.5555/large.${index}`,
    contributors: [{ name: "Ana Gonçalves" }],
  }));
  const { linkAndSync, pubmed } = await startProfileServer({ works });
  expect((await linkAndSync()).totals).toMatchObject({
    paperCount: 1_050,
    firstAuthorCount: 1_050,
  });
  expect(pubmed.requests).toHaveLength(21);
});

import { fetchPapers } from "@lamella/server/papers/fetchPapers";
import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { articleXml, pmidsOf } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

async function startSearchServer(storedArticles, remoteArticles = []) {
  const buildXmlWithPmcId = (article) =>
    articleXml(article).replace(
      "</ArticleIdList>",
      `<ArticleId IdType="pmc">PMC${article.pmid}</ArticleId>$&`,
    );
  const server = await startTestServer({
    articles: [...storedArticles, ...remoteArticles].map(buildXmlWithPmcId),
  });
  await fetchPapers(
    server.services,
    storedArticles.map(({ pmid }) => String(pmid)),
    "interactive",
  );
  const user = await server.signIn({ subspecialties: ["knee"] });
  const search = (q, offset = 0) => user.get(`/search?${new URLSearchParams({ q, offset })}`);
  const findPmids = async (...input) =>
    (await search(...input)).body.items.map(({ pmid }) => Number(pmid));
  return { server, user, search, findPmids };
}

test("every word and phrase must match, whatever its accents and hyphens", async () => {
  const { findPmids } = await startSearchServer([
    {
      pmid: 1,
      title: "Patient-reported outcomes of root repair",
      authors: [{ foreName: "Eva", lastName: "Müller" }],
    },
    { pmid: 2, title: "Repair near the root", mesh: ["Meniscus"], published: "2029-05-01" },
  ]);
  expect(await findPmids("ROOT repairs")).toEqual([1, 2]);
  expect(await findPmids('"root rep')).toEqual([1, 2]);
  expect(await findPmids("“root repair”")).toEqual([1]);
  expect(await findPmids("muller patient reported")).toEqual([1]);
  expect(await findPmids("meniscus root")).toEqual([2]);
  expect(await findPmids("2029")).toEqual([2]);
  expect(await findPmids("root canal")).toEqual([]);
});

test.each([
  ["acl OR pcl", [1, 2, 3]],
  ["(acl OR pcl) AND graft", [1, 3]],
  ["acl NOT graft", [2]],
  ["acl not graft", [1]],
  ["graft NOT (pcl OR hip)", [1]],
  ["acl[tiab] AND graft[Title/Abstract]", [1]],
  ["pediatric", [1, 2]],
  ["Paediatric acl", [1, 2]],
  ["Lynch et al.", [1]],
  ["JR Lynch", [1]],
  ["Lynch J.R.", [1]],
  ["pcl gr", [3]],
])("%s matches PMIDs %j", async (text, expected) => {
  const { findPmids } = await startSearchServer([
    { pmid: 1, title: "Pediatric ACL graft", authors: [{ foreName: "Jo R", lastName: "Lynch" }] },
    { pmid: 2, title: "Paediatric ACL repair" },
    { pmid: 3, title: "PCL graft" },
  ]);
  expect((await findPmids(text)).toSorted()).toEqual(expected);
});

test("every prefix of 3 or more letters matches its word", async () => {
  const words = [
    "reconstruction",
    "dislocation",
    "replacement",
    "arthroplasty",
    "instability",
    "randomized",
    "fixation",
    "loosening",
    "osteoarthritis",
    "periprosthetic",
    "osteotomy",
    "femoral",
  ];
  const { findPmids } = await startSearchServer([{ pmid: 1, title: words.join(" ") }]);
  const unmatchedPrefixes = [];
  for (const word of words) {
    for (let length = 3; length <= word.length; length++) {
      if ((await findPmids(word.slice(0, length))).length === 0)
        unmatchedPrefixes.push(word.slice(0, length));
    }
  }
  expect(unmatchedPrefixes).toEqual([]);
});

test("titles come first, then evidence and recency; notices stay out and retractions show", async () => {
  const level = (numeral) => ({ "LEVEL OF EVIDENCE": `Level ${numeral}.` });
  const { search } = await startSearchServer([
    { pmid: 1, title: "Tourniquet use", abstract: level("I"), published: "2030-01-01" },
    { pmid: 2, title: "Tourniquet time", abstract: level("IV") },
    { pmid: 3, title: "Tourniquet pain", abstract: level("IV"), published: "2030-01-01" },
    { pmid: 4, title: "Tourniquet harm", abstract: level("I"), types: ["Retracted Publication"] },
    { pmid: 5, abstract: { METHODS: "A tourniquet was used.", ...level("I") } },
    { pmid: 6, title: "Tourniquet doubts", types: ["Letter"] },
  ]);
  const { items } = (await search("tourniquet")).body;
  expect(items.map(({ pmid }) => pmid)).toEqual(["1", "2", "3", "4", "5"]);
  expect(items[3].retracted).toBe(true);
});

test("pages cover the newest 300 matches once each, and say that there are more", async () => {
  const { search } = await startSearchServer(
    Array.from({ length: 305 }, (_, index) => ({ pmid: index + 1 })),
  );
  const pmids = [];
  for (let offset = 0; offset !== null;) {
    const { body } = await search("stiffness", offset);
    expect(body).toMatchObject({ total: 300, isPartial: true });
    pmids.push(...body.items.map(({ pmid }) => Number(pmid)));
    offset = body.nextOffset;
  }
  expect(pmids).toEqual(Array.from({ length: 300 }, (_, index) => 305 - index));
});

test("tsquery operators in the input are treated as text", async () => {
  const { search, findPmids } = await startSearchServer([{ pmid: 1 }]);
  expect(await findPmids("!knee & (stiffness:*")).toEqual([1]);
  const piece = fc.constantFrom(..."'\"\\&|!():*<->%; \0é膝", "knee", "the", "%00", "10.5555/");
  await fc.assert(
    fc.asyncProperty(fc.array(piece), async (pieces) => {
      expect((await search(`x ${pieces.join("")}`)).status).toBe(200);
    }),
    { seed: 4, numRuns: 100 },
  );
});

test.each([
  "PMID: 123",
  "https://doi.org/10.5555%2FTEST.123",
  "https://example.org/doi/10.5555/test.123/full",
  "PMC123",
])("%s fetches an old paper once, into nobody's feed", async (text) => {
  const { server, user, findPmids } = await startSearchServer(
    [{ pmid: 1 }],
    [{ pmid: 123, created: "2002-07-11" }],
  );
  expect(await findPmids(text)).toEqual([123]);
  server.pubmed.fail("outage");
  expect(await findPmids(text)).toEqual([123]);
  expect(pmidsOf(await user.get("/feed"))).toEqual([1]);
});

test("a record with another DOI is not returned", async () => {
  const { server, findPmids } = await startSearchServer([], [{ pmid: 123 }]);
  vi.spyOn(server.services.pubmed, "search").mockResolvedValue({ pmids: ["123"] });
  expect(await findPmids("10.5555/test.12")).toEqual([]);
});

test.each(["PMID 77", "10.5555/none"])(
  "an outage is distinguished from an unknown %s",
  async (text) => {
    const { server, search, findPmids } = await startSearchServer([]);
    expect(await findPmids(text)).toEqual([]);
    server.pubmed.fail("outage");
    expect((await search(text)).body.code).toBe("pubmed_unavailable");
  },
);

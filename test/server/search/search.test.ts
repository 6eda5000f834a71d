import { fetchPapers } from "@lamella/server/papers/fetchPapers";
import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { articleXml, pmidsOf } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

async function setUp(held, unheld = []) {
  const withPmcId = (article) =>
    articleXml(article).replace(
      "</ArticleIdList>",
      `<ArticleId IdType="pmc">PMC${article.pmid}</ArticleId>$&`,
    );
  const server = await startTestServer({ articles: [...held, ...unheld].map(withPmcId) });
  await fetchPapers(
    server.services,
    held.map(({ pmid }) => String(pmid)),
    "interactive",
  );
  const user = await server.signIn({ subspecialties: ["knee"] });
  const search = (q, offset = 0) => user.get(`/search?${new URLSearchParams({ q, offset })}`);
  const find = async (...input) =>
    (await search(...input)).body.items.map(({ pmid }) => Number(pmid));
  return { server, user, search, find };
}

test("every word and phrase must match, whatever its accents and hyphens", async () => {
  const { find } = await setUp([
    {
      pmid: 1,
      title: "Patient-reported outcomes of root repair",
      authors: [{ foreName: "Eva", lastName: "Müller" }],
    },
    { pmid: 2, title: "Repair near the root", mesh: ["Meniscus"], published: "2029-05-01" },
  ]);
  expect(await find("ROOT repairs")).toEqual([1, 2]);
  expect(await find('"root rep')).toEqual([1, 2]);
  expect(await find("“root repair”")).toEqual([1]);
  expect(await find("muller patient reported")).toEqual([1]);
  expect(await find("meniscus root")).toEqual([2]);
  expect(await find("2029")).toEqual([2]);
  expect(await find("root canal")).toEqual([]);
});

test("a paper stays in the results while its word is typed", async () => {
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
  const { find } = await setUp([{ pmid: 1, title: words.join(" ") }]);
  const lost = [];
  for (const word of words) {
    for (let length = 3; length <= word.length; length++) {
      if ((await find(word.slice(0, length))).length === 0) lost.push(word.slice(0, length));
    }
  }
  expect(lost).toEqual([]);
});

test("titles come first, then evidence and recency; notices stay out and retractions show", async () => {
  const level = (numeral) => ({ "LEVEL OF EVIDENCE": `Level ${numeral}.` });
  const { search } = await setUp([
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
  const { search } = await setUp(Array.from({ length: 305 }, (_, index) => ({ pmid: index + 1 })));
  const seen = [];
  for (let offset = 0; offset !== null;) {
    const { body } = await search("stiffness", offset);
    expect(body).toMatchObject({ total: 300, isPartial: true });
    seen.push(...body.items.map(({ pmid }) => Number(pmid)));
    offset = body.nextOffset;
  }
  expect(seen).toEqual(Array.from({ length: 300 }, (_, index) => 305 - index));
});

test("typed signs stay text", async () => {
  const { search, find } = await setUp([{ pmid: 1 }]);
  expect(await find("!knee & (stiffness:*")).toEqual([1]);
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
  const { server, user, find } = await setUp([{ pmid: 1 }], [{ pmid: 123, created: "2002-07-11" }]);
  expect(await find(text)).toEqual([123]);
  server.pubmed.fail("outage");
  expect(await find(text)).toEqual([123]);
  expect(pmidsOf(await user.get("/feed"))).toEqual([1]);
});

test("a record with another DOI is not the answer", async () => {
  const { server, find } = await setUp([], [{ pmid: 123 }]);
  vi.spyOn(server.services.pubmed, "search").mockResolvedValue({ pmids: ["123"] });
  expect(await find("10.5555/test.12")).toEqual([]);
});

test.each(["PMID 77", "10.5555/none"])("an outage is told from an unknown %s", async (text) => {
  const { server, search, find } = await setUp([]);
  expect(await find(text)).toEqual([]);
  server.pubmed.fail("outage");
  expect((await search(text)).body.code).toBe("pubmed_unavailable");
});

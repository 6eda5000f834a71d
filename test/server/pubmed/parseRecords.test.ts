import { PubmedDocumentError } from "@lamella/server/pubmed/errors";
import { parseRecords } from "@lamella/server/pubmed/parseRecords";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { articleXml, parseAll, setXml } from "./xmlFixtures";

const [first, middle, last] = ["1", "2", "3"].map((pmid) =>
  articleXml({ pmid, title: "Load &amp; <i>strain</i> at 10<sup>-3</sup> 𝛼" }),
);
const deletion = "<DeleteCitation><PMID>7</PMID><PMID>9</PMID></DeleteCitation>";
const whole = setXml(first, `<!-- ${middle} -->`, last, deletion);
const outline = (entries) =>
  entries.map((entry) => `${entry.kind} ${entry.record?.pmid ?? entry.pmid}`);

test("yields records and deletions in order, and passes over comments", async () => {
  expect(outline(await parseAll(`\uFEFF${whole}`))).toEqual([
    "record 1",
    "record 3",
    "deleted 7",
    "deleted 9",
  ]);
});

test("reads replies that were saved one after another", async () => {
  expect(outline(await parseAll(setXml(first) + setXml(last)))).toEqual(["record 1", "record 3"]);
});

test.each([setXml(), "<PubmedArticleSet/>"])("an empty set has no entries", async (xml) => {
  expect(await parseAll(xml)).toEqual([]);
});

test("yields a record before it reads on", async () => {
  function* chunks() {
    yield `<PubmedArticleSet>${first}`;
    throw new Error("Read too far.");
  }
  expect((await parseRecords(chunks()).next()).value.record.pmid).toBe("1");
});

test("where the chunks are cut changes nothing", async () => {
  const expected = await parseAll(whole);
  expect(await parseAll(...whole.split(""))).toEqual(expected);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(whole.length), { maxLength: 40 }), async (cuts) => {
      const starts = [0, ...cuts.toSorted((a, b) => a - b)];
      const chunks = starts.map((start, index) => whole.slice(start, starts[index + 1]));
      expect(await parseAll(...chunks)).toEqual(expected);
    }),
    { seed: 21 },
  );
});

describe("a bad record", () => {
  test.each([
    ["an unclosed tag", middle.replace("</i>", ""), "2"],
    ["a bare ampersand", middle.replace("&amp;", "&"), "2"],
    ["a NUL", middle.replace("Load", "\0"), "2"],
    ["no end", middle.replace("</PubmedArticle>", ""), "2"],
    ["no start", middle.replace("<PubmedArticle>", ""), "2"],
    ["no article", middle.replace(/<Article>.*<\/Article>/s, ""), "2"],
    ["endless nesting", middle.replace("Load", "<b>".repeat(9000) + "</b>".repeat(9000)), "2"],
    ["no PMID", articleXml({ pmid: "", citation: "<Link><PMID>5</PMID></Link>" }), null],
  ])("with %s is reported alone", async (_, broken, pmid) => {
    expect(outline(await parseAll(setXml(first, broken, last)))).toEqual([
      "record 1",
      `unreadable ${pmid}`,
      "record 3",
    ]);
  });

  test("never vanishes or harms its neighbors, however it is damaged", async () => {
    const neighbors = await parseAll(setXml(first, last));
    const noise = fc.oneof(
      fc.string(),
      fc.constantFrom("<", "<!--", "<![CDATA[", '"', "</Article>", "</PubmedArticle>"),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: "<PubmedArticle>".length, max: middle.length - 1 }),
        fc.nat(60),
        noise,
        async (at, length, text) => {
          const damaged = middle.slice(0, at) + text + middle.slice(at + length);
          const entries = await parseAll(setXml(first, damaged, last));
          expect([entries[0], entries.at(-1)]).toEqual(neighbors);
          expect(entries.length).toBeGreaterThan(2);
        },
      ),
      { seed: 22, numRuns: 400 },
    );
  });
});

describe("a bad document", () => {
  test.each([
    [" \n", /empty/],
    ["PMID- 1\nTI  - Saved as text", /not PubMed XML/],
    ["<html><body>Back soon</body></html>", /not PubMed XML/],
    ["<eFetchResult><ERROR>Try later</ERROR></eFetchResult>", /not PubMed XML/],
    [setXml(first, "<ERROR>Try later</ERROR>"), /cut short/],
  ])("%# is an error", async (xml, message) => {
    await expect(parseAll(xml)).rejects.toThrow(message);
  });

  test("is an error wherever it is cut short", async () => {
    for (let length = 0; length < whole.length; length++) {
      await expect(parseAll(whole.slice(0, length))).rejects.toThrow(PubmedDocumentError);
    }
  });

  test("is refused once a record passes the size limit", async () => {
    const filler = Array(21).fill("x".repeat(1_000_000));
    await expect(parseAll("<PubmedArticleSet><PubmedArticle>", ...filler)).rejects.toThrow(
      /record of over/,
    );
  });
});

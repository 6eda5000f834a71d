import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { afterEach, beforeEach, expect, test } from "vitest";

import { corpusArticles } from "../../../dev/pubmed/corpusArticles";
import { readArticles } from "../../../dev/pubmed/readArticles";
import { article } from "./article";

let folder;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "lamella-corpus-"));
});
afterEach(() => rm(folder, { recursive: true }));

const setOf = (xmls) => `<PubmedArticleSet>${xmls.join("")}</PubmedArticleSet>`;
const load = async (day) => readArticles(await corpusArticles(folder, new Date(day)));

test("spreads records over 12 weeks, and moves only the oldest at midnight", async () => {
  const old = Array.from({ length: 1000 }, (_, at) =>
    article(at + 1, "Knee", { created: "1999-05-05" }),
  );
  const bare = article(5000, "Hip").replace(/<PubmedData>[^]*<\/PubmedData>/, "");
  await writeFile(join(folder, "a.xml.gz"), gzipSync(setOf(old)));
  await writeFile(join(folder, "b.xml"), setOf([bare]));
  await writeFile(join(folder, "notes.txt"), "Not XML");

  const records = await load("2027-01-07");
  const days = [...new Set(records.map((record) => record.createdOn))].sort();
  expect(records).toHaveLength(1001);
  expect([days.length, days[0], days.at(-1)]).toEqual([84, "2026-10-16", "2027-01-07"]);
  expect(records.filter((record) => record.pubDate !== record.createdOn)).toEqual([]);

  expect((await load("2027-01-08")).map((record) => record.createdOn)).toEqual(
    records.map(({ createdOn }) => (createdOn === days[0] ? "2027-01-08" : createdOn)),
  );
});

test("names a folder without XML, and a file that is not PubMed's", async () => {
  await expect(load("2027-01-07")).rejects.toThrow("holds no .xml");
  await writeFile(join(folder, "page.xml"), "<html></html>");
  await expect(load("2027-01-07")).rejects.toThrow(/page\.xml.*not PubMed XML/);
});

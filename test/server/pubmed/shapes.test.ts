import { existsSync, readdirSync, readFileSync } from "node:fs";

import { readRecordFile } from "@lamella/server/pubmed/readRecordFile";
import { expect, test } from "vitest";

import { collect } from "./xmlFixtures";

const FOLDER = "../shared/corpus/shapes";

const linksTo = (type) => (record) => record.links.some((link) => link.type === type);
const hasAuthor = (isIt) => (record) => record.authors.some(isIt);
const HOLDS_FOR_SHAPE = {
  "author-orcid": hasAuthor((author) => author.orcid),
  "author-suffix": hasAuthor((author) => author.suffix && author.name.endsWith(author.suffix)),
  "book-article": (record) => record.isBook && record.sections.length > 0,
  "collective-author": hasAuthor((author) => author.lastName === null),
  "comment-on": linksTo("CommentOn"),
  "erratum-notice": linksTo("ErratumFor"),
  "has-erratum": linksTo("ErratumIn"),
  "invalid-author": (record, xml) =>
    record.authors.length === xml.match(/<Author ValidYN="Y"/g).length,
  "investigator-list": (record, xml) => record.authors.length === xml.match(/<Author[ >]/g).length,
  "no-abstract": (record) => record.sections.length === 0,
  "no-authors": (record) => record.authors.length === 0,
  "reference-list": (record, xml) => xml.split("<ReferenceList")[0].includes(record.doi),
  "retracted-article": linksTo("RetractionIn"),
  "retraction-notice": linksTo("RetractionOf"),
};

function abstractWords(xml) {
  const abstract = /<Abstract>(.*?)(?:<Copyright|<\/Abstract>)/s.exec(xml)?.[1] ?? "";
  return abstract.replace(/<[^>]*>|&[^;]*;/g, " ").match(/[A-Za-z]+/g) ?? [];
}

test.skipIf(!existsSync(FOLDER))("reads every odd shape of real record", async () => {
  for (const name of readdirSync(FOLDER)) {
    const [shape, pmid] = name.split(/[_.]/);
    const xml = readFileSync(`${FOLDER}/${name}`, "utf8");
    const entries = await collect(readRecordFile(`${FOLDER}/${name}`));
    if (shape === "delete-citation") {
      expect(
        entries.map((entry) => entry.kind),
        name,
      ).toEqual(xml.match(/<PMID/g).fill("deleted"));
      continue;
    }
    const filled = expect.stringMatching(/\w/);
    expect(entries, name).toMatchObject([
      { record: { pmid, title: filled, pubDate: filled, journal: { title: filled } } },
    ]);
    const [{ record }] = entries;
    const text = record.sections.map((section) => section.text).join(" ");
    expect(
      abstractWords(xml).filter((word) => !text.includes(word)),
      name,
    ).toEqual([]);
    if (shape in HOLDS_FOR_SHAPE) expect(HOLDS_FOR_SHAPE[shape](record, xml), name).toBe(true);
  }
});

import { DESIGNS, hasValidOrcidChecksum } from "@lamella/contract";
import { expect, test } from "vitest";

import { SAMPLE_JOURNALS } from "../../../dev/samples/journals";
import { OUTSIDE_ORTHOPEDICS_PAPERS } from "../../../dev/samples/papers/outsideOrthopedics";
import { SAMPLE_RESEARCHERS } from "../../../dev/samples/researchers";
import { readSamples } from "./readSamples";

const { papers, search } = await readSamples(new Date("2026-03-11T12:00:00Z"));
const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const pmidsOf = (list) => list.map(({ pmid }) => Number(pmid)).sort();

test("PMIDs run from 99000001 without a gap, and DOIs use the test prefix", () => {
  expect(pmidsOf(papers)).toEqual(papers.map((_, index) => 99000001 + index));
  for (const { doi, pmid } of papers) expect(doi).toBe(`10.5555/sample.${pmid}`);
});

test("at least 155 orthopedic papers have a structured abstract, over every design", () => {
  const structured = papers.filter((paper) => paper.orthopedic && paper.sections.length >= 4);
  expect(structured.length).toBeGreaterThanOrEqual(155);
  expect(structured.map(({ design }) => design)).toEqual(expect.arrayContaining([...DESIGNS]));
});

test("no title or sentence appears twice", () => {
  const sentences = papers
    .flatMap(({ sections }) => sections.slice(0, 4))
    .flatMap(({ text }) => text.split(/(?<=\.) (?=[A-Z])/));
  expect(repeated(papers.map(({ title }) => title))).toEqual([]);
  expect(repeated(sentences)).toEqual([]);
});

test("about half of the papers state their level", () => {
  const share = papers.filter(({ levelSource }) => levelSource === "stated").length / papers.length;
  expect(share).toBeGreaterThan(0.4);
  expect(share).toBeLessThan(0.6);
});

test("the near misses, and only they, fall outside orthopedics", () => {
  expect(pmidsOf(papers.filter(({ orthopedic }) => !orthopedic))).toEqual(
    pmidsOf(OUTSIDE_ORTHOPEDICS_PAPERS),
  );
});

test.each([
  [
    "a paper with no abstract",
    [99000154],
    (paper) => !paper.isNotice && paper.sections.length === 0,
  ],
  ["a preprint", [99000155], (paper) => paper.preprint],
  ["a retracted paper", [99000156], (paper) => paper.retracted],
  ["a letter and an erratum", [99000157, 99000158], (paper) => paper.isNotice],
  [
    "a long title with 40 authors",
    [99000159],
    (paper) => paper.authors.length === 40 && paper.title.length > 250,
  ],
])("there is %s", (_, pmids, matches) => {
  expect(pmidsOf(papers.filter(matches))).toEqual(pmids);
});

test("five designs address tranexamic acid in hip arthroplasty, and one paper finds no effect", () => {
  const hits = search('"tranexamic acid" AND "blood loss" AND "hip arthroplasty"');
  expect(new Set(hits.map(({ design }) => design)).size).toBeGreaterThanOrEqual(5);
  expect(hits.filter(({ title }) => title.includes("did not reduce"))).toHaveLength(1);
});

test.each([
  '"periprosthetic joint infection"[ti]',
  'robotic[ti] AND "knee arthroplasty"[ti]',
  '"meniscus repair"[ti]',
  '"rotator cuff repair"[ti]',
  '"hip fracture"[ti] AND surgery[ti]',
  '"distal radius"[ti]',
  "achilles[ti] AND rupture[ti]",
])("several papers match %s", (query) => {
  expect(search(query).length).toBeGreaterThanOrEqual(3);
});

test("every sample journal has papers, and no other journal does", () => {
  expect(new Set(papers.map(({ journal }) => journal.nlmId))).toEqual(
    new Set(SAMPLE_JOURNALS.map(({ id }) => id)),
  );
});

test("each researcher has a valid iD of their own and several papers", () => {
  const orcids = SAMPLE_RESEARCHERS.map(({ orcid }) => orcid);
  expect(repeated(orcids)).toEqual([]);
  for (const orcid of orcids) {
    const signed = papers.filter(({ authors }) => authors.some((author) => author.orcid === orcid));
    expect(hasValidOrcidChecksum(orcid), orcid).toBe(true);
    expect(signed.length, orcid).toBeGreaterThanOrEqual(3);
  }
});

test("two researchers are namesakes, and no paper lists a name twice", () => {
  const namesakes = SAMPLE_RESEARCHERS.filter(
    ({ foreName, lastName }) => `${foreName} ${lastName}` === "Wei Chen",
  );
  expect(new Set(namesakes.map(({ institution }) => institution)).size).toBe(2);
  expect(papers.flatMap(({ authors }) => repeated(authors.map(({ name }) => name)))).toEqual([]);
});

import { buildExportFile } from "@lamella/server/exports/buildExportFile";
import { splitPageRange } from "@lamella/server/exports/citation";
import { formatBibtex } from "@lamella/server/exports/formatBibtex";
import { formatCsv } from "@lamella/server/exports/formatCsv";
import { formatRis } from "@lamella/server/exports/formatRis";
import { describe, expect, test } from "vitest";

import { parseBibtex, parseCsv, parseRis } from "./exportParsers";

const NO_NAME_PARTS = { lastName: null, foreName: null, initials: null, suffix: null };
const GROUP_NAME = "Hip and Knee Study Group";
const CITATION = {
  pmid: "41",
  doi: "10.5555/knee_2031.41",
  pmcId: null,
  title: "ACL & MCL tears at age ≥ 40: 95% {of} Sjögren's cases",
  authors: [
    { name: "José Müller Jr", lastName: "Müller", foreName: "José", suffix: "Jr" },
    { ...NO_NAME_PARTS, name: GROUP_NAME },
  ],
  journalName: "Bone & Joint Testing",
  journalAbbreviation: "Bone Joint Test",
  isBook: false,
  year: 2031,
  volume: "113-B",
  issue: "3-4",
  pages: "1123-9",
  retracted: true,
  expressionOfConcern: false,
  preprint: false,
  note: null,
};
const EXPECTED_ITEM = {
  "type": "article-journal",
  "title": CITATION.title,
  "container-title": "Bone & Joint Testing",
  "issued": { "date-parts": [[2031]] },
  "volume": "113-B",
  "issue": "3-4",
  "page": "1123-1129",
  "DOI": CITATION.doi,
  "note": "Retracted",
};
const EXPECTED_PERSON = { family: "Müller", given: "José", suffix: "Jr" };

describe("RIS", () => {
  test("round-trips a full citation", () => {
    expect(parseRis(formatRis([CITATION]))).toMatchObject([
      { ...EXPECTED_ITEM, author: [EXPECTED_PERSON, { family: GROUP_NAME }] },
    ]);
  });

  test("writes the PMID as the accession number", () => {
    expect(formatRis([CITATION])).toContain("\r\nAN  - 41\r\n");
  });

  test("a note cannot start a new record", () => {
    const note = "First\nER  - \nTY  - JOUR\rTI  - Injected\nER  - ";
    expect(parseRis(formatRis([{ ...CITATION, note }]))).toMatchObject([{ title: CITATION.title }]);
  });
});

describe("BibTeX", () => {
  test("round-trips a full citation", () => {
    expect(parseBibtex(formatBibtex([CITATION]))).toMatchObject([
      { ...EXPECTED_ITEM, PMID: "41", author: [EXPECTED_PERSON, { family: GROUP_NAME }] },
    ]);
  });

  test("round-trips LaTeX syntax and unpaired braces in a note", () => {
    const note = "}} \\input{file} $5 #1 a_b ~2^3 p<0.05 a--b @book{key,";
    expect(parseBibtex(formatBibtex([{ ...CITATION, note }]))).toMatchObject([{ annote: note }]);
  });

  test("keeps a hyphenated last name in one piece", () => {
    const authors = [{ ...NO_NAME_PARTS, lastName: "Ruiz-de-Luna", foreName: "Ana" }];
    expect(parseBibtex(formatBibtex([{ ...CITATION, authors }]))).toMatchObject([
      { author: [{ family: "Ruiz-de-Luna", given: "Ana" }] },
    ]);
  });

  test("keys are ASCII and unique for the same author and year", () => {
    const citations = [
      CITATION,
      { ...CITATION, pmid: "42" },
      { ...CITATION, pmid: "43", authors: [] },
    ];
    const keys = parseBibtex(formatBibtex(citations)).map((item) => item["citation-key"]);
    expect(keys).toEqual(["Muller2031_41", "Muller2031_42", "PubMed2031_43"]);
  });
});

describe("CSV", () => {
  test("round-trips a full citation", () => {
    const note = 'Line one, "quoted"\nLine two';
    expect(parseCsv(formatCsv([{ ...CITATION, note }]))).toMatchObject([
      {
        Title: CITATION.title,
        Authors: `José Müller Jr; ${GROUP_NAME}`,
        Journal: "Bone & Joint Testing",
        Year: "2031",
        Volume: "113-B",
        DOI: CITATION.doi,
        PMID: "41",
        Status: "Retracted",
        Note: note,
      },
    ]);
  });

  test("starts with a byte order mark", () => {
    expect(formatCsv([CITATION])).toMatch(/^\ufeffTitle,/);
  });

  test("writes ranges with an en dash, so that they do not look like dates", () => {
    const [row] = parseCsv(formatCsv([{ ...CITATION, pages: "1-9" }]));
    expect(row).toMatchObject({ Issue: "3–4", Pages: "1–9" });
  });

  test.each(["1234567890123456", "044005"])("writes the article number %s as text", (pages) => {
    expect(parseCsv(formatCsv([{ ...CITATION, pages }]))).toMatchObject([
      { Pages: `Article ${pages}` },
    ]);
  });

  test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1", "=1\n+2", "＝1"])(
    "escapes the formula %j",
    (note) => {
      expect(parseCsv(formatCsv([{ ...CITATION, note }]))).toMatchObject([{ Note: `'${note}` }]);
    },
  );
});

test.each([
  ["RIS", formatRis, parseRis],
  ["BibTeX", formatBibtex, parseBibtex],
])("%s exports a book record as a chapter", (_name, serialize, parse) => {
  expect(parse(serialize([{ ...CITATION, isBook: true }]))).toMatchObject([
    { "type": "chapter", "container-title": CITATION.journalName },
  ]);
});

test.each([
  ["98-104", ["98", "104"]],
  ["S123-9", ["S123", "S129"]],
  ["e12-e19", ["e12", "e19"]],
  ["e101", ["e101"]],
  ["12-9; discussion 20", ["12-9; discussion 20"]],
])("splitPageRange(%j) is %j", (pages, expected) => {
  expect(splitPageRange(pages)).toEqual(expected);
});

test.each([
  ["../Genou: révision 2/3", "Genou-révision-2-3.bib"],
  ["🦴", "Papers.bib"],
])("the list name %j gives the file name %j", (listName, expected) => {
  expect(buildExportFile("bibtex", listName, []).fileName).toBe(expected);
});

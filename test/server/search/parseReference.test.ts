import { parseReference } from "@lamella/server/search/parseReference";
import fc from "fast-check";
import { expect, test } from "vitest";

const SEEDED = { seed: 4, numRuns: 500 };
const delimiters = fc.constantFrom(
  ["", ""],
  [" ", "\n"],
  ["", "."],
  ["(", ")."],
  ["[", "],"],
  ["\u200b", ";"],
);

function expectParsed(kind, id, formats) {
  fc.assert(
    fc.property(
      id,
      fc.constantFrom(...formats),
      delimiters,
      fc.boolean(),
      (value, format, [open, close], isUppercase) => {
        const text = open + format(value) + close;
        expect(parseReference(isUppercase ? text.toUpperCase() : text)).toEqual({
          kind,
          ids: expect.arrayContaining([value]),
        });
      },
    ),
    SEEDED,
  );
}

test("a PMID is parsed from every supported format", () => {
  expectParsed("pmid", fc.integer({ min: 10_000, max: 99_999_999 }).map(String), [
    (id) => id,
    (id) => `PMID: ${id}`,
    (id) => `pmid${id}`,
    (id) => `https://pubmed.ncbi.nlm.nih.gov/${id}/?from=mail#abstract`,
    (id) => `www.ncbi.nlm.nih.gov/m/pubmed/${id}`,
    (id) => `https://pubmed-ncbi-nlm-nih-gov.library.example.edu/${id}/`,
    (id) => `https://europepmc.org/article/MED/${id}`,
    (id) =>
      `Tester A. 50% of knees. J Test. 2019;4:1-9. doi: 10.5555/a.1. PMID: ${id}; PMCID: PMC77`,
  ]);
});

test("a DOI is parsed from every supported format", () => {
  expectParsed(
    "doi",
    fc.stringMatching(/^10\.\d{4,5}\/[a-z]{1,5}([./-][a-z\d]{1,6}|\(\d\d\)){1,3}$/),
    [
      (id) => id,
      (id) => `doi:${id}`,
      (id) => `https://dx.doi.org/${encodeURIComponent(id)}`,
      (id) => `https://journals.example.org/doi/${id}/full?source=mail`,
      (id) => `https://journals.example.org/content/${id}v2.full.pdf`,
      (id) => `https://journals.example.org/article?id=${id}#results`,
      (id) => `Tester A. 50% of knees. J Test. 2019;4(2):1–9. doi: ${id}`,
    ],
  );
});

test("a PMC id is parsed from every supported format", () => {
  expectParsed(
    "pmcid",
    fc.integer({ min: 1, max: 99_999_999 }).map((number) => `pmc${number}`),
    [(id) => `PMCID: ${id}`, (id) => `https://pmc.ncbi.nlm.nih.gov/articles/${id}/pdf/main.pdf`],
  );
});

test("an old DOI keeps its brackets", () => {
  const doi = "10.5555/(sici)1097(199601)30:1<11::aid-jbm2>3.0.co;2-#";
  expect(parseReference(`${doi}.`)).toEqual({ kind: "doi", ids: [doi] });
});

test("a labelled PMID may have fewer than 5 digits", () => {
  expect(parseReference("PMID: 123")).toEqual({ kind: "pmid", ids: ["123"] });
});

test.each(["2019", "45", "12000 knees", "99999999999", "10.5 mm", "10.5555/.", "PMC 2020"])(
  "%s is not a reference",
  (text) => {
    expect(parseReference(text)).toBeNull();
  },
);

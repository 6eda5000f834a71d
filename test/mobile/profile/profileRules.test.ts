import {
  filterPublications,
  getExternalUrl,
  groupByYear,
} from "@/features/profile/publicationItems";
import { findPeakYear, padYearCounts } from "@/features/profile/yearCounts";

const PUBLICATIONS = [
  { putCode: "1", title: "Legg-Calvé-Perthes disease", journal: "Hip J", year: 2024 },
  { putCode: "2", title: "Meniscal repair", journal: "Knee J", year: 2024 },
  { putCode: "3", title: "Meniscal roots", journal: null, year: null },
];

test.each([
  ["  CALVE ", ["1"]],
  ["knee meniscal 2024", ["2"]],
  ["null", []],
  [" ", ["1", "2", "3"]],
])("the query %j matches publications %j", (query, expected) => {
  expect(filterPublications(PUBLICATIONS, query).map(({ putCode }) => putCode)).toEqual(expected);
});

test("each year has a header with its count, including the undated group", () => {
  expect(groupByYear(PUBLICATIONS)).toMatchObject([
    { year: 2024, count: 2 },
    { key: "1" },
    { key: "2" },
    { year: null, count: 1 },
    { key: "3" },
  ]);
});

test.each([
  [{ doi: "10.1000/a#b", pmid: "7" }, "https://doi.org/10.1000/a%23b"],
  [{ doi: null, pmid: "7" }, "https://pubmed.ncbi.nlm.nih.gov/7/"],
  [{ doi: null, pmid: null }, null],
])("the external URL of %j is %s", (publication, expected) => {
  expect(getExternalUrl(publication)).toBe(expected);
});

test("a single year is padded with four earlier empty years", () => {
  expect(padYearCounts([{ year: 2024, count: 3 }])).toEqual([
    ...[2020, 2021, 2022, 2023].map((year) => ({ year, count: 0 })),
    { year: 2024, count: 3 },
  ]);
});

test("a range of fifty years is not padded", () => {
  const counts = Array.from({ length: 50 }, (_, index) => ({ year: 1975 + index, count: index }));
  expect(padYearCounts(counts)).toEqual(counts);
});

test("the peak is the latest of the years with the highest count", () => {
  const counts = [4, 4, 1].map((count, index) => ({ year: 2020 + index, count }));
  expect(findPeakYear(counts)).toEqual({ year: 2021, count: 4 });
});

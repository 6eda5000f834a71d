import { formatCitation } from "@/features/papers/citation";

const authors = (count) =>
  [..."ABCDEFG"].slice(0, count).map((initials) => ({ lastName: "Roe", initials }));
const paper = {
  authors: [
    { lastName: "Silva", initials: "AR", suffix: "Jr" },
    { name: "Knee Group", lastName: null },
  ],
  title: "Do grafts last?",
  journal: { abbreviation: "J Knee" },
  pubDate: "2026-12-01",
  pubDatePrecision: "day",
  issueYear: 2027,
  volume: "55",
  issue: "1",
  pages: "12-19",
  doi: "10.5555/1",
};

test("cites the print issue in AMA style", () => {
  expect(formatCitation(paper)).toBe(
    "Silva AR Jr, Knee Group. Do grafts last? J Knee. 2027;55(1):12-19. doi:10.5555/1",
  );
});

test("names six authors, but three of seven", () => {
  expect(formatCitation({ ...paper, authors: authors(6) })).toContain("Roe E, Roe F. Do");
  expect(formatCitation({ ...paper, authors: authors(7) })).toContain("Roe C, et al. Do");
});

test("dates a paper that is only online, and leaves out what it lacks", () => {
  expect(formatCitation({ ...paper, authors: [], volume: null, issue: null, doi: null })).toBe(
    "Do grafts last? J Knee. Published online December 1, 2026.",
  );
});

import { createJournalSearch } from "@/features/journals/searchJournals";

const searchJournals = createJournalSearch(
  [
    ["The Journal of Bone and Joint Surgery", "J Bone Joint Surg Am", 1],
    ["JBJS Case Connector", "JBJS Case Connect", 9],
    ["The Journal of Arthroplasty", "J Arthroplasty", 5],
  ].map(([name, abbreviation, weekCount]) => ({ name, abbreviation, weekCount, issns: [] })),
);
const findAbbreviations = (text) => searchJournals(text).map(({ abbreviation }) => abbreviation);

test("an empty search sorts journals by weekly count", () => {
  expect(searchJournals("").map(({ weekCount }) => weekCount)).toEqual([9, 5, 1]);
});

test("an exact acronym sorts before a partial match with more papers", () => {
  expect(findAbbreviations("JBJS")).toEqual(["J Bone Joint Surg Am", "JBJS Case Connect"]);
});

test("an acronym may include the O of 'Journal of'", () => {
  expect(findAbbreviations("JOA")).toEqual(["J Arthroplasty"]);
});

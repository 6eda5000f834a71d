import { searchLibrary } from "@/features/library/searchLibrary";

const papers = [
  {
    pmid: "101",
    title: "Legg-Calvé-Perthes disease of the hip",
    authors: [{ name: "Søren Müller" }],
    journal: { name: "Acta Orthopaedica", abbreviation: "Acta Orthop" },
  },
  {
    pmid: "202",
    title: "The relationship of slope to ACL failure",
    authors: [{ name: "Łukasz Garcia" }, { name: "İpek Yıldız" }],
    journal: { name: "The Knee", abbreviation: "Knee" },
  },
];
const library = {
  pmids: ["101", "202", "303"],
  papers: new Map(papers.map((paper) => [paper.pmid, paper])),
  notes: new Map([
    ["202", { text: "Ask Zoë" }],
    ["303", { text: "For rounds" }],
  ]),
};

test.each([
  ["a title without its accents", "CALVE perthes", ["101"]],
  ["an unaccented author from an accented query", "García", ["202"]],
  ["letters that do not decompose", "soren muller", ["101"]],
  ["Turkish and Polish letters", "ipek yildiz lukasz", ["202"]],
  ["a journal by prefix", "acta orth", ["101"]],
  ["a PMID", "202", ["202"]],
  ["words from both the note and the title", "zoe acl", ["202"]],
  ["the note of a paper that is not downloaded", "rounds", ["303"]],
  ["only the start of a word", "hip", ["101"]],
  ["nothing unless every word matches", "hip acl", []],
  ["nothing for punctuation alone", " (.* ", []],
])("matches %s", (_case, query, expectedPmids) => {
  expect(searchLibrary(library, query)).toEqual(expectedPmids);
});

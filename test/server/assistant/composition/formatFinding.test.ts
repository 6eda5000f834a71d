import { formatFinding } from "@lamella/server/assistant/composition/formatFinding";
import { introduceStudy } from "@lamella/server/assistant/composition/introduceStudy";
import { expect, test } from "vitest";

function buildPaper(text, overrides = {}) {
  return {
    title: "A title",
    design: "RCT",
    studyType: "rct",
    sampleSize: null,
    abstractSections: [{ label: null, text }],
    ...overrides,
  };
}

const META_ANALYSIS = { design: "meta-analysis", studyType: "meta-analysis" };

test.each([
  ["In a randomized trial of 1,200 children", "We enrolled 1200 children.", { sampleSize: 1200 }],
  ["In a meta-analysis of 12 trials", "Twelve RCTs were included.", META_ANALYSIS],
  ["In a meta-analysis", "Of 900 studies screened, 12 were included.", META_ANALYSIS],
  ["In a meta-analysis", "We reviewed 90 studies, and 12 were included.", META_ANALYSIS],
  ["In a laboratory study of cadavers", "", { design: "other", studyType: "cadaver-study" }],
  ["In a randomized trial (a preprint, not yet peer reviewed)", "", { preprint: true }],
])("a study is introduced as: %s", (expected, abstract, overrides) => {
  expect(introduceStudy(buildPaper(abstract, overrides))).toBe(expected);
});

test.each([
  ["drops a connective", "However, pain did not differ.", "pain did not differ."],
  ["keeps a proper noun's capital", "Achilles pain decreased.", "Achilles pain decreased."],
  ["spells out an abbreviation", "EWB reduced pain.", "early weight bearing reduced pain."],
  ["attributes advice to the authors", "We recommend a brace.", "the authors recommend a brace."],
  ["contains no citation marker", "Pain was lower [3].", "pain was lower (3)."],
])("a finding %s", (_, passage, expected) => {
  const paper = buildPaper(`We studied early weight bearing (EWB). ${passage}`);
  expect(formatFinding({ paper, passages: [passage] })).toBe(`In a randomized trial, ${expected}`);
});

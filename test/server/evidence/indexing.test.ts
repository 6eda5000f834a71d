import { expect, test } from "vitest";

import { assessPaper } from "./assessPaper";

const RCT = "Randomized Controlled Trial";

test("a publication type settles design and level, and is named as the basis", () => {
  expect(assessPaper({ types: ["Journal Article", RCT] })).toEqual({
    design: "RCT",
    studyType: "rct",
    designSource: "indexing",
    designBasis: [RCT],
    evidenceLevel: 1,
    levelSource: "indexing",
    levelBasis: [RCT],
  });
});

test("the abstract can lower a tagged trial", () => {
  expect(
    assessPaper({ types: [RCT], abstract: "This pilot trial had 20 patients." }),
  ).toMatchObject({ designSource: "indexing", evidenceLevel: 2, levelSource: "estimated" });
});

test("the Meta-Analysis tag implies no level", () => {
  expect(assessPaper({ types: ["Meta-Analysis", "Review"] })).toMatchObject({
    design: "meta-analysis",
    evidenceLevel: null,
  });
});

test.each([
  ["protocol", { types: [RCT, "Clinical Trial Protocol"] }],
  ["cadaver-study", { types: [RCT], abstract: "Ten cadaveric hips were randomized." }],
  ["animal-study", { types: [RCT], mesh: ["Animals"] }],
  ["rct", { types: [RCT], mesh: ["Animals", "Humans"] }],
  ["case-report", { types: ["Case Reports", "Review"] }],
  ["case-series", { types: ["Case Reports"], abstract: "We treated nine patients." }],
  ["review", { types: ["Review"] }],
  ["systematic-review", { types: ["Review"], abstract: "We searched PubMed and Embase." }],
  ["case-control", { mesh: ["Case-Control Studies"] }],
  ["case-series", { mesh: ["Cohort Studies"], abstract: "We followed 20 patients." }],
])("tags and abstract together give %s", (studyType, paper) => {
  expect(assessPaper(paper).studyType).toBe(studyType);
});

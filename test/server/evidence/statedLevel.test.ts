import { describe, expect, test } from "vitest";

import { assessPaper } from "./assessPaper";

describe("a level that the authors print", () => {
  test.each([
    ["LEVEL OF EVIDENCE", "III.", 3],
    ["LEVEL OF EVIDENCE", "Level IV, systematic review of Level I and II studies.", 4],
    ["LEVEL OF EVIDENCE", "Review of Level I and II trials, Level II.", 2],
    ["LEVEL OF EVIDENCE", "Pooled analysis of level I-III studies.", 3],
    ["LEVEL OF EVIDENCE", "Level Ⅱ, prognosis.", 2],
    ["LEVELS OF EVIDENCE", "Level III-matched comparison.", 3],
    ["TYPE OF STUDY/LEVEL OF EVIDENCE", "Prognosis IIb.", 2],
    ["STUDY DESIGN", "Cohort study; Level of evidence, 3.", 3],
  ])("is read under %s: %s", (label, line, evidenceLevel) => {
    const abstract = {
      METHODS: "Patients were randomized in a double-blind trial.",
      [label]: line,
    };
    expect(assessPaper({ abstract })).toMatchObject({
      evidenceLevel,
      levelSource: "stated",
      levelBasis: [line],
    });
  });

  test.each([
    ["Level of Evidence: Level-IV.", 4],
    ["Level of evidence: Prognostic study, level 2.", 2],
    ["Level of Evidence Therapy, 1b.", 1],
    ["Evidence level: V.", 5],
    ["Level of Clinical Evidence: 4.", 4],
    ["Therapeutic Level III.", 3],
    ["Level IV, consecutive series.", 4],
    ["This is a level II study.", 2],
  ])("is read at the end of plain text: %s", (line, evidenceLevel) => {
    expect(assessPaper({ abstract: `The graft held well. ${line}` })).toMatchObject({
      evidenceLevel,
      levelSource: "stated",
      levelBasis: [line],
    });
  });

  test("is read from the label itself", () => {
    const abstract = { "LEVEL OF EVIDENCE IV": "Authors must grade each article from 1 to 5." };
    expect(assessPaper({ abstract }).evidenceLevel).toBe(4);
  });

  test("is quoted without the notice after it", () => {
    const abstract = { "LEVEL OF EVIDENCE": "Level IV.Copyright 2026 A Publisher." };
    expect(assessPaper({ abstract }).levelBasis).toEqual(["Level IV."]);
  });

  test("brings the authors' design with it", () => {
    const abstract = "Case series; Level of evidence, 4. We compared two groups of 20 patients.";
    expect(assessPaper({ abstract })).toMatchObject({
      studyType: "case-series",
      designSource: "stated",
      designBasis: ["Case series"],
    });
  });

  test("also stands for laboratory work", () => {
    const abstract = { "METHODS": "Ten cadaveric knees were loaded.", "LEVEL OF EVIDENCE": "V." };
    expect(assessPaper({ abstract })).toMatchObject({ design: "other", evidenceLevel: 5 });
  });
});

test.each([
  "We treated 40 patients at a Level I trauma center.",
  "Care was given in one place. Level 1 trauma center.",
  "Care was given in one place. Level I, urban trauma center.",
  "Studies (level of evidence, I-III) were eligible.",
  "Of nine papers, two were Level II and seven were Level IV.",
  "We sought studies with a level of evidence of 3 or better.",
  "Level I evidence is lacking.",
  "Most children were GMFCS level IV.",
  "Bracing is advised (grade B; level of evidence: 2). Surgery is not.",
])("another thing's level is not the paper's: %s", (abstract) => {
  expect(assessPaper({ abstract }).levelSource).not.toBe("stated");
});

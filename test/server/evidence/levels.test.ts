import { expect, test } from "vitest";

import { assessPaper } from "./assessPaper";

test.each([
  [1, "In this randomized controlled trial, 90 patients had a cast or a boot."],
  [1, "We randomly assigned 900 patients to aspirin or placebo."],
  [null, "Sixty patients were randomly divided into two groups."],
  [2, "Sixty patients were randomly divided into two groups, and 19 were lost to follow-up."],
  [2, "In this pilot randomized trial, 20 patients had a cast or a boot."],
  [2, "This is a secondary analysis of a randomized controlled trial of 200 patients."],
  [2, "In this randomized trial, 80 patients were allocated by date of birth."],
  [1, "We prospectively followed an inception cohort of 500 patients, using Cox regression."],
  [2, "We prospectively followed 300 patients and compared the two groups."],
  [3, "We compared two groups of 80 patients from a prospectively maintained list."],
  [3, "This case-control study had 40 patients with a stress fracture."],
  [3, "In 88 patients, arthroscopy was the reference standard."],
  [2, "We prospectively scanned 88 patients, with arthroscopy as the reference standard."],
  [
    1,
    "Blinded readers prospectively scanned 88 consecutive patients against a reference standard.",
  ],
  [4, "We prospectively followed 19 patients after fusion."],
  [5, "A 30-year-old man tore both patellar tendons."],
  [5, "This review covers elbow stiffness."],
  [null, "Twelve cadaveric knees were randomized to two repairs."],
  [null, "In this randomized trial, 300 adults will be recruited."],
])("level %s: %s", (level, abstract) => {
  expect(assessPaper({ abstract }).evidenceLevel).toBe(level);
});

test.each([
  [1, "Only randomized controlled trials were eligible."],
  [1, "We took randomized trials. Case series and retrospective studies were excluded."],
  [2, "Randomized and quasi-randomized trials were eligible."],
  [2, "We took Level I and II studies."],
  [3, "We took four randomized trials and nine retrospective studies."],
  [3, "We found nine studies (2 Level II, 4 Level III)."],
  [4, "We took randomized trials, cohort studies and case series."],
  [4, "Studies of all levels of evidence were eligible."],
  [4, "We took studies reporting outcomes after repair."],
  [4, "The pooled failure rate was 9%."],
  [null, "We took studies comparing two grafts. The pooled failure rate was 9%."],
  [null, "Fourteen studies met the inclusion criteria."],
  [null, "Nine studies were included. Large randomized trials are needed."],
  [null, "We studied rotator cuff tears (RCTs). Massive RCTs healed least."],
])("a meta-analysis has level %s: %s", (level, abstract) => {
  expect(assessPaper({ title: "Graft choice: a meta-analysis.", abstract })).toMatchObject({
    design: "meta-analysis",
    evidenceLevel: level,
  });
});

test("a review that cannot pool its trials is Level II", () => {
  const abstract = "This systematic review describes six randomized trials.";
  expect(assessPaper({ abstract }).evidenceLevel).toBe(2);
});

test("a very late follow-up of a trial is Level II, and says why", () => {
  expect(assessPaper({ title: "A 20-year follow-up of a randomized trial." })).toMatchObject({
    studyType: "rct",
    evidenceLevel: 2,
    levelSource: "estimated",
    levelBasis: ["20-year follow-up"],
  });
});

import { expect, test } from "vitest";

import { assessPaper } from "./assessPaper";

const BY_ABSTRACT = {
  "rct": [
    "Eighty patients were randomly assigned to a cast or a boot.",
    "We randomised 200 adults to nailing or plating.",
    "Sixty patients were divided into two groups randomly.",
    "In all, 50 patients were randomized to a porcine collagen patch or none.",
    "Twenty runners wore each brace in random order on separate days.",
  ],
  "nonrandomized-trial": ["This non-randomized controlled trial put 60 patients in two groups."],
  "prospective-cohort": ["We prospectively followed 300 patients and compared the two groups."],
  "retrospective-cohort": [
    "We retrospectively reviewed prospectively collected data on 90 patients in two groups.",
    "A retrospective review of 400 patients sought risk factors by logistic regression.",
    "We retrospectively compared two groups of 40 patients. Randomized trials are needed.",
  ],
  "cohort": ["A random forest and logistic regression predicted readmission in 900 patients."],
  "database-study": ["A national claims database yielded 52,000 patients with a new hip."],
  "case-control": ["In this case-control study, 40 patients with infection had 80 controls."],
  "case-series": [
    "This cohort study followed 31 patients after osteotomy. All patients had healed by a year.",
    "We resected a chondrosarcoma in 14 patients. A randomized trial is warranted.",
    "We examined 30 randomly selected patients ten years after fusion.",
    "The cross-sectional area of the graft grew in the 25 patients who underwent repair.",
    "We treated 18 patients with a cadaveric allograft.",
    "No previous meta-analysis covers this plate. We used it in 22 patients.",
  ],
  "case-report": [
    "A 61-year-old woman came with a locked knee.",
    "We report a rare case of talar osteoblastoma.",
    "A 9-year-old boy had a swollen hand after playing with cats.",
  ],
  "meta-analysis": [
    "We searched Embase for randomized trials and used a random-effects model.",
    "This meta-analysis covers 12 trials in which patients were randomized.",
  ],
  "network-meta-analysis": ["We searched PubMed and ranked grafts by network meta-analysis."],
  "systematic-review": [
    "We searched MEDLINE. Heterogeneity precluded meta-analysis.",
    "We followed the Preferred Reporting Items for Systematic Reviews and Meta-Analysis.",
    "We searched PubMed. A meta-analysis was not possible.",
  ],
  "scoping-review": ["This scoping review maps what is known about prehabilitation."],
  "review": ["This review covers the care of patients who underwent amputation."],
  "cadaver-study": ["Twelve cadaveric shoulders were randomized to one or two rows."],
  "animal-study": ["Forty rats were randomly assigned to a scaffold or saline."],
  "laboratory-study": [
    "Chondrocytes grew on the mesh for a week.",
    "Each construct was loaded to failure.",
    "Fifteen healthy volunteers hopped on a force plate.",
  ],
  "simulation-study": ["A finite element model gave the stress around each screw."],
  "cross-sectional": ["This cross-sectional study measured grip in 200 adults."],
  "survey": ["An online survey went to 900 surgeons."],
  "qualitative-study": ["We held semi-structured interviews with 15 patients."],
  "diagnostic-study": ["In 88 patients, we found the sensitivity and specificity of ultrasound."],
  "economic-analysis": ["A Markov model drew its risks from a meta-analysis."],
  "bibliometric-study": ["We searched Web of Science for the 50 most cited articles."],
  "protocol": ["In this randomized trial, 300 adults will be recruited."],
  "technique": ["We describe an all-inside technique for root repair."],
  "consensus": ["Thirty experts voted in a modified Delphi process."],
  "opinion": ["This editorial weighs a new randomized trial."],
};

test.each(
  Object.entries(BY_ABSTRACT).flatMap(([type, abstracts]) => abstracts.map((text) => [type, text])),
)("%s: %s", (studyType, abstract) => {
  expect(assessPaper({ abstract })).toMatchObject({ studyType, designSource: "estimated" });
});

test.each([
  ["protocol", "Nail or plate: protocol for a randomised controlled trial."],
  ["opinion", "Editorial Commentary: One randomized trial settles little."],
  ["guideline", "Clinical practice guideline on wrist fractures."],
  ["case-report", "Tibial adamantinoma: a case report and systematic review."],
  ["validation-study", "Reliability of a Welsh hip score."],
  ["rct", "Biomechanical effects of taping: a randomized controlled trial."],
  ["meta-analysis", "Drains after hip surgery: a meta-analysis of randomized trials."],
])("%s by its title: %s", (studyType, title) => {
  expect(assessPaper({ title }).studyType).toBe(studyType);
});

test("a design named in the background is not the paper's", () => {
  const abstract = {
    BACKGROUND: "A randomized trial and work in rats favor early motion.",
    METHODS: "We followed 24 patients after repair.",
  };
  expect(assessPaper({ abstract }).studyType).toBe("case-series");
});

test.each([
  "",
  "The meniscus spreads load across the knee.",
  "Two-sample Mendelian randomization linked sleep to arthritis in 400,000 participants.",
])("stays unclassified: %s", (abstract) => {
  expect(assessPaper({ abstract })).toMatchObject({ design: null, evidenceLevel: null });
});

test("deciding words are quoted with their own case and hyphens", () => {
  const title = "İzmir’s β-blocker users: a Case–Control Study.";
  expect(assessPaper({ title }).designBasis).toEqual(["Case–Control Study"]);
});

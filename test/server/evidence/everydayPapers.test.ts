import { expect, test } from "vitest";

import { assessPaper } from "./assessPaper";

/** Study type | title | abstract */
const PAPERS = `
systematic-review | Bracing for spondylolysis. | We searched PubMed and describe 14 studies without pooling.
systematic-review | Return to golf. | We searched Embase. Outcomes were too varied to permit pooling.
systematic-review | Cast or splint. | We searched Embase and followed the Synthesis Without Meta-analysis guideline. Risk ratios are given by study.
systematic-review | Nerve wraps. | We searched MEDLINE for risk ratios. Data were not pooled.
survey | How surgeons treat a first dislocation. | Society members read a vignette of a 17-year-old female gymnast and chose a treatment. In all, 212 responded.
survey | Burnout in residency. | We surveyed 340 orthopedic residents. The response rate was 41%. Logistic regression gave odds ratios.
survey | Postoperative bracing habits. | An online survey asked 200 surgeons about postoperative bracing and follow-up.
cohort | A hip fracture pathway. | We studied 410 patients treated before and after the introduction of a fast-track pathway.
cohort | Opioid limits. | Prescriptions of 220 patients treated before and 240 treated after a state limit were counted.
cohort | A theater checklist. | An interrupted time series covered 3,100 procedures.
cross-sectional | Women in fellowship leadership. | Program websites were reviewed for the gender of 180 directors.
cross-sectional | Industry payments to hand surgeons. | The Open Payments database was queried for 2023.
cross-sectional | TikTok videos on scoliosis. | Two raters scored 100 videos with the DISCERN instrument.
validation-study | Can GPT-4 answer questions on bunions? | Three surgeons graded the answers to 20 questions.
cohort | Development and validation of a nomogram for transfusion. | Among 812 patients, logistic regression found five predictors.
retrospective-cohort | Machine learning to predict readmission: development and external validation. | We retrospectively studied 4,000 patients and fitted logistic regression.
database-study | Survival in chordoma. | We identified 900 patients in SEER and used Cox regression.
database-study | Scooter injuries. | NEISS was queried for fractures from 2014 to 2023.
database-study | Cementless stems in the old. | The National Joint Registry supplied 80,000 procedures. Hazard ratios were adjusted for age.
database-study | Semaglutide before fusion. | TriNetX was queried, and cohorts were matched by propensity score.
case-control | Why stems break. | Thirty patients with a broken stem (cases) were each matched to three controls with an intact stem.
case-control | Statins and tendon rupture. | A nested case-control analysis drew on a cohort study of 9,000 adults.
case-series | Printed pelvic implants for sarcoma. | Eleven patients underwent resection. Mean follow-up was 30 months.
case-series | Talar replacement: a report of five cases. | Five patients were treated. The first was a 60-year-old man.
case-report | A swollen thumb. | A woman in her 40s had a glomus tumor. At the final follow-up she was free of pain.
case-report | A missed hip dislocation. | A 23-year-old man fell. The secondary survey showed a short leg.
rct | Steroid for trigger finger. | In this trial, 120 patients were allocated by sealed envelopes to steroid or saline.
rct | Vitamin C after wrist fracture. | Ninety patients received vitamin C or placebo in a double-blind fashion.
rct | Early loading. | We assigned 300 adults in a 1:1 ratio to early or late loading. Analysis was by intention to treat.
rct | Shockwaves for heel pain: a sham-controlled trial. | Sixty patients took part.
retrospective-cohort | Aspirin or heparin: a target trial emulation. | We retrospectively emulated a randomized trial in two groups of 5,000 patients.
protocol | Sling or surgery. | This paper describes the protocol of a randomized trial. The primary outcome will be pain.
cadaver-study | The sural nerve and the lateral portal. | Twenty lower limbs were dissected and the distances measured.
laboratory-study | Wear of retrieved liners. | Forty retrieved liners were examined for oxidation by spectroscopy.
laboratory-study | Irrigants against biofilm. | Staphylococcal biofilms were grown on titanium discs.
laboratory-study | A porous magnesium scaffold. | Scaffolds were fabricated, and their compressive strength and cytocompatibility measured.
animal-study | Exosomes in cuff repair. | Repairs in 48 rabbits were loaded to failure at follow-up.
economic-analysis | The cost of ankle fusion. | Time-driven activity-based costing was applied to each step of care.
technique | Arthroscopic lower trapezius transfer. | This article and its video demonstrate the steps of the transfer.
review | Lisfranc injuries. | These injuries are often missed. The purpose of this article is to review their diagnosis and care.
`;

test.each(
  PAPERS.trim()
    .split("\n")
    .map((line) => line.split(" | ")),
)("%s: %s", (studyType, title, abstract) => {
  expect(assessPaper({ title, abstract }).studyType).toBe(studyType);
});

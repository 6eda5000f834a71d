import type { SamplePaper } from "../samplePaper";

export const HIP_PAPERS: SamplePaper[] = [
  {
    pmid: 99000043,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "rct",
    level: 1,
    title:
      "Intravenous tranexamic acid and blood loss in total hip arthroplasty: a randomized placebo-controlled trial.",
    abstract: [
      "Most trials of tranexamic acid in hip replacement predate restrictive transfusion thresholds and muscle-sparing approaches, which may have reduced its value.",
      "We randomized 280 patients undergoing primary total hip arthroplasty to 15 mg/kg of intravenous tranexamic acid or saline before incision. Surgeons, patients and assessors were blinded. Total blood loss was calculated from the change in hemoglobin on the third day, and no drains were used.",
      "Mean total blood loss was 780 mL with tranexamic acid and 1,120 mL with placebo (difference, 340 mL; 95% CI, 262 to 418). Transfusion was needed in 3 of 140 and 13 of 140 patients, respectively. Each group had two symptomatic thromboses.",
      "A single dose of tranexamic acid reduced blood loss by about 30% in contemporary hip arthroplasty and lowered the need for transfusion.",
    ],
    keywords: ["tranexamic acid", "blood loss"],
  },
  {
    pmid: 99000044,
    weeksAgo: 2,
    journal: "arthroplasty",
    design: "metaAnalysis",
    level: 1,
    title:
      "Tranexamic acid for reducing blood loss and transfusion in hip arthroplasty: a meta-analysis of 34 randomized trials.",
    abstract: [
      "Tranexamic acid is given intravenously, topically or by mouth in total hip arthroplasty, and the relative merit of these routes is still debated.",
      "We searched four databases for randomized trials comparing any regimen with placebo or no treatment. Thirty-four trials with 3,926 patients were pooled in random-effects models. Route and dose were examined in prespecified subgroups, and small-study effects were assessed with funnel plots.",
      "Tranexamic acid reduced total blood loss by 318 mL compared with control (95% CI, 271 to 365) and lowered transfusion from 21% to 8%. The effect was similar for all three routes. Thromboembolic events were not increased (risk ratio, 1.04; 95% CI, 0.69 to 1.57).",
      "High-certainty evidence shows that tranexamic acid reduces blood loss and transfusion after hip arthroplasty, whichever route is used.",
    ],
    mesh: ["Tranexamic Acid", "Arthroplasty, Replacement, Hip", "Blood Loss, Surgical", "Humans"],
  },
  {
    pmid: 99000045,
    weeksAgo: 4,
    journal: "arthroplasty",
    design: "registry",
    level: 3,
    title:
      "Tranexamic acid in hip arthroplasty patients with previous thromboembolism or coronary stents: a database study.",
    abstract: [
      "Patients at high thrombotic risk were excluded from the trials that established tranexamic acid as a means of limiting blood loss in total hip arthroplasty.",
      "This retrospective cohort comprised 14,860 patients with previous venous thromboembolism, stroke or coronary stenting, identified in a national hospital database. Those who did and did not receive the drug were compared after propensity weighting. Outcomes were transfusion and any vascular event within 90 days.",
      "Transfusion was given to 5.2% of patients who received tranexamic acid and 12.4% of those who did not (adjusted odds ratio, 0.39; 95% CI, 0.34 to 0.44). Vascular events occurred in 2.9% and 3.1%, with no excess in any subgroup.",
      "Tranexamic acid was associated with fewer transfusions and no increase in vascular events in high-risk patients.",
    ],
    mesh: ["Tranexamic Acid", "Arthroplasty, Replacement, Hip", "Venous Thromboembolism", "Humans"],
  },
  {
    pmid: 99000046,
    weeksAgo: 6,
    journal: "open",
    design: "rct",
    level: 2,
    title:
      "Low-dose topical tranexamic acid did not reduce blood loss in anterior hip arthroplasty: a randomized trial.",
    abstract: [
      "Topical tranexamic acid appeals to surgeons who wish to avoid systemic exposure, but the lowest effective dose in total hip arthroplasty has not been defined.",
      "We randomly assigned 96 patients operated on through a direct anterior approach to a three-minute wound bath containing 500 mg of tranexamic acid or saline. No intravenous antifibrinolytic was given. The primary outcome was calculated blood loss at 48 hours.",
      "Mean blood loss was 905 mL with topical tranexamic acid and 942 mL with saline, a difference that was not significant (37 mL; 95% CI, -78 to 152; P = .52). The fall in hemoglobin was the same, and two patients in each group were transfused.",
      "A brief application of 500 mg of tranexamic acid did not reduce blood loss after anterior hip arthroplasty.",
    ],
    mesh: [
      "Tranexamic Acid",
      "Arthroplasty, Replacement, Hip",
      "Administration, Topical",
      "Humans",
    ],
  },
  {
    pmid: 99000047,
    weeksAgo: 9,
    journal: "arthroplasty",
    design: "caseControl",
    title:
      "Omission of tranexamic acid and major blood loss in revision hip arthroplasty: a case-control study.",
    abstract: [
      "Revision total hip arthroplasty still carries a substantial risk of hemorrhage, and few of the known predictors can be modified by the surgical team.",
      "We studied 315 patients: 105 cases who lost more than 2 L of blood and 210 controls matched for the components revised. Anesthetic records were reviewed for antifibrinolytic use, core temperature and preoperative hemoglobin. Associations were estimated by conditional logistic regression.",
      "Tranexamic acid had been omitted in 40% of patients with major blood loss and 18% of controls (adjusted odds ratio, 2.9; 95% CI, 1.7 to 5.0). An extended trochanteric osteotomy and a core temperature below 35.5°C were also independently associated with bleeding.",
      "Omission of tranexamic acid was the strongest modifiable factor associated with major blood loss during hip revision.",
    ],
    mesh: [
      "Blood Loss, Surgical",
      "Tranexamic Acid",
      "Arthroplasty, Replacement, Hip",
      "Case-Control Studies",
      "Humans",
    ],
  },
  {
    pmid: 99000048,
    weeksAgo: 11,
    journal: "open",
    design: "narrativeReview",
    title:
      "Tranexamic acid and blood loss in hip arthroplasty: a review of dose, route and timing.",
    abstract: [
      "Tranexamic acid is now routine in total hip arthroplasty, yet hospital protocols range from a single tablet to infusions that continue for a day.",
      "This narrative review considers the pharmacology of the drug, the time course of fibrinolysis after surgery, comparative studies of dosing and the precautions needed in renal impairment or epilepsy.",
      "A single preoperative dose reduces blood loss by roughly 300 mL compared with no treatment. Oral administration two hours before incision performs as well as intravenous use at a fraction of the cost. Further postoperative doses raise hemoglobin slightly but have not been shown to prevent transfusions.",
      "One correctly timed dose is sufficient for most primary hip replacements; repeated dosing deserves study in revision surgery.",
    ],
    mesh: [
      "Tranexamic Acid",
      "Arthroplasty, Replacement, Hip",
      "Antifibrinolytic Agents",
      "Humans",
    ],
  },
  {
    pmid: 99000049,
    weeksAgo: 0,
    journal: "arthroplasty",
    design: "rct",
    level: 1,
    title:
      "Dual-mobility versus large single bearings in revision total hip arthroplasty: a randomized trial.",
    abstract: [
      "Dislocation is the most frequent complication of revision hip arthroplasty. Dual-mobility bearings may prevent it but add an interface at which wear and corrosion can occur.",
      "At nine centers, 340 patients undergoing acetabular revision through a posterior approach were randomized to a modular dual-mobility bearing or a head of at least 36 mm. The primary outcome was dislocation within two years. Serum cobalt was measured annually.",
      "Dislocation occurred in 3.5% of hips with dual mobility and 10.6% with a large single bearing (6 of 170 vs 18 of 170; P = .01). Hip scores were similar. Cobalt exceeded 1 µg/L in seven patients with dual mobility, none of whom had symptoms.",
      "Dual-mobility bearings reduced early dislocation after revision by two thirds; surveillance for corrosion should continue.",
    ],
    keywords: ["dual mobility"],
  },
  {
    pmid: 99000050,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "registry",
    level: 3,
    title:
      "Stem fixation and early periprosthetic fracture after total hip arthroplasty in women older than 75 years.",
    abstract: [
      "Cementless stems continue to gain ground in elective hip replacement, including among older women whose femoral bone may not tolerate a press fit.",
      "This registry cohort included 41,300 patients, all women older than 75 years with osteoarthritis. Revision for femoral fracture within two years was compared among cemented, collared cementless and collarless cementless stems, with adjustment for age, approach and comorbidity.",
      "Revision for fracture occurred in 0.3% of cemented stems, 0.5% of collared stems and 1.4% of collarless stems (hazard ratio for collarless vs cemented, 4.6; 95% CI, 3.5 to 6.1). Thirty-day mortality did not differ by fixation.",
      "Collarless cementless stems carry an avoidable risk of fracture in older women, for whom cement remains the safest choice.",
    ],
  },
  {
    pmid: 99000051,
    weeksAgo: 0,
    journal: "sports",
    design: "rct",
    level: 1,
    title:
      "Capsular closure after hip arthroscopy for femoroacetabular impingement: a randomized controlled trial.",
    abstract: [
      "An interportal capsulotomy divides part of the iliofemoral ligament. Whether it must be repaired in a hip with normal bony coverage is unresolved.",
      "We randomized 184 patients undergoing cam resection and labral repair to closure with three sutures or no closure. Patients with dysplasia or generalized laxity were excluded. The primary outcome was the 12-item International Hip Outcome Tool at two years, collected by blinded staff.",
      "Hip scores improved by 33 points with capsular closure and 31 points without it (difference, 2; 95% CI, -4 to 8). Revision arthroscopy was performed in three and five patients, respectively. Closure added 13 minutes, and no hip dislocated.",
      "Routine repair of a small interportal capsulotomy did not improve outcomes in patients without risk factors for instability.",
    ],
    keywords: ["hip arthroscopy", "FAI"],
  },
  {
    pmid: 99000052,
    weeksAgo: 0,
    journal: "open",
    design: "series",
    level: 4,
    title:
      "Periacetabular osteotomy for adult hip dysplasia: survival of the native joint at twenty years.",
    abstract: [
      "Periacetabular osteotomy is offered to young adults in the hope of postponing osteoarthritis for decades, so its value can be judged only with very long follow-up.",
      "We reviewed a consecutive series of 146 patients with symptomatic acetabular dysplasia treated at a mean age of 29 years. The mean lateral center-edge angle was corrected from 9° to 31°. Failure was defined as joint replacement or severe persistent hip pain.",
      "Survival of the native hip was 88% at ten years and 69% at twenty years. Patients with a preserved joint had a median Harris Hip Score of 89, and most remained in full-time work. Major complications occurred in nine patients (6%).",
      "About two thirds of dysplastic hips were preserved and functioning well twenty years after reorientation of the acetabulum.",
    ],
  },
  {
    pmid: 99000053,
    weeksAgo: 1,
    journal: "rehabilitation",
    design: "cohort",
    title:
      "Dislocation after abandoning hip precautions following posterior-approach arthroplasty.",
    abstract: [
      "Restrictions on bending, sitting and sleeping position are still taught after total hip arthroplasty, although they slow recovery and rest on little evidence.",
      "We prospectively compared 2,400 patients treated in the two years before and the two years after our unit withdrew all routine precautions. Surgeons, head sizes and capsular repair were unchanged. Dislocations within six months were traced through regional emergency records.",
      "Dislocation occurred in 1.3% of patients taught precautions and 1.2% of those without restrictions (16 of 1,200 vs 14 of 1,200; P = .71). Unrestricted patients resumed driving nine days sooner and reported better sleep at six weeks. Spending on raised seats and other aids fell by 80%.",
      "Withdrawing hip precautions was followed by faster recovery and no increase in early dislocation.",
    ],
  },
  {
    pmid: 99000054,
    weeksAgo: 7,
    journal: "sports",
    design: "diagnostic",
    title: "Clinical tests for gluteus medius tendon tears in patients with lateral hip pain.",
    abstract: [
      "Abductor tendon tears of the hip are often treated for years as trochanteric bursitis because the examination findings that should prompt imaging are poorly defined.",
      "In this diagnostic accuracy study, 122 patients with lateral hip pain underwent five standardized tests by an examiner blinded to imaging. Magnetic resonance imaging, the reference standard, showed a partial or complete gluteus medius tear in 50 patients.",
      "Weakness of resisted internal rotation had a sensitivity of 86% and a specificity of 82%, whereas the Trendelenburg sign had a sensitivity of 46% and a specificity of 93%. Trochanteric tenderness was nearly universal and did not distinguish torn from intact tendons.",
      "Resisted internal rotation is the most useful single screening test, and a positive Trendelenburg sign makes a tear very likely.",
    ],
    mesh: ["Tendon Injuries", "Hip Joint", "Sensitivity and Specificity", "Humans"],
  },
];

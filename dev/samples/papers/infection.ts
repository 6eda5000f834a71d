import type { SamplePaper } from "../samplePaper";

export const INFECTION_PAPERS: SamplePaper[] = [
  {
    pmid: 99000127,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "rct",
    level: 1,
    title:
      "One-stage versus two-stage exchange for periprosthetic joint infection of the knee: a randomized trial.",
    abstract: [
      "Two-stage exchange is the customary treatment for a chronically infected knee arthroplasty, but it commits the patient to two major operations and months with a spacer.",
      "At 14 centers, 260 patients with periprosthetic joint infection, a known organism and adequate soft tissues were randomized to one-stage or two-stage revision. Both groups received 12 weeks of antibiotics. The primary outcome was freedom from infection at two years, with a noninferiority margin of 10 points.",
      "Infection was eradicated in 89% of patients after one-stage and 87% after two-stage exchange (116 of 130 vs 113 of 130; difference, 2 points; 95% CI, -6 to 10). One-stage patients spent 11 fewer days in the hospital and walked better at six months.",
      "One-stage exchange was noninferior in selected patients and considerably reduced the burden of treatment.",
    ],
    keywords: ["periprosthetic joint infection"],
  },
  {
    pmid: 99000128,
    weeksAgo: 0,
    journal: "infection",
    design: "diagnostic",
    title:
      "Synovial calprotectin versus alpha-defensin for the diagnosis of periprosthetic joint infection.",
    abstract: [
      "Rapid synovial tests can inform decisions during revision arthroplasty, but the cost of the alpha-defensin assay limits its use.",
      "In this diagnostic accuracy study, both lateral-flow tests were applied to fluid from 305 patients with a painful hip or knee replacement. A panel unaware of the results classified 100 joints as infected on the basis of cultures, histology and leukocyte counts.",
      "Sensitivity for periprosthetic joint infection was 94% with calprotectin and 86% with alpha-defensin (P = .04), and specificity was 91% and 97%. Most false-positive calprotectin results came from joints with metallosis or severe wear. Both tests missed some infections caused by Cutibacterium acnes.",
      "Calprotectin is an inexpensive way to rule out infection, but a positive result needs confirmation when wear debris is present.",
    ],
    keywords: ["periprosthetic joint infection", "biomarkers"],
  },
  {
    pmid: 99000129,
    weeksAgo: 0,
    journal: "arthroplasty",
    design: "cohort",
    level: 3,
    title:
      "Timing of debridement and implant retention for acute periprosthetic joint infection of the hip.",
    abstract: [
      "Debridement with retention of the implant can cure an infected hip arthroplasty only before biofilm matures, but the length of that window is uncertain.",
      "This retrospective cohort included 412 patients treated for periprosthetic joint infection within three months of primary surgery. Success was defined as a retained implant without suppressive antibiotics at two years. Models were adjusted for organism, host grade and exchange of modular parts.",
      "Treatment succeeded in 82% of patients debrided within seven days of the first symptom and 61% of those debrided later (adjusted odds ratio, 2.8; 95% CI, 1.8 to 4.4). A trial of oral antibiotics for a draining wound was the most common cause of delay.",
      "Debridement within a week was associated with a much better chance of cure and should not be postponed for empirical antibiotics.",
    ],
    keywords: ["periprosthetic joint infection", "DAIR"],
  },
  {
    pmid: 99000130,
    weeksAgo: 0,
    journal: "infection",
    design: "rct",
    level: 1,
    title:
      "Six versus twelve weeks of antibiotics for fracture-related infection with retained implants: a randomized trial.",
    abstract: [
      "Twelve weeks of antibiotics are recommended when fixation is retained in an infected fracture, a duration borrowed from other implant infections without direct evidence.",
      "We randomly assigned 240 patients with a confirmed fracture-related infection of a long bone and stable fixation to 6 or 12 weeks of culture-directed therapy after debridement. A blinded committee adjudicated recurrence of infection at 18 months.",
      "Infection recurred in 25% of patients treated for six weeks and 13% of those treated for twelve weeks (30 of 120 vs 16 of 120; P = .02). The excess was concentrated among patients with an intramedullary nail. Adverse drug effects led 6 and 14 patients to change treatment.",
      "Shortening therapy to six weeks increased recurrence and cannot be recommended when implants are retained.",
    ],
  },
  {
    pmid: 99000131,
    weeksAgo: 0,
    journal: "infection",
    design: "caseControl",
    title:
      "Perioperative hyperglycemia and deep surgical site infection after spinal fusion: a case-control study.",
    abstract: [
      "Glucose is monitored closely in patients with diabetes who undergo spine surgery, but stress hyperglycemia in other patients usually goes untreated.",
      "We studied 480 patients without known diabetes: 120 cases with a deep surgical site infection after instrumented lumbar fusion and 360 controls matched for the number of levels and the year. Peak glucose in the first 48 hours was the exposure. Analyses were adjusted for obesity, operative time and dexamethasone.",
      "Glucose exceeded 180 mg/dL in 35% of patients who developed infection and 15% of controls (adjusted odds ratio, 2.7; 95% CI, 1.7 to 4.4). The odds rose steadily above 140 mg/dL. Fewer than one in five hyperglycemic patients had received insulin.",
      "Stress hyperglycemia was associated with deep infection and is a plausible target for prevention.",
    ],
  },
  {
    pmid: 99000132,
    weeksAgo: 1,
    journal: "arthroplasty",
    design: "metaAnalysis",
    level: 1,
    title:
      "Intrawound vancomycin powder and periprosthetic joint infection: a meta-analysis of randomized trials.",
    abstract: [
      "Observational studies suggest that vancomycin powder halves the rate of infection after hip and knee arthroplasty, but most relied on historical controls.",
      "We searched four databases and two trial registers for randomized comparisons of intrawound vancomycin with no powder in primary joint replacement. Eight trials with 7,940 patients were pooled. The primary outcome was periprosthetic joint infection within one year.",
      "Infection occurred in 1.1% of patients with vancomycin powder and 1.0% without it (risk ratio, 1.08; 95% CI, 0.70 to 1.66). Prolonged wound drainage was more frequent with the powder (4.2% vs 2.6%). Results were unchanged when the analysis was limited to patients at high risk.",
      "Randomized evidence does not support routine vancomycin powder in primary arthroplasty and suggests that it may impair wound healing.",
    ],
    keywords: ["periprosthetic joint infection"],
  },
  {
    pmid: 99000133,
    weeksAgo: 4,
    journal: "infection",
    design: "registry",
    level: 3,
    title:
      "Mortality after periprosthetic joint infection of the hip and knee: a ten-year registry study.",
    abstract: [
      "Reports of treatment for periprosthetic joint infection emphasize eradication and often exclude patients who die, which may conceal the true gravity of the disease.",
      "This cohort study linked a national arthroplasty registry to death records for 22,600 patients undergoing a first revision. Those revised for infection were compared with those revised for aseptic loosening, with adjustment for age, sex, comorbidity and social deprivation.",
      "Five-year mortality was 21% after revision for infection and 13% after aseptic revision (adjusted hazard ratio, 1.6; 95% CI, 1.5 to 1.7). The excess was greatest in the first year but persisted for a decade. One in six patients given a spacer never underwent reimplantation.",
      "Infection is associated with a lasting increase in mortality, which should be reported alongside rates of cure.",
    ],
    mesh: [
      "Prosthesis-Related Infections",
      "Arthroplasty, Replacement, Hip",
      "Arthroplasty, Replacement, Knee",
      "Humans",
    ],
  },
  {
    pmid: 99000134,
    weeksAgo: 5,
    journal: "infection",
    design: "series",
    level: 4,
    title: "Single-stage treatment of chronic osteomyelitis with an absorbable antibiotic carrier.",
    abstract: [
      "An absorbable ceramic carrier fills dead space and delivers antibiotic locally, removing the need for a second operation in chronic bone infection.",
      "This case series included 134 consecutive patients with osteomyelitis of a long bone that had been present for a median of four years. Excision, filling of the defect and soft-tissue closure were completed in one operation, with a free flap in 37. Mean follow-up was 4.6 years.",
      "Infection was eradicated by one operation in 123 of 134 patients (92%), and in seven more after a second. Sterile wound leakage occurred in 14 patients and settled without surgery. Four patients sustained a fracture through the defect in the first year.",
      "Thorough excision with a local antibiotic carrier and immediate soft-tissue cover cured most chronic osteomyelitis in a single stage.",
    ],
    mesh: ["Osteomyelitis", "Bone Substitutes", "Debridement", "Humans"],
  },
  {
    pmid: 99000135,
    weeksAgo: 8,
    journal: "pediatrics",
    design: "cohort",
    level: 3,
    title:
      "Early switch to oral antibiotics for acute osteomyelitis and septic arthritis in children.",
    abstract: [
      "Prolonged intravenous treatment of pediatric bone and joint infection requires a central catheter, which brings complications of its own.",
      "We retrospectively compared 690 children who changed to oral therapy within five days (n = 450) or continued intravenous therapy for at least two weeks (n = 240). All had improving fever and C-reactive protein by the fifth day. Groups were weighted for organism, bacteremia and surgical drainage.",
      "Treatment failed in 2.2% of children after an early oral switch and 2.5% after prolonged intravenous therapy (10 vs 6 children; P = .82). Catheter complications brought 34 children in the intravenous group (14%) back to the hospital. Growth disturbance was equally rare.",
      "Children who respond promptly can complete their treatment by mouth without a greater risk of relapse.",
    ],
    mesh: ["Osteomyelitis", "Arthritis, Infectious", "Administration, Oral", "Child", "Humans"],
  },
  {
    pmid: 99000136,
    weeksAgo: 10,
    journal: "infection",
    design: "caseReport",
    title:
      "Bacteriophage therapy for a resistant Pseudomonas infection of a femoral megaprosthesis: a case report.",
    abstract: [
      "When an infected implant cannot be exchanged and no oral antibiotic is active, amputation is usually the only remaining means of controlling periprosthetic joint infection.",
      "A 71-year-old woman had a draining sinus over a total femoral replacement after six revisions. Cultures grew multidrug-resistant Pseudomonas aeruginosa. She declined disarticulation and underwent debridement with local instillation of two matched bacteriophages, followed by ten days of intravenous phage and six weeks of antibiotics.",
      "Liver enzymes rose briefly on the third day. The sinus closed within a month, and at two years she walked with a cane, took no antibiotics and had a sterile aspirate.",
      "Adjunctive phage therapy may help to retain an otherwise unsalvageable implant, although one case cannot separate its effect from that of surgery.",
    ],
    mesh: ["Phage Therapy", "Prosthesis-Related Infections", "Pseudomonas Infections", "Humans"],
  },
];

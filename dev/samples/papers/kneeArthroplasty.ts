import type { SamplePaper } from "../samplePaper";

export const KNEE_ARTHROPLASTY_PAPERS: SamplePaper[] = [
  {
    pmid: 99000030,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "rct",
    level: 1,
    title:
      "Robotic-assisted versus conventional total knee arthroplasty: a blinded randomized trial.",
    abstract: [
      "Robotic assistance improves the precision of bone cuts in total knee arthroplasty, but it is not known whether patients can perceive the difference.",
      "We randomized 312 patients with osteoarthritis to robotic-assisted or conventional surgery with the same cemented implant and alignment target. Sham tracker incisions maintained blinding. The primary outcome was the Forgotten Joint Score at two years; alignment and complications were secondary outcomes.",
      "The mean Forgotten Joint Score was 68 after robotic and 65 after conventional arthroplasty (difference, 3 points; 95% CI, -3 to 9). Alignment outliers were less frequent with the robot (6% vs 22%; P < .001), and operations took 14 minutes longer. Complication rates were similar.",
      "Robotic assistance produced more accurate alignment but no difference that patients noticed at two years.",
    ],
    keywords: ["robotic surgery", "total knee arthroplasty"],
  },
  {
    pmid: 99000031,
    weeksAgo: 0,
    journal: "arthroplasty",
    design: "registry",
    level: 3,
    title:
      "Early revision after robotic and manual unicompartmental knee arthroplasty: a registry study.",
    abstract: [
      "Unicompartmental knee arthroplasty is sensitive to technical error, particularly in the hands of surgeons who perform it infrequently.",
      "This cohort study included 26,740 patients recorded in a national joint registry after medial unicompartmental replacement. Robotic and manual procedures were compared in Cox models adjusted for age, sex, implant and surgeon volume. The outcome was revision for any reason within five years.",
      "Five-year revision was 3.6% after robotic and 5.1% after manual surgery (adjusted hazard ratio, 0.72; 95% CI, 0.62 to 0.84). The difference arose mainly from less tibial loosening. No advantage was seen among surgeons who performed more than 30 procedures a year.",
      "Robotic assistance was associated with fewer early revisions, with the benefit concentrated among lower-volume surgeons.",
    ],
    keywords: ["robotic surgery", "registry"],
  },
  {
    pmid: 99000032,
    weeksAgo: 0,
    journal: "arthroplasty",
    design: "metaAnalysis",
    title:
      "Kinematic versus mechanical alignment in total knee arthroplasty: a meta-analysis of randomized trials.",
    abstract: [
      "Kinematic alignment seeks to restore the prearthritic joint line, but concern persists that a varus tibial component may loosen prematurely.",
      "We searched MEDLINE, Embase and trial registers for randomized comparisons of kinematic and mechanical alignment in primary knee arthroplasty. Sixteen trials with 1,704 patients were pooled with random-effects models. Certainty was graded for each outcome, and follow-up ranged from one to ten years.",
      "Oxford Knee Scores were 1.4 points higher with kinematic than with mechanical alignment (95% CI, 0.3 to 2.5), well below the threshold of clinical importance. Flexion was 3° greater. Revision rates did not differ, although only two trials extended beyond five years.",
      "Kinematic alignment yields a small functional advantage of doubtful importance, and evidence on its durability remains limited.",
    ],
    keywords: ["alignment"],
  },
  {
    pmid: 99000033,
    weeksAgo: 0,
    journal: "medicine",
    design: "rct",
    title:
      "Aspirin or apixaban for thromboprophylaxis after total knee arthroplasty: a randomized noninferiority trial.",
    abstract: [
      "Aspirin is inexpensive and widely prescribed after knee replacement, but its efficacy as the sole agent from the day of surgery remains disputed.",
      "At 28 hospitals, we randomly assigned 5,200 patients with no history of thrombosis to aspirin or apixaban for 14 days. The primary outcome was symptomatic venous thromboembolism within 90 days, adjudicated blindly. The noninferiority margin was 1 percentage point.",
      "Venous thromboembolism occurred in 2.5% of patients given aspirin and 1.3% given apixaban (65 of 2,600 vs 34 of 2,600; difference, 1.2 points; 95% CI, 0.5 to 1.9). Most excess events were below-knee thromboses. Major bleeding occurred in 0.4% and 0.5%.",
      "Aspirin did not meet the criterion for noninferiority to apixaban after total knee arthroplasty.",
    ],
    groupAuthor: "ASPEN Arthroplasty Trial Collaborators",
  },
  {
    pmid: 99000034,
    weeksAgo: 0,
    journal: "arthroplasty",
    design: "cohort",
    level: 3,
    title: "Cementless versus cemented total knee arthroplasty in patients with severe obesity.",
    abstract: [
      "Aseptic loosening of the tibial component is more common in heavy patients. Biologic fixation may tolerate high cyclic loads better than a cement mantle.",
      "We retrospectively compared 840 patients with a body mass index of at least 40 who received cementless or cemented versions of one knee design. Groups were matched for age, sex and deformity. Radiographs were reviewed independently, and mean follow-up was eight years.",
      "Revision for aseptic loosening was required in 1.0% of cementless and 4.3% of cemented knees (4 of 420 vs 18 of 420; P = .003). Two cementless trays subsided in the first three months and then stabilized. Pain and function scores were similar.",
      "Cementless fixation was associated with less loosening at midterm in patients with severe obesity.",
    ],
  },
  {
    pmid: 99000035,
    weeksAgo: 0,
    journal: "knee",
    design: "caseControl",
    level: 3,
    title:
      "Risk factors for manipulation under anesthesia after total knee arthroplasty: a case-control study.",
    abstract: [
      "To identify features, recognizable by the second postoperative week, that distinguish patients who will develop stiffness after knee replacement.",
      "We studied 444 patients: 111 cases who required manipulation and 333 controls matched by surgeon and year. Preoperative motion, previous operations, comorbidities and early physiotherapy measurements were abstracted from the records. Conditional logistic regression was used to estimate independent associations.",
      "Flexion below 75° at two weeks was recorded in 59% of patients who needed manipulation and 14% of controls (adjusted odds ratio, 7.9; 95% CI, 4.7 to 13.3). Age younger than 55 years and previous open knee surgery each roughly doubled the odds.",
      "Flexion at two weeks identifies most patients at risk of stiffness early enough for therapy to be intensified.",
    ],
    keywords: ["arthrofibrosis"],
  },
  {
    pmid: 99000036,
    weeksAgo: 0,
    journal: "open",
    design: "protocol",
    title:
      "Selective or routine patellar resurfacing in total knee arthroplasty: protocol for the CAPSTONE trial.",
    abstract: [
      "Many surgeons resurface the patella only when its cartilage looks badly worn, yet this selective policy has not been tested against routine resurfacing.",
      "This protocol describes a pragmatic trial at 18 hospitals. We will recruit 760 adults undergoing primary knee arthroplasty for osteoarthritis and allocate them during surgery to one of the two policies. Participants and assessors will remain unaware of the allocation.",
      "The primary outcome will be the Oxford Knee Score at one year, analyzed by intention to treat. The sample provides 90% power to detect a difference of 2.5 points. Reoperations and costs will be traced through registry linkage for ten years.",
      "The trial will show whether intraoperative judgment can safely spare some patients a patellar implant.",
    ],
  },
  {
    pmid: 99000037,
    weeksAgo: 0,
    journal: "rehabilitation",
    design: "rct",
    title:
      "App-guided home exercise versus outpatient physiotherapy after knee replacement: a randomized trial.",
    abstract: [
      "Supervised physiotherapy accounts for much of the cost of care after total knee arthroplasty and is difficult to reach for rural patients.",
      "We randomized 268 patients discharged directly home to six weeks of app-guided exercise, monitored remotely by a therapist, or to twice-weekly clinic visits. The primary outcome was the KOOS daily living subscale at three months. Patients who fell behind preset motion targets were offered treatment in person.",
      "Mean KOOS daily living scores were 79 with the app and 80 with outpatient physiotherapy (difference, -1; 95% CI, -4 to 2). Nineteen of 134 patients using the app (14%) transferred to the clinic. Rehabilitation costs were 58% lower.",
      "Remotely monitored exercise gave equivalent recovery for most patients, provided that those who struggled were identified promptly.",
    ],
  },
  {
    pmid: 99000038,
    weeksAgo: 0,
    journal: "arthroplasty",
    design: "series",
    level: 4,
    title:
      "Porous metaphyseal cones for severe tibial bone loss in revision knee arthroplasty: ten-year results.",
    abstract: [
      "Metaphyseal cones have largely replaced structural allograft in revision total knee arthroplasty, but few reports extend to a decade.",
      "This case series included 118 consecutive patients with uncontained tibial defects reconstructed with a porous titanium cone and a short cemented stem. The mean age was 68 years, and 41 patients received a hinged implant. Survival was estimated with death as a competing risk.",
      "Ten-year survival was 96% free of cone loosening and 81% free of any further revision. The mean Knee Society Score improved from 44 to 78. Five intraoperative cracks of the tibial cortex healed without consequence, and all unrevised cones appeared osseointegrated.",
      "Cones provided durable tibial fixation, and most later failures were unrelated to the reconstruction of the defect.",
    ],
  },
  {
    pmid: 99000039,
    weeksAgo: 1,
    journal: "arthroplasty",
    design: "systematicReview",
    title: "The learning curve of robotic total knee arthroplasty: a systematic review.",
    abstract: [
      "Hospitals adopting robotic knee arthroplasty need to know how long efficiency will suffer and whether the first patients face additional risk.",
      "We systematically searched three databases for studies that reported consecutive robotic cases from a surgeon's first procedure. Twenty-two studies covering 61 surgeons and five platforms were included. Definitions of proficiency varied too widely for statistical pooling, and most studies had industry support.",
      "Operative time reached a plateau after 7 to 43 cases, with a median of 14. None of the 17 studies that measured component position found a learning effect on accuracy. Pin-site complications were reported in fewer than 1% of knees and did not cluster early.",
      "The learning curve affects operating time rather than accuracy, and lists should be lightened for about the first 15 cases.",
    ],
    keywords: ["robotic surgery"],
  },
  {
    pmid: 99000040,
    weeksAgo: 1,
    journal: "boneJoint",
    design: "rct",
    level: 1,
    title:
      "Tourniquet use and tibial component migration in cemented knee arthroplasty: a randomized radiostereometric trial.",
    abstract: [
      "A bloodless field is thought to improve cement penetration in total knee arthroplasty, but the tourniquet also causes thigh pain and quadriceps inhibition.",
      "Ninety patients were randomized to surgery with or without a tourniquet. Tantalum markers were placed in the tibia and polyethylene, and migration was measured at intervals for two years. Pain, opioid use and the time to a straight-leg raise were secondary outcomes.",
      "Mean tibial migration at two years was 0.62 mm with a tourniquet and 0.59 mm without one (difference, 0.03 mm; 95% CI, -0.11 to 0.17). Patients operated on without a tourniquet used 24% less opioid during the first two days.",
      "Omitting the tourniquet did not compromise fixation of the tibial component and made early recovery less painful.",
    ],
  },
  {
    pmid: 99000041,
    weeksAgo: 1,
    journal: "arthroplasty",
    design: "cohort",
    title: "Same-day discharge after total knee arthroplasty in patients aged 75 years or older.",
    abstract: [
      "Outpatient knee replacement was developed for young, healthy patients, and many pathways still exclude candidates on the basis of age alone.",
      "We retrospectively compared 1,480 patients aged 75 years or older who went home on the day of surgery or stayed one night. Groups were matched by propensity score for frailty, comorbidity and support at home. The primary outcome was readmission within 90 days.",
      "Readmission occurred in 4.6% of patients discharged the same day and 5.0% of those who stayed overnight (34 of 740 vs 37 of 740; P = .72). Emergency visits for urinary retention were more frequent after same-day discharge, almost entirely among men.",
      "Selected older patients went home on the day of surgery without more readmissions; a voiding protocol may prevent early returns.",
    ],
  },
  {
    pmid: 99000042,
    weeksAgo: 3,
    journal: "open",
    design: "cohort",
    title:
      "Ninety-day costs of robotic and manual total knee arthroplasty in a public health system.",
    abstract: [
      "Savings after discharge are often said to offset the price of robotic knee arthroplasty, but most analyses omit the cost of the equipment itself.",
      "This retrospective cohort included 2,260 patients treated at five public hospitals. Time-driven costing captured imaging, disposables, maintenance, depreciation, inpatient care and rehabilitation. Robotic and manual procedures were compared after adjustment for age, comorbidity and hospital.",
      "The mean 90-day cost was €11,840 for robotic and €10,590 for manual arthroplasty (difference, €1,250; 95% CI, 980 to 1,520). A stay shorter by 0.3 days recovered only a small part of the outlay. At the busiest hospital the difference fell to €540.",
      "Robotic surgery cost more at every volume studied, so its value will depend on a reduction in later revisions.",
    ],
    mesh: [
      "Arthroplasty, Replacement, Knee",
      "Robotic Surgical Procedures",
      "Hospital Costs",
      "Humans",
    ],
  },
];

import type { SamplePaper } from "../samplePaper";

export const SHOULDER_ELBOW_PAPERS: SamplePaper[] = [
  {
    pmid: 99000067,
    weeksAgo: 0,
    journal: "shoulder",
    design: "rct",
    level: 1,
    title:
      "Collagen patch augmentation of arthroscopic rotator cuff repair: a randomized controlled trial.",
    abstract: [
      "A resorbable collagen patch may thicken the healing tendon after rotator cuff repair, but independent evidence of its effect is limited.",
      "We randomized 160 patients with a full-thickness supraspinatus tear of 2 to 4 cm to double-row repair with or without a patch on the bursal surface. A blinded radiologist graded tendon integrity on magnetic resonance imaging at 12 months. Shoulder function was assessed at two years.",
      "The tendon retore in 10% of shoulders with a patch and 25% with repair alone (8 of 80 vs 20 of 80; P = .01). Mean Constant scores were 82 and 80. Transient stiffness affected seven and three patients, respectively.",
      "Patch augmentation improved tendon healing, although this had not translated into better shoulder function by two years.",
    ],
    keywords: ["rotator cuff repair"],
  },
  {
    pmid: 99000068,
    weeksAgo: 0,
    journal: "sports",
    design: "cohort",
    level: 3,
    title:
      "Timing of corticosteroid injection before rotator cuff repair and the risk of revision.",
    abstract: [
      "Subacromial corticosteroid is a mainstay of treatment for the painful shoulder, yet it may weaken a tendon that later needs to be repaired.",
      "This retrospective cohort included 9,640 patients who underwent arthroscopic rotator cuff repair in one health system. Patients were grouped by the interval between their last injection and surgery. Revision within three years was modeled with adjustment for age, tear size, smoking and diabetes.",
      "Revision was performed in 6.1% of patients injected within three months of surgery and 3.4% of those never injected (adjusted hazard ratio, 1.8; 95% CI, 1.4 to 2.3). A single injection given more than three months beforehand carried no excess risk.",
      "When repair is likely, an interval of at least three months after corticosteroid injection seems prudent.",
    ],
    keywords: ["rotator cuff repair"],
  },
  {
    pmid: 99000069,
    weeksAgo: 2,
    journal: "rehabilitation",
    design: "metaAnalysis",
    title:
      "Early versus delayed motion after rotator cuff repair: a meta-analysis of randomized trials.",
    abstract: [
      "Rehabilitation after rotator cuff repair must balance the risk of a stiff shoulder against that of disrupting the healing tendon.",
      "We searched five databases for randomized trials that compared motion begun within two weeks with immobilization for four weeks or longer. Fifteen trials with 1,390 patients were pooled using random-effects models. Tendon integrity had to be confirmed by ultrasonography or magnetic resonance imaging.",
      "Retear rates were 14% with early motion and 12% with delayed motion (risk ratio, 1.15; 95% CI, 0.87 to 1.52). Early motion improved forward elevation by 8° at three months, but no difference remained at one year. Few trials included tears larger than 3 cm.",
      "For small and medium tears, early motion speeds recovery of movement without a demonstrable penalty in healing.",
    ],
    mesh: ["Rotator Cuff Injuries", "Range of Motion, Articular", "Exercise Therapy", "Humans"],
  },
  {
    pmid: 99000070,
    weeksAgo: 7,
    journal: "shoulder",
    design: "series",
    level: 4,
    title:
      "Arthroscopic rotator cuff repair after the age of 75: healing and function at five years.",
    abstract: [
      "Older patients with a repairable rotator cuff tear and no arthritis are increasingly offered joint replacement on the assumption that the tendon will not heal.",
      "We reviewed a consecutive series of 64 patients, aged 75 to 86 years, who underwent arthroscopic repair after physiotherapy had failed. Shoulders with advanced fatty infiltration were not considered for repair. Ultrasonography and clinical scores were obtained at a minimum of five years.",
      "The mean American Shoulder and Elbow Surgeons score improved from 42 before repair to 84 at follow-up (P < .001). The tendon was intact in 46 patients (72%). Only three patients had further surgery, and 58 would choose the operation again.",
      "Repair gave lasting relief in carefully selected older patients, including many in whom healing was incomplete.",
    ],
    mesh: ["Rotator Cuff Injuries", "Arthroscopy", "Aged", "Humans"],
  },
  {
    pmid: 99000071,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "registry",
    level: 3,
    title:
      "Reverse versus anatomic total shoulder arthroplasty for osteoarthritis with an intact cuff: a registry study.",
    abstract: [
      "Reverse shoulder arthroplasty is now used well beyond its original indication, including for primary osteoarthritis in patients whose tendons are intact.",
      "This cohort study drew 7,820 patients aged 70 years or older from a national registry, matched by propensity score for age, sex and glenoid morphology. The primary outcome was revision at eight years. Oxford Shoulder Scores were available for about half of the cohort.",
      "Eight-year revision was 3.2% after reverse and 4.9% after anatomic arthroplasty (hazard ratio, 0.66; 95% CI, 0.51 to 0.85). Reverse implants tended to fail early from instability, and anatomic implants later from glenoid loosening. Oxford scores differed by less than 2 points.",
      "In older patients, reverse arthroplasty was revised slightly less often and gave comparable function.",
    ],
  },
  {
    pmid: 99000072,
    weeksAgo: 0,
    journal: "sports",
    design: "rct",
    level: 1,
    title:
      "Bankart repair with remplissage versus the Latarjet procedure for subcritical glenoid bone loss: a randomized trial.",
    abstract: [
      "The best operation for recurrent anterior shoulder instability with glenoid bone loss of 10% to 20% is contested, particularly in collision athletes.",
      "We randomly assigned 140 patients with a Hill-Sachs lesion and bone loss in that range to arthroscopic Bankart repair with remplissage or an open Latarjet procedure. The primary outcome was the Western Ontario Shoulder Instability Index at two years, expressed as a percentage of normal.",
      "Mean instability scores were 84% after remplissage and 86% after the Latarjet procedure (difference, -2 points; 95% CI, -7 to 3). Dislocation recurred in 6 of 70 and 2 of 70 patients. Other complications occurred in one and seven patients, respectively.",
      "The operations gave similar quality of life, leaving patients to weigh possible recurrence against surgical complications.",
    ],
  },
  {
    pmid: 99000073,
    weeksAgo: 0,
    journal: "shoulder",
    design: "cohort",
    title:
      "Nonoperative care versus fixation of displaced olecranon fractures in frail older patients.",
    abstract: [
      "Fixation of olecranon fractures in older patients is often followed by wound breakdown or loss of reduction, and a fibrous union may serve a low-demand elbow well.",
      "We prospectively followed 112 patients aged 75 years or older who were treated with a sling and early motion (n = 54) or with plate fixation (n = 58). The primary outcome was the Oxford Elbow Score at one year, adjusted for frailty and displacement.",
      "The mean Oxford Elbow Score was 41 after nonoperative care and 42 after fixation (P = .55). Most untreated fractures did not unite, but every patient could extend against gravity. Thirteen patients in the surgical group (22%) needed a second operation.",
      "Nonoperative care gave elbow function similar to that after fixation and avoided frequent reoperations.",
    ],
  },
  {
    pmid: 99000074,
    weeksAgo: 0,
    journal: "shoulder",
    design: "caseControl",
    level: 3,
    title:
      "Fastball velocity and workload before ulnar collateral ligament injury of the elbow: a case-control study.",
    abstract: [
      "Pitch counts have not curbed the rise in elbow ligament injuries among baseball pitchers, which suggests that intensity may matter more than volume.",
      "We studied 405 professional athletes: 135 cases who underwent ulnar collateral ligament reconstruction and 270 uninjured controls matched for age, role and season. Ball-tracking data from the preceding year provided velocity, spin, the number of pitches and days of rest.",
      "Mean fastball velocity was 152.4 km/h in injured pitchers and 149.8 km/h in controls (odds ratio per km/h, 1.16; 95% CI, 1.09 to 1.23). Total pitches and rest did not differ. Pitchers who seldom threw below their peak velocity were at greatest risk.",
      "Sustained near-maximal velocity, rather than the number of pitches, was associated with ligament failure.",
    ],
  },
  {
    pmid: 99000075,
    weeksAgo: 1,
    journal: "trauma",
    design: "rct",
    level: 1,
    title:
      "Functional bracing or plate fixation for humeral shaft fractures: a multicenter randomized trial.",
    abstract: [
      "Functional bracing is the traditional treatment for a closed fracture of the humeral shaft, but recent series report nonunion more often than the original descriptions.",
      "We randomized 180 patients to a brace or to compression plating within two weeks of injury. The primary outcome was the Disabilities of the Arm, Shoulder and Hand (DASH) score at one year. Union was judged by an independent panel.",
      "Mean DASH scores at one year were 11 with bracing and 9 with plating (difference, 2; 95% CI, -2 to 6). Nonunion developed in 18 of 90 braced fractures and 2 of 90 plated fractures. Five patients had a transient radial nerve palsy after surgery.",
      "Function at one year was similar, but one in five patients treated with a brace developed a nonunion.",
    ],
  },
  {
    pmid: 99000076,
    weeksAgo: 5,
    journal: "rehabilitation",
    design: "rct",
    title:
      "Hydrodilatation versus corticosteroid injection alone for frozen shoulder: a randomized trial.",
    abstract: [
      "Distending the capsule with saline is thought to add a mechanical benefit to corticosteroid in adhesive capsulitis, but the procedure is more painful than a simple injection.",
      "We randomly assigned 148 patients with a frozen shoulder to an ultrasound-guided injection of triamcinolone in a volume of 5 mL or 30 mL. All received the same home stretching program. The primary outcome was the Shoulder Pain and Disability Index at 16 weeks.",
      "Disability scores fell by 41 points after hydrodilatation and 38 points after injection alone (difference, 3; 95% CI, -4 to 10). External rotation was 7° greater with distension at four weeks but not thereafter. Procedural pain was twice as high.",
      "Capsular distension offered no lasting advantage over an accurately placed corticosteroid injection.",
    ],
    mesh: ["Bursitis", "Shoulder Joint", "Injections, Intra-Articular", "Humans"],
  },
  {
    pmid: 99000077,
    weeksAgo: 10,
    journal: "shoulder",
    design: "systematicReview",
    level: 4,
    title:
      "Complications of single-incision and double-incision distal biceps tendon repair: a systematic review.",
    abstract: [
      "Both common approaches to the ruptured distal biceps tendon restore elbow strength, so the choice between them rests chiefly on their complications.",
      "Two reviewers systematically searched MEDLINE and Embase for series of at least 20 acute repairs. Thirty-eight studies were included and appraised with a checklist for nonrandomized research. Complications were tabulated by approach without pooling because surveillance differed greatly among studies.",
      "The median rate of lateral antebrachial cutaneous neurapraxia was 14% after a single incision and 3% after two incisions. Symptomatic heterotopic bone was reported more often with two incisions (median, 4% vs 1%). Rerupture was rare and nearly always occurred within three weeks.",
      "The approaches trade a frequent, transient sensory deficit against an uncommon but more disabling loss of rotation.",
    ],
    mesh: ["Tendon Injuries", "Elbow Joint", "Postoperative Complications", "Humans"],
  },
];

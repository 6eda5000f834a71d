import type { SamplePaper } from "../samplePaper";

export const SPINE_PAPERS: SamplePaper[] = [
  {
    pmid: 99000098,
    weeksAgo: 0,
    journal: "spine",
    design: "rct",
    level: 1,
    title:
      "Decompression with or without fusion for degenerative lumbar spondylolisthesis: five-year results of a randomized trial.",
    abstract: [
      "Instrumented fusion is often added to decompression for spinal stenosis with spondylolisthesis in the belief that it prevents late instability and further surgery.",
      "At 11 hospitals, 280 patients with single-level stenosis and a slip of at least 3 mm were randomized to midline-preserving decompression alone or with fusion. The primary outcome was the change in Oswestry Disability Index at five years, analyzed by intention to treat.",
      "Disability improved by 21 points after decompression alone and 22 points with added fusion (difference, 1; 95% CI, -3 to 5). Reoperation was performed in 21 of 140 and 24 of 140 patients, chiefly at the index level after decompression and at an adjacent level after fusion.",
      "Adding fusion neither improved function nor reduced the need for further lumbar surgery over five years.",
    ],
    keywords: ["spondylolisthesis", "spinal fusion"],
  },
  {
    pmid: 99000099,
    weeksAgo: 0,
    journal: "spine",
    design: "metaAnalysis",
    level: 1,
    title:
      "Cervical disc replacement versus anterior fusion beyond seven years: a meta-analysis of randomized trials.",
    abstract: [
      "Preserving motion in the cervical spine is intended to protect adjacent discs, a benefit that can emerge only with prolonged follow-up.",
      "We searched four databases and regulatory reports for randomized trials of single-level disc replacement against anterior discectomy and fusion with at least seven years of follow-up. Ten trials with 2,540 patients were pooled, and results were stratified by source of funding.",
      "Adjacent-level surgery was performed in 5.1% of patients after disc replacement and 10.8% after fusion (risk ratio, 0.47; 95% CI, 0.35 to 0.63). The effect was smaller and not significant in the three independently funded trials. Differences in neck disability were not clinically important.",
      "Disc replacement is followed by fewer adjacent-level operations, but unblinded decisions to reoperate may exaggerate its advantage.",
    ],
  },
  {
    pmid: 99000100,
    weeksAgo: 0,
    journal: "spine",
    design: "caseControl",
    level: 3,
    title:
      "Vertebral Hounsfield units and proximal junctional failure after adult spinal deformity surgery: a case-control study.",
    abstract: [
      "Bone densitometry is unreliable in the degenerated spine, whereas the planning computed tomography scan shows bone quality at the very level where a construct will end.",
      "We studied 216 patients fused from the lower thoracic spine to the pelvis: 54 cases with proximal junctional failure and 162 controls matched for age, sex and sagittal correction. Blinded observers measured attenuation in the upper instrumented vertebra and the vertebra above it.",
      "Mean attenuation was 104 Hounsfield units in patients with junctional failure and 146 in controls (P < .001). Values below 120 carried an adjusted odds ratio of 4.9 (95% CI, 2.4 to 10.0). Half of the patients below that threshold had normal densitometry.",
      "Low attenuation at the planned upper level is associated with junctional failure and should prompt treatment of bone health before surgery.",
    ],
  },
  {
    pmid: 99000101,
    weeksAgo: 0,
    journal: "spine",
    design: "rct",
    level: 2,
    title:
      "Biportal endoscopic versus microscopic discectomy for lumbar disc herniation: a randomized trial.",
    abstract: [
      "Biportal endoscopy allows lumbar discectomy with familiar instruments and little muscle retraction, but its results have seldom been tested against microsurgery.",
      "We randomized 164 patients with sciatica lasting more than six weeks and a concordant single-level herniation. Six spine surgeons experienced in both methods performed the operations. The primary outcome was leg pain on a 10-point scale at one year, recorded by blinded assessors.",
      "Mean leg pain at one year was 1.6 after endoscopic and 1.8 after microscopic discectomy (difference, -0.2; 95% CI, -0.8 to 0.4). Wound pain was lower for the first three days after endoscopy. Herniation recurred in five and six patients, and each group had two dural tears.",
      "Endoscopic discectomy relieved sciatica as well as microdiscectomy, with a brief advantage in postoperative pain.",
    ],
  },
  {
    pmid: 99000102,
    weeksAgo: 0,
    journal: "spine",
    design: "registry",
    level: 3,
    title:
      "Duration of symptoms and neurologic recovery after surgery for degenerative cervical myelopathy.",
    abstract: [
      "Degenerative cervical myelopathy is commonly diagnosed late because its early symptoms are attributed to aging or to peripheral nerve compression.",
      "This cohort study included 3,180 patients from a national spine registry who underwent decompression. Recovery on the modified Japanese Orthopaedic Association scale at one year was related to the preoperative duration of symptoms, with adjustment for age, baseline severity, diabetes and signal change in the spinal cord.",
      "Clinically important recovery occurred in 68% of patients treated within six months of onset and 47% of those treated after two years (adjusted odds ratio, 2.3; 95% CI, 1.8 to 2.9). Gait was more sensitive to delay than dexterity. Most of the delay preceded referral.",
      "Earlier decompression was associated with better recovery, which makes recognition in primary care a priority.",
    ],
  },
  {
    pmid: 99000103,
    weeksAgo: 0,
    journal: "open",
    design: "diagnostic",
    title:
      "Post-void residual volume in suspected cauda equina syndrome: a diagnostic accuracy study.",
    abstract: [
      "A bladder scan is sometimes used to decide whether a patient with back pain needs emergency imaging of the lumbar spine overnight.",
      "We measured residual volume in 620 patients referred to three spinal units with suspected cauda equina syndrome. All underwent magnetic resonance imaging, the reference standard, which confirmed compression by a lumbar disc herniation in 60. Radiologists were unaware of the bladder measurement.",
      "A residual volume above 200 mL had a sensitivity of 75% and a specificity of 80% for cauda equina compression on imaging. All 15 patients with compression and a smaller volume had an incomplete syndrome, and 13 of them had bilateral sciatica or altered perineal sensation.",
      "A normal bladder scan misses the patients with most to gain from urgent decompression and must not delay imaging.",
    ],
  },
  {
    pmid: 99000104,
    weeksAgo: 1,
    journal: "spine",
    design: "rct",
    level: 1,
    title:
      "Bracing after thoracolumbar burst fracture without neurologic deficit: a randomized equivalence trial.",
    abstract: [
      "A rigid orthosis is traditionally worn for three months after a stable burst fracture of the spine, although it restricts little motion at the injured segment.",
      "We randomly assigned 144 patients with a single fracture between T11 and L2 and an intact posterior ligamentous complex to early walking with or without a brace. The primary outcome was the Roland-Morris disability score at three months, with an equivalence margin of 3 points.",
      "Mean disability scores were 6.4 with a brace and 6.1 without one (difference, 0.3; 95% CI, -1.3 to 1.9). Kyphosis increased by about 4° in both groups. Unbraced patients left the hospital two days sooner, and two patients in each group later had surgery.",
      "Stable thoracolumbar burst fractures recover equally well without a brace.",
    ],
  },
  {
    pmid: 99000105,
    weeksAgo: 3,
    journal: "spine",
    design: "cohort",
    level: 3,
    title: "Accuracy of lumbar pedicle screws placed with navigation or fluoroscopy.",
    abstract: [
      "Navigation improves the radiographic position of pedicle screws, but few studies have been large enough to examine the breaches that matter to patients.",
      "We retrospectively compared 1,900 patients who underwent one-level or two-level lumbar fusion with three-dimensional navigation (n = 900) or fluoroscopy (n = 1,000). The primary outcome was a return to the operating room for a symptomatic misplaced screw. Radiation doses to patients and staff were also recorded.",
      "Reoperation for a misplaced screw was required in 0.3% of patients with navigation and 1.6% with fluoroscopy (3 vs 16 patients; P = .006). Navigation reduced the surgeon's radiation dose by 85% but roughly doubled the patient's.",
      "Navigation was associated with one fewer reoperation for every 79 spinal fusions, at the price of greater radiation exposure for the patient.",
    ],
    mesh: ["Pedicle Screws", "Spinal Fusion", "Lumbar Vertebrae", "Humans"],
  },
  {
    pmid: 99000106,
    weeksAgo: 6,
    journal: "rehabilitation",
    design: "systematicReview",
    title: "Prehabilitation before lumbar spine surgery: a systematic review.",
    abstract: [
      "Patients often wait months for lumbar spine surgery, an interval that might be used to improve fitness and to address fear of movement.",
      "We systematically searched five databases for controlled studies of exercise, education or psychological treatment before decompression or fusion. Thirteen studies were included. Programs lasted from one visit to 12 weeks and were too dissimilar to pool, so we summarized the direction of their effects.",
      "Prehabilitation improved preoperative walking capacity compared with usual care in 7 of 8 studies and shortened the hospital stay in 4 of 9. No study found less disability at one year. Psychological programs appeared most useful for patients with high baseline catastrophizing.",
      "Prehabilitation brings patients to spinal surgery in better condition, but there is no evidence yet of a lasting benefit.",
    ],
    mesh: ["Preoperative Exercise", "Lumbar Vertebrae", "Spinal Fusion", "Humans"],
  },
  {
    pmid: 99000107,
    weeksAgo: 9,
    journal: "spine",
    design: "series",
    level: 4,
    title:
      "Prone single-position lateral lumbar interbody fusion: complications in the first 120 patients.",
    abstract: [
      "Performing lateral interbody fusion with the patient prone avoids repositioning and may improve lordosis, but it lengthens the working corridor to the spine.",
      "This case series included 120 consecutive patients treated at one or two levels for degenerative lumbar disease. An independent nurse recorded neurologic symptoms at each visit. Standing radiographs and computed tomography were obtained at one year.",
      "Segmental lordosis increased from a mean of 8° before surgery to 14° at one year (P < .001), and 112 patients (93%) had a solid fusion. Thigh numbness affected 26 patients and resolved in all but two. The anterior longitudinal ligament ruptured in five, four of them among the first 30 treated.",
      "The prone lateral approach restored lordosis reliably, but anterior drift of the retractor is a hazard early in a surgeon's experience.",
    ],
    mesh: ["Spinal Fusion", "Prone Position", "Lumbar Vertebrae", "Humans"],
  },
  {
    pmid: 99000108,
    weeksAgo: 12,
    journal: "open",
    design: "protocol",
    title:
      "Early surgery or structured surveillance for mild cervical myelopathy: protocol for the WATCH-CORD trial.",
    abstract: [
      "Guidelines permit either decompression or observation for mild degenerative cervical myelopathy because the natural history of the compressed spinal cord is poorly understood.",
      "This protocol describes an international trial at 24 spine centers. We will enroll 420 adults with mild impairment and allocate them to surgery within eight weeks or to examination every three months, with surgery on deterioration. Those who decline allocation will be invited to join a parallel observational group.",
      "The primary outcome will be physical health on the Short Form-36 at two years, analyzed by intention to treat. Secondary analyses will address crossover, irreversible neurologic loss, dysphagia and cost.",
      "The results will tell patients with mild disease what they stand to gain or lose by waiting.",
    ],
    groupAuthor: "WATCH-CORD Study Group",
    mesh: ["Cervical Vertebrae", "Spinal Cord Compression", "Watchful Waiting", "Humans"],
  },
];

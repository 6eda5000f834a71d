import type { SamplePaper } from "../samplePaper";

export const GENERAL_PAPERS: SamplePaper[] = [
  {
    pmid: 99000146,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "survey",
    title: "Burnout and control over working hours among orthopedic surgeons: a national survey.",
    abstract: [
      "Burnout in the orthopedic workforce is usually attributed to long hours, but the organization of work may matter as much as its quantity.",
      "We sent a cross-sectional questionnaire containing a validated burnout inventory to 4,000 practicing orthopedic surgeons, of whom 1,480 (37%) replied. Associations with hours, call duty, clerical load and autonomy were estimated after adjustment for age, gender and type of practice.",
      "Burnout was reported by 56% of surgeons with little control over their schedule and 27% of those with substantial control (adjusted odds ratio, 3.2; 95% CI, 2.5 to 4.1). Documentation done at home was also associated with burnout, whereas total weekly hours were not.",
      "Autonomy and clerical burden were more closely related to burnout than workload itself and are within the power of departments to change.",
    ],
    keywords: ["burnout", "workforce"],
  },
  {
    pmid: 99000147,
    weeksAgo: 0,
    journal: "open",
    design: "cohort",
    title: "Operative autonomy granted to women and men in orthopedic residency.",
    abstract: [
      "Progressive independence in the operating room is the core of surgical education, and unequal access to it could affect readiness for practice.",
      "This retrospective cohort included 684 residents in 22 orthopedic training programs who were rated by faculty after each procedure over four years. Mixed models compared the autonomy granted to women and men, with adjustment for year of training, complexity of the operation and rated performance.",
      "Meaningful autonomy was granted in 41% of procedures performed by women and 47% of those performed by men (adjusted odds ratio, 0.79; 95% CI, 0.69 to 0.90). Performance ratings did not differ. The gap was widest in the final year and absent in programs with written criteria for independence.",
      "Women received less autonomy despite equal performance, and explicit criteria may remove the disparity.",
    ],
    keywords: ["residency", "education"],
  },
  {
    pmid: 99000148,
    weeksAgo: 0,
    journal: "open",
    design: "cohort",
    title: "Leaner instrument trays and the carbon footprint of orthopedic operating rooms.",
    abstract: [
      "Orthopedic surgery generates more waste than most hospital activity, and many of the instruments sterilized for an operation are never touched.",
      "Surgeons and nurses at three hospitals removed rarely used items from their trays and disposable packs. We compared 900 operations before the change with 900 afterward, estimating emissions by life-cycle assessment and recording setup time, cost and every request for a missing instrument.",
      "Mean emissions from supplies and sterilization were 38 kg of carbon dioxide equivalent per operation with lean trays and 52 kg with the original trays, a reduction of 27%. Setup was six minutes faster. An extra instrument was requested in 3% of operations, with no reported harm.",
      "Removing unused equipment lowered emissions and cost without disrupting orthopedic surgery.",
    ],
    keywords: ["sustainability", "health policy"],
  },
  {
    pmid: 99000149,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "systematicReview",
    title:
      "Spin in the abstracts of orthopedic research with nonsignificant primary outcomes: a systematic review.",
    abstract: [
      "Many surgeons read no further than the abstract of a paper, so language that disguises a negative result can distort orthopedic practice.",
      "We systematically searched ten orthopedic journals over a decade for comparative studies whose registered primary outcome was not statistically significant. Two reviewers independently classified the reporting in 250 eligible abstracts, and a third resolved disagreements. Findings were summarized descriptively.",
      "Spin was present in 110 of 250 abstracts (44%). The most common forms were a claim of equivalence from an underpowered comparison and emphasis on a secondary outcome. Spin was less frequent in journals that required the primary outcome to be named than in those that did not (29% vs 53%).",
      "Misleading abstracts are common, and a simple editorial requirement may reduce their number.",
    ],
    keywords: ["publishing", "research reporting"],
  },
  {
    pmid: 99000150,
    weeksAgo: 0,
    journal: "open",
    design: "survey",
    title:
      "Travel time to an orthopedic surgeon in rural districts: a cross-sectional workforce study.",
    abstract: [
      "The national supply of orthopedic surgeons has grown, but that growth may not have reached the rural communities whose populations are aging fastest.",
      "We linked licensing records for 9,300 practicing surgeons to census and road network data in a cross-sectional analysis. For each district we calculated the density of surgeons, their age and the driving time to the nearest hospital with continuous orthopedic cover.",
      "Rural districts had 2.6 orthopedic surgeons per 100,000 residents, compared with 9.1 in cities. Median travel times were 68 and 14 minutes. Thirty-eight percent of rural surgeons were older than 60 years, and those who had trained in a rural hospital were three times as likely to practice in one.",
      "Rural access is poor and is likely to worsen with retirements unless workforce policy expands rural training.",
    ],
    keywords: ["workforce", "access to care"],
  },
  {
    pmid: 99000151,
    weeksAgo: 0,
    journal: "open",
    design: "rct",
    title:
      "Plain-language consent forms in orthopedic clinics: a randomized trial of patient understanding.",
    abstract: [
      "Consent forms for orthopedic surgery are typically written at a university reading level, well above that of many people who sign them.",
      "We randomly assigned 304 patients scheduled for an elective orthopedic operation to the standard form or to an illustrated version written for a reading age of 12 years. The discussion with the surgeon was unchanged. A blinded interviewer tested understanding of risks, alternatives and recovery one week later.",
      "Patients answered 78% of questions correctly with the plain-language form and 61% with the standard form (difference, 17 points; 95% CI, 13 to 21). The gain was greatest among those with limited health literacy. Anxiety, consultation time and cancellations did not increase.",
      "A plainly written form substantially improved understanding at no cost in time or anxiety.",
    ],
    keywords: ["patient education", "informed consent"],
  },
  {
    pmid: 99000152,
    weeksAgo: 4,
    journal: "open",
    design: "rct",
    title: "Video-based coaching for orthopedic residents: a randomized trial.",
    abstract: [
      "Feedback in the operating room is brief and easily forgotten. Reviewing recorded operations with a coach may help trainees learn more from each procedure.",
      "We randomized 56 residents in four orthopedic programs to usual teaching alone or with five half-hour reviews of their own operative video. Two surgeons who were unaware of allocation scored a final recorded operation on a 35-point global scale of technical skill.",
      "Mean skill scores were 27.4 with coaching and 23.9 with usual teaching (difference, 3.5 points; 95% CI, 1.7 to 5.3). Coached residents made fewer errors and judged their own performance more accurately. Finding time for faculty was the main obstacle reported by program directors.",
      "A few hours of structured video review produced a measurable gain in technical skill during residency.",
    ],
    mesh: ["Internship and Residency", "Orthopedics", "Clinical Competence", "Humans"],
  },
  {
    pmid: 99000153,
    weeksAgo: 9,
    journal: "boneJoint",
    design: "survey",
    title:
      "Radiation protection among orthopedic trainees: a survey of equipment, fit and practice.",
    abstract: [
      "Orthopedic trainees stand close to the fluoroscope throughout their careers, often in shared protective gowns that were not chosen to fit them.",
      "A cross-sectional questionnaire was distributed to all 1,250 trainees in one national program, and 775 (62%) responded. It covered formal instruction, use of dosimeters and the availability of gowns, thyroid shields and leaded glasses in an appropriate size.",
      "A correctly fitting gown was usually available to 34% of women and 69% of men (P < .001). Only 18% of trainees wore a dosimeter regularly, and 9% used eye protection. Those who had received formal instruction were twice as likely to wear a thyroid shield.",
      "Protection is inconsistent and fits women poorly; employers should provide individually sized equipment and teach its use.",
    ],
    mesh: ["Radiation Protection", "Orthopedics", "Occupational Exposure", "Humans"],
  },
];

import type { SamplePaper } from "../samplePaper";

/** Records of a rarer shape: no abstract, a preprint, a retraction, notices, a crowd of authors. */
export const UNUSUAL_PAPERS: SamplePaper[] = [
  {
    pmid: 99000154,
    weeksAgo: 0,
    journal: "knee",
    design: "narrativeReview",
    title: "Fifty years of knee arthroscopy: what we have learned to leave alone.",
  },
  {
    pmid: 99000155,
    weeksAgo: 0,
    journal: "preprints",
    design: "preprint",
    title:
      "Smartphone gait asymmetry six weeks after total knee arthroplasty predicts dissatisfaction at one year: a prospective cohort study.",
    abstract: [
      "Patients who will be dissatisfied with a knee replacement are seldom recognized until their recovery has stalled. Walking data collected passively by a phone might identify them sooner.",
      "We prospectively followed 388 patients who shared step counts and gait measures from their own phones after total knee arthroplasty. Asymmetry during the sixth week was related to satisfaction at one year, with adjustment for age, preoperative pain and depression.",
      "Dissatisfaction was reported by 29% of patients in the most asymmetric quarter and 9% of the remainder (28 of 97 vs 26 of 291; P < .001). Daily step count added no predictive information. Patients older than 80 years were underrepresented.",
      "Early gait asymmetry may identify patients who need additional rehabilitation, but the threshold requires external validation.",
    ],
  },
  {
    pmid: 99000156,
    weeksAgo: 1,
    journal: "open",
    design: "rct",
    level: 2,
    retracted: true,
    title:
      "Adipose-derived cell injection regenerates cartilage in advanced knee osteoarthritis: a randomized trial.",
    abstract: [
      "No injectable treatment has been shown to restore articular cartilage once osteoarthritis of the knee has progressed to loss of the joint space.",
      "At one private clinic, 60 patients with advanced medial osteoarthritis were randomized to a single injection of autologous adipose-derived stromal cells or hyaluronic acid. Cartilage thickness was measured on magnetic resonance imaging by the treating physician, and pain was recorded at 12 months.",
      "Medial femoral cartilage thickened by 1.9 mm after cell injection and thinned by 0.2 mm after hyaluronic acid (P < .001). All 30 patients who received cells reported complete relief of pain. No adverse event occurred, and no patient was lost to follow-up.",
      "A single injection of adipose-derived cells restored cartilage and abolished pain in advanced osteoarthritis.",
    ],
    mesh: ["Osteoarthritis, Knee", "Injections, Intra-Articular", "Cartilage, Articular", "Humans"],
  },
  {
    pmid: 99000157,
    weeksAgo: 0,
    journal: "knee",
    design: "letter",
    authorCount: 2,
    title:
      "Letter to the editor regarding “Meniscus repair in patients older than 45 years: a comparison with younger adults”.",
    refersTo: { type: "CommentOn", pmid: 99000029 },
  },
  {
    pmid: 99000158,
    weeksAgo: 0,
    journal: "open",
    design: "erratum",
    title:
      "Correction to: Ninety-day costs of robotic and manual total knee arthroplasty in a public health system.",
    refersTo: { type: "ErratumFor", pmid: 99000042 },
  },
  {
    pmid: 99000159,
    weeksAgo: 0,
    journal: "sports",
    design: "cohort",
    level: 2,
    authorCount: 40,
    title:
      "Early single-stage versus delayed or staged reconstruction for multiligament knee injuries with and without documented dislocation, peroneal nerve palsy or vascular repair: patient-reported function, stiffness, reoperation and return to work at two years in a prospective cohort from 34 centers on five continents.",
    abstract: [
      "Multiligament knee injuries are too uncommon for any one center to determine whether all torn structures should be reconstructed early or treated in stages.",
      "We prospectively followed 1,040 patients who underwent a single operation within six weeks of injury (n = 560) or delayed or staged surgery (n = 480). Groups were weighted for injury pattern, energy, nerve palsy and associated injuries. The primary outcome was the IKDC score at two years.",
      "The mean IKDC score was 72 after early single-stage surgery and 67 after delayed or staged surgery (difference, 5 points; 95% CI, 3 to 7). Stiffness required a further procedure in 17% and 9% of knees. Patients treated early returned to work ten weeks sooner.",
      "Early reconstruction was associated with slightly better function and a quicker return to work, but with nearly twice the risk of stiffness.",
    ],
    keywords: ["multiligament knee injury"],
  },
];

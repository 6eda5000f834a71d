import type { SamplePaper } from "../samplePaper";

export const ONCOLOGY_PAPERS: SamplePaper[] = [
  {
    pmid: 99000118,
    weeksAgo: 0,
    journal: "oncology",
    design: "cohort",
    level: 3,
    title: "Denosumab before curettage and local recurrence of giant cell tumor of bone.",
    abstract: [
      "Denosumab hardens a giant cell tumor and may make joint preservation possible, but neoplastic cells can persist within the newly formed bone.",
      "We retrospectively compared 298 patients with a primary tumor of a long bone who underwent extended curettage with preoperative denosumab (n = 88) or without it (n = 210) at five sarcoma centers. Analyses were weighted for site, radiographic grade and adjuvant. Median follow-up was six years.",
      "The tumor recurred locally in 39% of patients given denosumab and 17% of those treated with curettage alone (weighted hazard ratio, 2.3; 95% CI, 1.4 to 3.7). Courses longer than three months carried the highest risk. Rates of lung metastasis were similar.",
      "Denosumab before curettage was associated with more recurrences and should be reserved for tumors that cannot otherwise be curetted.",
    ],
    keywords: ["giant cell tumor", "bone neoplasms"],
  },
  {
    pmid: 99000119,
    weeksAgo: 0,
    journal: "medicine",
    design: "rct",
    title:
      "One week versus five weeks of preoperative radiotherapy for extremity soft-tissue sarcoma: a randomized trial.",
    abstract: [
      "Conventional radiotherapy before limb-sparing resection of a soft-tissue sarcoma requires 25 visits, often at a center far from the patient's home.",
      "We randomly assigned 360 patients with a localized high-grade sarcoma of a limb to 30 Gy in five fractions or 50 Gy in 25 fractions, followed by wide resection by an orthopedic oncologist. The primary outcome was a major wound complication within 120 days.",
      "Major wound complications occurred in 30% of patients after one week of radiotherapy and 32% after five weeks (54 of 180 vs 58 of 180; P = .65). Local control at three years was 93% and 94%. Fibrosis, joint stiffness and limb function did not differ.",
      "A one-week course did not increase wound complications, although longer follow-up is needed to assess late effects on bone.",
    ],
    groupAuthor: "BRIEF Sarcoma Consortium",
  },
  {
    pmid: 99000120,
    weeksAgo: 0,
    journal: "oncology",
    design: "series",
    level: 4,
    title:
      "Custom three-dimensional printed implants after resection of periacetabular bone sarcoma.",
    abstract: [
      "Reconstruction after removal of a pelvic bone tumor has a high rate of mechanical failure. Printed implants with matching cutting guides may improve both margins and fixation.",
      "We reviewed a consecutive series of 48 patients, 31 of them with chondrosarcoma, who received a custom porous titanium hemipelvic prosthesis. Margins, complications and Musculoskeletal Tumor Society scores were recorded at a median of 52 months.",
      "Margins were free of tumor in 45 of 48 patients (94%), and implant survival was 83% at five years. The median functional score was 73% of normal. Nineteen patients (40%) required a further operation, usually for a wound problem or dislocation, but only one implant loosened.",
      "Custom implants achieved stable fixation and useful function, while soft-tissue complications remained frequent.",
    ],
  },
  {
    pmid: 99000121,
    weeksAgo: 0,
    journal: "oncology",
    design: "diagnostic",
    title:
      "Distinguishing enchondroma from high-grade chondrosarcoma on magnetic resonance imaging: a diagnostic study.",
    abstract: [
      "Cartilage tumors of the long bones are common incidental findings, and biopsy is prone to sampling error. Reliable imaging criteria would allow most to be observed safely.",
      "Three radiologists scored the scans of 232 patients for cortical breach, bone expansion, periosteal reaction and surrounding edema. The reference standard was histology of the resected tumor or five years of stability. Forty patients had a high-grade chondrosarcoma.",
      "The presence of two or more features identified high-grade chondrosarcoma with a sensitivity of 95% and a specificity of 94%. Tumor length above 5 cm, a common trigger for referral, had a specificity of only 58%. No lesion without any of the four features proved malignant.",
      "Signs of aggressive growth discriminate far better than size and can select the few cartilage tumors that need resection.",
    ],
  },
  {
    pmid: 99000122,
    weeksAgo: 0,
    journal: "oncology",
    design: "metaAnalysis",
    level: 3,
    title:
      "Nailing versus endoprosthetic reconstruction for bone metastases of the proximal femur: a meta-analysis.",
    abstract: [
      "As systemic therapy prolongs life with metastatic bone disease, more patients outlive the fixation of a lesion that never heals.",
      "We searched MEDLINE and Embase for studies comparing intramedullary nails with tumor resection and endoprosthetic replacement for actual or impending pathologic fracture. Eighteen cohorts with 2,760 patients were pooled. Failure was analyzed by time from surgery and by primary cancer.",
      "Mechanical failure occurred in 9.2% of patients after nailing and 3.1% after endoprosthetic reconstruction (risk ratio, 2.9; 95% CI, 2.0 to 4.2). The difference emerged only after the first year and was greatest for renal carcinoma. Early complications were more frequent with an endoprosthesis.",
      "Nailing suits patients with a short life expectancy, whereas those likely to survive beyond a year are better served by resection.",
    ],
  },
  {
    pmid: 99000123,
    weeksAgo: 0,
    journal: "open",
    design: "caseReport",
    title:
      "Osteoid osteoma of the talar neck mistaken for anterior ankle impingement: a case report.",
    abstract: [
      "An osteoid osteoma within a joint provokes synovitis rather than the usual sclerosis, so this benign bone tumor may escape diagnosis for years.",
      "A 27-year-old dancer had 26 months of anterior ankle pain that persisted after two injections and a debridement. Magnetic resonance imaging had repeatedly shown only diffuse edema of the talus. On direct questioning she described waking at night and prompt relief from naproxen. Thin-section computed tomography revealed a 6-mm subperiosteal nidus.",
      "The tumor was excised and the diagnosis confirmed histologically. Night pain ceased immediately, she performed again at three months, and there was no recurrence at two years.",
      "Night pain with unexplained marrow edema in a young adult calls for computed tomography before any further treatment of the joint.",
    ],
  },
  {
    pmid: 99000124,
    weeksAgo: 2,
    journal: "oncology",
    design: "registry",
    level: 3,
    title:
      "Unplanned excision of soft-tissue sarcoma of the limbs: consequences in a national registry.",
    abstract: [
      "A soft-tissue sarcoma removed in the belief that it is benign leaves a contaminated bed that must be excised again with wider margins.",
      "This cohort study included 4,120 patients with a localized extremity sarcoma, of whom 865 (21%) were referred after an unplanned excision. Outcomes were compared with those of planned resection after adjustment for tumor size, depth and grade.",
      "A flap or skin graft was needed in 44% of patients after unplanned excision and 23% after planned resection (adjusted odds ratio, 2.8; 95% CI, 2.4 to 3.3). Half of the re-excision specimens contained residual tumor. Five-year survival was similar, and 71% of unplanned excisions had not been preceded by imaging.",
      "Unplanned excision greatly increased the extent of surgery, and most instances could have been avoided by imaging the mass first.",
    ],
    mesh: ["Sarcoma", "Soft Tissue Neoplasms", "Margins of Excision", "Humans"],
  },
  {
    pmid: 99000125,
    weeksAgo: 6,
    journal: "oncology",
    design: "series",
    level: 4,
    title:
      "Noninvasive expandable prostheses for osteosarcoma in children: results at skeletal maturity.",
    abstract: [
      "Magnetically lengthened prostheses permit limb salvage in young children with osteosarcoma, but families need a realistic account of the surgery that lies ahead.",
      "We reviewed a series of 39 children who survived to skeletal maturity after resection of a distal femoral tumor at a mean age of nine years. Lengthenings, reoperations, final limb length and function were recorded over a mean of 11 years.",
      "Limbs were lengthened by a mean of 58 mm, and 30 of 39 patients (77%) finished growth with a discrepancy below 2 cm. Patients underwent a median of three further operations, most often for loosening or an exhausted mechanism. Three ultimately had an amputation.",
      "Expandable prostheses preserved a limb of nearly equal length in most survivors, but repeated revision should be expected.",
    ],
    mesh: ["Osteosarcoma", "Bone Neoplasms", "Limb Salvage", "Child", "Humans"],
  },
  {
    pmid: 99000126,
    weeksAgo: 11,
    journal: "oncology",
    design: "systematicReview",
    title: "Active surveillance for desmoid tumors of the extremities: a systematic review.",
    abstract: [
      "Desmoid-type fibromatosis recurs often after resection and sometimes regresses without treatment, so observation has become the recommended first step for this soft-tissue tumor.",
      "We systematically searched three databases for studies of initial surveillance in adults with a tumor of a limb or limb girdle. Sixteen studies were included, four of them prospective. Imaging schedules and definitions of progression were too varied to permit pooling.",
      "Between 55% and 78% of patients under surveillance avoided any active treatment at three years, and spontaneous regression was seen in 20% to 35%. Progression nearly always occurred in the first two years. Pain, rather than growth, was the most common reason for starting therapy.",
      "Most extremity desmoid tumors can be observed safely, with close review and attention to pain during the first two years.",
    ],
    mesh: ["Soft Tissue Neoplasms", "Watchful Waiting", "Extremities", "Humans"],
  },
];

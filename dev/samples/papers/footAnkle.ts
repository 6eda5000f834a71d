import type { SamplePaper } from "../samplePaper";

export const FOOT_ANKLE_PAPERS: SamplePaper[] = [
  {
    pmid: 99000088,
    weeksAgo: 0,
    journal: "foot",
    design: "rct",
    level: 1,
    title:
      "Minimally invasive repair versus functional bracing for acute Achilles tendon rupture: a randomized trial.",
    abstract: [
      "Early functional rehabilitation has narrowed the gap between operative and nonoperative care of Achilles tendon rupture, but differences in calf strength may persist.",
      "We randomized 300 patients aged 18 to 60 years within 72 hours of injury to minimally invasive repair or bracing alone. Both groups bore weight immediately in the same boot. The primary outcome was the Achilles Tendon Total Rupture Score at one year.",
      "Mean rupture scores were 83 after repair and 81 after bracing (difference, 2 points; 95% CI, -2 to 6). Rerupture occurred in 1 of 150 and 9 of 150 patients, respectively. Surgery preserved slightly more heel-rise height but caused seven sural nerve injuries.",
      "Repair lowered the risk of rerupture but did not improve patient-reported function at one year.",
    ],
    keywords: ["Achilles tendon rupture"],
  },
  {
    pmid: 99000089,
    weeksAgo: 0,
    journal: "sports",
    design: "cohort",
    level: 2,
    title:
      "Tendon gap on ultrasound and outcome of nonoperative treatment for Achilles rupture: a prospective cohort.",
    abstract: [
      "Some centers reserve surgery for Achilles tendon ruptures whose ends remain apart in plantar flexion, but the threshold has not been validated.",
      "We prospectively followed 218 patients treated in a functional boot regardless of the gap, which was measured by ultrasonography with the ankle in full equinus and concealed from clinicians. Heel-rise work and tendon length were compared with those of the uninjured side at one year.",
      "Heel-rise work recovered to 61% in patients with a gap above 10 mm and 78% in those with a smaller gap (difference, 17 points; 95% CI, 10 to 24). Larger gaps healed with 9 mm more elongation. Rerupture was not related to gap size.",
      "A gap above 10 mm predicts a weaker calf and may help to select athletes for repair.",
    ],
    keywords: ["Achilles tendon rupture"],
  },
  {
    pmid: 99000090,
    weeksAgo: 4,
    journal: "foot",
    design: "metaAnalysis",
    title:
      "Venous thromboembolism after Achilles tendon rupture: a systematic review and meta-analysis.",
    abstract: [
      "Achilles tendon rupture disables the calf muscle pump and may carry a higher risk of thrombosis than other injuries of the foot and ankle.",
      "We searched four databases for studies reporting thromboembolism within three months of rupture. Twenty-six studies with 31,200 patients were pooled with random-effects models. Symptomatic events were analyzed separately from those found by screening, and treatment and weight bearing were examined as moderators.",
      "The pooled incidence was 3.8% for symptomatic thromboembolism and 34% for thrombosis detected by screening. Symptomatic events were less frequent with early weight bearing than with casting (risk ratio, 0.62; 95% CI, 0.43 to 0.89). Operative and nonoperative treatment carried similar risks.",
      "Thrombosis is common after Achilles rupture however it is treated, and every patient warrants an assessment of risk.",
    ],
    mesh: ["Achilles Tendon", "Rupture", "Venous Thromboembolism", "Humans"],
  },
  {
    pmid: 99000091,
    weeksAgo: 8,
    journal: "foot",
    design: "series",
    level: 4,
    title: "Endoscopic flexor hallucis longus transfer for neglected Achilles tendon rupture.",
    abstract: [
      "Open reconstruction of a chronic Achilles rupture requires a long incision through poorly vascularized skin behind the ankle.",
      "We reviewed a consecutive series of 36 patients who presented a median of five months after injury with defects of 3 to 7 cm. The flexor hallucis longus was harvested endoscopically and fixed in the calcaneus with an interference screw. Eleven patients had diabetes or smoked. Mean follow-up was three years.",
      "The mean Achilles Tendon Total Rupture Score rose from 31 before surgery to 82 at follow-up (P < .001). Twenty-nine patients (81%) could perform a single-leg heel rise. Every wound healed, and weakness of the great toe was measurable but seldom noticed.",
      "Endoscopic transfer restored useful push-off without wound complications, even in patients at high risk.",
    ],
    mesh: ["Achilles Tendon", "Tendon Transfer", "Rupture", "Humans"],
  },
  {
    pmid: 99000092,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "cohort",
    level: 2,
    title:
      "Total ankle replacement versus arthrodesis at ten years: a prospective multicenter cohort.",
    abstract: [
      "Total ankle arthroplasty preserves motion and may protect the neighboring joints of the foot, but it introduces the prospect of implant failure.",
      "We prospectively followed 486 patients with end-stage ankle arthritis who were suitable for either operation and underwent replacement (n = 298) or arthrodesis (n = 188). Scores on the Foot and Ankle Ability Measure and all reoperations were compared at ten years after propensity weighting.",
      "Daily activity scores were 76 after ankle replacement and 69 after arthrodesis (difference, 7 points; 95% CI, 3 to 11). Metal components had been revised in 12% of replacements. Subtalar fusion was required in 4% of patients after replacement and 11% after arthrodesis.",
      "Replacement was associated with modestly better function at a decade and with fewer fusions of adjacent joints.",
    ],
  },
  {
    pmid: 99000093,
    weeksAgo: 0,
    journal: "foot",
    design: "rct",
    level: 2,
    title: "Percutaneous versus open osteotomy for moderate hallux valgus: a randomized study.",
    abstract: [
      "Percutaneous bunion surgery is promoted as less painful than open correction, but most comparisons come from the surgeons who developed it.",
      "We randomized 110 patients to a percutaneous transverse osteotomy or an open scarf osteotomy of the first metatarsal. Each surgeon had completed at least 50 percutaneous procedures. The primary outcome was the Manchester-Oxford Foot Questionnaire at two years; early pain and radiographic correction were secondary outcomes.",
      "Foot scores improved by 38 points after percutaneous and 36 points after open osteotomy (P = .58). Pain during the first week was 1.6 points lower after percutaneous surgery. Final hallux valgus angles were 10° and 11°, and radiation exposure was 12 times higher with the percutaneous technique.",
      "Percutaneous correction was less painful at first and gave the same result at two years.",
    ],
  },
  {
    pmid: 99000094,
    weeksAgo: 0,
    journal: "foot",
    design: "metaAnalysis",
    level: 1,
    title:
      "Suture button versus screw fixation of the syndesmosis in ankle fractures: a meta-analysis of randomized trials.",
    abstract: [
      "Flexible fixation may allow the fibula to settle into the incisura after an ankle fracture, whereas a screw holds whatever position the surgeon has chosen.",
      "We searched MEDLINE, Embase and CENTRAL for randomized trials in adults with acute syndesmotic disruption. Twelve trials with 918 patients were pooled. Outcomes were malreduction on bilateral computed tomography, unplanned reoperation and the Olerud-Molander score at one year or later.",
      "Malreduction occurred in 11% of ankles with a suture button and 24% with screws (risk ratio, 0.46; 95% CI, 0.31 to 0.68). Unplanned reoperation was also less common. Function was 4 points better, a difference smaller than patients are likely to perceive.",
      "Suture buttons reduce malreduction and reoperation, although their functional advantage over screws is small.",
    ],
  },
  {
    pmid: 99000095,
    weeksAgo: 0,
    journal: "foot",
    design: "diagnostic",
    title:
      "Weight-bearing computed tomography for subtle Lisfranc instability: a diagnostic accuracy study.",
    abstract: [
      "Low-energy Lisfranc injuries of the midfoot are easily missed because overlapping bones obscure small displacements on standing radiographs.",
      "Ninety-four patients with midfoot tenderness and normal non-weight-bearing radiographs underwent standing radiography and weight-bearing computed tomography of both feet. Stress examination under anesthesia was the reference standard and demonstrated instability in 38. Two readers measured each study without knowledge of that result.",
      "Sensitivity was 92% for weight-bearing tomography and 63% for standing radiographs (35 vs 24 of 38 unstable injuries; P = .003). Specificity was 95% and 93%. All three injuries missed by tomography were in patients who could not load the foot fully.",
      "Weight-bearing tomography detects most unstable injuries missed on radiographs, provided that pain allows the patient to stand evenly.",
    ],
  },
  {
    pmid: 99000096,
    weeksAgo: 2,
    journal: "sports",
    design: "cohort",
    level: 3,
    title:
      "Lateral ankle ligament repair with and without tape augmentation in patients with generalized laxity.",
    abstract: [
      "Anatomic repair for chronic ankle instability relies on the patient's own tissue and fails more often in those with generalized joint laxity.",
      "We retrospectively compared 138 patients with a Beighton score of at least 5 who underwent a modified Broström repair with suture tape (n = 62) or without it (n = 76). Recurrent instability, stress radiographs and return to sport were assessed at a minimum of three years.",
      "Instability recurred in 5% of augmented ankles and 18% of ankles with repair alone (3 of 62 vs 14 of 76; P = .02). Mean talar tilt was 4° and 7°. Two patients with tape complained of restricted inversion, and one required release.",
      "Augmentation was associated with fewer recurrences in hypermobile patients, but the tape must not be overtightened.",
    ],
    mesh: ["Lateral Ligament, Ankle", "Joint Instability", "Humans"],
  },
  {
    pmid: 99000097,
    weeksAgo: 12,
    journal: "rehabilitation",
    design: "rct",
    title:
      "Custom orthoses versus prefabricated insoles for plantar fasciitis: a randomized trial.",
    abstract: [
      "Custom foot orthoses cost several times as much as prefabricated insoles and are widely prescribed for plantar heel pain.",
      "We randomly assigned 210 patients with plantar fasciitis of at least six weeks' duration to orthoses made from a scan of the foot or to contoured stock insoles with an identical cover. All were taught calf and plantar fascia stretching. The primary outcome was first-step pain on a 10-point scale at 12 weeks.",
      "First-step pain fell by 3.4 points with custom orthoses and 3.2 points with prefabricated insoles (difference, 0.2; 95% CI, -0.4 to 0.8). Comfort and hours of wear were similar, and arch height did not identify a subgroup that benefited.",
      "Prefabricated insoles relieved heel pain as well as custom orthoses and should be tried first.",
    ],
    mesh: ["Fasciitis, Plantar", "Foot Orthoses", "Humans"],
  },
];

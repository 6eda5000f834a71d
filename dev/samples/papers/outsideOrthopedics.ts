import type { SamplePaper } from "../samplePaper";

/** Near misses: they share words with orthopedics and belong in no subspecialty. */
export const OUTSIDE_ORTHOPEDICS_PAPERS: SamplePaper[] = [
  {
    pmid: 99000160,
    weeksAgo: 0,
    journal: "medicine",
    design: "rct",
    title:
      "Norepinephrine or phenylephrine during spinal anesthesia for cesarean delivery: a randomized trial.",
    abstract: [
      "Phenylephrine prevents hypotension during spinal anesthesia but slows the maternal heart rate and may reduce cardiac output at the time of delivery.",
      "We randomly assigned 500 women undergoing planned cesarean delivery to an infusion of norepinephrine or phenylephrine, begun at the intrathecal injection and adjusted to maintain baseline blood pressure. Clinicians and participants were blinded. The primary outcome was maternal bradycardia before birth.",
      "Bradycardia occurred in 8% of women given norepinephrine and 24% of those given phenylephrine (20 of 250 vs 60 of 250; P < .001). Blood pressure control, nausea, umbilical artery pH and Apgar scores were similar, and no injury from extravasation occurred.",
      "Norepinephrine maintained blood pressure with less maternal bradycardia and no evident disadvantage to the newborn.",
    ],
  },
  {
    pmid: 99000161,
    weeksAgo: 0,
    journal: "medicine",
    design: "cohort",
    title: "Marginal bone loss around short dental implants in the posterior maxilla.",
    abstract: [
      "Short dental implants avoid the need to raise the floor of the maxillary sinus, but a tall crown on a short fixture might accelerate the loss of alveolar bone.",
      "We retrospectively compared 276 patients who received a 6-mm implant or a standard implant with sinus augmentation to replace an upper molar. Periapical radiographs and periodontal probing were repeated annually for five years, and analyses were adjusted for smoking and previous periodontitis.",
      "Mean marginal bone loss was 0.6 mm around short implants and 0.7 mm around standard implants (P = .41). Implant survival was 95% and 97%. Patients with short implants received their crowns four months sooner and had no sinus complications.",
      "Short implants performed as well as longer implants with sinus augmentation over five years.",
    ],
  },
  {
    pmid: 99000162,
    weeksAgo: 0,
    journal: "medicine",
    design: "rct",
    title:
      "Drug-coated balloons for below-the-knee arterial disease in limb-threatening ischemia: a randomized trial.",
    abstract: [
      "Restenosis is frequent after angioplasty of the tibial arteries and contributes to delayed healing of ulcers in peripheral artery disease.",
      "At 19 vascular centers, 440 patients with chronic limb-threatening ischemia were randomized to infrapopliteal angioplasty with a sirolimus-coated or an uncoated balloon. All received antiplatelet therapy and a statin. The primary outcome was patency of the treated artery on duplex ultrasonography at one year.",
      "The artery remained patent in 65% of patients with a coated balloon and 50% with an uncoated balloon (143 of 220 vs 110 of 220; P = .001). Repeat revascularization was less frequent with the coated balloon, but survival with an intact limb was similar.",
      "Sirolimus-coated balloons improved arterial patency without a demonstrable effect on limb survival at one year.",
    ],
  },
  {
    pmid: 99000163,
    weeksAgo: 1,
    journal: "medicine",
    design: "registry",
    title:
      "Bone marrow versus peripheral blood stem cells for transplantation in severe aplastic anemia.",
    abstract: [
      "Peripheral blood is easier to collect than bone marrow, but its greater content of T cells offers no advantage in a nonmalignant disease of the blood.",
      "This registry cohort included 1,720 patients with severe aplastic anemia who received a first transplant from a matched donor. Engraftment, chronic graft-versus-host disease and survival were compared by source of stem cells, with adjustment for age, conditioning and time from diagnosis.",
      "Chronic graft-versus-host disease developed in 13% of marrow recipients and 27% of peripheral blood recipients (adjusted hazard ratio, 0.46; 95% CI, 0.36 to 0.59). Neutrophils recovered four days later with marrow. Five-year survival was 87% and 79%.",
      "Bone marrow remains the preferred source of stem cells for patients with severe aplastic anemia.",
    ],
  },
  {
    pmid: 99000164,
    weeksAgo: 2,
    journal: "medicine",
    design: "cohort",
    title: "Waist-to-hip ratio, body mass index and incident heart failure in middle age.",
    abstract: [
      "Body mass index does not distinguish abdominal fat from muscle and may misclassify cardiovascular risk in people of ordinary weight.",
      "We prospectively followed 84,000 participants aged 45 to 64 years who had no cardiac disease at enrollment. Trained staff measured waist and hip circumference, and admissions for heart failure were identified by record linkage over a median of 13 years.",
      "Heart failure developed in 4.2% of participants in the highest fifth of waist-to-hip ratio and 1.5% of those in the lowest (adjusted hazard ratio, 2.1; 95% CI, 1.8 to 2.5). The association persisted among those with a normal body mass index and was stronger in women.",
      "Central adiposity identifies a risk of heart failure that body mass index alone overlooks.",
    ],
    mesh: ["Heart Failure", "Waist-Hip Ratio", "Body Mass Index", "Humans"],
  },
  {
    pmid: 99000165,
    weeksAgo: 5,
    journal: "medicine",
    design: "rct",
    title:
      "Tapering tumor necrosis factor inhibitors in rheumatoid arthritis in remission: a randomized trial.",
    abstract: [
      "Many patients with rheumatoid arthritis in sustained remission wish to take less medication, but the risk of a flare after withdrawal of a biologic drug is uncertain.",
      "We randomly assigned 320 patients who had been in remission for at least a year to continue their inhibitor or to lengthen the dosing interval progressively until it was stopped. Methotrexate was continued. The primary outcome was a flare of disease activity within 18 months.",
      "A flare occurred in 45% of patients who tapered and 15% of those who continued treatment (72 of 160 vs 24 of 160; P < .001). Nine in ten regained remission within three months of resuming the full dose.",
      "Tapering tripled the risk of a flare, although control was usually restored when treatment was restarted.",
    ],
    mesh: ["Arthritis, Rheumatoid", "Antirheumatic Agents", "Drug Tapering", "Humans"],
  },
];

import type { SamplePaper } from "../samplePaper";

export const PEDIATRICS_PAPERS: SamplePaper[] = [
  {
    pmid: 99000109,
    weeksAgo: 0,
    journal: "pediatrics",
    design: "rct",
    level: 1,
    title:
      "Lateral versus crossed pins for displaced supracondylar humerus fractures in children: a randomized trial.",
    abstract: [
      "Crossed pins resist torsion better than lateral pins in a supracondylar fracture, but the medial pin endangers the ulnar nerve at the elbow.",
      "We randomized 320 children aged 2 to 10 years with a completely displaced extension fracture to three divergent lateral pins or to crossed pins. A blinded radiologist assessed loss of reduction at pin removal. Nerve function and carrying angle were examined through six months.",
      "Reduction was lost in 4.4% of children with lateral pins and 3.1% with crossed pins (7 of 160 vs 5 of 160; P = .56). Iatrogenic ulnar neuropathy occurred in seven children, all with crossed pins, and one had not recovered by six months.",
      "Three lateral pins held the reduction about as well as crossed pins and caused no ulnar nerve injury.",
    ],
    keywords: ["supracondylar fracture", "pediatric"],
  },
  {
    pmid: 99000110,
    weeksAgo: 0,
    journal: "pediatrics",
    design: "cohort",
    level: 2,
    title:
      "Vertebral body tethering versus posterior fusion for adolescent idiopathic scoliosis at five years.",
    abstract: [
      "Tethering uses remaining growth to correct scoliosis while preserving motion of the spine, but the amount of correction is difficult to predict.",
      "We prospectively followed 206 adolescents with thoracic curves of 40° to 65° who underwent tethering (n = 96) or posterior spinal fusion (n = 110). All were skeletally immature at surgery. Success was defined as a curve below 35° at five years without an unplanned fusion.",
      "Treatment succeeded in 71% of adolescents after tethering and 97% after fusion (P < .001). Reoperation was required in 19 and 4 patients, most often for overcorrection or a broken cord. Tethered patients retained more side bending, but quality-of-life scores were the same.",
      "Tethering preserved some motion at the cost of less reliable correction and about five times as many reoperations.",
    ],
  },
  {
    pmid: 99000111,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "rct",
    level: 1,
    title:
      "Pavlik harness or active monitoring for stable hip dysplasia in infants: a randomized trial.",
    abstract: [
      "Ultrasound screening identifies many infants with a shallow but stable acetabulum, and it is unclear how many of them benefit from splinting.",
      "We randomly assigned 190 infants with centered, stable developmental dysplasia of the hip at six weeks of age to a Pavlik harness or to ultrasonography every six weeks, with treatment only if the hip failed to improve. The primary outcome was the acetabular index at two years.",
      "The mean acetabular index was 21.4° after harness treatment and 21.9° after active monitoring (difference, 0.5°; 95% CI, -0.5° to 1.5°). Of 95 monitored infants, 21 (22%) eventually needed a harness. No hip dislocated and no child required surgery.",
      "Active monitoring produced equally well-formed hips and spared more than three quarters of infants a harness.",
    ],
  },
  {
    pmid: 99000112,
    weeksAgo: 0,
    journal: "pediatrics",
    design: "caseControl",
    level: 3,
    title:
      "Sensor-measured brace wear and relapse of clubfoot after Ponseti treatment: a case-control study.",
    abstract: [
      "Poor adherence to bracing is blamed for most relapses of idiopathic clubfoot, but the evidence depends on what parents report.",
      "We studied 156 children whose abduction braces contained temperature sensors: 39 cases who relapsed before the age of four years and 117 controls matched for initial severity. Recorded wear during the second year of life was compared between groups and against parental diaries.",
      "Mean brace wear was 5.1 hours a day in children who relapsed and 9.4 hours in controls (P < .001). Diaries overstated wear by about three hours and did not distinguish the groups. Use began to decline a median of five months before the foot deformity recurred.",
      "Objectively measured wear falls well before relapse, giving clinicians time to support families who are struggling with the brace.",
    ],
  },
  {
    pmid: 99000113,
    weeksAgo: 0,
    journal: "pediatrics",
    design: "series",
    level: 4,
    title:
      "Remodeling of overriding distal radius fractures cast without reduction in young children.",
    abstract: [
      "Completely displaced fractures of the distal radius are usually reduced under sedation, although young children have a great capacity to remodel bone near the wrist.",
      "This case series comprised 67 consecutive children younger than ten years whose overriding metaphyseal fractures were gently aligned in a cast without sedation or any attempt to restore length. Radiographs, motion and parental satisfaction were recorded for two years.",
      "Mean angulation decreased from 13° at cast removal to 2° at one year, and every fracture united. Forearm rotation and grip equaled those of the opposite side by six months. No child needed surgery, although 15 families were worried at first by the visible deformity.",
      "Overriding fractures remodeled fully in children younger than ten years, provided that parents were prepared for a temporarily crooked wrist.",
    ],
  },
  {
    pmid: 99000114,
    weeksAgo: 1,
    journal: "pediatrics",
    design: "metaAnalysis",
    level: 3,
    title: "Predictors of contralateral slipped capital femoral epiphysis: a meta-analysis.",
    abstract: [
      "Prophylactic pinning of the opposite hip prevents a second slipped capital femoral epiphysis but subjects most children to an operation that they do not need.",
      "We searched three databases for cohorts of children with a unilateral slip who were observed until physeal closure. Twenty-one studies with 3,410 patients were pooled using random-effects models. Children with a known endocrine disorder were analyzed separately.",
      "A second slip occurred in 41% of children with an open triradiate cartilage and 9% of those in whom it had closed (risk ratio, 4.5; 95% CI, 3.2 to 6.3). A steep posterior physeal slope added predictive value, whereas sex and weight did not. Most second slips appeared within 18 months.",
      "Skeletal immaturity is the strongest predictor of a contralateral slip and should guide prophylactic fixation.",
    ],
  },
  {
    pmid: 99000115,
    weeksAgo: 5,
    journal: "pediatrics",
    design: "cohort",
    level: 3,
    title: "Spica casting versus flexible nails for femoral shaft fractures in preschool children.",
    abstract: [
      "Flexible nails are increasingly used for femoral fractures in children younger than six years, an age at which casting gives dependable union.",
      "We retrospectively compared 244 children aged three to five years treated with an immediate spica cast (n = 158) or elastic nails (n = 86) at three pediatric hospitals. Alignment, limb length, additional anesthetics and time lost from work by caregivers were assessed at two years.",
      "Alignment was acceptable in 96% of children after casting and 98% after nailing (P = .72). Caregivers missed a median of 24 and 9 working days, respectively. A second anesthetic was needed by 8% of the cast group and, chiefly for implant removal, by 85% of the nail group.",
      "Both treatments healed well, and the choice trades the burden of cast care against a second operation.",
    ],
    mesh: ["Femoral Fractures", "Casts, Surgical", "Child, Preschool", "Humans"],
  },
  {
    pmid: 99000116,
    weeksAgo: 7,
    journal: "pediatrics",
    design: "registry",
    title:
      "Hip dislocation in children with cerebral palsy before and after national surveillance.",
    abstract: [
      "Displacement of the hip in cerebral palsy is silent until it is advanced, and regular radiographs allow reconstruction while the femoral head is still round.",
      "This population-based cohort included 2,860 children born in the eight years before or the eight years after a national surveillance program began. All were followed to the age of 12. Rates of dislocation and surgery were adjusted for gross motor function level.",
      "The hip dislocated in 8.1% of children born before surveillance and 1.2% of those born afterward (adjusted risk ratio, 0.15; 95% CI, 0.09 to 0.25). Reconstructive osteotomy became more common and was performed two years earlier, whereas salvage resection almost disappeared.",
      "Systematic surveillance was followed by a marked fall in hip dislocation and in the need for salvage surgery.",
    ],
    mesh: ["Hip Dislocation", "Cerebral Palsy", "Child", "Registries", "Humans"],
  },
  {
    pmid: 99000117,
    weeksAgo: 10,
    journal: "open",
    design: "narrativeReview",
    title: "Legg-Calvé-Perthes disease: a review of which children benefit from containment.",
    abstract: [
      "More than a century after its description, Perthes disease of the hip is still treated in strikingly different ways from one pediatric center to the next.",
      "This narrative review discusses natural history, radiographic staging, perfusion imaging, restriction of weight bearing, and containment by femoral or pelvic osteotomy, with attention to outcomes in adult life.",
      "Children with onset before six years of age usually do well without surgery. In older children, osteotomy improves sphericity of the femoral head only when performed before advanced fragmentation, which is earlier than the common classifications can be applied. Perfusion imaging may resolve this dilemma but often requires sedation.",
      "Age and stage remain the best guides to treatment, and a child older than seven years should be referred without waiting for collapse.",
    ],
    mesh: ["Legg-Calve-Perthes Disease", "Osteotomy", "Child", "Humans"],
  },
];

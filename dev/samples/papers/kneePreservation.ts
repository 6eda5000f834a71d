import type { SamplePaper } from "../samplePaper";

export const KNEE_PRESERVATION_PAPERS: SamplePaper[] = [
  {
    pmid: 99000017,
    weeksAgo: 0,
    journal: "sports",
    design: "cohort",
    level: 3,
    title:
      "Repair versus partial meniscectomy for medial meniscus root tears: joint survival at ten years.",
    abstract: [
      "A posterior root tear abolishes hoop tension in the medial meniscus. Repair restores contact mechanics, but whether it preserves the knee in the long term is uncertain.",
      "We retrospectively compared 164 patients treated with transtibial meniscus repair or arthroscopic partial meniscectomy, matched for age, alignment and body mass index. All had no more than mild osteoarthritis at baseline. Standing radiographs and Lysholm scores were obtained at a minimum of ten years.",
      "Conversion to arthroplasty occurred in 15% of patients after root repair and 46% after meniscectomy (12 of 82 vs 38 of 82; P < .001). Among surviving knees, mean Lysholm scores were 81 and 69. Meniscal extrusion persisted in most repaired knees.",
      "Root repair was associated with substantially better joint survival, although it seldom corrected extrusion.",
    ],
    keywords: ["meniscus repair", "root tear"],
  },
  {
    pmid: 99000018,
    weeksAgo: 0,
    journal: "knee",
    design: "rct",
    level: 1,
    title: "Marrow venting to augment isolated meniscus repair: a double-blind randomized trial.",
    abstract: [
      "To determine whether venting the intercondylar notch, which releases marrow cells into the knee, improves healing of a meniscus repaired without ligament surgery.",
      "We randomized 150 patients with an unstable vertical tear to arthroscopic meniscus repair with or without five perforations of the notch. Patients and assessors were blinded, and both groups followed one rehabilitation program. The primary outcome was reoperation on the same meniscus within three years.",
      "Reoperation was required in 12% of patients with marrow venting and 27% with repair alone (9 of 75 vs 20 of 75; P = .02). Early effusion was slightly more common after venting, but motion and pain were equivalent by six weeks.",
      "Marrow venting reduced failure of isolated meniscus repair and requires no implant and little operative time.",
    ],
    keywords: ["meniscus repair", "biologic augmentation"],
  },
  {
    pmid: 99000019,
    weeksAgo: 0,
    journal: "sports",
    design: "metaAnalysis",
    level: 3,
    title:
      "All-inside versus inside-out meniscus repair for bucket-handle tears: a systematic review and meta-analysis.",
    abstract: [
      "All-inside devices shorten meniscus repair and avoid a posterior incision at the knee, but their durability in large displaced tears has been questioned.",
      "Four databases were searched for comparative studies of bucket-handle repair with at least two years of follow-up. Studies of first-generation rigid implants were excluded. Fourteen cohorts with 1,212 patients were pooled using a random-effects model, with medial and lateral tears examined separately.",
      "Pooled failure was 21% after all-inside repair and 16% after inside-out repair (risk ratio, 1.31; 95% CI, 1.03 to 1.67). The difference was confined to medial tears. Transient saphenous nerve symptoms were more frequent with inside-out sutures (6% vs 1%).",
      "Inside-out suturing appears more durable for medial bucket-handle tears, at the cost of more frequent nerve irritation.",
    ],
    keywords: ["meniscus repair", "arthroscopy"],
  },
  {
    pmid: 99000020,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "rct",
    level: 1,
    title:
      "High tibial osteotomy or an unloader brace for medial knee osteoarthritis: a multicenter randomized trial.",
    abstract: [
      "Osteotomy and valgus bracing both aim to unload the medial compartment of the knee, yet they have rarely been compared directly in patients of working age.",
      "At six hospitals, 132 patients younger than 60 years with varus alignment and isolated medial osteoarthritis were randomly allocated to opening-wedge osteotomy or a custom brace. The primary outcome was the KOOS pain subscale at two years, analyzed by intention to treat.",
      "KOOS pain improved by 31 points after osteotomy and 12 points with bracing (difference, 19; 95% CI, 12 to 26). Fewer than half of the braced patients still wore the device daily. Of 66 patients who had an osteotomy, 21 needed plate removal.",
      "Osteotomy relieved pain considerably better than bracing, but about one patient in three required a second operation.",
    ],
    keywords: ["osteotomy", "osteoarthritis"],
  },
  {
    pmid: 99000021,
    weeksAgo: 0,
    journal: "medicine",
    design: "rct",
    title:
      "Platelet-rich plasma versus saline injection for knee osteoarthritis: a randomized placebo-controlled trial.",
    abstract: [
      "Platelet-rich plasma is widely sold as a treatment for osteoarthritis of the knee, largely on the strength of small trials with incomplete blinding.",
      "We randomly assigned 420 patients with mild or moderate radiographic disease to three weekly injections of leukocyte-poor platelet-rich plasma or saline. Blood was drawn from every participant and syringes were masked. Primary outcomes were pain on a 10-point scale and medial tibial cartilage volume at 12 months.",
      "Pain fell by 2.2 points with platelet-rich plasma and 2.0 points with saline (difference, 0.2; 95% CI, -0.2 to 0.6). Cartilage volume declined by 1.5% in both groups. Neither platelet dose nor disease severity modified the effect.",
      "Platelet-rich plasma was no better than placebo for symptoms or joint structure at one year.",
    ],
    groupAuthor: "CLEAR-KNEE Investigators",
  },
  {
    pmid: 99000022,
    weeksAgo: 0,
    journal: "knee",
    design: "series",
    level: 4,
    title: "Fresh osteochondral allografts of the femoral condyle: survivorship at fifteen years.",
    abstract: [
      "To report the long-term survival of fresh osteochondral allografts used for large cartilage defects of the knee in young adults.",
      "We reviewed a consecutive series of 87 patients, with a mean age of 31 years, treated by one surgeon. The mean defect area was 6.4 cm², and osteochondritis dissecans was the most common diagnosis. Tissue was implanted within 28 days of recovery. Failure was defined as removal or revision of the allograft.",
      "Allograft survival was 84% at ten years and 73% at fifteen years. In patients whose transplant remained in place, the mean IKDC score rose from 39 to 74 (P < .001). Twenty-six patients (30%) underwent further arthroscopy, usually for debridement.",
      "Roughly three quarters of condylar allografts remained functional at fifteen years, although minor reoperations were common.",
    ],
    keywords: ["cartilage repair"],
  },
  {
    pmid: 99000023,
    weeksAgo: 0,
    journal: "sports",
    design: "cohort",
    level: 3,
    title:
      "Is tubercle osteotomy needed with medial patellofemoral ligament reconstruction when lateralization is moderate?",
    abstract: [
      "A tibial tubercle-trochlear groove distance of 17 to 20 mm leaves the surgeon uncertain whether soft-tissue reconstruction alone will control recurrent patellar instability.",
      "This retrospective cohort comprised 178 patients in that range who underwent ligament reconstruction alone (n = 104) or with a medializing osteotomy (n = 74). Knees with severe trochlear dysplasia were excluded. Redislocation, Kujala scores and return to sport were assessed at a mean of 4.5 years.",
      "The patella redislocated in 4.8% of patients after isolated reconstruction and 4.1% after combined surgery (P = .81). Mean Kujala scores were 88 and 86. Athletes resumed sport a median of 11 weeks sooner when no osteotomy was performed.",
      "Adding an osteotomy for moderate lateralization slowed recovery without a measurable gain in patellar stability.",
    ],
    keywords: ["patellar instability", "MPFL"],
  },
  {
    pmid: 99000024,
    weeksAgo: 0,
    journal: "open",
    design: "caseReport",
    title:
      "Popliteal artery pseudoaneurysm after all-inside lateral meniscus repair: a case report.",
    abstract: [
      "The popliteal artery lies within a centimeter of the posterior horn of the lateral meniscus. Injury during knee arthroscopy is rare and is easily mistaken for venous thrombosis.",
      "A 24-year-old handball player returned nine days after meniscus repair with increasing calf pain and a tense popliteal swelling. Distal pulses were normal. Duplex ultrasonography, requested to exclude thrombosis, showed a 3.4-cm pseudoaneurysm next to an anchor that had been placed through the anterolateral portal.",
      "The anchor was removed and the artery repaired with a vein patch on the same day. At one year the vessel was patent, the meniscus had healed and the patient had returned to competition.",
      "Palpable pulses do not exclude arterial injury, and disproportionate calf pain after posterior horn repair warrants urgent imaging.",
    ],
  },
  {
    pmid: 99000025,
    weeksAgo: 0,
    journal: "knee",
    design: "narrativeReview",
    title:
      "The posterolateral corner of the knee: current concepts in diagnosis and reconstruction.",
    abstract: [
      "Injuries of the posterolateral corner are often overlooked at first presentation and are a recognized cause of persistent instability after otherwise sound knee ligament surgery.",
      "This narrative review covers the anatomy of the fibular collateral ligament, popliteus tendon and popliteofibular ligament, the interpretation of stress radiographs, the timing of surgery and the principal techniques of reconstruction.",
      "Published failure rates are consistently higher after primary repair of midsubstance tears than after reconstruction. Fibular-based and combined tibial and fibular techniques give similar clinical scores. In chronic injuries, uncorrected varus alignment remains the most frequently cited reason for recurrent laxity.",
      "Stress radiography and long-leg alignment views should precede surgery, and repair is best reserved for acute avulsions with good tissue.",
    ],
  },
  {
    pmid: 99000026,
    weeksAgo: 1,
    journal: "rehabilitation",
    design: "rct",
    title:
      "Immediate versus protected weight bearing after meniscus repair: a randomized noninferiority trial.",
    abstract: [
      "Six weeks on crutches is customary after meniscus repair, although axial load compresses rather than distracts a vertical tear of the knee meniscus.",
      "We randomly assigned 196 patients with a repaired longitudinal tear to immediate full weight bearing or to six weeks of touch weight bearing in a brace. Radial and root tears were excluded. The primary outcome was clinical failure at two years, with a noninferiority margin of 10 percentage points.",
      "The repair failed in 14.3% of patients with immediate loading and 16.3% with protected loading (difference, -2.0 points; 95% CI, -12.1 to 8.0). Patients allowed to walk freely returned to work a median of 19 days earlier.",
      "Immediate weight bearing was noninferior to protection after repair of longitudinal tears and shortened absence from work.",
    ],
    keywords: ["meniscus repair", "rehabilitation"],
  },
  {
    pmid: 99000027,
    weeksAgo: 1,
    journal: "knee",
    design: "diagnostic",
    title:
      "Magnetic resonance imaging in flexion for meniscal ramp lesions: a diagnostic accuracy study.",
    abstract: [
      "To establish whether imaging the knee in flexion improves detection of ramp lesions, which tend to close when the posterior capsule is taut.",
      "Before ligament surgery, 154 patients underwent routine 3-T imaging and an additional sagittal sequence at 90° of flexion. Two radiologists read the studies separately and in random order. Arthroscopic inspection through a posteromedial portal was the reference standard and identified 40 lesions of the medial meniscus.",
      "Sensitivity was 88% with the knee flexed and 60% with the knee extended (35 vs 24 of 40 lesions; P = .003). Specificity exceeded 92% in both positions. The additional sequence lengthened the examination by five minutes.",
      "A flexion sequence reveals most ramp lesions missed on routine imaging but does not replace posteromedial inspection.",
    ],
  },
  {
    pmid: 99000028,
    weeksAgo: 1,
    journal: "sports",
    design: "rct",
    level: 2,
    title:
      "Progressive tendon loading with or without shock wave therapy for patellar tendinopathy: a randomized trial.",
    abstract: [
      "Shock wave therapy is commonly added to exercise for jumper's knee, although its contribution beyond a well-supervised loading program is unclear.",
      "Seventy-six volleyball and basketball athletes with patellar tendon pain for more than three months were randomized to focused or sham shock waves in three weekly treatments. All followed the same 16-week loading program. The primary outcome was the VISA-P score at six months.",
      "VISA-P scores improved by 24 points with shock waves and 22 points with sham treatment (difference, 2; 95% CI, -5 to 9). About half of each group had returned to full competition. Adherence to exercise was the only variable associated with recovery.",
      "Shock wave therapy added no benefit to progressive loading in athletes with patellar tendinopathy.",
    ],
  },
  {
    pmid: 99000029,
    weeksAgo: 8,
    journal: "knee",
    design: "cohort",
    level: 3,
    title: "Meniscus repair in patients older than 45 years: a comparison with younger adults.",
    abstract: [
      "To assess whether age alone should discourage repair of a traumatic meniscal tear in a knee with well-preserved cartilage.",
      "We retrospectively compared 270 patients who underwent arthroscopic meniscus repair, of whom 90 were older than 45 years and 180 were younger. Degenerative horizontal tears were excluded. Failure was defined as repeat surgery on the same meniscus, and the minimum follow-up was five years.",
      "The repair failed in 20% of older patients and 22% of younger patients (18 of 90 vs 40 of 180; P = .68). Satisfaction was similar in the two groups. Smoking and a medial location, but not age, were independently associated with failure.",
      "A repairable traumatic tear should not be resected solely because the patient is middle-aged.",
    ],
    mesh: ["Tibial Meniscus Injuries", "Arthroscopy", "Age Factors", "Humans"],
  },
];

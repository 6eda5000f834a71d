import type { SamplePaper } from "../samplePaper";

export const TRAUMA_PAPERS: SamplePaper[] = [
  {
    pmid: 99000055,
    weeksAgo: 0,
    journal: "medicine",
    design: "registry",
    title: "Time to surgery and 30-day mortality after hip fracture: a national cohort study.",
    abstract: [
      "Guidelines variously recommend hip fracture surgery within 24, 36 or 48 hours, and sicker patients wait longer, which confounds most comparisons.",
      "We analyzed 68,400 patients aged 65 years or older in a national hip fracture registry. To limit confounding, only delays attributed to lack of operating room capacity were considered. Mortality was modeled against hours from admission, with adjustment for frailty, fracture type and hospital.",
      "Thirty-day mortality was 5.9% with surgery within 24 hours and 7.1% with later surgery (adjusted risk ratio, 1.19; 95% CI, 1.12 to 1.26). Risk began to rise at about 20 hours. The absolute difference was three times as large in the frailest quarter of patients.",
      "Waiting more than a day for an operating room was associated with higher mortality, particularly among frail patients.",
    ],
    keywords: ["hip fracture", "surgical timing"],
  },
  {
    pmid: 99000056,
    weeksAgo: 0,
    journal: "trauma",
    design: "cohort",
    level: 3,
    title: "Early hip fracture surgery in patients taking direct oral anticoagulants.",
    abstract: [
      "Hip fracture surgery is often postponed for two days to let a direct oral anticoagulant clear, exposing the patient to the hazards of immobility.",
      "We retrospectively compared 520 patients taking a factor Xa inhibitor who underwent fixation or hemiarthroplasty within 24 hours (n = 240) or after a planned delay (n = 280). Early operations were performed under general anesthesia without reversal agents. Outcomes were transfusion, delirium and length of stay.",
      "Transfusion was required in 30% of patients after early surgery and 29% after delayed surgery (P = .79). Delirium was less frequent with early surgery (20% vs 31%; P = .004), and the median stay was two days shorter.",
      "Operating without waiting for drug clearance was not associated with more bleeding and was followed by less delirium.",
    ],
    keywords: ["hip fracture", "surgical timing"],
  },
  {
    pmid: 99000057,
    weeksAgo: 3,
    journal: "boneJoint",
    design: "rct",
    level: 1,
    title:
      "Surgery within eight hours of hip fracture and postoperative delirium: a randomized trial.",
    abstract: [
      "Pain, fasting and bed rest before hip fracture surgery may all precipitate delirium. We tested whether an accelerated pathway protects cognition.",
      "At seven hospitals, 600 patients aged 70 years or older were randomized to accelerated medical clearance and surgery or to usual care. Median times from diagnosis to operation were 7 and 26 hours. Trained assessors screened for delirium twice daily for five days.",
      "Delirium developed in 17% of patients with accelerated surgery and 26% with usual care (51 of 300 vs 78 of 300; P = .007). Patients in the accelerated group stood a day earlier. Mortality at 90 days was 9% and 10%, respectively.",
      "Accelerated surgery prevented one episode of delirium for every 11 patients treated but did not measurably alter survival.",
    ],
    groupAuthor: "SWIFT-HIP Investigators",
    mesh: ["Hip Fractures", "Time-to-Treatment", "Delirium", "Aged", "Humans"],
  },
  {
    pmid: 99000058,
    weeksAgo: 10,
    journal: "trauma",
    design: "metaAnalysis",
    title:
      "Night-time versus daytime surgery for hip fracture: a systematic review and meta-analysis.",
    abstract: [
      "Targets for the timing of hip fracture surgery push some operations into the night, when teams are smaller and may be less experienced.",
      "We searched three databases for studies comparing operations begun outside and within normal working hours. Seventeen cohort studies with 92,500 patients were included. Adjusted estimates were pooled with random-effects models, and studies at serious risk of bias were removed in a sensitivity analysis.",
      "Thirty-day mortality was similar after night-time and daytime surgery (odds ratio, 1.03; 95% CI, 0.94 to 1.13). Reoperation did not differ overall, but it was more common at night in the four studies in which trainees operated without supervision.",
      "Hip fracture surgery outside normal hours appears safe when a senior surgeon is present and need not be deferred until morning.",
    ],
    mesh: ["Hip Fractures", "After-Hours Care", "Time-to-Treatment", "Humans"],
  },
  {
    pmid: 99000059,
    weeksAgo: 0,
    journal: "trauma",
    design: "rct",
    level: 1,
    title:
      "Immediate weight bearing after plate fixation of lateral tibial plateau fractures: a randomized trial.",
    abstract: [
      "Patients are usually kept off the limb for weeks after fixation of a tibial plateau fracture, for fear that the articular surface of the knee will subside.",
      "We randomized 126 patients with a split-depression fracture treated with a rafting plate to weight bearing as tolerated or eight weeks of restriction. Subsidence was measured on computed tomography at six months by a blinded radiologist. Knee function was recorded through one year.",
      "Mean articular subsidence was 0.9 mm with immediate and 0.8 mm with delayed weight bearing (difference, 0.1 mm; 95% CI, -0.2 to 0.4). KOOS daily living scores were 11 points higher with immediate loading at three months and equal at one year.",
      "Immediate weight bearing hastened recovery without loss of reduction after stable fixation of lateral plateau fractures.",
    ],
  },
  {
    pmid: 99000060,
    weeksAgo: 0,
    journal: "trauma",
    design: "cohort",
    level: 3,
    title:
      "Nail-plate constructs versus lateral locked plating for distal femur fractures in older adults.",
    abstract: [
      "Lateral plating of osteoporotic distal femur fractures is complicated by nonunion and varus collapse above the knee. Adding a retrograde nail may permit earlier loading.",
      "This retrospective cohort included 214 patients older than 65 years treated at four trauma centers with a nail and plate (n = 78) or a plate alone (n = 136). The primary outcome was reoperation to promote union within one year, adjusted for comminution and diabetes.",
      "Reoperation for nonunion was needed in 2.6% of patients with a nail and plate and 12.5% with a plate alone (P = .01). Immediate full weight bearing was allowed in 92% and 38%. Combined fixation took 34 minutes longer without increasing transfusion.",
      "Nail-plate fixation was associated with fewer nonunions and earlier walking in older patients with distal femur fractures.",
    ],
  },
  {
    pmid: 99000061,
    weeksAgo: 1,
    journal: "trauma",
    design: "metaAnalysis",
    level: 1,
    title:
      "Suprapatellar versus infrapatellar nailing of tibial shaft fractures: a meta-analysis of randomized trials.",
    abstract: [
      "Nailing in the semiextended position simplifies reduction of tibial fractures but requires instruments to pass through the patellofemoral joint.",
      "We searched MEDLINE, Embase and CENTRAL for randomized trials comparing the two approaches in adults. Nine trials with 812 patients were pooled. Outcomes were malalignment greater than 5°, anterior knee pain at one year, fluoroscopy time and union.",
      "Malalignment occurred in 4% of fractures after suprapatellar nailing and 13% after infrapatellar nailing (risk ratio, 0.32; 95% CI, 0.18 to 0.56). Pain on kneeling was modestly lower with the suprapatellar approach, and fluoroscopy was 31 seconds shorter. Union rates did not differ.",
      "Suprapatellar nailing gives more reliable alignment, with no evidence of harm to the joint in the first year.",
    ],
  },
  {
    pmid: 99000062,
    weeksAgo: 2,
    journal: "trauma",
    design: "series",
    level: 4,
    title:
      "Percutaneous screw fixation of fragility fractures of the pelvis after failed mobilization.",
    abstract: [
      "Most fragility fractures of the pelvic ring heal without surgery, but patients who remain bedbound by pain quickly lose their independence.",
      "This case series comprised 73 patients, with a mean age of 82 years, who could not walk after five days of analgesia and physiotherapy. Each received one or two transsacral screws under fluoroscopic guidance. Pain, mobility and residence were recorded for one year.",
      "Median pain on standing fell from 8 of 10 before fixation to 3 on the second postoperative day (P < .001). Sixty-one patients (84%) walked before discharge, and 52 returned to their previous home. Four screws backed out; there was no nerve injury.",
      "Percutaneous fixation relieved pain promptly and restored walking in most patients for whom nonoperative care had failed.",
    ],
    mesh: ["Osteoporotic Fractures", "Pelvic Bones", "Fracture Fixation, Internal", "Humans"],
  },
  {
    pmid: 99000063,
    weeksAgo: 4,
    journal: "trauma",
    design: "caseControl",
    level: 3,
    title: "Anti-inflammatory drugs and nonunion of femoral shaft fractures: a case-control study.",
    abstract: [
      "Nonsteroidal anti-inflammatory drugs reduce opioid use after fracture surgery but are often withheld because they impair bone healing in animals.",
      "We studied 368 patients treated with a reamed intramedullary nail: 92 cases with nonunion and 276 controls whose fractures united, matched for age and open injury. Dispensing records established drug exposure in the first 90 days. Analyses were adjusted for smoking and the residual fracture gap.",
      "A course of two weeks or less was equally common in patients with nonunion and in controls (odds ratio, 1.1; 95% CI, 0.6 to 1.9). Use beyond six weeks was associated with nonunion (odds ratio, 2.7), although pain from delayed healing may explain that exposure.",
      "Short courses of anti-inflammatory drugs were not associated with nonunion after femoral nailing.",
    ],
    mesh: ["Fractures, Ununited", "Femoral Fractures", "Case-Control Studies", "Humans"],
  },
  {
    pmid: 99000064,
    weeksAgo: 6,
    journal: "boneJoint",
    design: "diagnostic",
    title:
      "Continuous pressure monitoring for acute compartment syndrome after tibial fracture: a diagnostic study.",
    abstract: [
      "A single measurement of compartment pressure often exceeds the accepted threshold in patients who never develop muscle ischemia.",
      "Anterior compartment pressure was recorded for 48 hours in 410 patients with a tibial fracture. An independent panel established the reference diagnosis from operative findings and neurologic examination at six months. We compared the accuracy of a single perfusion pressure below 30 mm Hg with that of one sustained for two hours.",
      "Specificity was 97% for a sustained low perfusion pressure and 71% for a single reading (P < .001). The sustained criterion identified 30 of 32 confirmed cases (94%), and the single reading identified 31.",
      "Requiring a sustained fall in perfusion pressure would avoid many unnecessary fasciotomies with little loss of sensitivity.",
    ],
    mesh: ["Compartment Syndromes", "Tibial Fractures", "Sensitivity and Specificity", "Humans"],
  },
  {
    pmid: 99000065,
    weeksAgo: 8,
    journal: "open",
    design: "systematicReview",
    title:
      "Induced membrane or bone transport for segmental tibial defects after open fracture: a systematic review.",
    abstract: [
      "Segmental bone loss after an open tibial fracture can be reconstructed by staged grafting or by distraction osteogenesis, and the choice largely reflects local expertise.",
      "We systematically reviewed reports of at least ten adults with defects longer than 3 cm. Thirty-one studies met the criteria, of which only three were comparative. Because definitions of union and complications were inconsistent, the results were not pooled.",
      "Eventual union ranged from 74% to 96% with the induced membrane technique and from 83% to 100% with bone transport. Repeat grafting was common for membrane-treated defects longer than 8 cm. Transport required a median of 11 months in a frame, and only five studies reported function.",
      "Both methods usually achieve union, but the evidence is too weak to prefer either.",
    ],
    mesh: ["Tibial Fractures", "Fractures, Open", "Osteogenesis, Distraction", "Humans"],
  },
  {
    pmid: 99000066,
    weeksAgo: 12,
    journal: "trauma",
    design: "cohort",
    level: 2,
    title:
      "Intramedullary nailing versus skeletal traction for femoral shaft fractures in district hospitals.",
    abstract: [
      "Skeletal traction remains the usual treatment for femoral shaft fractures where fluoroscopy is unavailable, and its cost to households is seldom measured.",
      "We prospectively followed 342 patients at six district hospitals who were treated with a nail locked by an external jig (n = 162) or with traction (n = 180), according to implant supply. Union, employment and household debt were recorded at one year.",
      "Malunion or nonunion occurred in 6% of patients after nailing and 25% after traction (P < .001). The median hospital stay was 12 and 49 days. At six months, 71% and 38% had returned to work, and families of patients in traction had borrowed twice as much.",
      "Nailing without fluoroscopy was associated with better healing and far less economic hardship than traction.",
    ],
    mesh: ["Femoral Fractures", "Fracture Fixation, Intramedullary", "Traction", "Humans"],
  },
];

import type { SamplePaper } from "../samplePaper";

export const HAND_WRIST_PAPERS: SamplePaper[] = [
  {
    pmid: 99000078,
    weeksAgo: 0,
    journal: "boneJoint",
    design: "rct",
    level: 1,
    title:
      "Volar plating or casting for displaced distal radius fractures after age 70: a randomized trial.",
    abstract: [
      "Plate fixation of the distal radius is increasingly offered to older adults, although radiographic alignment correlates poorly with their wrist function.",
      "We randomized 260 patients aged 70 years or older with a dorsally displaced fracture to a volar locking plate or five weeks in a cast. The primary outcome was the Patient-Rated Wrist Evaluation (PRWE) at one year, on which 11 points is considered clinically important.",
      "Mean PRWE scores at one year were 13 after plating and 16 after casting (difference, 3 points; 95% CI, -1 to 7). At six weeks the difference was 14 points in favor of surgery. Malunion was common after casting, but only four patients requested correction.",
      "Plating hastened early recovery but did not improve wrist function at one year in older adults.",
    ],
    keywords: ["distal radius fracture"],
  },
  {
    pmid: 99000079,
    weeksAgo: 0,
    journal: "hand",
    design: "caseControl",
    title:
      "Plate prominence and flexor tendon rupture after distal radius fracture fixation: a case-control study.",
    abstract: [
      "To define the plate position at which elective removal should be discussed after volar fixation of a distal radius fracture.",
      "We studied 185 patients from eight hand units: 37 cases with a flexor tendon rupture and 148 controls matched for age, sex and time since surgery. Two blinded observers measured volar prominence of the plate and residual dorsal tilt on standardized lateral radiographs of the wrist.",
      "The plate projected at least 2 mm beyond the volar rim in 78% of patients with rupture and 20% of controls (odds ratio, 14; 95% CI, 6 to 34). Rupture occurred at a median of 31 months, and two thirds of patients recalled preceding crepitus.",
      "Removal should be considered when a plate is prominent by 2 mm or more, especially if thumb flexion causes crepitus.",
    ],
    keywords: ["distal radius fracture"],
  },
  {
    pmid: 99000080,
    weeksAgo: 3,
    journal: "hand",
    design: "metaAnalysis",
    level: 1,
    title:
      "Immediate mobilization after volar plating of distal radius fractures: a meta-analysis of randomized trials.",
    abstract: [
      "To determine whether a period of splinting is of any benefit after stable volar plate fixation of a distal radius fracture.",
      "We searched three databases for randomized trials comparing wrist motion begun within one week with immobilization for two to six weeks. Ten trials with 784 patients were pooled using random-effects models. Outcomes were disability, grip strength, pain and loss of reduction.",
      "DASH scores at six weeks were 9 points better with immediate motion than with splinting (95% CI, 6 to 12). The advantage had disappeared by six months. Loss of reduction occurred in about 2% of both groups, and analgesic use was no higher with early movement.",
      "Routine splinting after stable fixation delays recovery and does not protect the reduction.",
    ],
    mesh: ["Radius Fractures", "Wrist Fractures", "Bone Plates", "Humans"],
  },
  {
    pmid: 99000081,
    weeksAgo: 9,
    journal: "open",
    design: "diagnostic",
    title:
      "External validation of a deep learning model for distal radius and scaphoid fractures on wrist radiographs.",
    abstract: [
      "Fracture detection software is usually evaluated against radiologists' reports, a standard that overlooks the subtle injuries for which help is most needed.",
      "In this diagnostic accuracy study, a commercial model analyzed the radiographs of 940 patients with wrist trauma, all of whom also had computed tomography as the reference standard. The scans showed 400 distal radius fractures and 90 scaphoid fractures. No image had been used in training.",
      "Sensitivity was 96% for distal radius fractures but only 68% for scaphoid fractures (384 of 400 vs 61 of 90). Overall specificity was 91%. Old injuries and accessory ossicles accounted for most false alarms.",
      "The model detects distal radius fractures reliably, but a negative result cannot be used to discharge a patient with scaphoid tenderness.",
    ],
    mesh: ["Wrist Fractures", "Deep Learning", "Sensitivity and Specificity", "Humans"],
  },
  {
    pmid: 99000082,
    weeksAgo: 0,
    journal: "hand",
    design: "rct",
    level: 1,
    title: "Ultrasound-guided versus mini-open carpal tunnel release: a randomized trial.",
    abstract: [
      "To compare recovery after carpal tunnel release through a 4-mm wrist incision under ultrasound guidance with that after a conventional incision in the palm.",
      "We randomized 172 patients with electrodiagnostically confirmed carpal tunnel syndrome. Both procedures were performed under local anesthesia in a clinic room, and all patients received the same advice about using the hand. The primary outcome was time to unrestricted daily activity.",
      "Median time to unrestricted activity was 6 days after ultrasound-guided release and 13 days after mini-open release (P < .001). Symptom scores were indistinguishable at three months and one year. One ultrasound-guided release was incomplete and was revised; there was no permanent median nerve injury.",
      "Ultrasound-guided release shortened recovery by about a week and relieved symptoms equally well.",
    ],
  },
  {
    pmid: 99000083,
    weeksAgo: 0,
    journal: "hand",
    design: "cohort",
    level: 2,
    title:
      "Dual-mobility joint replacement versus trapeziectomy for osteoarthritis of the thumb base.",
    abstract: [
      "To compare strength and recovery after total joint arthroplasty and after trapeziectomy for thumb carpometacarpal osteoarthritis.",
      "This prospective cohort included 226 patients treated at three hand centers with a cementless dual-mobility prosthesis (n = 118) or simple trapeziectomy (n = 108). Patients with scaphotrapezial arthritis were excluded. Key pinch and the Michigan Hand Outcomes Questionnaire were recorded for five years and adjusted for baseline values.",
      "Key pinch at five years was 6.8 kg after joint replacement and 5.1 kg after trapeziectomy (difference, 1.7 kg; 95% CI, 1.2 to 2.2). Pain relief was similar, but patients with a prosthesis returned to work five weeks sooner. Five implants (4%) were revised.",
      "Joint replacement was associated with a stronger pinch and faster recovery, with a modest risk of revision at midterm.",
    ],
  },
  {
    pmid: 99000084,
    weeksAgo: 0,
    journal: "hand",
    design: "series",
    level: 4,
    title: "Wide-awake zone 2 flexor tendon repair with pulley venting and early active motion.",
    abstract: [
      "To report the results of flexor tendon repair in the hand when gliding is tested by the awake patient before the skin is closed.",
      "This case series comprised 81 consecutive patients with a complete zone 2 laceration in one finger. Each had a six-strand repair under lidocaine and epinephrine, with pulleys vented until motion was free. Active flexion to half a fist began on the fourth day.",
      "Motion was good or excellent in 70 of 81 fingers (86%) at six months. Intraoperative testing revealed gapping in six repairs, all of which were revised at once and healed. One tendon ruptured, three required tenolysis, and no finger showed bowstringing.",
      "Testing the repair during surgery exposes correctable faults and permits early motion with a low rate of rupture.",
    ],
  },
  {
    pmid: 99000085,
    weeksAgo: 0,
    journal: "open",
    design: "narrativeReview",
    title: "Scapholunate ligament injury of the wrist: a review of what has changed.",
    abstract: [
      "Scapholunate dissociation is the most common form of carpal instability, and the number of operations described for it reflects how unpredictable they remain.",
      "This narrative review examines recent work on the secondary stabilizers of the wrist, dynamic imaging, arthroscopic grading and techniques of repair and reconstruction, and proposes a sequence for clinical decisions.",
      "Division of the interosseous ligament alone seldom produces deformity, which appears only when the dorsal intercarpal or radiolunate attachments also fail. Arthroscopic capsular repair preserves more motion than open tendon reconstruction in early series. Radiographic gaps often recur after either method without a corresponding return of pain.",
      "Treatment should address the whole ligament complex and be guided by reducibility and the condition of the cartilage.",
    ],
  },
  {
    pmid: 99000086,
    weeksAgo: 1,
    journal: "hand",
    design: "rct",
    level: 1,
    title:
      "Needle fasciotomy versus limited fasciectomy for Dupuytren contracture: five-year follow-up of a randomized trial.",
    abstract: [
      "To compare the durability of percutaneous needle fasciotomy and limited fasciectomy for a first Dupuytren contracture of the hand.",
      "We randomized 200 patients with a contracture of at least 30° in a single finger. A therapist unaware of treatment measured extension with the patient wearing a thin glove. Recurrence was defined as a loss of 20° or more from the six-week measurement.",
      "Contracture recurred within five years in 58% of patients after needle fasciotomy and 23% after fasciectomy (P < .001). Further treatment was sought by 36 and 9 patients. Median time away from work was 2 days and 24 days, and satisfaction was high in both groups.",
      "Fasciectomy is considerably more durable, whereas needle fasciotomy suits patients who value a quick recovery and accept retreatment.",
    ],
  },
  {
    pmid: 99000087,
    weeksAgo: 11,
    journal: "hand",
    design: "cohort",
    level: 3,
    title: "Arthroscopic versus open bone grafting for scaphoid waist nonunion.",
    abstract: [
      "To determine whether arthroscopic cancellous grafting, which spares the volar ligaments of the wrist, heals scaphoid nonunion as reliably as an open structural graft.",
      "We retrospectively compared 124 patients treated arthroscopically (n = 56) or through a volar approach (n = 68), all with headless screw fixation. Union was defined as bridging of at least half of the fracture on computed tomography. Mean follow-up was 30 months.",
      "Union was achieved in 93% of patients after arthroscopic grafting and 90% after open grafting (P = .54). Open surgery corrected humpback deformity more completely, by a mean of 6°. Grip strength, motion and patient-rated scores were similar.",
      "Arthroscopic grafting healed as often as open grafting, although marked collapse may still be better corrected with a structural graft.",
    ],
    mesh: ["Scaphoid Bone", "Fractures, Ununited", "Bone Transplantation", "Humans"],
  },
];

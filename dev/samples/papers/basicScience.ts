import type { SamplePaper } from "../samplePaper";

export const BASIC_SCIENCE_PAPERS: SamplePaper[] = [
  {
    pmid: 99000137,
    weeksAgo: 0,
    journal: "research",
    design: "laboratory",
    title: "Clearing senescent cells restores fracture healing in aged mice.",
    abstract: [
      "Senescent cells accumulate in the callus of old animals and secrete factors that inhibit skeletal progenitors. We asked whether removing them would accelerate bone repair.",
      "Stabilized femoral fractures were created in 48 aged and 48 young mice, which received either dasatinib with quercetin or vehicle once a week. Callus was examined by micro-computed tomography, histology and single-cell sequencing, and healed bones were tested in torsion at four weeks.",
      "In aged mice, torsional strength reached 78% of the intact side with senolytic treatment and 52% with vehicle (P = .001). Treatment doubled the number of periosteal progenitor cells and hastened the conversion of cartilage to bone. Young mice showed no benefit.",
      "Intermittent clearance of senescent cells reversed much of the age-related deficit in fracture healing in this murine model.",
    ],
    keywords: ["senescence", "bone regeneration"],
  },
  {
    pmid: 99000138,
    weeksAgo: 0,
    journal: "research",
    design: "laboratory",
    title:
      "Glenoid lateralization and acromial strain in reverse shoulder arthroplasty: a cadaveric biomechanical study.",
    abstract: [
      "Lateralizing the center of rotation reduces impingement after reverse shoulder arthroplasty but shortens the moment arm of the deltoid and may overload the scapular spine.",
      "Eight cadaveric shoulders were implanted with a modular prosthesis and mounted in a simulator that produced active abduction. Strain gauges recorded deformation at three sites on the acromion with 0, 4 and 8 mm of glenoid offset, before and after division of the coracoacromial ligament.",
      "Peak acromial strain was 1,420 microstrain with 8 mm of lateralization and 1,050 microstrain with none, an increase of 35% (P = .004). Dividing the ligament raised strain by a further 18% and shifted its peak medially.",
      "Glenoid lateralization increases acromial loading, and preserving the coracoacromial ligament partly offsets the effect.",
    ],
  },
  {
    pmid: 99000139,
    weeksAgo: 0,
    journal: "research",
    design: "laboratory",
    title:
      "Toxicity of local anesthetics to human articular cartilage in vitro depends on an intact surface.",
    abstract: [
      "Local anesthetics kill chondrocytes in monolayer culture, but cells within their native matrix may be better protected than such experiments imply.",
      "Osteochondral explants from 12 tissue donors were left intact or abraded to mimic early osteoarthritis. They were exposed for one hour to 0.5% bupivacaine, 0.2% ropivacaine or saline. Cell viability was mapped by confocal microscopy, and proteoglycan synthesis was measured after seven days of culture.",
      "In abraded cartilage, superficial chondrocyte viability was 54% after bupivacaine, 83% after ropivacaine and 91% after saline (P < .001). Viability exceeded 85% in all intact explants. Matrix synthesis remained depressed at one week only in abraded tissue exposed to bupivacaine.",
      "A damaged surface leaves cartilage vulnerable to bupivacaine, whereas dilute ropivacaine was comparatively benign in vitro.",
    ],
  },
  {
    pmid: 99000140,
    weeksAgo: 0,
    journal: "research",
    design: "laboratory",
    title:
      "An injectable hydrogel sealant preserves intervertebral disc height after discectomy in sheep.",
    abstract: [
      "Discectomy leaves a defect in the annulus fibrosus through which the remaining nucleus can herniate and lose its water.",
      "In an ovine model, three lumbar discs in each of 14 sheep were left intact, treated by partial discectomy, or treated by discectomy and sealed with a collagen-binding hydrogel. The animals moved freely for six months before imaging, histologic grading and biomechanical testing of the spine.",
      "Sealed discs retained 92% of their original height, compared with 79% after discectomy alone (P < .001). Nuclear hydration and torsional stiffness were close to intact values. The sealant remained in place in 13 of 14 discs and provoked no inflammation around the nerve roots.",
      "Sealing the annulus slowed degeneration after discectomy in a large animal and merits longer study before clinical use.",
    ],
  },
  {
    pmid: 99000141,
    weeksAgo: 0,
    journal: "research",
    design: "laboratory",
    title:
      "Working length and interfragmentary shear in locked bridge plating: a finite element analysis.",
    abstract: [
      "Surgeons leave screw holes empty near a comminuted fracture to encourage callus, but a more flexible plate may generate harmful shear as well as useful axial motion.",
      "Finite element models of 20 femora were built from computed tomography and validated against mechanical tests of composite bones. We simulated walking loads across a 10-mm gap for steel and titanium plates with working lengths of 40 to 140 mm.",
      "Lengthening the span from 40 to 140 mm increased shear motion from 0.2 to 1.4 mm but axial motion only from 0.3 to 0.9 mm. Shear exceeded axial motion beyond about 90 mm. Changing from steel to titanium increased both without altering their ratio.",
      "In these simulations, a moderate span with a more compliant material gave a better mechanical environment than a very long span.",
    ],
  },
  {
    pmid: 99000142,
    weeksAgo: 2,
    journal: "research",
    design: "laboratory",
    title: "Nicotine vapor impairs tendon-to-bone healing in a rat supraspinatus model.",
    abstract: [
      "Patients often substitute electronic cigarettes for tobacco before tendon surgery in the belief that vapor does not interfere with healing.",
      "Seventy-two rats were exposed to room air, cigarette smoke or nicotine vapor at matched serum cotinine levels for four weeks before and eight weeks after detachment and repair of the supraspinatus. The healing enthesis was assessed by tensile testing, polarized light microscopy and vascular staining.",
      "Load to failure was 28 N with room air, 20 N with vapor and 19 N with smoke (P < .01 for each exposure vs air). Both exposures reduced capillary density by about a third and left collagen at the insertion less well organized.",
      "Nicotine vapor weakened the healing tendon insertion as much as cigarette smoke did in rats.",
    ],
    mesh: ["Tendon Injuries", "Nicotine", "Wound Healing", "Rats", "Animals"],
  },
  {
    pmid: 99000143,
    weeksAgo: 3,
    journal: "research",
    design: "laboratory",
    title:
      "Assembly force and taper contamination govern fretting corrosion of modular femoral heads in vitro.",
    abstract: [
      "Corrosion at the head-neck junction of a hip prosthesis can cause destructive tissue reactions, and the conditions of assembly are under the surgeon's control.",
      "Sixty cobalt-chromium heads were seated on titanium tapers with a force of 2, 4 or 6 kN, either clean and dry or contaminated with blood and fat. Each assembly underwent five million loading cycles in serum while fretting current and metal release were measured.",
      "Cobalt release was 71% lower after assembly at 6 kN than at 2 kN (P < .001). Contamination tripled metal release at every force and reduced pull-off strength by 40%. Additional blows did not improve on the hardest single impact.",
      "Cleaning and drying the taper and striking the head firmly once minimized corrosion in this bench model.",
    ],
    mesh: ["Hip Prosthesis", "Corrosion", "Materials Testing"],
  },
  {
    pmid: 99000144,
    weeksAgo: 7,
    journal: "research",
    design: "laboratory",
    title:
      "A centralization suture restores contact pressure after medial meniscus root repair: a cadaveric study.",
    abstract: [
      "The meniscus often remains extruded after root repair, possibly because its attachment to the tibial rim has also stretched.",
      "Twelve cadaveric knees were tested intact, after division of the posterior root and meniscotibial ligament, after transtibial repair, and after addition of a centralization suture. Thin-film sensors recorded medial contact pressure under a 1,000-N load at four angles of flexion, and extrusion was measured with ultrasound.",
      "Peak contact pressure was 4.6 MPa after root repair alone and 3.7 MPa with added centralization, compared with 3.5 MPa in the intact knee (P = .01). Extrusion fell from 3.1 to 1.6 mm. The suture modestly limited posterior translation of the meniscus in deep flexion.",
      "Centralization restored nearly normal contact mechanics when the peripheral attachment was deficient.",
    ],
    mesh: ["Menisci, Tibial", "Cadaver", "Biomechanical Phenomena"],
  },
  {
    pmid: 99000145,
    weeksAgo: 11,
    journal: "research",
    design: "narrativeReview",
    title: "How tendon cells sense load: a review of mechanobiology for the surgeon.",
    abstract: [
      "Mechanical loading both causes and cures tendinopathy, a paradox that is beginning to yield to work on the way tenocytes detect strain.",
      "This narrative review draws on cell culture, explant and animal experiments to describe mechanosensitive ion channels, the matrix between fascicles and the exchange of signals between tendon and immune cells.",
      "Tenocytes respond chiefly to shear between sliding collagen fibers. Microscopic damage unloads neighboring cells, which then degrade their matrix much as they do during immobilization. In engineered tissue the anabolic response saturates after about ten minutes of loading and recovers only after several hours of rest.",
      "Laboratory evidence favors brief, slow and well-spaced bouts of loading, a prediction that can now be tested in rehabilitation.",
    ],
    mesh: ["Mechanotransduction, Cellular", "Tendons", "Tenocytes", "Animals"],
  },
];

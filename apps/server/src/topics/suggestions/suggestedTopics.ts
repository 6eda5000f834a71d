const ACL = "anterior cruciate ligament, ACL, ACLR";
const KNEE_REPLACEMENT = "knee arthroplast*, knee replacement*, TKA";
const HIP_REPLACEMENT = "hip arthroplast*, hip replacement*";
const JOINT_INFECTION = "periprosthetic joint infection*, prosthetic joint infection*, PJI";
const ORTHOPEDICS = "orthopedic*, orthopaedic*";

/**
 * By subspecialty and name, the concepts that a paper must all mention, each a list of synonyms.
 * They are sought in titles and abstracts, so a paper matches before it is indexed.
 */
export const SUGGESTED_TOPICS: Record<string, Record<string, string[]>> = {
  "knee": {
    "ACL graft": [ACL, "graft*, autograft*, allograft*"],
    "Meniscus repair": ["meniscus, meniscal, menisci", "repair*, sutur*"],
    "Knee cartilage": [
      "knee, femoral condyle*",
      "cartilage repair, cartilage restoration, osteochondral allograft*, chondrocyte implantation, microfracture",
    ],
    "Patellar instability": [
      "patellar instability, patellofemoral instability, patellar dislocation*, medial patellofemoral ligament, MPFL, trochleoplasty",
    ],
    "Knee osteotomy": ["high tibial osteotom*, distal femoral osteotom*, knee osteotom*"],
  },
  "hip": {
    "Hip impingement": [
      "femoroacetabular impingement, femoro-acetabular impingement, hip impingement, cam morphology",
    ],
    "Hip arthroscopy": ["hip arthroscop*, arthroscopic hip, acetabular labr*"],
    "Dysplasia and PAO": [
      "periacetabular osteotom*, acetabular dysplasia, borderline hip dysplasia",
    ],
    "THA approach": [
      HIP_REPLACEMENT,
      "direct anterior, anterior approach, posterior approach, lateral approach",
    ],
    "Gluteal tendons": ["gluteal, gluteus medius, hip abductor*", "tendinopath*, tendon*"],
  },
  "foot-ankle": {
    "Achilles rupture": ["achilles", "ruptur*, tear, tears"],
    "Ankle replacement": ["ankle arthroplast*, ankle replacement*"],
    "Ankle instability": ["ankle instability, lateral ankle ligament*, Brostrom"],
    "Hallux valgus": ["hallux valgus, bunion*, Lapidus"],
    "Syndesmosis": ["syndesmo*", "ankle*, tibiofibular"],
  },
  "shoulder-elbow": {
    "Cuff repair": ["rotator cuff, supraspinatus", "repair*, retear*"],
    "Reverse shoulder": ["reverse", "shoulder arthroplast*, shoulder replacement*"],
    "Shoulder instability": [
      "shoulder instability, glenohumeral instability, Bankart, Latarjet, remplissage",
    ],
    "Frozen shoulder": ["frozen shoulder, adhesive capsulitis"],
    "Elbow fractures": ["olecranon, radial head, distal humer*, terrible triad", "fractur*"],
  },
  "hand-wrist": {
    "Distal radius": ["distal radius, distal radial, Colles", "fractur*"],
    "Carpal tunnel": ["carpal tunnel", "release, decompression, surgery, injection*"],
    "Scaphoid": ["scaphoid", "fractur*, nonunion*, non-union*"],
    "Flexor tendon": ["flexor tendon*", "repair*, reconstruct*, ruptur*"],
    "Thumb base OA": [
      "trapeziometacarpal, thumb carpometacarpal, thumb base, trapeziectomy",
      "osteoarthritis, arthritis, arthroplast*",
    ],
  },
  "spine": {
    "Lumbar fusion": [
      "lumbar",
      "interbody fusion, posterolateral fusion, spinal fusion, TLIF, PLIF, ALIF",
    ],
    "Cervical disc": [
      "cervical",
      "disc replacement*, disc arthroplast*, disk replacement*, disk arthroplast*",
    ],
    "Adult deformity": ["adult spinal deformity, degenerative scoliosis, adult scoliosis"],
    "Myelopathy": ["cervical myelopathy, cervical spondylotic myelopathy"],
    "Endoscopic spine": [
      "endoscopic",
      "discectomy, spine surgery, spinal stenosis, lumbar decompression",
    ],
  },
  "sports": {
    "Return to sport": ["return to sport*, return to play", "reconstruction, repair, arthroscop*"],
    "ACL with LET": [
      ACL,
      "extra-articular tenodesis, extraarticular tenodesis, anterolateral ligament, Lemaire",
    ],
    "PRP injections": ["platelet-rich plasma", "tendinopath*, tendon*, osteoarthritis, ligament*"],
    "Throwing elbow": [
      "ulnar collateral ligament, Tommy John",
      "elbow, pitcher*, baseball, throw*",
    ],
    "Tendinopathy": ["tendinopath*", "exercise*, loading, shock wave, shockwave"],
  },
  "trauma": {
    "Hip fracture timing": [
      "hip fracture*, femoral neck fracture*",
      "time to surgery, surgical delay, early surgery, timing",
    ],
    "Open fractures": ["open fracture*, open tibia*, Gustilo"],
    "Nonunion": ["nonunion*, non-union*", "tibial shaft, femoral shaft, humeral shaft, long bone*"],
    "Pelvic fractures": [
      "pelvic ring, pelvic fracture*, acetabular fracture*, fractures of the pelvis",
    ],
    "Tibial plateau": ["tibial plateau", "fractur*"],
  },
  "arthroplasty": {
    "Robotic TKA": [KNEE_REPLACEMENT, "robot*"],
    "TKA alignment": [
      KNEE_REPLACEMENT,
      "kinematic alignment, mechanical alignment, functional alignment",
    ],
    "Dual mobility": [HIP_REPLACEMENT, "dual mobility"],
    "Tranexamic acid": [
      "tranexamic acid, TXA",
      "arthroplast*, hip replacement*, knee replacement*",
    ],
    "Same-day discharge": [
      "arthroplast*, joint replacement*",
      "same-day discharge, day-case, outpatient total, ambulatory surgery",
    ],
  },
  "pediatrics": {
    "Scoliosis": [
      "adolescent idiopathic scoliosis, early-onset scoliosis, vertebral body tethering",
    ],
    "DDH": ["developmental dysplasia, hip dysplasia, DDH", "infant*, child*, newborn*, Pavlik"],
    "Clubfoot": ["clubfoot, clubfeet, talipes equinovarus, Ponseti"],
    "Supracondylar": ["supracondylar", "humerus, humeral", "fractur*"],
    "SCFE and Perthes": [
      "slipped capital femoral epiphysis, slipped upper femoral epiphysis, Perthes disease",
    ],
  },
  "infection": {
    "PJI diagnosis": [JOINT_INFECTION, "diagnostic, biomarker*, alpha-defensin, sonication"],
    "DAIR": [JOINT_INFECTION, "DAIR, implant retention"],
    "Staged revision": [JOINT_INFECTION, "one-stage, single-stage, two-stage, 2-stage"],
    "Fracture infection": [
      "fracture-related infection*, infected nonunion*, posttraumatic osteomyelitis",
    ],
    "Local antibiotics": [
      "vancomycin powder, antibiotic-loaded, local antibiotic*, antibiotic carrier*",
      "arthroplast*, periprosthetic, fractur*, osteomyelitis, spine",
    ],
  },
  "oncology": {
    "Limb salvage": [
      "limb salvage, limb-sparing, endoprosthe*, megaprosthe*",
      "sarcoma*, osteosarcoma*, bone tumor*, bone tumour*",
    ],
    "Soft-tissue sarcoma": ["soft tissue sarcoma*", "extremit*, limb, limbs"],
    "Bone metastases": [
      "bone metasta*, metastatic bone disease, skeletal metasta*",
      "fixation, nail*, endoprosthe*, pathologic fracture*, pathological fracture*",
    ],
    "Giant cell tumor": ["giant cell tumor*, giant cell tumour*", "bone, curettage, denosumab"],
    "Chondrosarcoma": ["chondrosarcoma*, enchondroma*, atypical cartilaginous tumo*"],
  },
  "basic-science": {
    "Fracture healing": [
      "fracture healing, fracture callus",
      "mice, mouse, murine, rats, sheep, in vitro",
    ],
    "Tendon to bone": ["tendon-to-bone, tendon-bone, enthesis", "healing, regenerat*"],
    "Cartilage biology": ["articular cartilage", "in vitro, explant*, chondrogene*"],
    "Disc regeneration": [
      "intervertebral disc*, nucleus pulposus",
      "regenerat*, hydrogel*, stem cell*",
    ],
    "Fixation mechanics": [
      "finite element, biomechanical study",
      "plating, locking plate*, screw fixation, intramedullary nail*",
    ],
  },
  "general": {
    "AI in orthopedics": [
      ORTHOPEDICS,
      "artificial intelligence, machine learning, deep learning, large language model*",
    ],
    "Resident training": [
      ORTHOPEDICS,
      "residency, trainee*, surgical training, resident education",
    ],
    "Opioid use": [ORTHOPEDICS, "opioid*, multimodal analgesia"],
    "Surgeon wellbeing": [ORTHOPEDICS, "burnout, ergonomic*, occupational hazard*"],
    "Sustainability": [
      ORTHOPEDICS,
      "carbon footprint, environmental impact, environmental sustainability",
    ],
  },
};

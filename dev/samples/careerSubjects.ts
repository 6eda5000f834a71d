import type { JOURNALS_BY_KEY } from "./journals";
import type { ResearchField } from "./researchers";

interface FieldSubjects {
  journal: keyof typeof JOURNALS_BY_KEY;
  subjects: string[];
}

export const CAREER_SUBJECTS: Record<ResearchField, FieldSubjects> = {
  "sports": {
    journal: "sports",
    subjects: [
      "ACL reconstruction",
      "meniscal root repair",
      "patellofemoral ligament reconstruction",
      "high tibial osteotomy",
      "osteochondral allograft transplantation",
    ],
  },
  "arthroplasty": {
    journal: "arthroplasty",
    subjects: [
      "cementless total knee arthroplasty",
      "revision hip arthroplasty",
      "unicompartmental knee arthroplasty",
      "hip resurfacing",
      "outpatient total hip arthroplasty",
    ],
  },
  "trauma": {
    journal: "trauma",
    subjects: [
      "tibial nailing",
      "acetabular fracture fixation",
      "distal femoral plating",
      "pelvic ring fixation",
      "exchange nailing for nonunion",
    ],
  },
  "shoulder-elbow": {
    journal: "shoulder",
    subjects: [
      "rotator cuff repair",
      "reverse shoulder arthroplasty",
      "the Latarjet procedure",
      "radial head replacement",
      "distal biceps repair",
    ],
  },
  "hand-wrist": {
    journal: "hand",
    subjects: [
      "volar plating of the distal radius",
      "carpal tunnel release",
      "flexor tendon repair",
      "trapeziectomy",
      "scaphoid fixation",
    ],
  },
  "foot-ankle": {
    journal: "foot",
    subjects: [
      "total ankle replacement",
      "Achilles tendon repair",
      "hallux valgus correction",
      "subtalar arthrodesis",
      "lateral ankle ligament repair",
    ],
  },
  "spine": {
    journal: "spine",
    subjects: [
      "lumbar interbody fusion",
      "cervical disc replacement",
      "lumbar microdiscectomy",
      "adult deformity correction",
      "cervical laminoplasty",
    ],
  },
  "pediatrics": {
    journal: "pediatrics",
    subjects: [
      "periacetabular osteotomy in adolescents",
      "fusion for idiopathic scoliosis",
      "femoral lengthening",
      "guided growth of the knee",
      "surgery for relapsed clubfoot",
    ],
  },
  "oncology": {
    journal: "oncology",
    subjects: [
      "distal femoral endoprosthetic replacement",
      "soft tissue sarcoma resection",
      "curettage for giant cell tumor",
      "internal hemipelvectomy",
      "nailing of femoral metastases",
    ],
  },
  "infection": {
    journal: "infection",
    subjects: [
      "two-stage knee revision",
      "debridement with implant retention",
      "one-stage hip revision",
      "surgery for chronic osteomyelitis",
      "bone transport for infected nonunion",
    ],
  },
  "basic-science": {
    journal: "research",
    subjects: [
      "chondrocyte implantation",
      "scaffold-augmented tendon repair",
      "bone marrow concentrate grafting",
      "the induced membrane technique",
      "meniscal scaffold implantation",
    ],
  },
  "general": {
    journal: "medicine",
    subjects: [
      "day-case orthopedic surgery",
      "hip fracture surgery",
      "elective implant removal",
      "lower limb amputation",
      "joint replacement in rural hospitals",
    ],
  },
};

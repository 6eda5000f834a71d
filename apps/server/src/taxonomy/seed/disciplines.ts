import { allOf, anyOf, inField, list, type SeedSubspecialty } from "./notation";
import { ORTHOPEDIC_CONTEXT } from "./sharedWords";

export const ARTHROPLASTY: SeedSubspecialty = {
  id: "arthroplasty",
  name: "Arthroplasty",
  isDefault: false,
  isRegion: false,
  query: anyOf(
    inField(
      "tiab",
      `arthroplast*; hemiarthroplast*; joint|hip|knee|shoulder|ankle|elbow replacement*
      hip|knee|shoulder|joint prosthes*; periprosthetic; hip resurfacing; aseptic loosening
      unicompartmental; acetabular cup|component*; femoral stem*`,
    ),
    inField("majr", "Arthroplasty, Replacement; Joint Prosthesis"),
  ),
  terms: list(`
    arthroplast*; hemiarthroplast*; TKA; TKAs; TKR; TKRs; THAs; UKA; UKAs; UKR; TJA; TJAs; TJR
    rTKA; rTHA; RTSA; aTSA; PJI; PJIs; total knee|knees|joint|shoulder|ankle|elbow
    joint|hip|knee|shoulder|ankle|elbow|wrist|head replacement*|prosthes*|endoprosthes*
    periprosthetic; peri prosthetic; prosthetic joint*|hip*; hip|patellar resurfacing
    unicompartmental; unicondylar; aseptic loosening; dual mobility; cementless; uncemented
    acetabular|femoral|tibial|glenoid|humeral|patellar component*
    acetabular cup*|liner*|revision*; femoral|humeral|cemented stem*; glenosphere*
    polyethylene wear|liner*|insert*; metal on metal|polyethylene
    ceramic on ceramic|polyethylene; cruciate retaining; primary|revision THA
    total hip arthroplast*|replacement*; expandable|hinged|hinge prosthes*; megaprosthes*
    endoprosthetic; distal|proximal femoral|femur|tibial replacement*`),
  weakTerms: list(`
    THR; THRs; TSA; TAA; TAR; kinematic alignment; linked polyethylene; THA; endoprosthes*
    reimplantation`),
  excludedTerms: list(`
    disc|disk|cervical|lumbar|interposition|suspension|resection arthroplast*
    conversion|converted|progression to arthroplast*|THA|TKA|THR|TKR
    conversion|converted|progression to total hip|knee arthroplast*|replacement*
    arthroplasty free; conversion|converted|progression to total|reverse shoulder arthroplast*
    conversion|converted|progression to hip|knee arthroplast*|replacement*
    periprosthetic seroma*|leak*|regurgitation`),
  meshHeadings: list(`
    Arthroplasty, Replacement; Arthroplasty, Replacement, Hip|Knee|Shoulder|Elbow|Ankle|Finger
    Hemiarthroplasty; Joint|Hip|Knee|Shoulder|Elbow Prosthesis; Periprosthetic Fractures`),
};

export const PEDIATRICS: SeedSubspecialty = {
  id: "pediatrics",
  name: "Pediatrics",
  isDefault: false,
  isRegion: false,
  query: anyOf(
    inField(
      "tiab",
      `pediatric|paediatric orthop*; idiopathic|onset scoliosis; clubfoot; Perthes; physeal
      developmental dysplasia; capital femoral epiphysis; skeletally immature; epiphysiodesis
      hemiepiphysiodesis; limb lengthening; osteogenesis imperfecta; arthrogryposis`,
    ),
    allOf(inField("ti", "child*; pediatric*; paediatric*; adolescen*; infan*"), ORTHOPEDIC_CONTEXT),
  ),
  terms: list(`
    pediatric|paediatric orthop*; growing rod*; onset|congenital|neuromuscular scoliosis
    vertebral body tethering; clubfoot; clubfeet; Ponseti; Perthes
    capital|upper femoral epiphys*; SCFE; Pavlik; skeletally immature; physeal; physis; physes
    transphyseal; Salter Harris; epiphysiodes*; hemiepiphysiodes*; guided growth; Blount*
    Osgood Schlatter; Gartland; spica cast*; osteogenesis imperfecta; arthrogryposis
    brachial plexus birth; congenital pseudarthrosis; congenital muscular torticollis
    idiopathic scoliosis; hemimelia; growth friendly; congenital femoral deficiency
    tarsal coalition*; apophysitis; Scheuermann*; elastic stable intramedullary
    buckle|torus|greenstick|triplane fractur*`),
  weakTerms: list(`
    child; children*; childhood; pediatric*; paediatric*; adolescen*; infan*; neonat*; newborn*
    toddler*; teenage*; youth*; juvenile; boy; boys; girl; girls; high school; cerebral palsy
    supracondylar humer*; little league*; spina bifida; myelomeningocele; spinal muscular atrophy
    Duchenne; congenital; skeletal maturity|immaturity; growth plate*; Risser; schoolchildren
    2|3|4|5|6|7|8|9|10|11|12|13|14|15|16|17 year old`),
  excludedTerms: list(`
    Child Pugh; adult onset scoliosis; infantry; adult idiopathic scoliosis`),
  meshHeadings: list(`
    Child; Child, Preschool; Infant; Infant, Newborn; Pediatrics; Clubfoot
    Legg-Calve-Perthes Disease; Slipped Capital Femoral Epiphyses; Salter-Harris Fractures`),
};

export const INFECTION: SeedSubspecialty = {
  id: "infection",
  name: "Infection",
  isDefault: false,
  isRegion: false,
  query: anyOf(
    inField(
      "tiab",
      `joint|periprosthetic|bone|musculoskeletal|spinal|osteoarticular infection*; osteomyelitis
      fracture related infection*; septic arthritis; spondylodiscitis; pyomyositis
      spinal|skeletal|osteoarticular tuberculosis; epidural abscess*; pyogenic sacroiliitis`,
    ),
    allOf(inField("ti", "infect*; antibiotic*; biofilm*; tubercul*"), ORTHOPEDIC_CONTEXT),
    inField("majr", "Bone Diseases, Infectious"),
  ),
  terms: list(`
    joint|periprosthetic|bone|musculoskeletal|spinal|spine|osteoarticular|orthop* infection*; PJI
    PJIs; fracture related infection*; osteomyelitis; septic|pyogenic|infectious arthritis
    spondylodisc*; discitis; pyogenic|tuberculous|infectious|brucell* spondylitis; Pott's disease
    spinal|skeletal|osteoarticular tuberculosis; pyogenic flexor tenosynovitis; DAIR
    infected nonunion*; cement|articulating|antibiotic spacer*; epidural abscess*; pyomyositis
    pyogenic|septic sacroiliitis`),
  weakTerms: list(`
    infect*; reinfect*; septic; SSI; SSIs; FRI; antibiotic*; antimicrobial*; antibacterial
    antisep*; biofilm*; bacteri*; microbiolog*; staphylococc*; MRSA; acnes; fungal; tuberculo*
    abscess*; vancomycin; gentamicin; cefazolin; povidone; chlorhexidine; pathogen; pathogens
    necrotizing|necrotising fasciitis; stage exchange; brucell*; mycobacter*`),
  excludedTerms: list("HIV|COVID-19|CoV-2|tract|viral|respiratory infect*; no infection*"),
  meshHeadings: list(`
    Prosthesis-Related Infections; Surgical Wound Infection; Osteomyelitis; Arthritis, Infectious
    Discitis; Tuberculosis, Spinal|Osteoarticular; Bone Diseases, Infectious; Antibiotic Prophylaxis`),
};

export const ONCOLOGY: SeedSubspecialty = {
  id: "oncology",
  name: "Oncology",
  isDefault: false,
  isRegion: false,
  query: anyOf(
    inField("ti", "osteosarcoma*; Ewing; bone|skeletal metasta*; osteochondroma*; chordoma*"),
    inField(
      "tiab",
      `bone|musculoskeletal tumor*|tumour*|sarcoma*; soft tissue sarcoma*|tumor*; chondrosarcoma*
      orthopedic|orthopaedic|musculoskeletal oncology; giant cell tumor*|tumour*; osteoid osteoma*
      enchondroma*; chondroblastoma*; bone cyst*; metastatic bone disease; spinal metasta*
      megaprosthes*; endoprosthetic reconstruction; limb salvage surgery; villonodular synovitis`,
    ),
  ),
  terms: list(`
    osteosarcoma*; chondrosarcoma*; soft tissue sarcoma*|tumor*|tumour*; chordoma*
    osteochondroma*; enchondroma*; osteoblastoma*
    bone|musculoskeletal|osseous|spinal|spine|vertebral|sacral|cartilaginous tumor*|tumour*|neoplas*
    bone|skeletal|osseous|spinal|spine|vertebral metasta*; metastatic bone|spin*
    chondroblastoma*; orthop*|musculoskeletal oncolog*; giant cell tumor*|tumour*; GCTB; TGCT
    osteoid osteoma*; bone cyst*; fibrous dysplasia; multiple exostoses; villonodular synovitis
    adamantinoma*; synovial chondromatosis; megaprosthes*; endoprosthetic reconstruction*
    hemipelvectom*; rotationplast*; sacrectom*; limb salvage|sparing surger*
    Ewing|Ewing's|synovial|bone|extremity sarcoma*
    sarcoma* of the extremit*|limb*|pelvis|spine|thigh; limb sarcoma*; sarcoma* of bone
    atypical lipomatous; sarcoma survivor*|surgery|resection*`),
  weakTerms: list(`
    tumor*; tumour*; neoplas*; malignan*; metasta*; oncolog*; sarcoma*; liposarcoma*; myeloma*
    leiomyosarcoma*; rhabdomyosarcoma*; myxofibrosarcoma*; fibrosarcoma*; lymphoma*; carcinoma*
    schwannoma*; lipoma*; hemangioma*; haemangioma*; desmoid; chondroma*; cancer*
    pathologic|pathological|impending fractur*`),
  excludedTerms: list(`
    tumor|tumour necrosis; subchondral bone cyst*; metastatic infection*|abscess*
    malignant hyperthermia`),
  meshHeadings: list(`
    Bone|Spinal|Femoral|Muscle Neoplasms; Soft Tissue Neoplasms; Osteosarcoma; Chondrosarcoma
    Sarcoma; Sarcoma, Ewing|Synovial; Giant Cell Tumor of Bone; Chordoma; Osteochondroma
    Osteoma, Osteoid; Bone Cysts; Bone Cysts, Aneurysmal`),
};

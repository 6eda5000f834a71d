import { GENERAL_SUBSPECIALTY_ID } from "../taxonomy";
import { allOf, anyOf, inField, list, type SeedSubspecialty } from "./notation";

export const BASIC_SCIENCE: SeedSubspecialty = {
  id: "basic-science",
  name: "Basic science",
  isDefault: false,
  isRegion: false,
  query: anyOf(
    inField(
      "ti",
      `cartilage; chondrocyte*; chondrogen*; tendon*; tenocyte*; osteoblast*; osteoclast*
      osteocyte*; osteogen*; osseointegration; bone regeneration|healing|repair|defect*|formation
      bone tissue|cement*|graft*|loss; cortical|trabecular|cancellous bone; nucleus pulposus`,
    ),
    inField("tiab", "articular cartilage; fracture|tendon healing; bone tissue engineering"),
    allOf(
      inField("tiab", "biomechanic*; cadaver*; finite element"),
      inField("tiab", "screw*; ligament*; tendon*; femur; tibia; spine; suture anchor*"),
    ),
  ),
  terms: list(`
    chondrocyt*; chondrogen*; tenocyt*; tenogen*; osteoblast; osteoblasts; osteoblastic
    osteoclast*; osteocyt*; osteogenic; osteoinduct*; osteoconduct*; nucleus pulposus cell*
    sawbone*; bone|cartilage|tendon|disc regeneration; bone|cartilage|tendon tissue engineering
    osteogenesis; osteoblastogen*; synoviocyt*`),
  weakTerms: list(`
    cadaver*; finite element; in vitro|silico; ex vivo; laboratory study; specimens; fresh frozen
    load to failure; failure|ultimate load*; cyclic* load*; pullout; mechanical test*; rat; rats
    mouse; mice; murine; rabbit*; porcine; ovine; bovine; sheep; goat*; canine; minipig*
    animal model*|study|experiment*; Sprague; Wistar; hydrogel*; biomaterial*; biocompatib*
    gene|protein|mRNA expression; signaling; signalling; apoptosis; autophagy; ferroptosis
    macrophage*; fibroblast*; exosom*; transcriptom*; proteom*; western blot*
    cell culture*|line*|viability|proliferation; simulator; tribolog*; synthetic|composite bone*
    computational|musculoskeletal|numerical model*|simulation*; computer simulation*
    biomechanical study|analysis|comparison|evaluation|test*|investigation|properties|model*|strength|stability|performance|assessment
    biomechanically; biomechanics; gene; genes; genetic variant*; epigenetic*; microRNA*; miR
    RNA; progenitor*; senescen*; extracellular matrix|vesicle*; anatomic|anatomical study
    motion capture; contact pressure*|stress*|mechanics; von Mises; preclinical; scaffold
    scaffolds; nanofib*; nanocomposite*; nanotub*; nanomaterial*; nanozyme*; simulation study
    biomechanical effect*; stromal cell*; molecular mechanism*|pathway*; knockout`),
  excludedTerms: list(`
    chondrocyte implantation|transplantation; osteogenic sarcoma*; fresh frozen allograft*|plasma
    tissue|culture|biopsy|intraoperative specimens; osteogenesis imperfecta
    distraction osteogenesis; bovine collagen`),
  meshHeadings: list(`
    Cadaver; Finite Element Analysis; Disease Models, Animal; Rats; Mice; Rabbits; Sheep; Swine
    Cells, Cultured; Chondrocytes; Osteoblasts; Osteoclasts; Tissue Engineering|Scaffolds
    Materials Testing`),
};

export const GENERAL: SeedSubspecialty = {
  id: GENERAL_SUBSPECIALTY_ID,
  name: "General orthopedics",
  isDefault: false,
  isRegion: false,
  query: anyOf(
    inField("tiab", "orthoped*; orthopaed*; heterotopic ossification"),
    inField("ti", "musculoskeletal; osteoarthr*; osteonecrosis; osteotom*; arthrodes*"),
    inField("ti", "osteoporo*; transtibial; transfemoral amput*; limb reconstruction"),
    inField("majr", "Orthopedics; Orthopedic Procedures; Orthopedic Surgeons"),
  ),
  terms: list(`
    orthoped*; orthopaed*; orthogeriatric*; orthobiologic*; orthoplastic; osteoarthr*; arthrodes*
    musculoskeletal injur*|disorder*|condition*|surg*|care|disease*|pain|imaging; osteotom*
    osteonecrosis; avascular necrosis; heterotopic ossification; arthrofibrosis; tendon; tendons
    tenotom*; articular cartilage; subchondral
    bone graft*|cement*|defect*|healing|repair|transport
    limb lengthening|reconstruction|deformit*; limb|leg length discrepanc*; Ilizarov; Kirschner
    transtibial|transfemoral amput*; femur; femurs; tibia; tibias; long bone*; suture anchor*
    bone formation|remodel*|resorption|strength|quality|microarchitectur*|fragility
    cortical|trabecular|cancellous bone*; osteoporo*; osseointegrated prosthes*
    lengthening nail*; distraction osteogenesis; targeted muscle reinnervation`),
  weakTerms: [],
  excludedTerms: list(`
    dental; dentist*; dentin*; tooth; teeth; molar; molars; premolar*; incisor*; periodont*
    denture*; orthodont*; endodont*; prosthodont*; odontogenic; edentulous; gingiv*; malocclusion
    occlusal; peri implantitis; alveolar bone|ridge|cleft; sinus floor|lift
    oral surg*|cavity|cancer|health; jaw; jaws; mandib*; maxill*; temporomandibular; TMJ
    orthognathic; zygoma*; Le Fort; craniofacial; craniomaxillofacial; craniosynostos*
    cranioplast*; craniotom*; skull; facial; orbital; nasal; rhinoplast*; temporal bone*
    cochlea*; auricular; microtia; laryn*; eyelid*; veterinar*; dog; dogs; cat; cats; feline
    horse; horses; equine; foal*; racehorse*; client owned; broiler*; laying hens; cattle
    cranial cruciate; fossil*; archaeolog*; forensic; rheumatoid; psoria*; spondyloarthr*
    ankylosing spondylitis; juvenile idiopathic arthritis; lupus; gout; vasculitis; methotrexate
    DMARD*; antirheumatic; adalimumab; etanercept; tofacitinib; leukemi*; leukaemi*
    myelodysplas*; hematopoie*; haematopoie*; marrow transplant*|failure; thoracic outlet
    first rib; rib fractur*|resection*; sternotom*; thoracotom*; thoracoscop*; cardiac surg*
    coronary; aortic; endovascular; angioplast*; stent*; subclavian; thrombolysis
    peripheral arter*; limb ischemia|ischaemia; limb threatening; varicose; hemodialysis
    cesarean; caesarean; hysterectom*; laparoscop*; cholecystectom*; inguinal hernia*; mastectom*
    breast implant*|reconstruction|augmentation; cervical cancer*; uterine; penile; urethr*
    stroke; poststroke; hemipleg*; multiple sclerosis; rock; rocks; shale; concrete; stifle*
    breast cancer survivor*; sentinel lymph; vena cava; fibromyalgia; retroperitoneal sarcoma*
    zirconia crown*; root canal*; composite resin*; tympan*; strabismus; cornea*; mitral
    tracheal cartilage|stenosis; palate; palatal; systemic sclerosis; scleroderma; Sjogren*
    dermatomyositis; polymyalgia; hepatocellular; ductility; crack propagation; welding
    thalassemi*; aplastic; hand hygiene; vascular|valve|arterial calcification; atherosclero*
    clivus; clival; sinonasal`),
  meshHeadings: list("Orthopedics; Orthopedic Procedures|Surgeons; Osteoarthritis; Arthrodesis"),
};

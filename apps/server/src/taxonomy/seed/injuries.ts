import { allOf, anyOf, inField, list, type SeedSubspecialty } from "./notation";

export const SPORTS: SeedSubspecialty = {
  id: "sports",
  name: "Sports medicine",
  isDefault: true,
  isRegion: false,
  query: anyOf(
    inField(
      "tiab",
      `arthroscop*; cruciate; meniscal; rotator cuff; labral; tendinopath*; osteochondr*; chondral
      ligament reconstruction|injur*|repair; tendon rupture*|repair|injur*|healing; return to sport*
      cartilage repair|defect*|injur*; sport|sports|athletic|overuse|hamstring|running injur*
      shoulder|patellar|ankle instability; femoroacetabular impingement
      exertional compartment syndrome; bone stress injur*`,
    ),
    allOf(inField("ti", "athlet*; sport*; players; runners"), inField("ti", "injur*; pain")),
    inField("majr", "Athletic Injuries; Tendon Injuries; Arthroscopy"),
  ),
  terms: list(`
    arthroscop*; cruciate; ACLR; ACLRs; MPFL*; meniscal; menisci; meniscectom*
    ligament* reconstruction*|injur*|repair*|tear*|rupture*; multiligament*
    posterolateral corner; collateral|patellofemoral|anterolateral|talofibular ligament*
    rotator cuff*; cuff tear*|repair*; supraspinatus|subscapularis tear*|tendon*
    superior capsul* reconstruction*; labral; labrum; Bankart; Latarjet; Hill Sachs; remplissage
    SLAP tear*|lesion*|repair*; tenodesis; Brostrom
    tendon rupture*|repair*|injur*|tear*|reconstruction*; Achilles rupture*|repair*
    distal biceps; tendinopath*; tendinitis; tendonitis; tendinosis; epicondylitis; tennis elbow
    jumper's knee; shoulder|glenohumeral|patellar|patellofemoral|ankle|elbow|anterior instabilit*
    ankle sprain*; trochleoplast*; shoulder stabili*
    femoroacetabular|subacromial|shoulder|hip|ankle impingement; patellofemoral pain
    cartilage repair*|defect*|injur*|restoration|lesion*; chondral; osteochondral
    osteochondritis; chondrocyte implantation|transplantation; mosaicplasty; athletic pubalgia
    sport|sports|athletic|overuse|hamstring|running|groin|throwing injur*; hamstring strain*
    sport*|running related injur*; proximal hamstring*; tibial stress syndrome; Tommy John
    ACL reconstruct*|injur*|tear*|rupture*|graft*|deficien*|repair*|surg*; patellar dislocation*
    recurrent|anterior shoulder dislocation*; hip microinstability; native hip instability
    rupture* of the Achilles; ruptured Achilles
    muscle|calf|adductor|quadriceps injur*|strain*|tear*; bone stress injur*; ligament* surg*
    tubercle osteotom*; musculotendinous|myotendinous injur*|tear*; extensor mechanism rupture*
    injury prevention program*; time loss injur*
    injur* in athletes|runners|sport|sports|football|soccer|elite|professional|collegiate
    football|soccer|rugby|basketball|ski|skiing|match injur*; plantar plate injur*|tear*
    exertional compartment syndrome*; medial|lateral|discoid meniscus
    meniscus tear*|repair*|injur*|root*|allograft*|surg*|regeneration`),
  weakTerms: list(`
    athlet*; sport; sports; sporting; players; return to play; football; soccer; basketball
    rugby; baseball; pitchers; hockey; runners; dancers; skiers; gymnast*; FAI; FAIS; RCR; ARCR
    PCL; UCL; hamstring*; ACL; volleyball; handball; tennis; golf*; skating; swimmers; climbers
    wrestl*; pitching; throwers; meniscus; microfractur*`),
  excludedTerms: list(`
    cruciate retaining|substituting|sacrificing|stabili*|retention
    cruciate ligament retaining|retention|substituting|sacrific*|resection
    rotator cuff arthropathy; rotator cuff tear arthropathy; cuff tear arthropathy
    intact rotator cuff; flexor|extensor tendon repair*|injur*|rupture*|reconstruction*
    ligament reconstruction and|with tendon interposition; cruciate ligament transection
    destabili* of the medial meniscus; total hip impingement; sport* and recreation`),
  meshHeadings: list(`
    Athletic Injuries; Sports Medicine; Return to Sport; Athletes; Arthroscopy; Tendinopathy
    Anterior Cruciate Ligament Injuries|Reconstruction; Tibial Meniscus Injuries; Bankart Lesions
    Rotator Cuff Injuries; Femoracetabular Impingement; Sprains and Strains; Patellar Dislocation`),
};

export const TRAUMA: SeedSubspecialty = {
  id: "trauma",
  name: "Trauma",
  isDefault: true,
  isRegion: false,
  query: anyOf(
    allOf(
      inField("ti", "fractur*; dislocation*"),
      inField("tiab", "bone*; patient*; injur*; fixation; trauma*; osteopor*; surg*"),
    ),
    inField(
      "tiab",
      `fracture fixation|healing|surgery; open|hip|pelvic|fragility fracture*; nonunion*; malunion*
      internal|external fixation; osteosynthesis; intramedullary nail*; locking plate*; polytrauma*
      pelvic ring; orthopedic|orthopaedic|extremity trauma; acute compartment syndrome; Ilizarov`,
    ),
    inField("majr", "Fractures, Bone; Fracture Fixation"),
  ),
  terms: list(`
    fractur*; refractur*; nonunion*; non union*; malunion*; malunited; ununited; delayed union
    osteosynthes*; internal fixation; external fixat*; ORIF; locking|locked|volar plat*
    intramedullary|cephalomedullary|femoral|tibial|elastic|retrograde nail*; plate fixation
    dynamic|sliding hip screw*; pelvic ring; polytrauma*; Masquelet; Gustilo; mangled
    orthopedic|orthopaedic|extremity|musculoskeletal|skeletal|limb|spine|spinal|hand trauma*
    acute compartment syndrome*; Lisfranc|syndesmo*|thoracolumbar|physeal|perilunate injur*
    elbow|knee|perilunate|traumatic|acromioclavicular|facet dislocation*; Monteggia
    terrible triad; acromioclavicular|sternoclavicular joint dislocation*|injur*
    orthopedic|orthopaedic injur*; fingertip amputation*|injur*
    traumatic shoulder|hip|posterior dislocation*; degloving; Morel Lavallee
    bony|osseous avulsion*`),
  weakTerms: list(`
    nailing; plating; closed reduction; gunshot; compartment syndrome*; replant*
    spine|spinal|crush|blast injur*; traumatic amputation*|spinal; injury severity; DRF; DRFs
    OVCF*; trauma patient*|center*|centre*|surg*|care|registry|system*
    major|severe|blunt|penetrating|pelvic|multiple trauma`),
  excludedTerms: list(`
    fracture toughness|resistance|mechanics|strength|surface*|energy
    stent|penile|root|tooth|catheter|lead|rod|stem|ceramic|liner|implant|instrument fractur*
    hydraulic fractur*; pathologic|pathological|impending fractur*; graft* and internal fixation
    fusion and internal fixation; debridement and internal fixation
    fracture behavio*|stress|strain; brittle|ductile fracture; orthop* and trauma surg*
    cervical plate fixation; cervical plating`),
  meshHeadings: list(`
    Fractures, Bone|Open|Ununited|Malunited|Comminuted|Compression; Fracture Fixation|Healing
    Fracture Fixation, Internal|Intramedullary; Fracture Dislocation; Open Fracture Reduction
    Hip|Femoral|Tibial|Humeral|Radius|Ulna|Ankle|Shoulder|Spinal|Wrist|Periprosthetic Fractures
    Femoral Neck Fractures; Osteoporotic Fractures; Multiple Trauma; External Fixators`),
};

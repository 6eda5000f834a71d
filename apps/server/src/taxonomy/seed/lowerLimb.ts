import { allOf, anyOf, inField, list, type SeedSubspecialty } from "./notation";
import { AILMENT, ORTHOPEDIC_CONTEXT } from "./sharedWords";

export const KNEE: SeedSubspecialty = {
  id: "knee",
  name: "Knee",
  isDefault: true,
  isRegion: true,
  query: anyOf(
    inField("ti", "knee; knees; ACL"),
    inField(
      "tiab",
      `cruciate; ACL reconstruction|injury|tear; meniscal; meniscectom*; patell*; tibiofemoral
      tibial plateau|osteotomy; gonarthr*; genu varum|valgum; knee pain|injur*|surgery|replacement*`,
    ),
    allOf(inField("tiab", "knee; knees; meniscus"), ORTHOPEDIC_CONTEXT),
    inField("majr", "Knee Joint; Knee Injuries"),
  ),
  terms: list(`
    knee ${AILMENT}; knee arthro*; total|unicompartmental|unicondylar|painful|arthritic knee*
    cruciate; ACLR; ACLRs; TKA; TKAs; TKR; TKRs; UKA; UKAs; UKR; rTKA; gonarthr*; meniscal
    menisci; meniscectom*; menisco*; patell*; peripatellar; parapatellar; infrapatellar
    prepatellar; tibiofemoral; femorotibial; tibio femoral; MPFL*; trochleoplast*
    trochlear dysplasia|groove; tibial plateau*|tubercle|tuberosity|slope*|spine|eminence
    tibial component*|insert*|tray*|baseplate*|tunnel*; high|proximal tibial osteotom*; OWHTO
    MOWHTO; distal femur*|femoral; proximal tibia*; femoral condyl*; supracondylar femur|femoral
    genu var*|valg*|recurvatum; anterolateral ligament*; posterolateral corner; multiligament*
    extra-articular|extraarticular tenodesis; quadriceps tendon*; iliotibial band syndrome
    Osgood Schlatter; Blount*; popliteal|Baker|Baker's cyst*; popliteus; jumper's|runner's knee
    ACL reconstruct*|injur*|tear*|rupture*|graft*|deficien*|repair*|surg*
    knee ligament*|cartilage|brac*|stiffness|condition*; knee extensor mechanism; Segond
    Schatzker; tibial osteotom*; ramp lesion*; medial|lateral|discoid meniscus
    meniscus tear*|repair*|injur*|root*|allograft*|surg*|regeneration`),
  weakTerms: list(`
    knee; knees; KOA; HTO; PCL; MCL; medial collateral ligament*; extensor mechanism
    kinematic|mechanical alignment; adductor canal; genicular; ACL; quadriceps; semitendinosus
    pes anserin*; Hoffa*; proximal tibiofibular; hamstring autograft*|graft*|harvest*; meniscus`),
  excludedTerms: list(`
    below|above knee; below|above the knee; knee chest; hip knee and|or ankle
    Achilles and patellar reflex*`),
  meshHeadings: list(`
    Knee; Knee Joint; Knee Injuries; Knee Dislocation; Knee Fractures; Knee Prosthesis; Patella
    Osteoarthritis, Knee; Arthroplasty, Replacement, Knee; Anterior|Posterior Cruciate Ligament
    Anterior Cruciate Ligament Injuries; Anterior|Posterior Cruciate Ligament Reconstruction
    Menisci, Tibial; Tibial Meniscus Injuries; Meniscectomy; Patellar Dislocation|Ligament
    Patellofemoral Joint; Patellofemoral Pain Syndrome; Medial Collateral Ligament, Knee
    Tibial Plateau Fractures; Femoral Fractures, Distal; Genu Varum|Valgum`),
};

export const HIP: SeedSubspecialty = {
  id: "hip",
  name: "Hip",
  isDefault: true,
  isRegion: true,
  query: anyOf(
    inField("ti", "hip; hips"),
    inField(
      "tiab",
      `acetabul*; periacetabular; femoroacetabular; femoral head|neck|stem; proximal femur|femoral
      trochanter*; intertrochanteric; pertrochanteric; subtrochanteric; Perthes
      capital femoral epiphysis; hip pain|surgery|dysplasia|replacement*|resurfacing`,
    ),
    allOf(inField("tiab", "hip; hips"), ORTHOPEDIC_CONTEXT),
    inField("majr", "Hip Joint; Hip Injuries"),
  ),
  terms: list(`
    hip ${AILMENT}
    hip arthro*|hemiarthro*|dysplasia|resurfacing|preserv*|impingement|displacement
    dysplasia|dislocation of the hip*; dysplastic|snapping|painful hip*; THAs; rTHA; coxarthr*
    acetabul*; periacetabular; femoroacetabular; femoro acetabular; cam|pincer morpholog*|lesion*
    femoral head*|stem*|offset; femoral neck fractur*|system; neck of femur; neck of the femur
    proximal femur*|femoral; trochanter*; intertrochanter*; pertrochanter*; subtrochanter*
    peritrochanter*; cephalomedullary; Perthes; capital|upper femoral epiphys*; SCFE; ONFH
    coxa vara|valga; dual mobility; ligamentum teres tear*|reconstruction; ischiofemoral
    gluteal|abductor tendin*|tendon*; gluteus medius tear*|repair*|tendon*; proximal hamstring*
    total hip*; primary|revision THA; hip labr*|capsul*|cartilage; Vancouver B|B1|B2|B3|C; Pavlik
    Dorr; Crowe; Pipkin; after|following|undergoing THA; hip surveillance`),
  weakTerms: list(`
    hip; hips; THR; THRs; DDH; FAI; FAIS; PAO; PFNA; femoral neck; direct anterior; iliopsoas
    groin pain; fascia iliaca; pericapsular nerve; THA; femoral anteversion|version; piriformis
    gluteal`),
  excludedTerms: list(`
    waist hip; waist to|and hip; hip circumference*|ratio*|hop; hip knee ankle
    hip knee and|or ankle; hip exercise*|strengthening; iliopsoas abscess*
    iliopsoas muscle abscess*; total hip BMD|bone`),
  meshHeadings: list(`
    Hip; Hip Joint|Injuries|Fractures|Dislocation|Prosthesis; Osteoarthritis, Hip; Acetabulum
    Arthroplasty, Replacement, Hip; Femoral Neck Fractures; Proximal Femoral Fractures; Femur Head
    Femur Head Necrosis; Femoracetabular Impingement; Developmental Dysplasia of the Hip
    Hip Dislocation, Congenital; Legg-Calve-Perthes Disease; Slipped Capital Femoral Epiphyses`),
};

export const FOOT_ANKLE: SeedSubspecialty = {
  id: "foot-ankle",
  name: "Foot & ankle",
  isDefault: false,
  isRegion: true,
  query: anyOf(
    inField(
      "tiab",
      `foot and ankle; ankle sprain*|instability|injur*|surgery|replacement*|pain; foot surgery
      Achilles tend*|rupture*; hallux; bunion*; metatars*; calcane*; talus; talar; subtalar
      malleol*; Lisfranc; syndesmo*; hindfoot; midfoot; flatfoot; clubfoot; plantar fasci*
      heel pain; Charcot foot|neuroarthropathy; Morton's neuroma`,
    ),
    inField("ti", "ankle; foot orthos*"),
    allOf(inField("tiab", "foot; feet; ankle*; toe"), ORTHOPEDIC_CONTEXT),
    inField("majr", "Ankle Injuries; Foot Injuries; Foot Deformities"),
  ),
  terms: list(`
    ankle|foot|toe|forefoot ${AILMENT}; ankle arthro*|fusion*|ligament*; foot and ankle
    foot ankle; Achilles; tendoachilles; hallux; bunion*; metatars*; tarsometatars*; calcane*
    talus; talar; subtalar; tibiotal*; talofibular; talonavicular; talocalcaneal; talocrural
    malleol*; bimalleolar; trimalleolar; pilon; plafond; Lisfranc; Chopart; syndesmo*; hindfoot
    midfoot; flatfoot; flatfeet; flat|club|cavus|Charcot foot|feet; clubfoot; clubfeet; talipes
    equinovarus; equinus; cavovarus; planovalgus; pes planus|cavus; Ponseti; plantar fasci*|plate
    heel pain; hammertoe*; Lapidus; hammer|claw|lesser|turf toe*
    tarsal tunnel|coalition*|navicular; Brostrom; ATFL; Haglund*; peroneal|fibularis tendon*
    posterior tibial tendon*; tibialis posterior|anterior tendon*; Morton|Morton's neuroma*
    Charcot neuroarthropath*|arthropath*|neuro*; Freiberg*; os trigonum
    progressive collapsing foot; deltoid|spring ligament*; supramalleolar; toe walking
    foot orthos*; diabetic foot osteomyelitis; tibialis posterior dysfunction
    Jones|Maisonneuve fractur*; tumor*|tumour*|injur*|arthritis|deformit* of the foot|ankle`),
  weakTerms: list(`
    ankle; ankles; foot; feet; toe; toes; heel; forefoot; rearfoot; plantar; tarsal; navicular
    hallucis; TAA; TAR; AOFAS; distal tibia*|fibula*; gastrocnemius recession; podiatr*`),
  excludedTerms: list(`
    ankle brachial; Achilles heel; foot and mouth; hand foot; foot process*; hip knee ankle
    heel strike; Achilles allograft*; Achilles tendon allograft*; distal tibia* allograft*`),
  meshHeadings: list(`
    Foot; Ankle; Ankle Joint|Injuries|Fractures; Foot Injuries|Deformities|Bones|Joints; Talus
    Achilles Tendon; Hallux Valgus|Rigidus; Calcaneus; Metatarsal Bones; Metatarsophalangeal Joint
    Subtalar Joint; Flatfoot; Clubfoot; Fasciitis, Plantar; Lateral Ligament, Ankle
    Arthroplasty, Replacement, Ankle`),
};

export const PROCEDURES = `
surgery, surgical, operative, operation > arthroplasty, reconstruction, repair, fixation, fusion, decompression, arthroscopy, resection, osteotomy, meniscectomy, discectomy
arthroplasty, replacement, joint replacement, joint arthroplasty, TJA, prosthesis, prostheses > hemi-arthroplasty ! unicompartmental knee arthroplasty, unicompartmental knee replacement, partial knee replacement
unicompartmental knee arthroplasty, unicompartmental knee replacement, partial knee replacement, partial knee, unicompartmental, unicondylar, UKA, UKR
reverse shoulder arthroplasty, reverse total shoulder arthroplasty, reverse shoulder replacement, reverse total shoulder, reverse arthroplasty, rTSA, RSA
hemi-arthroplasty, hemi, partial hip replacement
resurfacing
reconstruction
repair
fixation, fix, fixing, osteosynthesis, internal fixation, open reduction and internal fixation, open reduction internal fixation, ORIF > plate, nail, screw
fusion, arthrodesis > ACDF, TLIF, PLIF, ALIF, LLIF
ACDF, anterior cervical discectomy and fusion
TLIF, transforaminal lumbar interbody fusion
PLIF, posterior lumbar interbody fusion
ALIF, anterior lumbar interbody fusion
LLIF, lateral lumbar interbody fusion, XLIF
disc replacement, disc arthroplasty, disk replacement, artificial disc, TDR, CDA
decompression, release > laminectomy, laminoplasty, scalenectomy, rib resection
discectomy, microdiscectomy, diskectomy
vertebroplasty, PVP
kyphoplasty, PKP, BKP
vertebral augmentation, cement augmentation > vertebroplasty, kyphoplasty
arthroscopy, arthroscopic, arthroscopic surgery, keyhole surgery, keyhole
meniscectomy, partial meniscectomy, APM
osteotomy > HTO, PAO
high tibial osteotomy, HTO
periacetabular osteotomy, PAO
resection, excision, removal
amputation
limb salvage, limb-sparing, limb salvage surgery, limb-sparing surgery, limb salvage reconstruction > endoprosthesis, megaprosthesis, expandable prosthesis, biological reconstruction
lengthening
transfer
transplantation
tenodesis
tenotomy
pectoralis minor tenotomy, pectoralis minor release
lateral extra-articular tenodesis, lateral extra-articular procedure, extra-articular tenodesis, lateral tenodesis, LET, Lemaire
Latarjet, coracoid transfer
Bankart repair, Bankart
remplissage
acromioplasty, subacromial decompression
superior capsular reconstruction, superior capsule reconstruction, SCR
Brostrom
trochleoplasty
trapeziectomy
fasciotomy
fasciectomy
microfracture, marrow stimulation
autologous chondrocyte implantation, ACI, MACI
DAIR, debridement antibiotics and implant retention, implant retention
debridement
stabilization
manipulation under anesthesia, MUA
`;

/** Ways to perform a procedure, and the implants and grafts that it uses. */
export const TECHNIQUES = `
robotic, robot, robotic-assisted, robot-assisted, robotic arm-assisted
navigation, computer-assisted, computer navigation
patient-specific instrumentation, patient-specific, PSI
three-dimensional printing, 3D printing
cemented, bone cement, PMMA
cementless, un-cemented, non-cemented, press-fit
dual mobility
ceramic
polyethylene, HXLPE, XLPE
metal-on-metal
kinematic alignment, kinematically aligned
mechanical alignment, mechanically aligned
cruciate-retaining
posterior-stabilized
mobile-bearing
fixed-bearing
anterior approach, anterior-only, anterior-only approach, direct anterior approach, direct anterior, DAA
posterior approach, posterior-only, posterior-only approach, posterolateral approach
lateral approach, anterolateral approach
transaxillary
supraclavicular
infraclavicular
minimally invasive, MIS > percutaneous, endoscopic, thoracoscopic
outpatient, same-day discharge, same-day, day case, day surgery, ambulatory
one-stage, single-stage, 1-stage
two-stage, 2-stage
spacer
graft > autograft, allograft
autograft, autologous graft, autogenous
allograft, donor graft, cadaver graft
hamstring autograft, hamstring tendon autograft, hamstring graft, hamstring tendon graft > hamstring
patellar tendon autograft, patellar tendon graft, patellar tendon, bone-patellar tendon-bone, bone-patellar tendon-bone autograft, bone-tendon-bone, BPTB autograft, BPTB graft, BTB autograft, BTB graft, BPTB, BTB
quadriceps tendon autograft, quadriceps tendon graft, quadriceps autograft, quadriceps graft, quadriceps tendon, quad tendon, quad graft
peroneus longus, peroneus longus tendon, peroneus longus autograft, peroneus longus tendon autograft
synthetic graft, synthetic ligament, artificial ligament, LARS
single-bundle
double-bundle
single-row
double-row
all-inside
transtibial
anteromedial portal, anteromedial, transportal
remnant preservation, preserving the remnant, remnant-sparing, remnant
suture tape, internal brace, suture tape augmentation, suture augmentation
suture button, TightRope
suspensory, cortical button, Endobutton
interference screw
graft soaking, soaking, pre-soaking, soaking of the graft, soaking the graft
bioabsorbable, biodegradable, absorbable, bioresorbable
metal, metallic, titanium
augmentation
anchor
suture
staple
plate, locking plate
nail, intramedullary nail, cephalomedullary nail, IMN
screw
pedicle screw
Kirschner wire, K-wire, pinning
external fixation, external fixator
cage
growing rod
vertebral body tethering, tethering, VBT
short-segment
long-segment
irradiated
tourniquet
drain, drainage
`;

export const THERAPIES = `
tranexamic acid, tranexamic, TXA
aspirin, acetylsalicylic acid
anticoagulant, blood thinner, thromboprophylaxis > heparin, warfarin, DOAC
heparin, low-molecular-weight heparin, LMWH > enoxaparin, dalteparin
DOAC, direct oral anticoagulant > rivaroxaban, apixaban, dabigatran
vancomycin, vanco, vanc
antibiotic, abx, antimicrobial > vancomycin, cefazolin, gentamicin, tobramycin, rifampin, fluoroquinolone
fluoroquinolone, quinolone > ciprofloxacin, levofloxacin
povidone-iodine, betadine
chlorhexidine
corticosteroid, steroid, cortisone, glucocorticoid > dexamethasone, methylprednisolone, triamcinolone, prednisone
NSAID, anti-inflammatory, non-steroidal anti-inflammatory > ibuprofen, celecoxib, ketorolac, naproxen, meloxicam, diclofenac, indomethacin
acetaminophen, paracetamol
gabapentinoid > gabapentin, pregabalin
duloxetine
ketamine
dexmedetomidine
local anesthetic > bupivacaine, liposomal bupivacaine, ropivacaine, lidocaine
nerve block, block, regional anesthesia, blockade
adductor canal block, adductor canal, saphenous nerve block, ACB
femoral nerve block, femoral block, FNB
interscalene block, interscalene
fascia iliaca block, fascia iliaca
pericapsular nerve group block, PENG block
erector spinae plane block, ESPB
local infiltration analgesia, local infiltration, peri-articular injection, LIA
spinal anesthesia, neuraxial anesthesia
general anesthesia
WALANT, wide-awake
anesthesia
platelet-rich plasma, PRP > platelet-rich fibrin
hyaluronic acid, hyaluronate, viscosupplementation
stem cell, mesenchymal stem cell, stromal cell, MSC > BMAC
BMAC, bone marrow aspirate concentrate, bone marrow aspirate
bone morphogenetic protein, BMP, rhBMP
bisphosphonate > alendronate, zoledronic acid, risedronate
denosumab
teriparatide
romosozumab
vitamin D, cholecalciferol
vitamin C, ascorbic acid
calcium
collagen
glucosamine
creatine
testosterone
statin
metformin
glucagon-like peptide, GLP, GLP receptor agonist, GLP agonist > semaglutide, tirzepatide
botulinum toxin, botox
chemotherapy
radiotherapy, radiation therapy
non-operative, non-surgical, non-op, conservative, no surgery, without surgery > cast, rehabilitation alone, exercise therapy
physical therapy, physiotherapy, physio, rehabilitation, rehab, PT > exercise
exercise therapy, therapeutic exercise
exercise, training > strengthening, loading
resistance training, strength training, resistance exercise, strengthening
neuromuscular training, neuromuscular exercise > prevention program
prevention program, prevention programme, injury prevention program, warm-up, warmup
plyometric
heavy slow resistance
cross-education
stretching
manual therapy
massage
kinetic chain, kinetic chain exercise
perturbation training
balance training, proprioceptive training
aquatic therapy, hydrotherapy
biofeedback
thrombolysis
blood flow restriction, blood flow restriction training, BFR, BFRT
electrical stimulation, neuromuscular electrical stimulation, NMES, e-stim, estim
shockwave, shock wave, extracorporeal shockwave, extracorporeal shock wave, ESWT
cryotherapy, ice, cold therapy
continuous passive motion, CPM
whole-body vibration, vibration
tele-rehabilitation, telerehabilitation, telerehab, telemedicine, telehealth
virtual reality, VR
acupuncture
dry needling
laser
taping, kinesio taping, kinesiotaping
brace, boot, orthosis, orthoses, orthotic, splint
cast, plaster
immobilization > sling, cast
weight bearing, weightbearing, bear weight, put weight
mobilization, ambulation > functional rehabilitation, weight bearing, controlled motion
prehabilitation, prehab, pre-operative rehabilitation, pre-operative exercise
enhanced recovery, ERAS, fast-track
negative pressure wound therapy, NPWT, wound vac
Ponseti
Pavlik harness, Pavlik
MRI, magnetic resonance imaging, magnetic resonance
CT, computed tomography
ultrasound, ultrasonography, sonography
radiograph, X-ray, xray, radiography
artificial intelligence, AI, machine learning, deep learning > large language model, ChatGPT
C-reactive protein, CRP
alpha-defensin
injection, shot, jab
`;

/** Adjectives that count only next to the term that they modify. */
export const QUALIFIERS = `
early, earlier, immediate, accelerated
delayed, late
acute
chronic
open
closed
displaced
non-displaced, un-displaced
degenerative
traumatic
idiopathic
congenital
massive
irreparable
partial, partial-thickness
full-thickness
bilateral
anterior
posterior
medial
lateral
proximal
distal
volar
anatomic, anatomical
reverse
peri-prosthetic
topical, topically
intravenous, IV
oral
intra-articular
eccentric, heel drop
isokinetic
home, home-based
supervised
insertional
midportion, mid-portion
neurogenic
venous
arterial
burst
`;

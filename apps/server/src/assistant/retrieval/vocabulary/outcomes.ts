export const OUTCOMES = `
blood loss, bleeding, hemorrhage > hemoglobin drop, hemarthrosis, transfusion
transfusion, blood transfusion
infection > PJI, surgical site infection, septic arthritis, re-infection
PJI, peri-prosthetic joint infection, prosthetic joint infection, peri-prosthetic infection, joint infection
surgical site infection, wound infection, SSI > superficial infection, deep infection
thromboembolism, venous thromboembolism, thromboembolic, VTE, blood clot, clot, thrombosis, thromboses, thrombotic, vascular event, DVT, deep vein thrombosis, deep venous thrombosis > pulmonary embolism
complication, adverse event, adverse effect, side effect, go wrong > infection, morbidity, re-admission, thromboembolism
safety, safe, harm, harmful, dangerous, risky, safer > complication, thromboembolism
wound complication, wound healing, wound problem, dehiscence > surgical site infection
donor site morbidity, harvest site morbidity, donor site > anterior knee pain, kneeling pain
pain, painful, sore, ache, analgesia, analgesic, hurt > VAS, visual analog scale, visual analogue scale
opioid, painkiller, narcotic, opiate, opioid consumption > morphine, oxycodone, tramadol
function, functional > patient-reported outcome, disability
patient-reported outcome, patient-reported, PROM > IKDC, KOOS, HOOS, WOMAC, Lysholm, Tegner, ASES, DASH, QuickDASH, AOFAS, ODI, PROMIS, VISA, Harris hip score, Oxford knee score, Oxford hip score, Constant score, Knee Society score
IKDC, International Knee Documentation Committee
KOOS, Knee injury and Osteoarthritis Outcome Score
HOOS, Hip disability and Osteoarthritis Outcome Score
WOMAC, Western Ontario and McMaster Universities Osteoarthritis Index
ODI, Oswestry Disability Index, Oswestry
quality of life, QoL, HRQoL
satisfaction, satisfied, dissatisfaction
range of motion, ROM, range of movement
stiffness, stiff, arthrofibrosis
strength, muscle strength, stronger, weakness > torque
flexion strength, flexor strength > flexion torque
extension strength, extensor strength > extension torque
atrophy, muscle atrophy, muscle mass, muscle volume, muscle size > muscle thickness, cross-sectional area
return to sport, return to play, return to activity, back to sport, back to playing, make it back, resume sport, RTS, RTP > pre-injury level, return to competition ! return to sport after injury, return to sport criteria, return to sport test
return to sport test, return to sport criteria, RTS test, RTS criteria
return to work, back to work, RTW
return to running
revision, re-operation, revised, redo, second surgery, another surgery, another operation, repeat surgery, revision surgery
failure, fail > re-tear, revision ! heart failure, renal failure, kidney failure
re-tear, re-rupture, graft failure, graft rupture, re-injury, second injury, second ACL injury > reconstruction failure, ACLR failure ! fear of re-injury
survival, survivorship, longevity, durability, lifespan
mortality, death, die, died, dying
re-admission, re-admitted
length of stay, hospital stay, length of hospital stay, LOS
operative time, operating time, surgical time, operation time, duration of surgery
cost, cost-effective, economic, expensive, cheaper > QALY
dislocation
instability, unstable > dislocation
stability, laxity, stable > pivot shift, Lachman, side-to-side difference, instability
rotational stability, rotatory stability, rotational laxity, rotatory laxity, rotational instability, rotatory instability > pivot shift
recurrence, recur, come back, happen again, relapse, re-dislocation
union, healing, fusion rate > non-union ! wound healing
non-union, pseudarthrosis, pseudoarthrosis > union rate
malunion
loosening
subsidence
wear
osteolysis
heterotopic ossification
cement leakage, cement leak, leakage, leak, extravasation
adjacent fracture, adjacent vertebral fracture, adjacent level fracture, new vertebral fracture, new fracture, re-fracture, subsequent fracture, subsequent vertebral fracture, adjacent segment fracture
adjacent segment disease, adjacent segment degeneration, adjacent segment
proximal junctional kyphosis, PJK > proximal junctional failure, junctional complication
kyphosis, kyphotic
vertebral height, vertebral body height, height restoration
curve progression, curve worsening
curve, curvature, Cobb angle > curve progression ! learning curve, under the curve
lung function, pulmonary function, respiratory function, breathing > vital capacity
neurological recovery, neurologic recovery, neurological outcome, neurological improvement
tunnel widening, tunnel enlargement
graft maturation, graft maturity, graft healing, graft incorporation, ligamentization
alignment, malalignment
accuracy, accurate, precision > sensitivity
leg length discrepancy, limb length discrepancy, LLD
nerve injury, nerve palsy, nerve damage, neurapraxia
nausea, vomiting, PONV
delirium
swelling, edema, effusion
proprioception, proprioceptive, joint position sense
balance, postural control, postural stability
gait, walking
driving, return to driving, back to driving > braking
regeneration, bone regeneration, regrowth, regrow, grow back > bone formation
kinesiophobia, fear of re-injury, fear of movement, fear
psychological readiness, ACL-RSI
sleep
bone density, bone mineral density, BMD
kidney injury, acute kidney injury, kidney failure, renal failure, AKI
myocardial infarction, heart attack
stroke
organism, pathogen, bacteria, bug, germ, microorganism > staphylococcus, MRSA
pneumothorax
dysphagia
hematoma
patency
hop test, hop performance, hop distance
radiation exposure, radiation dose
learning curve
`;

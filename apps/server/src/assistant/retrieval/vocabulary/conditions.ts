export const CONDITIONS = `
fracture, fx, cracked, broken, broke, break
tear, rupture, torn, tore, ripped, blown, blew > injury, lesion, deficient
injury, injured > tear, trauma
lesion, defect
sprain
osteoarthritis, OA, arthritis, arthrosis, osteoarthritic, arthritic, degenerative joint disease, wear and tear, DJD ! septic arthritis, rheumatoid arthritis, inflammatory arthritis, psoriatic arthritis
rheumatoid arthritis, rheumatoid
septic arthritis
ankylosing spondylitis
gout
osteoporosis, osteoporotic, fragility > osteopenia
osteonecrosis, avascular necrosis, AVN, ONFH
osteomyelitis, bone infection
spondylodiscitis, discitis
abscess
tuberculosis, tuberculous, TB, Pott disease
tendinopathy, tendinitis, tendonitis, tendinosis
lateral epicondylitis, tennis elbow, lateral elbow tendinopathy
plantar fasciitis, plantar fasciopathy, plantar heel pain
adhesive capsulitis, frozen shoulder
femoroacetabular impingement, FAI, FAIS, hip impingement
impingement
dysplasia, dysplastic, DDH
slipped capital femoral epiphysis, SCFE, SUFE
Perthes, Legg-Calve-Perthes
clubfoot, clubfeet, club foot, talipes equinovarus
flatfoot, flat foot, flat feet, pes planus, progressive collapsing foot deformity
hallux valgus, bunion
hallux rigidus
carpal tunnel, CTS
cubital tunnel
thoracic outlet, TOS
trigger finger, trigger digit
Dupuytren, Dupuytren contracture
de Quervain
osteochondritis dissecans, OCD
scoliosis > adolescent idiopathic scoliosis
adolescent idiopathic scoliosis, AIS
deformity > scoliosis
stenosis
spondylolisthesis
spondylolysis
myelopathy
radiculopathy, sciatica, radicular pain
disc herniation, disk herniation, herniated disc, herniated disk, slipped disc, disc prolapse
low back pain, lower back pain, back pain, LBP
neck pain
patellofemoral pain, PFPS, runner knee
cauda equina
neurological deficit, neurologic deficit
compartment syndrome
cerebral palsy
tumor, bone tumor, tumor of bone, neoplasm, cancer, bone cancer, malignancy, oncology, oncologic > giant cell tumor, sarcoma, metastasis, myeloma
sarcoma > osteosarcoma, chondrosarcoma, Ewing sarcoma
giant cell tumor, giant cell tumor of bone, GCT, GCTB
metastasis, metastases, metastatic, bone metastases, mets
cyst
bone loss
varus
valgus
hypermobility, hyperlaxity, generalized joint laxity
`;

/** Patient groups, and the traits that are studied as risk factors. */
export const POPULATIONS = `
children, child, pediatric, kid, peds, childhood > adolescent, skeletally immature, infant
infant, baby, newborn, toddler
skeletally immature, open growth plate, open physes
adolescent, teenager, teen, youth
elderly, geriatric, older, senior, old people, old patient, old folk, grandma, grandpa, grandmother, grandfather > octogenarian, nonagenarian
young, younger > adolescent
age > older, younger
women, woman, female, girl
men, man, male, boy
sex, gender > female, male
athlete, athletic, player, sportsmen > runner, pitcher, dancer
soccer, football, footballer
basketball
baseball > pitcher
rugby
skiing, skier
elite, professional
military, soldier, active duty, service member
obesity, obese, BMI, body mass index, overweight, heavier
diabetes, diabetic, diabetes mellitus > HbA1c, hyperglycemia
smoking, smoker, tobacco, nicotine, cigarette
alcohol
pre-operative opioid, chronic opioid
tibial slope, posterior tibial slope, slope of the tibia
graft diameter, graft size
cannabis, marijuana
frailty, frail
sarcopenia
malnutrition, malnourished, hypoalbuminemia
anemia, anemic
depression, depressive
anxiety
dementia, cognitive impairment
kidney disease, renal disease, CKD, dialysis
pregnancy, pregnant
animal, animal model, preclinical > rat, mouse, mice, murine, rabbit, sheep, ovine, goat, pig, porcine, dog, canine
cadaver, cadaveric, cadaveric model
socioeconomic, deprivation, social determinants
`;

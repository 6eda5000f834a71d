export const ANATOMY = `
hip > femoral neck, intertrochanteric, acetabulum, proximal femur, femoral head, femoroacetabular
knee > ACL, meniscus, patellofemoral, tibiofemoral, tibial plateau
hip or knee > hip, knee
shoulder, glenohumeral > rotator cuff, glenoid, subacromial, proximal humerus
elbow > olecranon, radial head, distal humerus, capitellum
wrist > distal radius, scaphoid, scapholunate, TFCC
hand > finger, thumb, metacarpal ! other hand
finger, digit, phalanx, phalangeal
thumb, trapeziometacarpal, carpometacarpal, CMC
ankle, tibiotalar > malleolus, syndesmosis, talus
foot, feet > forefoot, midfoot, hindfoot, metatarsal, calcaneus, Lisfranc, toe, subtalar
spine, spinal > lumbar, cervical, thoracolumbar, cervicothoracic, lumbopelvic, spinopelvic, interbody, vertebral
vertebral, vertebra, vertebrae > thoracolumbar, spine
lumbar, lumbosacral
cervical ! cervical rib, cervical cancer
cervical rib
thoracic
spinal cord
sacroiliac, SI joint
sacrum, sacral
pelvis, pelvic, pelvic ring
acetabulum, acetabular
femur, femoral, thigh bone
femoral neck, neck of femur, intracapsular
intertrochanteric, trochanteric, pertrochanteric
subtrochanteric
proximal femur, proximal femoral
distal femur, distal femoral
tibia, tibial, shin, shinbone > pilon
fibula, fibular
shaft, diaphyseal, midshaft
patella, patellar, kneecap > patellofemoral
trochlea, trochlear
humerus, humeral
proximal humerus, proximal humeral
distal humerus, distal humeral
supracondylar
clavicle, clavicular, collarbone, collar bone
scapula, scapular, shoulder blade
acromioclavicular, AC joint
acromion, acromial
distal radius, distal radial
forearm > ulna, radius
calcaneus, calcaneal, heel
talus, talar
malleolus, malleolar
syndesmosis, syndesmotic
metatarsophalangeal, MTP
first rib, 1st rib
rib
ACL, anterior cruciate ligament, anterior cruciate
PCL, posterior cruciate ligament, posterior cruciate
MCL, medial collateral ligament
LCL, lateral collateral ligament
UCL, ulnar collateral ligament
MPFL, medial patellofemoral ligament
ATFL, anterior talofibular ligament
TFCC, triangular fibrocartilage complex, triangular fibrocartilage
anterolateral ligament
posterolateral corner, PLC
multi-ligament, multi-ligamentous
ligament, ligamentous
meniscus, meniscal, menisci
root
ramp
labrum, labral > SLAP
cartilage, chondral, osteochondral
rotator cuff, cuff > supraspinatus, subscapularis, infraspinatus
biceps
triceps
deltoid, deltoid ligament
pectoralis major
pectoralis minor
achilles, achilles tendon, tendo achillis, heel cord
hamstring, hamstring tendon > semitendinosus, gracilis
quadriceps, quad
gluteal, gluteus, abductor
psoas, iliopsoas
flexor
extensor
peroneal
tendon
muscle, muscular
nerve, neural
ulnar nerve
median nerve
radial nerve
sciatic nerve, sciatic
brachial plexus
disc, disk, intervertebral disc
epidural
growth plate, physis, physeal
lower limb, lower extremity, leg
upper limb, upper extremity
`;

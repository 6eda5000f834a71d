/**
 * Terms that stand for several concepts, as `concept + concept = term, term`. Expanding "THA"
 * lets it match "hip and knee replacement", and lets a follow-up question change only the joint.
 */
export const COMPOUNDS = `
hip + arthroplasty = THA, THR, total hip arthroplasty, total hip replacement, total hip, artificial hip, new hip
knee + arthroplasty = TKA, TKR, total knee arthroplasty, total knee replacement, total knee, artificial knee, new knee
shoulder + arthroplasty = TSA, aTSA, total shoulder arthroplasty, total shoulder replacement
ankle + arthroplasty = TAA, TAR, total ankle arthroplasty, total ankle replacement
revision + hip + arthroplasty = rTHA
revision + knee + arthroplasty = rTKA
hip + arthroscopy = hip scope
knee + arthroscopy = knee scope
shoulder + arthroscopy = shoulder scope
spine + surgery = back surgery
ACL + reconstruction = ACLR
anterolateral ligament + reconstruction = ALLR, ALL reconstruction
PCL + reconstruction = PCLR
MPFL + reconstruction = MPFLR
UCL + reconstruction = UCLR, Tommy John surgery
rotator cuff + repair = RCR, ARCR
achilles + rupture = ATR
carpal tunnel + release = CTR
knee + osteoarthritis = KOA, gonarthrosis
hip + osteoarthritis = coxarthrosis
distal radius + fracture = DRF, Colles fracture, wrist fracture, broken wrist
vertebral + fracture = VCF, OVCF, OVF, compression fracture, vertebral compression fracture, broken back
lumbar + disc herniation = LDH
lumbar + stenosis = LSS, lumbar spinal stenosis
patellar + tendinopathy = jumper knee
neurogenic + thoracic outlet = NTOS
venous + thoracic outlet = VTOS, Paget-Schroetter syndrome, Paget-Schroetter, effort thrombosis
arterial + thoracic outlet = ATOS
`;

import { journalTable } from "./notation";

export const ADJACENT_JOURNALS = journalTable(
  { scope: "adjacent", historical: false },
  `
  Annals of the Rheumatic Diseases | Ann Rheum Dis | 0372355 | 0003-4967 1468-2060
  Archives of Osteoporosis | Arch Osteoporos | 101318988 | 1862-3522 1862-3514
  Arthritis & Rheumatology | Arthritis Rheumatol | 101623795 | 2326-5191 2326-5205
  Arthritis Care & Research | Arthritis Care Res (Hoboken) | 101518086 | 2151-464X 2151-4658
  BMJ Open Sport & Exercise Medicine | BMJ Open Sport Exerc Med | 101681007 | 2055-7647 | sports
  Bone | Bone | 8504048 | 8756-3282 1873-2763
  Bone Reports | Bone Rep | 101646176 | 2352-1872
  Bone Research | Bone Res | 101608652 | 2095-4700 2095-6231 | basic-science
  Brain & Spine | Brain Spine | 9918470888906676 | 2772-5294
  British Journal of Sports Medicine | Br J Sports Med | 0432520 | 0306-3674 1473-0480 | sports
  Calcified Tissue International | Calcif Tissue Int | 7905481 | 0171-967X 1432-0827
  Chinese Journal of Reparative and Reconstructive Surgery | Zhongguo Xiu Fu Chong Jian Wai Ke Za Zhi | 9425194 | 1002-1892
  Chinese Journal of Traumatology | Chin J Traumatol | 100886162 | 1008-1275 | trauma
  Clinical Biomechanics | Clin Biomech (Bristol) | 8611877 | 0268-0033 1879-1271 | basic-science
  Clinical Journal of Sport Medicine | Clin J Sport Med | 9103300 | 1050-642X 1536-3724 | sports
  Clinical Medicine Insights. Arthritis and Musculoskeletal Disorders | Clin Med Insights Arthritis Musculoskelet Disord | 101542737 | 1179-5441
  Clinics in Podiatric Medicine and Surgery | Clin Podiatr Med Surg | 8604974 | 0891-8422 1558-2302 | foot-ankle
  Connective Tissue Research | Connect Tissue Res | 0365263 | 0300-8207 1607-8438 | basic-science
  Current Osteoporosis Reports | Curr Osteoporos Rep | 101176492 | 1544-1873 1544-2241
  Current Sports Medicine Reports | Curr Sports Med Rep | 101134380 | 1537-890X 1537-8918 | sports
  European Cells & Materials | Eur Cell Mater | 100973416 | 1473-2262 | basic-science
  European Journal of Trauma and Emergency Surgery | Eur J Trauma Emerg Surg | 101313350 | 1863-9933 1863-9941 | trauma
  Gait & Posture | Gait Posture | 9416830 | 0966-6362 1879-2219
  Hand Therapy | Hand Ther | 101502039 | 1758-9983 1758-9991 | hand-wrist
  Handchirurgie, Mikrochirurgie, Plastische Chirurgie | Handchir Mikrochir Plast Chir | 8302815 | 0722-1819 1439-3980
  Injury | Injury | 0226040 | 0020-1383 1879-0267 | trauma
  International Journal of Orthopaedic and Trauma Nursing | Int J Orthop Trauma Nurs | 101528681 | 1878-1241 1878-1292
  International Journal of Sports Physical Therapy | Int J Sports Phys Ther | 101553140 | 2159-2896 | sports
  JBMR Plus | JBMR Plus | 101707013 | 2473-4039
  Joint Bone Spine | Joint Bone Spine | 100938016 | 1297-319X 1778-7254
  Journal of Athletic Training | J Athl Train | 9301647 | 1062-6050 1938-162X | sports
  Journal of Back and Musculoskeletal Rehabilitation | J Back Musculoskelet Rehabil | 9201340 | 1053-8127 1878-6324
  Journal of Biomechanics | J Biomech | 0157375 | 0021-9290 1873-2380 | basic-science
  Journal of Bone and Mineral Metabolism | J Bone Miner Metab | 9436705 | 0914-8779 1435-5604
  Journal of Bone and Mineral Research | J Bone Miner Res | 8610640 | 0884-0431 1523-4681
  Journal of Bone Metabolism | J Bone Metab | 101599927 | 2287-6375 2287-7029
  Journal of Bone Oncology | J Bone Oncol | 101610292 | 2212-1366 2212-1374 | oncology
  Journal of Foot and Ankle Research | J Foot Ankle Res | 101471610 | 1757-1146 | foot-ankle
  Journal of Hand Therapy | J Hand Ther | 8806591 | 0894-1130 1545-004X | hand-wrist
  Journal of Musculoskeletal & Neuronal Interactions | J Musculoskelet Neuronal Interact | 101084496 | 1108-7161
  The Journal of Orthopaedic and Sports Physical Therapy | J Orthop Sports Phys Ther | 7908150 | 0190-6011 1938-1344
  Journal of Osteoporosis | J Osteoporos | 101538878 | 2090-8059 2042-0064
  Journal of Physiotherapy | J Physiother | 101528691 | 1836-9553 1836-9561
  Journal of Plastic Surgery and Hand Surgery | J Plast Surg Hand Surg | 101534130 | 2000-656X 2000-6764
  Journal of Science and Medicine in Sport | J Sci Med Sport | 9812598 | 1440-2440 1878-1861 | sports
  The Journal of Spinal Cord Medicine | J Spinal Cord Med | 9504452 | 1079-0268 2045-7723 | spine
  Journal of Sport Rehabilitation | J Sport Rehabil | 9206500 | 1056-6716 1543-3072 | sports
  Journal of the American Podiatric Medical Association | J Am Podiatr Med Assoc | 8501423 | 8750-7315 1930-8264 | foot-ankle
  The Journal of Trauma and Acute Care Surgery | J Trauma Acute Care Surg | 101570622 | 2163-0755 2163-0763 | trauma
  The Lancet Rheumatology | Lancet Rheumatol | 101765308 | 2665-9913
  Musculoskeletal Care | Musculoskeletal Care | 101181344 | 1478-2189 1557-0681
  Musculoskeletal Science & Practice | Musculoskelet Sci Pract | 101692753 | 2468-8630 2468-7812
  Open Access Journal of Sports Medicine | Open Access J Sports Med | 101566036 | 1179-1543 | sports
  Orthopaedic Nursing | Orthop Nurs | 8409486 | 0744-6020 1542-538X
  Osteoarthritis and Cartilage | Osteoarthritis Cartilage | 9305697 | 1063-4584 1522-9653
  Osteoarthritis and Cartilage Open | Osteoarthr Cartil Open | 101767068 | 2665-9131
  Osteoarthritis Imaging | Osteoarthr Imaging | 9918454385406676 | 2772-6541
  Osteoporosis and Sarcopenia | Osteoporos Sarcopenia | 101666399 | 2405-5255 2405-5263
  Osteoporosis International | Osteoporos Int | 9100105 | 0937-941X 1433-2965
  Physical Therapy | Phys Ther | 0022623 | 0031-9023 1538-6724
  Physical Therapy in Sport | Phys Ther Sport | 100940513 | 1466-853X 1873-1600 | sports
  The Physician and Sportsmedicine | Phys Sportsmed | 0427461 | 0091-3847 2326-3660 | sports
  Prosthetics and Orthotics International | Prosthet Orthot Int | 7707720 | 0309-3646 1746-1553
  Sarcoma | Sarcoma | 9709257 | 1357-714X 1369-1643 | oncology
  Scandinavian Journal of Medicine & Science in Sports | Scand J Med Sci Sports | 9111504 | 0905-7188 1600-0838 | sports
  Seminars in Musculoskeletal Radiology | Semin Musculoskelet Radiol | 9717520 | 1089-7860 1098-898X
  Skeletal Radiology | Skeletal Radiol | 7701953 | 0364-2348 1432-2161
  Spinal Cord | Spinal Cord | 9609749 | 1362-4393 1476-5624 | spine
  Spinal Cord Series and Cases | Spinal Cord Ser Cases | 101680856 | 2058-6124 | spine
  Sports Health | Sports Health | 101518422 | 1941-7381 1941-0921 | sports
  Sports Medicine | Sports Med | 8412297 | 0112-1642 1179-2035 | sports
  Sports Medicine - Open | Sports Med Open | 101662568 | 2199-1170 2198-9761 | sports
  Sportverletzung Sportschaden | Sportverletz Sportschaden | 8904133 | 0932-0555 1439-1236 | sports
  Therapeutic Advances in Musculoskeletal Disease | Ther Adv Musculoskelet Dis | 101517322 | 1759-720X 1759-7218
  Trauma Case Reports | Trauma Case Rep | 101711730 | 2352-6440 | trauma
  Trauma Surgery & Acute Care Open | Trauma Surg Acute Care Open | 101698646 | 2397-5776 | trauma
  Turkish Journal of Trauma & Emergency Surgery | Ulus Travma Acil Cerrahi Derg | 101274231 | 1306-696X 1307-7945 | trauma
`,
);

export const FORMER_ADJACENT_JOURNALS = journalTable(
  { scope: "adjacent", historical: true },
  `
  Clinical Sarcoma Research | Clin Sarcoma Res | 101577890 | 2045-3329 | oncology
`,
);

export const GENERAL_JOURNALS = journalTable(
  { scope: "general", historical: false },
  `
  Annals of Internal Medicine | Ann Intern Med | 0372351 | 0003-4819 1539-3704
  Annals of Surgery | Ann Surg | 0372354 | 0003-4932 1528-1140
  BMC Medicine | BMC Med | 101190723 | 1741-7015
  BMJ | BMJ | 8900488 | 0959-8138 1756-1833
  BMJ Open | BMJ Open | 101552874 | 2044-6055
  The British Journal of Surgery | Br J Surg | 0372553 | 0007-1323 1365-2168
  CMAJ | CMAJ | 9711805 | 0820-3946 1488-2329
  The Cochrane Database of Systematic Reviews | Cochrane Database Syst Rev | 100909747 | 1469-493X
  eClinicalMedicine | EClinicalMedicine | 101733727 | 2589-5370
  Health Technology Assessment | Health Technol Assess | 9706284 | 1366-5278 2046-4924
  International Journal of Surgery | Int J Surg | 101228232 | 1743-9191 1743-9159
  JAMA | JAMA | 7501160 | 0098-7484 1538-3598
  JAMA Internal Medicine | JAMA Intern Med | 101589534 | 2168-6106 2168-6114
  JAMA Network Open | JAMA Netw Open | 101729235 | 2574-3805
  JAMA Surgery | JAMA Surg | 101589553 | 2168-6254 2168-6262
  Journal of Clinical Medicine | J Clin Med | 101606588 | 2077-0383
  The Lancet | Lancet | 2985213R | 0140-6736 1474-547X
  Nature Medicine | Nat Med | 9502015 | 1078-8956 1546-170X
  NEJM Evidence | NEJM Evid | 9918317485806676 | 2766-5526
  The New England Journal of Medicine | N Engl J Med | 0255562 | 0028-4793 1533-4406
  PLOS Medicine | PLoS Med | 101231360 | 1549-1277 1549-1676
  PLOS One | PLoS One | 101285081 | 1932-6203
  Scientific Reports | Sci Rep | 101563288 | 2045-2322
  Trials | Trials | 101263253 | 1745-6215
`,
);

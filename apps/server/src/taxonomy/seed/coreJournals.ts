import { journalTable } from "./notation";

export const CORE_JOURNALS = journalTable(
  { scope: "core", historical: false },
  `
  Acta Chirurgiae Orthopaedicae et Traumatologiae Cechoslovaca | Acta Chir Orthop Traumatol Cech | 0407123 | 0001-5415
  Acta Orthopaedica | Acta Orthop | 101231512 | 1745-3674 1745-3682
  Acta Orthopaedica Belgica | Acta Orthop Belg | 2985165R | 0001-6462
  Acta Orthopaedica et Traumatologica Turcica | Acta Orthop Traumatol Turc | 9424806 | 1017-995X 2589-1294
  Acta Ortopédica Brasileira | Acta Ortop Bras | 9804509 | 1413-7852 1809-4406
  Acta Ortopédica Mexicana | Acta Ortop Mex | 101190312 | 2306-4102
  Advances in Orthopedics | Adv Orthop | 101565129 | 2090-3464 2090-3472
  The American Journal of Sports Medicine | Am J Sports Med | 7609541 | 0363-5465 1552-3365 | sports
  Annals of Joint | Ann Jt | 101711195 | 2415-6809
  The Archives of Bone and Joint Surgery | Arch Bone Jt Surg | 101636743 | 2345-4644 2345-461X
  Archives of Orthopaedic and Trauma Surgery | Arch Orthop Trauma Surg | 9011043 | 0936-8051 1434-3916
  Arthroplasty | Arthroplasty | 101773073 | 2524-7948 | arthroplasty
  Arthroplasty Today | Arthroplast Today | 101681808 | 2352-3441 | arthroplasty
  Arthroscopy | Arthroscopy | 8506498 | 0749-8063 1526-3231 | sports
  Arthroscopy Techniques | Arthrosc Tech | 101597442 | 2212-6287 | sports
  Arthroscopy, Sports Medicine, and Rehabilitation | Arthrosc Sports Med Rehabil | 101765256 | 2666-061X | sports
  Asia-Pacific Journal of Sports Medicine, Arthroscopy, Rehabilitation and Technology | Asia Pac J Sports Med Arthrosc Rehabil Technol | 101648546 | 2214-6873 | sports
  Asian Spine Journal | Asian Spine J | 101314177 | 1976-1902 1976-7846 | spine
  BMC Musculoskeletal Disorders | BMC Musculoskelet Disord | 100968565 | 1471-2474
  The Bone & Joint Journal | Bone Joint J | 101599229 | 2049-4394 2049-4408
  Bone & Joint Open | Bone Jt Open | 101770336 | 2633-1462
  Bone & Joint Research | Bone Joint Res | 101586057 | 2046-3758 | basic-science
  Bulletin of the Hospital for Joint Diseases | Bull Hosp Jt Dis (2013) | 101614130 | 2328-4633 2328-5273
  Cartilage | Cartilage | 101518378 | 1947-6035 1947-6043
  Case Reports in Orthopedics | Case Rep Orthop | 101591806 | 2090-6749 2090-6757
  China Journal of Orthopaedics and Traumatology | Zhongguo Gu Shang | 9815790 | 1003-0034
  Clinical Orthopaedics and Related Research | Clin Orthop Relat Res | 0075674 | 0009-921X 1528-1132
  Clinical Spine Surgery | Clin Spine Surg | 101675083 | 2380-0186 2380-0194 | spine
  Clinics in Orthopedic Surgery | Clin Orthop Surg | 101505087 | 2005-291X 2005-4408
  Clinics in Shoulder and Elbow | Clin Shoulder Elb | 101658558 | 2383-8337 2288-8721 | shoulder-elbow
  Clinics in Sports Medicine | Clin Sports Med | 8112473 | 0278-5919 1556-228X | sports
  Current Orthopaedic Practice | Curr Orthop Pract | 101475958 | 1940-7041 1941-7551
  Current Reviews in Musculoskeletal Medicine | Curr Rev Musculoskelet Med | 101317803 | 1935-973X 1935-9748
  Die Orthopädie | Orthopadie (Heidelb) | 9918384887206676 | 2731-7145 2731-7153
  Die Unfallchirurgie | Unfallchirurgie (Heidelb) | 9918384886306676 | 2731-7021 2731-703X | trauma
  EFORT Open Reviews | EFORT Open Rev | 101695674 | 2058-5241
  European Journal of Orthopaedic Surgery & Traumatology | Eur J Orthop Surg Traumatol | 9518037 | 1633-8065 1432-1068
  European Spine Journal | Eur Spine J | 9301980 | 0940-6719 1432-0932 | spine
  The Foot | Foot (Edinb) | 9109564 | 0958-2592 1532-2963 | foot-ankle
  Foot & Ankle International | Foot Ankle Int | 9433869 | 1071-1007 1944-7876 | foot-ankle
  Foot & Ankle Orthopaedics | Foot Ankle Orthop | 101752333 | 2473-0114 | foot-ankle
  Foot & Ankle Specialist | Foot Ankle Spec | 101473598 | 1938-6400 1938-7636 | foot-ankle
  Foot & Ankle Surgery: Techniques, Reports & Cases | Foot Ankle Surg (N Y) | 9918226479706676 | 2667-3967 | foot-ankle
  Foot and Ankle Clinics | Foot Ankle Clin | 9615073 | 1083-7515 1558-1934 | foot-ankle
  Foot and Ankle Surgery | Foot Ankle Surg | 9609647 | 1268-7731 1460-9584 | foot-ankle
  Geriatric Orthopaedic Surgery & Rehabilitation | Geriatr Orthop Surg Rehabil | 101558150 | 2151-4585 2151-4593
  Global Spine Journal | Global Spine J | 101596156 | 2192-5682 2192-5690 | spine
  Hand | Hand (N Y) | 101264149 | 1558-9447 1558-9455 | hand-wrist
  Hand Clinics | Hand Clin | 8510415 | 0749-0712 1558-1969 | hand-wrist
  Hand Surgery & Rehabilitation | Hand Surg Rehabil | 101681801 | 2468-1229 2468-1210 | hand-wrist
  Hip & Pelvis | Hip Pelvis | 101599815 | 2287-3260 2287-3279 | hip
  Hip International | Hip Int | 9200413 | 1120-7000 1724-6067 | hip
  HSS Journal | HSS J | 101273938 | 1556-3316 1556-3324
  Indian Journal of Orthopaedics | Indian J Orthop | 0137736 | 0019-5413 1998-3727
  International Journal of Spine Surgery | Int J Spine Surg | 101579005 | 2211-4599 | spine
  International Orthopaedics | Int Orthop | 7705431 | 0341-2695 1432-5195
  The Iowa Orthopaedic Journal | Iowa Orthop J | 8908272 | 1541-5457 1555-1377
  JAAOS Global Research & Reviews | J Am Acad Orthop Surg Glob Res Rev | 101724868 | 2474-7661
  JBJS Case Connector | JBJS Case Connect | 101596828 | 2160-3251
  JBJS Essential Surgical Techniques | JBJS Essent Surg Tech | 101596845 | 2160-2204
  JBJS Open Access | JB JS Open Access | 101726219 | 2472-7245
  JBJS Reviews | JBJS Rev | 101674872 | 2329-9185
  Joint Diseases and Related Surgery | Jt Dis Relat Surg | 101764223 | 2687-4784 2687-4792
  JOR Spine | JOR Spine | 101722350 | 2572-1143 | spine
  The Journal of Arthroplasty | J Arthroplasty | 8703515 | 0883-5403 1532-8406 | arthroplasty
  Journal of Arthroscopy and Joint Surgery | J Arthrosc Jt Surg | 101660941 | 2542-6001 2214-9635
  Journal of Bone and Joint Infection | J Bone Jt Infect | 101701849 | 2206-3552 | infection
  The Journal of Bone and Joint Surgery | J Bone Joint Surg Am | 0014030 | 0021-9355 1535-1386
  The Journal of Cartilage & Joint Preservation | J Cartil Jt Preserv | 9918752085706676 | 2667-2545
  Journal of Children's Orthopaedics | J Child Orthop | 101313582 | 1863-2521 1863-2548 | pediatrics
  Journal of Clinical Orthopaedics and Trauma | J Clin Orthop Trauma | 101559469 | 0976-5662 2213-3445
  Journal of Craniovertebral Junction & Spine | J Craniovertebr Junction Spine | 101536746 | 0974-8237 0976-9285 | spine
  Journal of Experimental Orthopaedics | J Exp Orthop | 101653750 | 2197-1153
  The Journal of Foot and Ankle Surgery | J Foot Ankle Surg | 9308427 | 1067-2516 1542-2224 | foot-ankle
  Journal of Hand and Microsurgery | J Hand Microsurg | 101498171 | 0974-3227 0974-6897 | hand-wrist
  The Journal of Hand Surgery | J Hand Surg Am | 7609631 | 0363-5023 1531-6564 | hand-wrist
  The Journal of Hand Surgery (Asian-Pacific Volume) | J Hand Surg Asian Pac Vol | 101688432 | 2424-8355 2424-8363 | hand-wrist
  Journal of Hand Surgery (European Volume) | J Hand Surg Eur Vol | 101315820 | 1753-1934 2043-6289 | hand-wrist
  Journal of Hand Surgery Global Online | J Hand Surg Glob Online | 101759126 | 2589-5141 | hand-wrist
  Journal of Hip Preservation Surgery | J Hip Preserv Surg | 101643347 | 2054-8397 | hip
  Journal of ISAKOS | J ISAKOS | 101680867 | 2059-7754 2059-7762 | sports
  The Journal of Knee Surgery | J Knee Surg | 101137599 | 1538-8506 1938-2480 | knee
  Journal of Neurosurgery: Spine | J Neurosurg Spine | 101223545 | 1547-5654 1547-5646 | spine
  Journal of Orthopaedic Case Reports | J Orthop Case Rep | 101641392 | 2250-0685 2321-3817
  Journal of Orthopaedic Research | J Orthop Res | 8404726 | 0736-0266 1554-527X | basic-science
  Journal of Orthopaedic Science | J Orthop Sci | 9604934 | 0949-2658 1436-2023
  Journal of Orthopaedic Surgery | J Orthop Surg (Hong Kong) | 9440382 | 1022-5536 2309-4990
  Journal of Orthopaedic Surgery and Research | J Orthop Surg Res | 101265112 | 1749-799X
  Journal of Orthopaedic Translation | J Orthop Translat | 101625127 | 2214-031X 2214-0328 | basic-science
  Journal of Orthopaedic Trauma | J Orthop Trauma | 8807705 | 0890-5339 1531-2291 | trauma
  Journal of Orthopaedics | J Orthop | 101233220 | 0972-978X
  Journal of Orthopaedics and Traumatology | J Orthop Traumatol | 101090931 | 1590-9921 1590-9999
  Journal of Pediatric Orthopaedics | J Pediatr Orthop | 8109053 | 0271-6798 1539-2570 | pediatrics
  Journal of Pediatric Orthopaedics B | J Pediatr Orthop B | 9300904 | 1060-152X 1473-5865 | pediatrics
  Journal of Shoulder and Elbow Arthroplasty | J Shoulder Elb Arthroplast | 101763114 | 2471-5492 | shoulder-elbow
  Journal of Shoulder and Elbow Surgery | J Shoulder Elbow Surg | 9206499 | 1058-2746 1532-6500 | shoulder-elbow
  Journal of Spine Surgery | J Spine Surg | 101685460 | 2414-469X 2414-4630 | spine
  Journal of Surgical Orthopaedic Advances | J Surg Orthop Adv | 101197881 | 1548-825X
  Journal of the American Academy of Orthopaedic Surgeons | J Am Acad Orthop Surg | 9417468 | 1067-151X 1940-5480
  Journal of the Pediatric Orthopaedic Society of North America | J Pediatr Soc North Am | 101776896 | 2768-2765 | pediatrics
  Journal of Wrist Surgery | J Wrist Surg | 101603430 | 2163-3916 2163-3924 | hand-wrist
  JSES International | JSES Int | 101763461 | 2666-6383 | shoulder-elbow
  JSES Reviews, Reports, and Techniques | JSES Rev Rep Tech | 9918316187406676 | 2666-6391 | shoulder-elbow
  The Knee | Knee | 9430798 | 0968-0160 1873-5800 | knee
  Knee Surgery & Related Research | Knee Surg Relat Res | 101575761 | 2234-0726 2234-2451 | knee
  Knee Surgery, Sports Traumatology, Arthroscopy | Knee Surg Sports Traumatol Arthrosc | 9314730 | 0942-2056 1433-7347
  Malaysian Orthopaedic Journal | Malays Orthop J | 101564672 | 1985-2533 2232-111X
  Muscles, Ligaments and Tendons Journal | Muscles Ligaments Tendons J | 101600853 | 2240-4554
  Musculoskeletal Surgery | Musculoskelet Surg | 101498346 | 2035-5106 2035-5114
  Neurospine | Neurospine | 101724936 | 2586-6583 2586-6591 | spine
  North American Spine Society Journal | N Am Spine Soc J | 9918335076906676 | 2666-5484 | spine
  Obere Extremität | Obere Extrem | 101313929 | 1862-6599 1862-6602 | shoulder-elbow
  Operative Orthopädie und Traumatologie | Oper Orthop Traumatol | 9604937 | 0934-6694 1439-0981
  Operative Techniques in Orthopaedics | Oper Tech Orthop | 9112393 | 1048-6666 1558-3848
  Operative Techniques in Sports Medicine | Oper Tech Sports Med | 9306118 | 1060-1872 | sports
  Orthopaedic Journal of Sports Medicine | Orthop J Sports Med | 101620522 | 2325-9671 | sports
  Orthopaedic Surgery | Orthop Surg | 101501666 | 1757-7853 1757-7861
  Orthopaedics & Traumatology, Surgery & Research | Orthop Traumatol Surg Res | 101494830 | 1877-0568
  Orthopaedics and Trauma | Orthop Trauma | 101509725 | 1877-1327 1877-1335
  The Orthopedic Clinics of North America | Orthop Clin North Am | 0254463 | 0030-5898 1558-1373
  Orthopedic Research and Reviews | Orthop Res Rev | 101531415 | 1179-1462
  Orthopedic Reviews | Orthop Rev (Pavia) | 101524779 | 2035-8237 2035-8164
  Orthopedics | Orthopedics | 7806107 | 0147-7447 1938-2367
  Ortopedia, Traumatologia, Rehabilitacja | Ortop Traumatol Rehabil | 101240146 | 1509-3492 2084-4336
  OTA International | OTA Int | 101770383 | 2574-2167 | trauma
  Revista Brasileira de Ortopedia | Rev Bras Ortop (Sao Paulo) | 0123326 | 0102-3616 1982-4378
  Revista Española de Cirugía Ortopédica y Traumatología | Rev Esp Cir Ortop Traumatol | 101477399 | 1888-4415 1988-8856
  Seminars in Arthroplasty | Semin Arthroplasty | 9100390 | 1045-4527 1558-4437 | arthroplasty
  Seminars in Spine Surgery | Semin Spine Surg | 8917639 | 1040-7383 | spine
  Shoulder & Elbow | Shoulder Elbow | 101506589 | 1758-5732 1758-5740 | shoulder-elbow
  SICOT-J | SICOT J | 101675099 | 2426-8887
  Spine | Spine (Phila Pa 1976) | 7610646 | 0362-2436 1528-1159 | spine
  Spine Deformity | Spine Deform | 101603979 | 2212-134X 2212-1358 | spine
  The Spine Journal | Spine J | 101130732 | 1529-9430 1878-1632 | spine
  Spine Surgery and Related Research | Spine Surg Relat Res | 101718059 | 2432-261X | spine
  Sports Medicine and Arthroscopy Review | Sports Med Arthrosc Rev | 9315689 | 1062-8592 1538-1951 | sports
  Strategies in Trauma and Limb Reconstruction | Strategies Trauma Limb Reconstr | 101299515 | 1828-8936 1828-8928
  Techniques in Foot & Ankle Surgery | Tech Foot Ankle Surg | 101141485 | 1536-0644 1538-1943 | foot-ankle
  Techniques in Hand & Upper Extremity Surgery | Tech Hand Up Extrem Surg | 9704676 | 1089-3393 1531-6572 | hand-wrist
  Techniques in Orthopaedics | Tech Orthop | 8700213 | 0885-9698 2333-0600
  Video Journal of Sports Medicine | Video J Sports Med | 9918367588406676 | 2635-0254 | sports
  World Journal of Orthopedics | World J Orthop | 101576349 | 2218-5836
  Zeitschrift für Orthopädie und Unfallchirurgie | Z Orthop Unfall | 101308227 | 1864-6697 1864-6743
`,
);

export const FORMER_CORE_JOURNALS = journalTable(
  { scope: "core", historical: true },
  `
  Acta Orthopaedica Scandinavica | Acta Orthop Scand | 0370352 | 0001-6470
  The American Journal of Knee Surgery | Am J Knee Surg | 8804841 | 0899-7403 | knee
  American Journal of Orthopedics | Am J Orthop (Belle Mead NJ) | 9502918 | 1078-4519 1934-3418
  Bulletin of the NYU Hospital for Joint Diseases | Bull NYU Hosp Jt Dis | 101300541 | 1936-9719 1936-9727
  Chirurgie de la Main | Chir Main | 100937750 | 1297-3203 1769-6666 | hand-wrist
  Der Orthopäde | Orthopade | 0331266 | 0085-4530 1433-0431
  Der Unfallchirurg | Unfallchirurg | 8502736 | 0177-5537 1433-044X | trauma
  Eklem Hastalıkları ve Cerrahisi | Eklem Hastalik Cerrahisi | 101265191 | 1305-8282 1309-0313
  Foot & Ankle | Foot Ankle | 8010104 | 0198-0211 | foot-ankle
  Hand Surgery | Hand Surg | 9602613 | 0218-8104 1793-6535 | hand-wrist
  International Journal of Shoulder Surgery | Int J Shoulder Surg | 101291740 | 0973-6042 | shoulder-elbow
  Joints | Joints | 101643623 | 2282-4324 2512-9090
  The Journal of Bone and Joint Surgery (British Volume) | J Bone Joint Surg Br | 0375355 | 0301-620X 2044-5377
  Journal of Hand Surgery (British Volume) | J Hand Surg Br | 8403839 | 0266-7681 1532-2211 | hand-wrist
  Journal of Spinal Disorders | J Spinal Disord | 8904842 | 0895-0385 | spine
  Journal of Spinal Disorders & Techniques | J Spinal Disord Tech | 101140323 | 1536-0652 1539-2465 | spine
  JSES Open Access | JSES Open Access | 101738952 | 2468-6026 | shoulder-elbow
  Korean Journal of Spine | Korean J Spine | 101265383 | 1738-2262 2093-6729 | spine
  The Open Orthopaedics Journal | Open Orthop J | 101480491 | 1874-3250
  Revista Brasileira de Ortopedia | Rev Bras Ortop | 101660959 | 2255-4971
  Revue de Chirurgie Orthopédique et Réparatrice de l'Appareil Moteur | Rev Chir Orthop Reparatrice Appar Mot | 1272427 | 0035-1040 1776-2553
  Scoliosis | Scoliosis | 101271527 | 1748-7161 | spine
  Scoliosis and Spinal Disorders | Scoliosis Spinal Disord | 101675716 | 2397-1789 | spine
  Techniques in Shoulder & Elbow Surgery | Tech Shoulder Elb Surg | 100898743 | 1523-9896 1539-591X | shoulder-elbow
  Zeitschrift für Orthopädie und ihre Grenzgebiete | Z Orthop Ihre Grenzgeb | 1256465 | 0044-3220
`,
);

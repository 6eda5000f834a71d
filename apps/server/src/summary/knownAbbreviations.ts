const ANATOMY_AND_DISEASE =
  "ACL MCL LCL UCL MPFL TFCC SLAP OA DDH FAI PJI DVT VTE BMD BMI MRSA ADHD COPD HIV COVID COVID-19";
const TREATMENT =
  "TKA THA TKR THR UKA TJA ACLR BPTB ORIF ACDF TLIF PLIF ALIF PRP TXA NSAID DOAC LMWH PMMA PEEK ICU IV";
const MEASURES =
  "ROM NRS PCS MCS SANE NDI VAS PROM PROMIS MCID KOOS SRS VISA CPT ICD JR KT ADL QoL QOL HOOS IKDC WOMAC ASES AOFAS DASH QuickDASH ODI JOA UCLA SF SF-12 SF-36 EQ-5D EQ-5D-5L AO OTA QALY";
const TESTS = "MRI PET DXA EMG CRP PRISMA GRADE ESR PCR DNA RNA mRNA HbA1c IL TNF BMP 2D 3D";
const STATISTICS = "CI aOR aHR SMD WMD SD IQR AUC CrI ANOVA ROC ICC";
const GENERAL = "USA UK NHS FDA II III VI MPa GPa";

/** What every orthopedist reads faster than the words it stands for. */
export const KNOWN_ABBREVIATIONS: ReadonlySet<string> = new Set(
  [ANATOMY_AND_DISEASE, TREATMENT, MEASURES, TESTS, STATISTICS, GENERAL].join(" ").split(" "),
);

/** Known too, unless the paper gives them another meaning: RCT is also "rotator cuff tear". */
export const USUAL_MEANINGS: ReadonlyMap<string, RegExp> = new Map([
  ["AI", /intelligence/i],
  ["ASA", /society/i],
  ["CT", /tomogra/i],
  ["HR", /hazard/i],
  ["MD", /difference/i],
  ["MR", /magnetic/i],
  ["OR", /odds/i],
  ["PCL", /cruciate/i],
  ["RA", /rheumatoid/i],
  ["RCT", /random/i],
  ["RR", /risk|ratio/i],
  ["US", /states/i],
]);

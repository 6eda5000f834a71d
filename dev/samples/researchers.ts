import { orcidCheckCharacter } from "@lamella/contract";

export type ResearchField =
  | "sports"
  | "arthroplasty"
  | "trauma"
  | "shoulder-elbow"
  | "hand-wrist"
  | "foot-ankle"
  | "spine"
  | "pediatrics"
  | "oncology"
  | "infection"
  | "basic-science"
  | "general";

export interface SampleAuthor {
  foreName: string;
  lastName: string;
  institution?: string;
  orcid?: string;
}

export interface SampleResearcher extends Required<SampleAuthor> {
  field: ResearchField;
}

const FJORDVIK = "Fjordvik University Hospital, Bergen, Norway";
const LAKEMONT = "Lakemont Orthopedic Institute, Madison, WI, USA";
const SERRA = "Hospital Universitário Serra Clara, São Paulo, Brazil";
const AOBANE = "Aobane Medical University, Sendai, Japan";
const WEXCOMBE = "Wexcombe Royal Infirmary, Bristol, UK";
const FALKENRIED = "Universitätsklinikum Falkenried, Freiburg, Germany";
const WATTLE = "Wattle Bay Hospital, Adelaide, Australia";
const NILAVANAM = "Nilavanam Institute of Medical Sciences, Coimbatore, India";
const BELRIVE = "Hôpital Belrive, Montréal, QC, Canada";
const PROTEA = "Protea Ridge Academic Hospital, Cape Town, South Africa";

/** Append only: a researcher's ORCID iD comes from their index in this list. */
const PROFILES: [foreName: string, lastName: string, field: ResearchField, institution: string][] =
  [
    ["Ingrid", "Solvær", "sports", FJORDVIK],
    ["Chidi", "Okafor", "sports", LAKEMONT],
    ["Mariana", "Gonçalves", "sports", SERRA],
    ["Wei", "Chen", "sports", WATTLE],
    ["Haruto", "Nishikata", "sports", AOBANE],
    ["Eleanor", "Ashgrove", "arthroplasty", WEXCOMBE],
    ["Jürgen", "Möllenbeck", "arthroplasty", FALKENRIED],
    ["Priya", "Raghunathan", "arthroplasty", NILAVANAM],
    ["Marcus T", "Delacroix", "arthroplasty", LAKEMONT],
    ["Thandiwe", "Mabaso", "trauma", PROTEA],
    ["Ciarán", "O'Halloran", "trauma", WEXCOMBE],
    ["Søren", "Brattli", "trauma", FJORDVIK],
    ["Élodie", "Charbonnet", "shoulder-elbow", BELRIVE],
    ["Min-Jun", "Seok", "shoulder-elbow", LAKEMONT],
    ["Annelies", "van der Wolde", "hand-wrist", FALKENRIED],
    ["Karthik", "Velayudham", "hand-wrist", NILAVANAM],
    ["Tomás", "Ibáñez-Roig", "foot-ankle", SERRA],
    ["Freya", "Lindqvist", "foot-ankle", FJORDVIK],
    ["Wei", "Chen", "spine", BELRIVE],
    ["Ayumi", "Kurosato", "spine", AOBANE],
    ["Leila", "Farrokhzadeh", "pediatrics", BELRIVE],
    ["Hamish", "Tolliver", "pediatrics", WATTLE],
    ["Giulia", "Montefiori", "oncology", FALKENRIED],
    ["Kwame", "Adjei-Brenya", "oncology", WEXCOMBE],
    ["Zeynep", "Karagöz", "infection", FALKENRIED],
    ["Samir", "Haddadin", "infection", LAKEMONT],
    ["Agnieszka", "Wróblewska", "basic-science", WATTLE],
    ["Ren", "Takamori", "basic-science", AOBANE],
    ["Naomi R", "Feldspar", "general", LAKEMONT],
    ["Sipho", "Dlangamandla", "general", PROTEA],
  ];

export function buildSampleOrcid(index: number): string {
  const stem = `0009-9999-0000-${String(index + 1).padStart(3, "0")}`;
  return stem + orcidCheckCharacter(stem);
}

export const SAMPLE_RESEARCHERS: SampleResearcher[] = PROFILES.map(
  ([foreName, lastName, field, institution], index) => ({
    foreName,
    lastName,
    field,
    institution,
    orcid: buildSampleOrcid(index),
  }),
);

export function findSampleOrcid(lastName: string): string {
  const researcher = SAMPLE_RESEARCHERS.find((candidate) => candidate.lastName === lastName);
  if (!researcher) throw new Error(`No sample researcher has lastName "${lastName}".`);
  return researcher.orcid;
}

const FORE_NAMES =
  "Amara Bastien Camila Dmitri Esra Farid Greta Hyun-Woo Inés Jonas Keiko Luca Maëlle Nikhil Oona Pavel Rania Stefan Tuva Umar Valentina Xavier Yasmin".split(
    " ",
  );
const LAST_NAMES =
  "Abernathy Bělohlávek Castellanos Dufresne Eskildsen Fontanella Gyamfi Hämäläinen Iwasaki Jovanović Kowalczyk Lindgren Mwangi Nakashima Oyelaran Papadakis Quintero Rosenthal Szabó Thackeray Uçar Vasconcelos Whitlock Xiang Yildirim Zamora Achterberg Banerjee Cardoso Dang Engström Fitzwilliam Guerrero Hosseini Ismail Jeong Kristiansen".split(
    " ",
  );

/** The lists' lengths are distinct primes, so a name returns only after every pairing is used. */
export function occasionalAuthor(seed: number): SampleAuthor {
  return {
    foreName: FORE_NAMES[seed % FORE_NAMES.length]!,
    lastName: LAST_NAMES[seed % LAST_NAMES.length]!,
  };
}

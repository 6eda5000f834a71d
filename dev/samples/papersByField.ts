import { BASIC_SCIENCE_PAPERS } from "./papers/basicScience";
import { FOOT_ANKLE_PAPERS } from "./papers/footAnkle";
import { GENERAL_PAPERS } from "./papers/general";
import { HAND_WRIST_PAPERS } from "./papers/handWrist";
import { HIP_PAPERS } from "./papers/hip";
import { INFECTION_PAPERS } from "./papers/infection";
import { KNEE_ARTHROPLASTY_PAPERS } from "./papers/kneeArthroplasty";
import { KNEE_LIGAMENT_PAPERS } from "./papers/kneeLigament";
import { KNEE_PRESERVATION_PAPERS } from "./papers/kneePreservation";
import { ONCOLOGY_PAPERS } from "./papers/oncology";
import { OUTSIDE_ORTHOPEDICS_PAPERS } from "./papers/outsideOrthopedics";
import { PEDIATRICS_PAPERS } from "./papers/pediatrics";
import { SHOULDER_ELBOW_PAPERS } from "./papers/shoulderElbow";
import { SPINE_PAPERS } from "./papers/spine";
import { TRAUMA_PAPERS } from "./papers/trauma";
import { UNUSUAL_PAPERS } from "./papers/unusual";
import type { ResearchField } from "./researchers";
import type { SamplePaper } from "./samplePaper";

/** The field decides which researchers sign the papers. */
export const PAPERS_BY_FIELD: { field: ResearchField | null; papers: SamplePaper[] }[] = [
  { field: "basic-science", papers: BASIC_SCIENCE_PAPERS },
  { field: "foot-ankle", papers: FOOT_ANKLE_PAPERS },
  { field: "general", papers: GENERAL_PAPERS },
  { field: "hand-wrist", papers: HAND_WRIST_PAPERS },
  { field: "arthroplasty", papers: HIP_PAPERS },
  { field: "infection", papers: INFECTION_PAPERS },
  { field: "arthroplasty", papers: KNEE_ARTHROPLASTY_PAPERS },
  { field: "sports", papers: KNEE_LIGAMENT_PAPERS },
  { field: "sports", papers: KNEE_PRESERVATION_PAPERS },
  { field: "oncology", papers: ONCOLOGY_PAPERS },
  { field: null, papers: OUTSIDE_ORTHOPEDICS_PAPERS },
  { field: "pediatrics", papers: PEDIATRICS_PAPERS },
  { field: "shoulder-elbow", papers: SHOULDER_ELBOW_PAPERS },
  { field: "spine", papers: SPINE_PAPERS },
  { field: "trauma", papers: TRAUMA_PAPERS },
  { field: "sports", papers: UNUSUAL_PAPERS },
];

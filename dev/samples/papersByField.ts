import { FOOT_ANKLE_PAPERS } from "./papers/footAnkle";
import { HAND_WRIST_PAPERS } from "./papers/handWrist";
import { HIP_PAPERS } from "./papers/hip";
import { KNEE_ARTHROPLASTY_PAPERS } from "./papers/kneeArthroplasty";
import { KNEE_LIGAMENT_PAPERS } from "./papers/kneeLigament";
import { KNEE_PRESERVATION_PAPERS } from "./papers/kneePreservation";
import { SHOULDER_ELBOW_PAPERS } from "./papers/shoulderElbow";
import { TRAUMA_PAPERS } from "./papers/trauma";
import type { ResearchField } from "./researchers";
import type { SamplePaper } from "./samplePaper";

/** The field decides which researchers sign the papers. */
export const PAPERS_BY_FIELD: { field: ResearchField | null; papers: SamplePaper[] }[] = [
  { field: "foot-ankle", papers: FOOT_ANKLE_PAPERS },
  { field: "hand-wrist", papers: HAND_WRIST_PAPERS },
  { field: "arthroplasty", papers: HIP_PAPERS },
  { field: "arthroplasty", papers: KNEE_ARTHROPLASTY_PAPERS },
  { field: "sports", papers: KNEE_LIGAMENT_PAPERS },
  { field: "sports", papers: KNEE_PRESERVATION_PAPERS },
  { field: "shoulder-elbow", papers: SHOULDER_ELBOW_PAPERS },
  { field: "trauma", papers: TRAUMA_PAPERS },
];

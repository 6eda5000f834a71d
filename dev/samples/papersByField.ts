import { KNEE_ARTHROPLASTY_PAPERS } from "./papers/kneeArthroplasty";
import { KNEE_LIGAMENT_PAPERS } from "./papers/kneeLigament";
import { KNEE_PRESERVATION_PAPERS } from "./papers/kneePreservation";
import type { ResearchField } from "./researchers";
import type { SamplePaper } from "./samplePaper";

/** The field decides which researchers sign the papers. */
export const PAPERS_BY_FIELD: { field: ResearchField | null; papers: SamplePaper[] }[] = [
  { field: "arthroplasty", papers: KNEE_ARTHROPLASTY_PAPERS },
  { field: "sports", papers: KNEE_LIGAMENT_PAPERS },
  { field: "sports", papers: KNEE_PRESERVATION_PAPERS },
];

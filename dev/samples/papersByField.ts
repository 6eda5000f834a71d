import { KNEE_LIGAMENT_PAPERS } from "./papers/kneeLigament";
import type { ResearchField } from "./researchers";
import type { SamplePaper } from "./samplePaper";

/** The field decides which researchers sign the papers. */
export const PAPERS_BY_FIELD: { field: ResearchField | null; papers: SamplePaper[] }[] = [
  { field: "sports", papers: KNEE_LIGAMENT_PAPERS },
];

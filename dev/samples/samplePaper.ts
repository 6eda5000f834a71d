import type { JOURNALS_BY_KEY } from "./journals";

/** What an indexed record of each design lists as its publication types. */
export const PUBLICATION_TYPES = {
  rct: ["Journal Article", "Randomized Controlled Trial"],
  cohort: ["Journal Article", "Comparative Study"],
  registry: ["Journal Article", "Observational Study"],
  caseControl: ["Journal Article"],
  series: ["Journal Article"],
  caseReport: ["Journal Article", "Case Reports"],
  systematicReview: ["Journal Article", "Systematic Review"],
  narrativeReview: ["Journal Article", "Review"],
  metaAnalysis: ["Journal Article", "Meta-Analysis", "Systematic Review"],
  laboratory: ["Journal Article"],
  survey: ["Journal Article"],
  diagnostic: ["Journal Article"],
  protocol: ["Journal Article", "Clinical Trial Protocol"],
  preprint: ["Journal Article", "Preprint"],
  letter: ["Letter", "Comment"],
  erratum: ["Published Erratum"],
};

export interface SamplePaper {
  pmid: number;
  /** 0 is the current UTC week. */
  weeksAgo: number;
  journal: keyof typeof JOURNALS_BY_KEY;
  design: keyof typeof PUBLICATION_TYPES;
  /** The level of evidence, where the journal prints one. */
  level?: 1 | 2 | 3 | 4 | 5;
  title: string;
  abstract?: [aim: string, methods: string, results: string, conclusion: string];
  keywords?: string[];
  /** Present once the record is indexed. */
  mesh?: string[];
  groupAuthor?: string;
  authorCount?: number;
  retracted?: boolean;
  refersTo?: { type: "CommentOn" | "ErratumFor"; pmid: number };
}

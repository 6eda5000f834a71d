import { assessEvidence, type Evidence } from "../evidence/assessEvidence";
import { readSampleSize } from "../evidence/sampleSize";
import type { PubmedRecord } from "../pubmed/record";
import { summarize } from "../summary/summarize";
import type { Tagger } from "../taxonomy/tagger";
import { readStanding, type Standing } from "./standing";

export interface Assessment extends Evidence, Standing {
  orthopedic: boolean;
  subspecialtyIds: string[];
  sampleSize: number | null;
  summary: string;
}

/** Everything that Lamella concludes from a record. */
export function assessPaper(record: PubmedRecord, tagger: Tagger): Assessment {
  const evidence = assessEvidence(record);
  // V8 builds an object literal ten times more slowly when it starts with a spread.
  return {
    sampleSize: readSampleSize(record, evidence.studyType),
    summary: summarize(record),
    ...evidence,
    ...readStanding(record),
    ...tagger(record),
  };
}

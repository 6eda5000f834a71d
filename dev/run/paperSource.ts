import { corpusArticles } from "../pubmed/corpusArticles";
import { SAMPLE_JOURNALS, type SampleJournal } from "../samples/journals";
import { sampleArticles } from "../samples/sampleArticles";

/** What the PubMed stand-in serves. */
export interface PaperSource {
  articles(now: Date): string[] | Promise<string[]>;
  /** Journals that the server's own list lacks. */
  journals: SampleJournal[];
}

export const SAMPLE_SOURCE: PaperSource = { articles: sampleArticles, journals: SAMPLE_JOURNALS };

export function corpusSource(folder: string): PaperSource {
  return { articles: (now) => corpusArticles(folder, now), journals: [] };
}

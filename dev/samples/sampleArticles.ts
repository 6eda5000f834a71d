import { articleXml } from "./articleXml";
import { createDateOf } from "./calendar";
import { PAPERS_BY_FIELD } from "./papersByField";

/** One `<PubmedArticle>` for each invented paper, dated within `now`'s week and the 12 before it. */
export function sampleArticles(now: Date): string[] {
  return PAPERS_BY_FIELD.flatMap(({ field, papers }) =>
    papers.map((paper) => articleXml(paper, field, createDateOf(paper, now))),
  );
}

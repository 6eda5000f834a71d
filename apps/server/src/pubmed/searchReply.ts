import { z } from "zod";

import { CallFailure } from "../outside/callFailure";
import { PubmedQueryError } from "./errors";
import type { SearchResult } from "./pubmedClient";

const digitsSchema = z.string().regex(/^\d+$/);
const phrasesSchema = z.array(z.string()).default([]);

const replySchema = z.object({
  esearchresult: z.object({
    ERROR: z.never().optional(),
    count: digitsSchema.transform(Number),
    idlist: z.array(digitsSchema).default([]),
    querytranslation: z.string().default(""),
    errorlist: z.object({ phrasesnotfound: phrasesSchema }).prefault({}),
    warninglist: z
      .object({ phrasesignored: phrasesSchema, quotedphrasesnotfound: phrasesSchema })
      .prefault({}),
  }),
});

/** An empty query and an outage both say "temporarily unavailable"; only the ending differs. */
const EMPTY_QUERY = /ERROR[">].*Empty term/is;

/** Reads the body of an ESearch reply with status 200, which may still report a failure. */
export function readSearchReply(body: string, limit: number): SearchResult {
  const result = parseResult(body);
  if (result.idlist.length < Math.min(result.count, limit)) {
    throw new CallFailure("listed fewer records than it counted");
  }
  return {
    count: result.count,
    pmids: result.idlist,
    translation: result.querytranslation,
    notFound: [...result.errorlist.phrasesnotfound, ...result.warninglist.quotedphrasesnotfound],
    ignored: result.warninglist.phrasesignored,
  };
}

function parseResult(body: string): z.infer<typeof replySchema>["esearchresult"] {
  try {
    return replySchema.parse(JSON.parse(body)).esearchresult;
  } catch {
    // Failures come as JSON, as broken JSON and as XML, so they are told apart as text.
    throw EMPTY_QUERY.test(body)
      ? new PubmedQueryError("PubMed found nothing to search for in this query.")
      : new CallFailure("sent an error in place of search results");
  }
}

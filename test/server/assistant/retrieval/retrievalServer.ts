import { composeAnswer } from "@lamella/server/assistant/composition/composeAnswer";
import { retrieveEvidence } from "@lamella/server/assistant/retrieval/retrieveEvidence";
import { fetchPapers } from "@lamella/server/papers/fetchPapers";

import { articleXml } from "../../../support/articles";
import { startTestServer } from "../../../support/testServer";

export const TXA_QUESTION = "Does tranexamic acid reduce blood loss in hip arthroplasty?";

/** A randomized trial that answers `TXA_QUESTION`, with 100 + `pmid` patients. */
export function buildTrial(pmid, { abstract = {}, ...overrides } = {}) {
  return {
    pmid,
    title: `Tranexamic acid and blood loss in total hip arthroplasty: report ${pmid}`,
    types: ["Journal Article", "Randomized Controlled Trial"],
    abstract: {
      METHODS: `We randomized ${100 + pmid} patients to the drug or to saline.`,
      RESULTS: "Blood loss was 700 mL with tranexamic acid and 1,000 mL with saline.",
      CONCLUSIONS: "Tranexamic acid reduced blood loss.",
      ...abstract,
    },
    ...overrides,
  };
}

export async function startRetrievalServer(storedArticles, remoteArticles = []) {
  const server = await startTestServer({
    articles: [...storedArticles, ...remoteArticles].map(articleXml),
  });
  await fetchPapers(
    server.services,
    storedArticles.map(({ pmid }) => String(pmid)),
    "interactive",
  );
  return server;
}

export async function askQuestion({ services }, text, context = {}) {
  const question = {
    text,
    previousQuestions: [],
    previousCitations: [],
    contextPmid: null,
    ...context,
  };
  const parts = composeAnswer(await retrieveEvidence(services, question));
  const citations = parts.flatMap(({ citation }) => citation ?? []);
  return {
    paragraphs: parts.map((part) => part.text),
    pmids: citations.map(({ paper }) => Number(paper.pmid)),
    passages: citations.flatMap(({ passages }) => passages),
  };
}

import { openAccountCache } from "@/api/cache/accountCache";
import { FEED_PAGES_FILTER } from "@/api/cache/currentFeed";
import { toCard } from "@/api/cache/storedPaper";

export function buildDetail(pmid, overrides = {}) {
  return {
    pmid,
    doi: null,
    title: `Paper ${pmid}`,
    journalId: "j1",
    journal: { id: "j1", name: "The Knee", abbreviation: "Knee", impactFactor: null },
    pubDate: "2031-03-10",
    pubDatePrecision: "day",
    authors: [],
    meshTerms: [],
    design: null,
    studyType: null,
    evidenceLevel: null,
    levelSource: null,
    sampleSize: null,
    summary: "s".repeat(500),
    subspecialtyIds: ["knee"],
    embeddingId: `pubmed:${pmid}`,
    retracted: false,
    preprint: false,
    expressionOfConcern: false,
    removed: false,
    abstractSections: [{ label: null, text: "a".repeat(3000) }],
    copyright: null,
    issueYear: null,
    volume: null,
    issue: null,
    pages: null,
    pmcId: null,
    designSource: null,
    designBasis: [],
    levelBasis: [],
    ...overrides,
  };
}

export const buildCard = (pmid) => toCard(buildDetail(pmid));

export const listPmids = (count) => Array.from({ length: count }, (_, index) => String(index + 1));

export const buildFeedKey = (query = {}) => [...FEED_PAGES_FILTER.queryKey, 2, query];

export function buildFeed(pmids) {
  return {
    pageParams: [null],
    pages: [{ items: pmids.map((pmid) => ({ paper: buildCard(pmid) })) }],
  };
}

/** A higher PMID is saved later. */
export function buildSavedRecords(pmids) {
  return new Map(pmids.map((pmid) => [pmid, { savedAt: new Date(Number(pmid)).toISOString() }]));
}

export function createPaperApi(overrides = {}) {
  const requestedPmids = [];
  async function readPaperBatch({ body }) {
    requestedPmids.push(...body.pmids);
    return body.pmids.map((pmid) => buildDetail(pmid, overrides));
  }
  return { requestedPmids, readPaperBatch };
}

export async function openCache(storage, { saved = [], budget = undefined } = {}) {
  const cache = await openAccountCache(storage, "ada", budget);
  cache.retention.setSaved(buildSavedRecords(saved));
  return cache;
}

/** Which of `pmids` have a card, and which an abstract, after a restart. */
export async function listStoredPapers(storage, pmids) {
  const { papers } = await openAccountCache(storage, "ada");
  const stored = (await Promise.all(pmids.map(papers.readPaper))).filter(Boolean);
  return {
    cards: stored.map(({ pmid }) => pmid),
    abstracts: stored.filter((paper) => paper.abstractSections).map(({ pmid }) => pmid),
  };
}

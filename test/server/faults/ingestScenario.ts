import { PAST_WEEKS } from "@lamella/contract";

import { articleXml } from "../../support/articles";
import { startTestServer } from "../../support/testServer";
import { waitUntil } from "./serverProcess";

const ARTICLES = [
  articleXml({ pmid: 7001, created: "2031-03-11" }),
  articleXml({ pmid: 7002, created: "2031-03-04" }),
  articleXml({ pmid: 7003, created: "2031-02-25" }),
  articleXml({ pmid: 7004, title: "Asthma in swimmers" }),
];

/** One in each of three weeks, newest first. */
export const INGEST_PMIDS = [7001, 7002, 7003];
export const TOPIC = { name: "Asthma", query: "asthma" };
/** Matches `TOPIC` and no ingest query. */
export const TOPIC_PMID = 7004;

export const startIngestServer = () => startTestServer({ articles: ARTICLES });

export function listFetchedPmids({ pubmed }) {
  return pubmed.requests
    .filter(({ endpoint }) => endpoint === "efetch")
    .flatMap(({ params }) => params.id.split(",").map(Number))
    .sort();
}

/** The first fetch of `pmid` never completes. */
export function stallFetch({ pubmed }, pmid) {
  pubmed.fail("slow", { matching: new RegExp(`^efetch.*${pmid}`), times: 1, delayMs: 600_000 });
}

export function waitForFetch(server, pmid) {
  return waitUntil(() => listFetchedPmids(server).includes(pmid));
}

export async function listPmids({ pool }, table) {
  const { rows } = await pool.query(`select pmid from ${table} order by pmid`);
  return rows.map(({ pmid }) => pmid);
}

export function waitForIngest({ pool }) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query("select from ingested_weeks");
    return rowCount === PAST_WEEKS + 1;
  });
}

export function waitForEmptyQueue({ pool }) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query("select from graphile_worker.jobs");
    return rowCount === 0;
  });
}

import { existsSync } from "node:fs";

import { localDatabaseUrl } from "./devDatabase";
import { corpusSource, type PaperSource, SAMPLE_SOURCE } from "./paperSource";

export interface DevPlan {
  source: PaperSource | "live";
  description: string;
  databaseUrl: string;
}

/** Invented papers and dates never mix with live ones, whatever DATABASE_URL names. */
function liveDatabaseUrl(address: string): string {
  return address.replace(/(?=\?)|$/, "_live");
}

/** Where this run's papers come from, and the database that keeps them. */
export function planDevRun(isLive: boolean, env: NodeJS.ProcessEnv): DevPlan {
  const databaseUrl = (name: string): string => env.DATABASE_URL?.trim() || localDatabaseUrl(name);
  const folder = env.PUBMED_CORPUS?.trim();

  if (isLive) {
    if (!env.PUBMED_EMAIL)
      throw new Error("NCBI asks who is calling: set PUBMED_EMAIL to your address.");
    return {
      source: "live",
      description: "the real PubMed",
      databaseUrl: liveDatabaseUrl(databaseUrl("lamella_dev")),
    };
  }
  if (folder) {
    if (!existsSync(folder)) throw new Error(`PUBMED_CORPUS names no folder: ${folder}`);
    return {
      source: corpusSource(folder),
      description: `the records in ${folder}`,
      databaseUrl: databaseUrl("lamella_dev_corpus"),
    };
  }
  return {
    source: SAMPLE_SOURCE,
    description: "invented samples",
    databaseUrl: databaseUrl("lamella_dev"),
  };
}

import { utcDateOf } from "@lamella/contract";
import { openDatabase } from "@lamella/server/db/database";
import { migrateDatabase } from "@lamella/server/db/migrate";

import { type PubmedStandIn, startPubmedStandIn } from "../pubmed/server";
import type { PaperSource } from "./paperSource";
import { moveStoredPapers, storeJournals } from "./storedPapers";

/** A timer set for midnight would be late after a laptop's sleep. */
const CLOCK_CHECK_MS = 1_000;

/** Starts a PubMed stand-in whose papers, and their stored copies, follow the clock. */
export async function startPaperSupply(
  source: PaperSource,
  databaseUrl: string,
  now: () => Date,
): Promise<PubmedStandIn> {
  const pubmed = await startPubmedStandIn({ now });
  const db = openDatabase(databaseUrl);
  let datedAt = now();
  let redating = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  async function redate(): Promise<void> {
    await pubmed.setArticles(await source.articles(datedAt));
    await moveStoredPapers(db, pubmed.listArticles());
  }

  function checkClock(): void {
    if (utcDateOf(now()) === utcDateOf(datedAt)) return;
    datedAt = now();
    redating = redating.then(redate).catch((error) => {
      console.error(`The papers keep yesterday's dates until a restart. ${error.message}`);
    });
  }

  async function close(): Promise<void> {
    clearInterval(timer);
    await redating;
    await Promise.all([pubmed.close(), db.$client.end()]);
  }

  try {
    await migrateDatabase(db);
    await storeJournals(db, source.journals);
    await redate();
    timer = setInterval(checkClock, CLOCK_CHECK_MS);
    return { ...pubmed, close };
  } catch (error) {
    await close();
    throw error;
  }
}

import { papers } from "@lamella/server/db/schema/papers";
import { seedDatabase } from "@lamella/server/db/seed";
import { ingest } from "@lamella/server/ingest/ingest";
import { createServices } from "@lamella/server/services";
import { readSettings } from "@lamella/server/settings";

import { corpusArticles } from "../pubmed/corpusArticles";
import { startPubmedStandIn } from "../pubmed/server";
import { createThrowawayDatabase } from "../run/throwawayDatabase";

async function ingestInto(databaseUrl: string, folder: string): Promise<void> {
  const startedAt = new Date();
  const now = (): Date => startedAt;
  const pubmed = await startPubmedStandIn({ articles: await corpusArticles(folder, now()), now });
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PUBMED_URL: pubmed.baseUrl,
    PUBMED_EMAIL: "lamella@example.org",
    // Required settings, though ingest sends no mail.
    SMTP_URL: "smtp://mail.invalid",
    MAIL_FROM: "lamella@example.org",
    LOG_LEVEL: "warn",
  });
  const services = createServices(settings, { now, callTiming: { spacingMs: 0 } });
  try {
    await seedDatabase(services.db);
    await ingest(services);
  } finally {
    await Promise.all([pubmed.close(), services.pool.end()]);
  }
}

/** Serves a folder's records to the real client and ingest, and gives the PMIDs that they store. */
export async function ingestFolder(folder: string): Promise<Set<string>> {
  const { url, db, drop } = await createThrowawayDatabase();
  try {
    await ingestInto(url, folder);
    const rows = await db.select({ pmid: papers.pmid }).from(papers);
    return new Set(rows.map(({ pmid }) => pmid));
  } finally {
    await drop();
  }
}

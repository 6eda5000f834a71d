import type pg from "pg";
import type { Logger } from "pino";

import { createStoreClients, type StoreClients } from "./billing/createStoreClients";
import { openDatabase, type Database } from "./db/database";
import { createLog } from "./log";
import { createSmtpMailer, type Mailer } from "./mail/mailer";
import { createOrcidClient } from "./orcid/createOrcidClient";
import type { OrcidClient } from "./orcid/orcidClient";
import { createEutilsClient } from "./pubmed/eutilsClient";
import type { PubmedClient } from "./pubmed/pubmedClient";
import type { Settings } from "./settings";

/** All that routes and jobs know of the world outside them. */
export interface Services {
  settings: Settings;
  db: Database;
  pool: pg.Pool;
  pubmed: PubmedClient;
  orcid: OrcidClient;
  mailer: Mailer;
  stores: StoreClients;
  log: Logger;
  now: () => Date;
}

export interface ServiceOptions {
  now?: () => Date;
  log?: Logger;
  /** The pace of calls to outside services. By default, the pace that each one asks for. */
  callTiming?: { spacingMs?: number; retryDelayMs?: number; timeoutMs?: number };
}

export function createServices(settings: Settings, options: ServiceOptions = {}): Services {
  const { now = () => new Date(), log = createLog(settings.LOG_LEVEL), callTiming } = options;
  const db = openDatabase(settings.DATABASE_URL, {
    poolSize: settings.DATABASE_POOL_SIZE,
    onConnectionError: (err) => log.warn({ err }, "Lost a database connection"),
  });
  const pool = db.$client;
  const pubmed = createEutilsClient({
    baseUrl: settings.PUBMED_URL,
    apiKey: settings.PUBMED_API_KEY,
    email: settings.PUBMED_EMAIL,
    pool,
    ...callTiming,
  });
  const orcid = createOrcidClient({
    baseUrl: settings.ORCID_URL,
    tokenUrl: settings.ORCID_TOKEN_URL,
    clientId: settings.ORCID_CLIENT_ID,
    clientSecret: settings.ORCID_CLIENT_SECRET,
    pool,
    ...callTiming,
  });
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const stores = createStoreClients(settings, now, callTiming?.timeoutMs);
  return { settings, db, pool, pubmed, orcid, mailer, stores, log, now };
}

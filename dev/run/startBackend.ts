import type { Services } from "@lamella/server/services";
import { readSettings } from "@lamella/server/settings";
import { type RunningLamella, startLamella } from "@lamella/server/start";

import { seedSampleConferences } from "../conferences/seedSampleConferences";
import { type CaughtMessage, type MailCatcher, startMailCatcher } from "../mail/mailCatcher";
import { buildResearchers } from "../orcid/buildResearchers";
import { type OrcidStandIn, startOrcidStandIn } from "../orcid/server";
import type { PubmedStandIn } from "../pubmed/server";
import { startStoreStandIns, type StoreStandIns } from "../stores/storeStandIns";
import { type PaperSource, SAMPLE_SOURCE } from "./paperSource";
import { startPaperSupply } from "./paperSupply";

export interface BackendOptions {
  /** The database must exist. */
  databaseUrl: string;
  /** The samples by default. Only "live" contacts an outside host. */
  source?: PaperSource | "live";
  /** Any free port by default. */
  port?: number;
  inboxPort?: number;
  webRoot?: string;
  /** Further server settings. None of them can turn a client away from its stand-in. */
  settings?: Partial<Record<string, string>>;
  now?: () => Date;
  onMail?: (message: CaughtMessage) => void;
}

export interface Backend {
  url: string;
  services: Services;
  mail: MailCatcher;
  pubmed: PubmedStandIn | undefined;
  orcid: OrcidStandIn | undefined;
  stores: StoreStandIns;
  stop(): Promise<void>;
}

const OPERATOR_ADDRESS = "lamella@example.org";
const STAND_IN_TIMING = { spacingMs: 0, retryDelayMs: 50 };

/** Starts the real API and worker, with stand-ins for the services outside them. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, source = SAMPLE_SOURCE, settings = {}, now = () => new Date() } = options;
  const mail = await startMailCatcher({ inboxPort: options.inboxPort, onMessage: options.onMail });
  const stores = await startStoreStandIns(now, settings.APP_ID);
  let pubmed: PubmedStandIn | undefined;
  let orcid: OrcidStandIn | undefined;
  let lamella: RunningLamella | undefined;

  async function stop(): Promise<void> {
    await lamella?.stop();
    await Promise.all([pubmed?.close(), orcid?.close(), mail.close(), stores.close()]);
  }

  try {
    if (source !== "live") {
      pubmed = await startPaperSupply(source, databaseUrl, now);
      orcid = await startOrcidStandIn(buildResearchers(pubmed.listArticles(), now()));
    }
    const serverSettings = readSettings({
      ...settings,
      ...stores.settings,
      ...orcid?.settings,
      DATABASE_URL: databaseUrl,
      PROCESS_ROLE: "all",
      PORT: String(options.port ?? 0),
      WEB_ROOT: options.webRoot ?? settings.WEB_ROOT,
      LOG_LEVEL: settings.LOG_LEVEL || "warn",
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: `Lamella <${OPERATOR_ADDRESS}>`,
      ...(pubmed && { PUBMED_URL: pubmed.baseUrl, PUBMED_EMAIL: OPERATOR_ADDRESS }),
    });
    lamella = await startLamella(serverSettings, { now, callTiming: pubmed && STAND_IN_TIMING });
    if (source !== "live") await seedSampleConferences(lamella.services.db, now());
    return { url: lamella.url, services: lamella.services, mail, pubmed, orcid, stores, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

import { test as base, expect } from "@playwright/test";

import { createAccount } from "./accounts";
import {
  corpusSource,
  createThrowawayDatabase,
  isFliteInstalled,
  SAMPLE_SOURCE,
  startBackend,
  startSpeechStandIn,
} from "./devModules";

const START_TIMEOUT_MS = 180_000;

async function waitForFirstIngest(backend) {
  const { call } = await createAccount(backend);
  await expect
    .poll(() => call("GET", "/feed?limit=1"), { intervals: [200], timeout: START_TIMEOUT_MS })
    .toMatchObject({ checkedAt: expect.any(String), backfillProgress: null });
}

/** Each worker has one backend and database. Its tests stay apart by using new accounts. */
export const test = base.extend({
  /** `test.use({ corpus: FOLDER })` serves that folder's records in place of the samples. */
  corpus: [undefined, { scope: "worker", option: true }],

  backend: [
    async ({ corpus }, use) => {
      const database = await createThrowawayDatabase();
      const speech = isFliteInstalled() ? undefined : await startSpeechStandIn();
      let backend;
      try {
        backend = await startBackend({
          databaseUrl: database.url,
          source: corpus ? corpusSource(corpus) : SAMPLE_SOURCE,
          webRoot: process.env.E2E_WEB_ROOT,
          settings: { LOG_LEVEL: "error", ...speech?.settings },
        });
        // The port is known only after the start. WebAuthn rejects an IP address as the host.
        backend.services.settings.PUBLIC_URL = `http://localhost:${new URL(backend.url).port}`;
        await waitForFirstIngest(backend);
        await use(backend);
      } finally {
        await backend?.stop();
        await speech?.close();
        await database.drop();
      }
    },
    { scope: "worker", timeout: START_TIMEOUT_MS },
  ],

  baseURL: ({ backend }, use) => use(backend.url),

  healthyPubmed: [
    async ({ backend }, use) => {
      await use();
      backend.pubmed.recover();
    },
    { auto: true },
  ],
});

export { expect };

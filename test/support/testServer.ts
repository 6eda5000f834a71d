import { randomUUID } from "node:crypto";

import { seedDatabase } from "@lamella/server/db/seed";
import { createApi } from "@lamella/server/http/api";
import { QUEUE_PRESET } from "@lamella/server/jobs/runner";
import { tasksFor } from "@lamella/server/jobs/tasks";
import { createLog } from "@lamella/server/log";
import { createServices } from "@lamella/server/services";
import { readSettings } from "@lamella/server/settings";
import { Logger, runOnce } from "graphile-worker";
import { onTestFinished } from "vitest";

import { startMailCatcher } from "../../dev/mail/mailCatcher";
import { signInCodeOf } from "../../dev/mail/signInCode";
import { startOrcidStandIn } from "../../dev/orcid/server";
import { startPubmedStandIn } from "../../dev/pubmed/server";
import { startStoreStandIns } from "../../dev/stores/storeStandIns";
import { createTestDatabase } from "./database";

/** A Wednesday, in the week of 2031-03-10. */
export const TEST_NOW = "2031-03-12T10:00:00Z";

function createClock(start) {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    set: (moment) => void (time = Date.parse(moment)),
    advance: ({ days = 0, hours = 0, minutes = 0 }) =>
      void (time += ((days * 24 + hours) * 60 + minutes) * 60_000),
  };
}

/**
 * The real API on its own database, with real SMTP, loopback PubMed, ORCID and stores, and a clock
 * that the test moves. Jobs wait until `runJobs`. Everything stops when the test ends.
 */
export async function startTestServer({
  articles = [],
  researchers = [],
  at = TEST_NOW,
  env = {},
  callTiming = {},
} = {}) {
  const clock = createClock(at);
  const [database, mail, pubmed, orcid, stores] = await Promise.all([
    createTestDatabase(),
    startMailCatcher(),
    startPubmedStandIn({ articles, now: clock.now }),
    startOrcidStandIn(researchers),
    startStoreStandIns(clock.now),
  ]);
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: "Lamella <hello@lamella.test>",
    PUBMED_URL: pubmed.baseUrl,
    PUBMED_EMAIL: "operator@lamella.test",
    ...orcid.settings,
    ...stores.settings,
    ...env,
  };
  const logLines = [];
  const services = createServices(readSettings(environment), {
    now: clock.now,
    log: createLog("debug", { write: (line) => logLines.push(line) }),
    callTiming: { spacingMs: 0, retryDelayMs: 1, ...callTiming },
  });
  await seedDatabase(services.db);
  const api = await createApi(services);
  onTestFinished(async () => {
    await Promise.all([api.close(), mail.close(), pubmed.close(), orcid.close(), stores.close()]);
    await services.pool.end();
    await database.drop();
  });

  function clientFor(token) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const sender = (method) => async (url, payload, options) => {
      const reply = await api.inject({ method, url, payload, headers, ...options });
      const isJson = reply.headers["content-type"]?.includes("json");
      return {
        status: reply.statusCode,
        headers: reply.headers,
        body: isJson ? reply.json() : reply.body,
      };
    };
    const methods = ["get", "post", "put", "patch", "delete"];
    return Object.fromEntries(methods.map((method) => [method, sender(method)]));
  }

  const stranger = clientFor();
  const codeFor = (email) => signInCodeOf(mail.messages.find((message) => message.to === email));
  const tasks = tasksFor(services);

  return {
    api,
    services,
    environment,
    database,
    clock,
    mail,
    pubmed,
    orcid,
    stores,
    logLines,
    tasks,
    stranger,
    clientFor,
    codeFor,
    sql: async (text, values) => (await services.pool.query(text, values)).rows,
    async runJobs() {
      await runOnce({
        pgPool: services.pool,
        preset: QUEUE_PRESET,
        taskList: tasks,
        noHandleSignals: true,
        logger: new Logger(() => (level, message) => level === "error" && console.error(message)),
      });
    },
    async signIn({ email = `${randomUUID()}@hospital.test`, ...profile } = {}) {
      await stranger.post("/auth/start", { email });
      const { body } = await stranger.post("/auth/verify", { email, code: codeFor(email) });
      const client = clientFor(body.token);
      await client.patch("/me", profile);
      return { ...client, id: body.user.id, token: body.token, email };
    },
  };
}

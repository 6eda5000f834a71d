import { once } from "node:events";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { unwrapError } from "@lamella/server/log";

import type { CaughtMessage } from "../mail/mailCatcher";
import { signInCodeOf } from "../mail/signInCode";
import { SAMPLE_EMAIL } from "../samples/sampleAccount";
import { ensureDatabase } from "./devDatabase";
import { planDevRun } from "./devPlan";
import { type AppSettings, runExpo } from "./expo";
import { findLanHost } from "./lanHost";
import { SAMPLE_SOURCE } from "./paperSource";
import { readFreePort } from "./ports";
import { seedSampleAccount } from "./seedSampleAccount";
import { startBackend } from "./startBackend";

const stopRequested = new Promise((resolve) => {
  process.on("SIGINT", resolve).on("SIGTERM", resolve).on("SIGHUP", resolve);
});

function printMail(message: CaughtMessage): void {
  const code = signInCodeOf(message);
  console.log(
    code ? `Sign-in code for ${message.to}: ${code}` : `Mail for ${message.to}: ${message.subject}`,
  );
}

function printAddresses(rows: Record<string, string | undefined>): void {
  const lines = Object.entries(rows).flatMap(([label, value]) =>
    value ? `  ${label.padEnd(18)}${value}` : [],
  );
  console.log(`\nLamella is running. Ctrl-C stops it.\n\n${lines.join("\n")}\n`);
}

/** Expo's exit ends the run just as a signal does. */
async function serveApp(port: number, settings: AppSettings): Promise<void> {
  const hostFlag = settings.lanHost ? "--lan" : "--localhost";
  const expo = runExpo(["start", "--web", hostFlag, "--port", String(port)], settings, "inherit");
  void stopRequested.then(() => expo.kill());
  const [exitCode] = await once(expo, "exit");
  if (!expo.killed) process.exitCode = exitCode;
}

async function main(): Promise<void> {
  if (existsSync(".env")) process.loadEnvFile(".env");
  const { env } = process;
  const { values: flags } = parseArgs({
    options: { "no-app": { type: "boolean" }, "live": { type: "boolean", default: false } },
  });
  const { source, description, databaseUrl } = planDevRun(flags.live, env);
  const port = await readFreePort("PORT", 4000);
  const inboxPort = await readFreePort("INBOX_PORT", 4025);
  const appPort = flags["no-app"] ? undefined : await readFreePort("APP_PORT", 8081);
  const lanHost = findLanHost(env.HOST, networkInterfaces());
  const appHosts = appPort ? ["localhost", lanHost ?? "127.0.0.1"] : [];
  const appOrigins = appHosts.map((host) => `http://${host}:${appPort}`);

  await ensureDatabase(databaseUrl);
  const backend = await startBackend({
    databaseUrl,
    source,
    port,
    inboxPort,
    onMail: printMail,
    settings: {
      ...env,
      // WebAuthn accepts plain HTTP only on localhost, and no IP address as a relying party ID.
      PUBLIC_URL: env.PUBLIC_URL || `http://localhost:${appPort ?? port}`,
      CORS_ORIGINS: [...appOrigins, env.CORS_ORIGINS].join(","),
    },
  });
  try {
    // Sample topics would keep querying the real PubMed.
    const hasSampleAccount = source !== "live";
    if (hasSampleAccount) await seedSampleAccount(backend.services);
    const apiUrl = lanHost ? `http://${lanHost}:${port}` : backend.url;
    printAddresses({
      "App": appOrigins[0],
      "Expo Go": lanHost && appPort ? `exp://${lanHost}:${appPort}` : undefined,
      "API": apiUrl,
      "Mail inbox": backend.mail.inboxUrl,
      "Sample account": hasSampleAccount ? SAMPLE_EMAIL : undefined,
      "PubMed stand-in": backend.pubmed?.baseUrl,
      "Papers": description,
      "Database": new URL(databaseUrl).pathname.slice(1),
    });
    const app = {
      apiUrl: env.LAMELLA_API_URL || apiUrl,
      hasRealPapers: source !== SAMPLE_SOURCE,
      lanHost,
    };
    await (appPort ? serveApp(appPort, app) : stopRequested);
  } finally {
    await backend.stop();
  }
}

main().catch((error) => {
  console.error(`Lamella can't run. ${(unwrapError(error) as Error).message}`);
  process.exitCode = 1;
});

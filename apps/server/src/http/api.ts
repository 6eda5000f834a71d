import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { routes } from "@lamella/contract";
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";

import { serveAccount } from "../account/accountRoutes";
import { serveAssistant } from "../assistant/assistantRoutes";
import { serveAudio } from "../audio/audioRoutes";
import { serveAuth } from "../auth/authRoutes";
import { serveBilling } from "../billing/billingRoutes";
import { serveConferences } from "../conferences/conferenceRoutes";
import { serveDigest } from "../digest/digestRoutes";
import { serveExports } from "../exports/exportRoutes";
import { serveFeed } from "../feed/feedRoutes";
import { serveJournals } from "../journals/journalRoutes";
import { serveMatrix } from "../matrix/matrixRoutes";
import { serveNetwork } from "../network/networkRoutes";
import { servePapers } from "../papers/paperRoutes";
import { servePasskeys } from "../passkeys/passkeyRoutes";
import { serveProfile } from "../profile/profileRoutes";
import { serveSearch } from "../search/searchRoutes";
import type { Services } from "../services";
import { serveShares } from "../shares/shareRoutes";
import { serveSync } from "../sync/syncRoutes";
import { serveTaxonomy } from "../taxonomy/taxonomyRoutes";
import { serveTopics } from "../topics/topicRoutes";
import { serveAssociationFiles } from "./associationFiles";
import { replyWithError } from "./errorReplies";
import { createServe } from "./serve";
import { createTaskTracker } from "./taskTracker";
import { serveWebApp } from "./webApp";

const BODY_LIMIT_BYTES = 64 * 1024;

const SUBJECTS = [
  serveAuth,
  serveAccount,
  serveTaxonomy,
  serveFeed,
  servePapers,
  serveTopics,
  serveMatrix,
  serveJournals,
  serveSearch,
  serveSync,
  serveShares,
  serveExports,
  serveBilling,
  serveAssistant,
  serveAudio,
  serveProfile,
  serveNetwork,
  serveConferences,
  serveDigest,
  servePasskeys,
];

/** Browsers keep the token in web storage, so no script but our own may run. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:"],
  // Audio clips are fetched with the token, then played from a blob.
  mediaSrc: ["blob:"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export async function createApi(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  app.addHook("onResponse", async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    // The route's pattern and never its address, which can hold a search or a secret link.
    const ms = Math.round(elapsedTime);
    log.info({ method, route: routeOptions.url, status: statusCode, ms }, "Request");
  });
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
  });
  await app.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    maxAge: 3600,
  });

  const tasks = createTaskTracker();
  app.addHook("onClose", async () => tasks.waitUntilIdle());

  const serve = createServe(app, services, tasks);
  serve(routes.readHealth, async () => {
    await services.pool.query("select 1");
    return { status: "ok" as const };
  });
  for (const serveSubject of SUBJECTS) serveSubject(serve, services, tasks);
  serveAssociationFiles(app, settings);
  await serveWebApp(app, settings.WEB_ROOT);
  return app;
}

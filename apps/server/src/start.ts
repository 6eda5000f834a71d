import type { FastifyInstance } from "fastify";

import { migrateDatabase } from "./db/migrate";
import { seedDatabase } from "./db/seed";
import { createApi } from "./http/api";
import { startWorker } from "./jobs/worker";
import { createServices, type ServiceOptions, type Services } from "./services";
import type { Settings } from "./settings";

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

export interface RunningLamella {
  /** Empty in a process that runs only the worker. */
  url: string;
  services: Services;
  /** Lets requests and jobs under way finish first. */
  stop(): Promise<void>;
}

/** `close` alone waits for the keep-alive timeout of each connection that had an active request. */
async function closeApi(api: FastifyInstance): Promise<void> {
  const timer = setInterval(
    () => api.server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  await api.close().finally(() => clearInterval(timer));
}

export async function startLamella(
  settings: Settings,
  options?: ServiceOptions,
): Promise<RunningLamella> {
  const services = createServices(settings, options);
  const parts: { stop(): Promise<unknown> }[] = [];
  let url = "";

  async function stop(): Promise<void> {
    await Promise.all(parts.map((part) => part.stop()));
    await services.pool.end();
  }

  try {
    await migrateDatabase(services.db);
    await seedDatabase(services.db);
    if (settings.PROCESS_ROLE !== "worker") {
      const api = await createApi(services);
      parts.push({ stop: () => closeApi(api) });
      url = await api.listen({ host: settings.HOST, port: settings.PORT });
    }
    if (settings.PROCESS_ROLE !== "api") parts.push(startWorker(services));
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, services, stop };
}

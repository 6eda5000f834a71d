import type { RunningLamella } from "./start";

/** Above the app's 15 s request timeout, and below Kubernetes' 30 s grace period. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Stops on SIGTERM or SIGINT. Another worker resumes a job that outlasts `timeoutMs`. */
export async function stopOnSignal(
  lamella: RunningLamella,
  timeoutMs = SHUTDOWN_TIMEOUT_MS,
): Promise<void> {
  const { log } = lamella.services;
  const signal = await new Promise((resolve) =>
    process.on("SIGTERM", resolve).on("SIGINT", resolve),
  );
  log.info({ signal }, "Shutting down");
  setTimeout(() => {
    log.error({ timeoutMs }, "Shutdown timed out with requests or jobs still running");
    process.exit(1);
  }, timeoutMs).unref();
  await lamella.stop();
}

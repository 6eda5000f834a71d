import { readSettings } from "@lamella/server/settings";
import { stopOnSignal } from "@lamella/server/shutdown";
import { startLamella } from "@lamella/server/start";

// The production entry point with a fixed clock and no spacing between outside calls.
const { environment, now, shutdownTimeoutMs } = JSON.parse(process.env.PROCESS_OPTIONS);
const lamella = await startLamella(readSettings(environment), {
  now: () => new Date(now),
  callTiming: { spacingMs: 0, retryDelayMs: 1, timeoutMs: 600_000 },
});
const stopped = stopOnSignal(lamella, shutdownTimeoutMs);
// An interrupted test run must not leave this process behind.
process.on("disconnect", () => process.exit(1)).channel.unref();
process.send(lamella.url);
await stopped;

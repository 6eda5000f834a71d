import { setTimeout as sleep } from "node:timers/promises";

import { CallFailure, failureOfNetwork, failureOfStatus } from "./callFailure";
import { type CallPriority, type CallSlotSettings, createCallSlots } from "./callSlots";

/** The app waits 15 seconds for the server, so an interactive call must end well before. */
const PATIENCE: Record<CallPriority, { tries: number; totalMs: number }> = {
  interactive: { tries: 3, totalMs: 11_500 },
  background: { tries: 5, totalMs: 600_000 },
};

export interface OutsideCallerSettings extends CallSlotSettings {
  /** The wait after the first failed try. It doubles after each further one. */
  retryDelayMs: number;
  /** For one try, up to the last byte of the reply. */
  timeoutMs: number;
  /** Makes the error to throw from the last failure's message. */
  giveUp(reason: string): Error;
}

export interface OutsideCall<Result> {
  url: URL;
  request: RequestInit;
  priority: CallPriority;
  /** Statuses besides 2xx that are passed to `read`. */
  expectedStatuses?: number[];
  /** Reads a 2xx reply. A `CallFailure` leads to another try; any other error ends the call. */
  read(response: Response): Promise<Result>;
}

export type OutsideCaller = <Result>(call: OutsideCall<Result>) => Promise<Result>;

/** Makes calls that are safe to repeat, with a shared rate limit, time limits and back-off. */
export function createOutsideCaller(settings: OutsideCallerSettings): OutsideCaller {
  const slots = createCallSlots(settings);

  return async (call) => {
    const { tries, totalMs } = PATIENCE[call.priority];
    const deadline = performance.now() + totalMs;
    const leftMs = (): number => Math.max(0, Math.ceil(deadline - performance.now()));

    for (let tried = 1; ; tried++) {
      if (!(await slots.take(call.priority, leftMs()))) {
        throw settings.giveUp("allows no more calls for now");
      }
      const outcome = await tryOnce(call, Math.min(settings.timeoutMs, leftMs()));
      if (!(outcome instanceof CallFailure)) return outcome;

      const { isFinal, holdOffMs } = outcome.details;
      const backOffMs = settings.retryDelayMs * 2 ** (tried - 1);
      if (holdOffMs !== undefined) await slots.pause(Math.max(holdOffMs, backOffMs));
      if (isFinal || tried === tries || backOffMs >= leftMs()) {
        throw settings.giveUp(outcome.message);
      }
      await sleep(backOffMs);
    }
  };
}

async function tryOnce<Result>(
  { url, request, expectedStatuses = [], read }: OutsideCall<Result>,
  timeoutMs: number,
): Promise<Result | CallFailure> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // Following a redirect would hand the key to another address.
    const response = await fetch(url, { redirect: "manual", ...request, signal });
    if (response.ok || expectedStatuses.includes(response.status)) return await read(response);
    await response.body?.cancel();
    return failureOfStatus(response);
  } catch (error) {
    const failure = error instanceof CallFailure ? error : failureOfNetwork(error, signal);
    if (!failure) throw error;
    return failure;
  }
}

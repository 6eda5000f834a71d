import { setTimeout as sleep } from "node:timers/promises";

import type { Pool } from "pg";

/** A person is waiting for an interactive call, so it goes first and gives up sooner. */
export type CallPriority = "interactive" | "background";

export interface CallSlotSettings {
  pool: Pool;
  service: string;
  /** The least time between the starts of two calls, over all processes. */
  spacingMs: number;
}

export interface CallSlots {
  /** Resolves when the caller may start one call; false if that is not within `patienceMs`. */
  take(priority: CallPriority, patienceMs: number): Promise<boolean>;
  /** Hands out no slot to any process for this long. */
  pause(durationMs: number): Promise<void>;
}

/** Books the next slot if it starts within $3 ms. Either way, says how far off it is. */
const BOOK = `
  WITH booked AS (
    INSERT INTO outside_call_slots AS slots (service, next_free_at)
    VALUES ($1, clock_timestamp() + $2 * interval '1 ms')
    ON CONFLICT (service) DO UPDATE
      SET next_free_at = greatest(slots.next_free_at, clock_timestamp()) + $2 * interval '1 ms'
      WHERE slots.next_free_at <= clock_timestamp() + $3 * interval '1 ms'
    RETURNING next_free_at - $2 * interval '1 ms' AS starts_at
  )
  SELECT
    EXISTS (SELECT FROM booked) AS booked,
    greatest(0, ceil(1000 * date_part('epoch', coalesce(
      (SELECT starts_at FROM booked),
      (SELECT next_free_at FROM outside_call_slots WHERE service = $1)
    ) - clock_timestamp()))) AS "waitMs"`;

const PAUSE = `
  INSERT INTO outside_call_slots AS slots (service, next_free_at)
  VALUES ($1, clock_timestamp() + $2 * interval '1 ms')
  ON CONFLICT (service) DO UPDATE
    SET next_free_at = greatest(slots.next_free_at, excluded.next_free_at)`;

/**
 * One rate limit for every process that shares the database, kept by the database's clock.
 * Interactive calls book ahead. Background calls take only a slot that is free now, so however
 * many of them wait, none stands before a person.
 */
export function createCallSlots({ pool, service, spacingMs }: CallSlotSettings): CallSlots {
  let backgroundQueue: Promise<unknown> = Promise.resolve();

  async function waitForSlot(priority: CallPriority, deadline: number): Promise<boolean> {
    for (;;) {
      const leftMs = deadline - performance.now();
      if (leftMs <= 0) return false;
      const { rows } = await pool.query<{ booked: boolean; waitMs: number }>(BOOK, [
        service,
        spacingMs,
        priority === "interactive" ? leftMs : 0,
      ]);
      const { booked, waitMs } = rows[0]!;
      if (waitMs > leftMs) return false;
      if (waitMs > 0) await sleep(waitMs);
      if (booked) return true;
    }
  }

  return {
    take(priority, patienceMs) {
      const deadline = performance.now() + patienceMs;
      if (priority === "interactive") return within(patienceMs, waitForSlot(priority, deadline));
      // In single file, so that only the first in line asks the database.
      const turn = backgroundQueue.then(() => waitForSlot(priority, deadline));
      backgroundQueue = turn.catch(() => undefined);
      return within(patienceMs, turn);
    },
    async pause(durationMs) {
      await pool.query(PAUSE, [service, durationMs]);
    },
  };
}

/** The database itself may be what keeps the caller waiting. */
function within(patienceMs: number, slot: Promise<boolean>): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, patienceMs, false);
    slot.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

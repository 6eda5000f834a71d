import { setImmediate } from "node:timers/promises";

/** Tracks work that continues after its client disconnects, which Fastify's `close` ignores. */
export interface TaskTracker {
  trackTask<Result>(task: Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

export function createTaskTracker(): TaskTracker {
  const pendingTasks = new Set<Promise<unknown>>();

  async function trackTask<Result>(task: Promise<Result>): Promise<Result> {
    pendingTasks.add(task);
    try {
      return await task;
    } finally {
      pendingTasks.delete(task);
    }
  }

  async function waitUntilIdle(): Promise<void> {
    while (pendingTasks.size > 0) {
      await Promise.allSettled(pendingTasks);
      // Lets a request start its next task, such as the handler that follows authentication.
      await setImmediate();
    }
  }

  return { trackTask, waitUntilIdle };
}

import { availableParallelism } from "node:os";
import { type MessagePort, Worker } from "node:worker_threads";

import { createBatchClassifier, type Outcome } from "./classifyBatch";
import { type Batch, countBytes, readBatches } from "./classifyInput";

/** A smaller input is done before a new thread has warmed up. */
const BYTES_PER_WORKER = 2_000_000;
/** Each has a heap of its own, and the command stays under 300 MB. */
const MAX_WORKERS = 2;
/** V8 collects a bounded heap sooner, which keeps the peak down. */
const WORKER_HEAP = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 2_000 };
/** Enough to keep a worker busy while the main thread does a batch itself. */
const WORKER_BACKLOG = 8;
const MAX_BATCHES_HELD = 64;

interface Job {
  outcome: Outcome | Promise<Outcome>;
}

/** Yields in input order. The main thread reads, and classifies whatever no worker has room for. */
export async function* classifyFiles(paths: string[], workerScript: URL): AsyncGenerator<Outcome> {
  const worthStarting = Math.floor((await countBytes(paths)) / BYTES_PER_WORKER);
  const length = Math.min(worthStarting, availableParallelism() - 1, MAX_WORKERS);
  const workers = Array.from({ length }, () => new BatchWorker(workerScript));
  const classify = createBatchClassifier();
  const jobs: Job[] = [];
  try {
    for await (const batch of readBatches(paths)) {
      jobs.push(
        workers.find((each) => each.hasRoom())?.take(batch) ?? { outcome: classify(batch) },
      );
      while (jobs[0] && (!(jobs[0].outcome instanceof Promise) || jobs.length > MAX_BATCHES_HELD)) {
        yield jobs[0].outcome;
        jobs.shift();
      }
    }
    for (const job of jobs) yield job.outcome;
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}

/** A worker's side of `classifyFiles`. */
export function serveBatches(port: MessagePort): void {
  const classify = createBatchClassifier();
  port.on("message", (batch: Batch) => port.postMessage(classify(batch)));
}

/** It has no error listener, so a crash ends the command as one in the main thread does. */
class BatchWorker extends Worker {
  private readonly waiting: ((outcome: Outcome) => void)[] = [];

  constructor(script: URL) {
    super(script, { resourceLimits: WORKER_HEAP });
    this.on("message", (outcome: Outcome) => this.waiting.shift()?.(outcome));
  }

  hasRoom(): boolean {
    return this.waiting.length < WORKER_BACKLOG;
  }

  take(batch: Batch): Job {
    this.postMessage(batch);
    const job: Job = {
      outcome: new Promise((resolve) => {
        this.waiting.push((outcome) => resolve((job.outcome = outcome)));
      }),
    };
    return job;
  }
}

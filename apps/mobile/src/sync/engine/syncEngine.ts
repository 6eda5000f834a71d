import { type AccountStorageOptions, createAccountStorage } from "./accountStorage";
import { createEditWriter, type EditWriterOptions } from "./editWriter";
import { createQueueStore } from "./queueStore";
import { createReplica } from "./replica";
import { createScheduler } from "./scheduler";
import { createSynchronizer, type SynchronizerOptions } from "./synchronizer";
import type { SyncEngine } from "./types";

type SyncEngineOptions = AccountStorageOptions & EditWriterOptions & SynchronizerOptions;

/** An account's engine, with the lifecycle methods that only the session calls. */
export interface AccountSync {
  engine: SyncEngine;
  /** Until this is called, only `engine.flush` sends requests. Returns a function that stops it. */
  startBackgroundSync: () => () => void;
  /** Stops syncing, and keeps the records and the queue for this account's next sign-in. */
  close: () => Promise<void>;
  /** Stops syncing, and deletes the records and the queue. */
  erase: () => Promise<void>;
}

export async function openSyncEngine(options: SyncEngineOptions): Promise<AccountSync> {
  const storage = createAccountStorage(options);
  const queueStore = createQueueStore(storage, options.handlers.onQueueCorrupted);
  const replica = createReplica();
  const writeEdits = createEditWriter(replica, queueStore, options);
  const synchronizer = createSynchronizer(replica, storage, queueStore, options);
  const scheduler = createScheduler(synchronizer.runSync);
  await synchronizer.loadReplica();

  const engine: SyncEngine = {
    getRecords: replica.getRecords,
    getStatus: replica.getStatus,
    subscribe: replica.subscribe,
    flush: scheduler.flush,
    requestSync: scheduler.requestSync,
    async write(changes) {
      const isQueued = await writeEdits(changes);
      if (isQueued) scheduler.requestSync();
      return isQueued;
    },
  };

  function close(): Promise<void> {
    scheduler.stop();
    synchronizer.stop();
    return storage.close();
  }

  return {
    engine,
    startBackgroundSync: scheduler.start,
    close,
    erase: () => close().then(storage.erase),
  };
}

import { setTimeout as sleep } from "node:timers/promises";

import { buildHideBody } from "../../support/edits";
import { waitUntil } from "./serverProcess";

const CLIENT_COUNT = 8;
const REQUEST_INTERVAL_MS = 20;
const REPLIES_PER_PHASE = 16;

/** Logs every committed write to `sync_records`, so an edit that is applied twice is listed twice. */
export async function auditRecordWrites({ pool }) {
  await pool.query(`
    create table record_writes (key text);
    create function log_record_write() returns trigger language plpgsql
      as 'begin insert into record_writes values (new.key); return null; end';
    create trigger log_record_write after insert or update on sync_records
      for each row execute function log_record_write()`);
  return async function listWrittenKeys() {
    const { rows } = await pool.query("select key from record_writes");
    return rows.map(({ key }) => key).sort();
  };
}

/** Concurrent clients that each push new edits, and repeat one until it succeeds, as the app does. */
export function startSyncLoad(api, user) {
  const acknowledgedKeys = [];
  const errorReplies = [];
  let nextKey = 1;
  let isRunning = true;

  async function pushEdit(key) {
    const body = buildHideBody(key);
    for (;;) {
      await sleep(REQUEST_INTERVAL_MS);
      const reply = await api.sendRequest(user, "POST", "/sync", body);
      if (reply.status === 200) return acknowledgedKeys.push(key);
      errorReplies.push(reply);
    }
  }

  async function runClient() {
    while (isRunning) await pushEdit(String(nextKey++));
  }

  const clientsFinished = Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));

  function waitForMore(replies) {
    const expectedCount = replies.length + REPLIES_PER_PHASE;
    return Promise.race([clientsFinished, waitUntil(() => replies.length >= expectedCount)]);
  }

  return {
    waitForSuccesses: () => waitForMore(acknowledgedKeys),
    waitForErrors: () => waitForMore(errorReplies),
    async stop() {
      isRunning = false;
      await clientsFinished;
      return { acknowledgedKeys, errorReplies };
    },
  };
}

import { setImmediate } from "node:timers/promises";

import { RECORD_SCHEMAS } from "@lamella/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

import { startSyncAccount } from "../sync/syncAccount";
import { reopenOffline } from "./device";
import { createSimulatedPhone } from "./simulatedPhone";

const KINDS = Object.keys(RECORD_SCHEMAS);
const YEAR_MS = 365 * 24 * 3_600_000;
/** More than the free plan allows, so that some edits are refused. */
const COLLECTION_IDS = [..."1234567"].map((n) => `00000000-0000-4000-8000-00000000000${n}`);

const pmid = fc.constantFrom("1", "2");
const collectionId = fc.constantFrom(...COLLECTION_IDS);
const timestamp = fc.nat().map((ms) => new Date(ms).toISOString());
const clockOffsetMs = fc.constantFrom(0, 90_000, -90_000, YEAR_MS, -YEAR_MS);
const buildChangeArbitrary = (kind, key, fields) =>
  fc.record({ kind: fc.constant(kind), key, value: fc.option(fc.record(fields)) });

const change = fc.oneof(
  { weight: 4, arbitrary: buildChangeArbitrary("note", pmid, {}) },
  {
    weight: 4,
    arbitrary: buildChangeArbitrary("collection", collectionId, {
      name: fc.constantFrom("Knee", "Hip"),
      createdAt: timestamp,
    }),
  },
  buildChangeArbitrary("saved", fc.constantFrom("1", "2", "404"), { savedAt: timestamp }),
  buildChangeArbitrary("hidden", pmid, {}),
  buildChangeArbitrary("collectionOrder", fc.constant("all"), {
    ids: fc.shuffledSubarray(COLLECTION_IDS),
  }),
  buildChangeArbitrary(
    "membership",
    fc.tuple(collectionId, pmid).map((parts) => parts.join(":")),
    { addedAt: timestamp },
  ),
);
const changes = fc.uniqueArray(change, {
  minLength: 1,
  maxLength: 4,
  selector: ({ kind, key }) => kind + key,
});
const fault = fc.constantFrom("none", "none", "lostRequest", "lostReply", "duplicate");

const buildStepArbitrary = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), phoneIndex: fc.nat(1), ...fields }),
});
const step = fc.oneof(
  buildStepArbitrary(6, "write", { changes }),
  buildStepArbitrary(4, "sync", { fault }),
  buildStepArbitrary(1, "writeDuringSync", { changes, fault }),
  buildStepArbitrary(1, "kill", { writeCount: fc.nat(12) }),
  buildStepArbitrary(3, "killDuringSync", { writeCount: fc.nat(4) }),
  buildStepArbitrary(1, "restart", {}),
  buildStepArbitrary(1, "shiftClock", { shiftMs: clockOffsetMs }),
  buildStepArbitrary(1, "redeliver", { requestIndex: fc.nat() }),
);

/** Runs `steps`. Returns the accepted changes, and the note texts that no user replaced knowingly. */
async function runSteps(server, phones, steps) {
  const acceptedChanges = [];
  const protectedTexts = new Set();
  let noteCount = 0;

  async function writeChanges({ device }, drafts) {
    const changes = drafts.map((draft) =>
      draft.kind === "note" && draft.value
        ? { ...draft, value: { text: `note ${(noteCount += 1)}` } }
        : draft,
    );
    const visibleNotes = device.getRecords("note");
    if (!(await device.write(changes))) return;
    acceptedChanges.push(...changes);
    for (const { key, value } of changes.filter(({ kind }) => kind === "note")) {
      protectedTexts.delete(visibleNotes.get(key)?.text);
      if (value) protectedTexts.add(value.text);
    }
  }

  const actions = {
    write: (phone, { changes }) => writeChanges(phone, changes),
    sync: (phone, { fault }) => phone.sync(fault),
    writeDuringSync: (phone, { changes, fault }) =>
      Promise.all([phone.sync(fault), setImmediate().then(() => writeChanges(phone, changes))]),
    kill: (phone, { writeCount }) => phone.scheduleKill(writeCount),
    killDuringSync(phone, { writeCount }) {
      phone.scheduleKill(writeCount);
      return phone.sync();
    },
    restart: (phone) => phone.restart(),
    shiftClock: (phone, { shiftMs }) => phone.shiftClock(shiftMs),
    redeliver: (phone, { requestIndex }) => phone.redeliverRequest(requestIndex),
  };
  for (const { type, phoneIndex, ...parameters } of steps) {
    const phone = phones[phoneIndex];
    server.clock.advance({ minutes: 1 });
    await actions[type](phone, parameters);
    if (phone.isKilled()) await phone.restart();
  }
  return { acceptedChanges, protectedTexts };
}

function getDeviceState(device) {
  return Object.fromEntries(
    KINDS.flatMap((kind) =>
      [...device.getRecords(kind)].map(([key, value]) => [`${kind}/${key}`, value]),
    ),
  );
}

test("two devices converge with the server and lose no edit or note text", async () => {
  const { server, user, pushChanges } = await startSyncAccount();
  const startTime = server.clock.now().toISOString();

  async function checkScenario(clockOffsets, steps) {
    await server.sql("delete from sync_records; delete from hidden_papers");
    server.clock.set(startTime);
    const phones = await Promise.all(
      clockOffsets.map((offsetMs) => createSimulatedPhone(server, user, offsetMs)),
    );
    const { acceptedChanges, protectedTexts } = await runSteps(server, phones, steps);
    phones.forEach((phone) => phone.scheduleKill(Infinity));
    for (const phone of [...phones, phones[0]]) await phone.sync();

    const records = (await pushChanges([])).records.filter(({ value }) => value);
    const expected = Object.fromEntries(
      records.map(({ kind, key, value }) => [`${kind}/${key}`, value]),
    );
    for (const { device, storage } of phones) {
      const restarted = await reopenOffline(user, storage);
      expect(getDeviceState(device)).toEqual(expected);
      expect(getDeviceState(restarted)).toEqual(expected);
      expect(restarted.getStatus()).toEqual({ pendingCount: 0, hasSynced: true });
    }
    const deliveredChanges = phones
      .flatMap((phone) => phone.deliveredEdits)
      .map(({ kind, key, value }) => ({ kind, key, value }));
    expect(deliveredChanges).toEqual(expect.arrayContaining(acceptedChanges));
    const storedTexts = records.map(({ value }) => value.text);
    expect(storedTexts).toEqual(expect.arrayContaining([...protectedTexts]));
  }

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(clockOffsetMs, clockOffsetMs),
      fc.array(step, { maxLength: 60, size: "max" }),
      checkScenario,
    ),
    { seed: 5, numRuns: 60 },
  );
}, 180_000);

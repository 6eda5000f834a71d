import { randomUUID } from "node:crypto";

import { RECORD_SCHEMAS } from "@lamella/contract";
import { expect, test } from "vitest";

import { buildSyncBody } from "../../support/edits";
import { TEST_NOW } from "../../support/testServer";
import { listFieldPaths, replaceField } from "./fieldPaths";
import { JSON_VALUES, PLACEHOLDER, TEST_OPTIONS } from "./malformedValues";
import { sendRequest, startSafetyServer } from "./safetyServer";

const ID = randomUUID();

/** The route's schema leaves an edit's key and value to these per-kind schemas. */
const VALID_RECORDS = {
  saved: { key: "1", value: { savedAt: TEST_NOW } },
  note: { key: "1", value: { text: "Read again" } },
  noteConflict: { key: ID, value: { pmid: "1", text: "Read again" } },
  collection: { key: ID, value: { name: "Knee", createdAt: TEST_NOW } },
  collectionOrder: { key: "all", value: { ids: [ID] } },
  membership: { key: `${ID}:1`, value: { addedAt: TEST_NOW } },
  hidden: { key: "1", value: {} },
  favoriteJournal: { key: "900001", value: {} },
  reminder: { key: "meeting", value: { daysBefore: 7, createdAt: TEST_NOW } },
  digestSchedule: { key: "account", value: { day: 1, hour: 7 } },
  notificationSetting: { key: "digest", value: { enabled: false } },
};

test("a malformed edit of any record kind does not block the next", TEST_OPTIONS, async () => {
  const server = await startSafetyServer();
  const { token } = await server.signIn();

  for (const kind of Object.keys(RECORD_SCHEMAS)) {
    const change = { kind, ...VALID_RECORDS[kind] };
    for (const [label, value] of Object.entries(JSON_VALUES)) {
      // The route's own schema refuses a `kind` or `key` that is not a string.
      const isString = value.startsWith('"');
      const malformedChanges = listFieldPaths(change)
        .filter(([fieldName]) => isString || fieldName === "value")
        .map((path) => replaceField(change, path, PLACEHOLDER));
      const body = buildSyncBody([...malformedChanges, change]);
      const payload = JSON.stringify(body).replaceAll(`"${PLACEHOLDER}"`, () => value);
      const reply = await sendRequest(server, { method: "POST", url: "/sync", payload }, token);
      expect.soft(reply.json().results?.at(-1).status, `${kind} with ${label}`).toBe("applied");
    }
  }
});

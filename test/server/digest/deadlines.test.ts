import { expect, test } from "vitest";

import { buildSyncBody } from "../../support/edits";
import { startTestServer, TEST_NOW } from "../../support/testServer";

async function startWithConferences(conferences) {
  const { sql, signIn } = await startTestServer();
  for (const { id, deadline = "2031-03-20", subspecialtyId } of conferences) {
    await sql(
      "insert into conferences (id, name, abstract_deadline, url) values ($1, $1, $2, 'https://example.org')",
      [id, deadline],
    );
    if (subspecialtyId)
      await sql("insert into conference_subspecialties values ($1, $2)", [id, subspecialtyId]);
  }
  return signIn({ subspecialties: ["knee"] });
}

async function listDeadlineIds(user, timeZone = "UTC") {
  const { body } = await user.get(`/digest?timeZone=${timeZone}`);
  return body.deadlines.map(({ id }) => id);
}

test("deadlines run from the user's local date through the next 30 days", async () => {
  const user = await startWithConferences([
    { id: "march-11", deadline: "2031-03-11" },
    { id: "april-11", deadline: "2031-04-11" },
    { id: "unknown", deadline: null },
  ]);
  expect(await listDeadlineIds(user, "Pacific/Pago_Pago")).toEqual(["march-11"]);
  expect(await listDeadlineIds(user, "UTC")).toEqual(["april-11"]);
});

test("a meeting of another subspecialty is listed only if starred", async () => {
  const user = await startWithConferences([
    { id: "general" },
    { id: "hip", subspecialtyId: "hip" },
    { id: "knee", subspecialtyId: "knee" },
    { id: "spine", subspecialtyId: "spine" },
  ]);
  const value = { daysBefore: 7, createdAt: TEST_NOW };
  await user.post("/sync", buildSyncBody([{ kind: "reminder", key: "spine", value }]));
  expect(await listDeadlineIds(user)).toEqual(["general", "knee", "spine"]);
});

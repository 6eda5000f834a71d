import { expect, test } from "vitest";

import { seedSampleAccount } from "../../../dev/run/seedSampleAccount";
import { SAMPLE_EMAIL } from "../../../dev/samples/sampleAccount";
import { sampleArticles } from "../../../dev/samples/sampleArticles";
import { buildSyncBody } from "../../support/edits";
import { startTestServer, TEST_NOW } from "../../support/testServer";

async function startWithSampleAccount() {
  const { services, signIn } = await startTestServer({
    articles: sampleArticles(new Date(TEST_NOW)),
  });
  await seedSampleAccount(services);
  const user = await signIn({ email: SAMPLE_EMAIL });
  async function listRecords(kind) {
    const { body } = await user.post("/sync", buildSyncBody([]));
    return body.records.filter((record) => record.kind === kind && record.value);
  }
  return { services, user, listRecords };
}

test("the sample account has topics, notes, and papers in every collection", async () => {
  const { user, listRecords } = await startWithSampleAccount();
  expect((await user.get("/topics")).body.items).toHaveLength(2);
  expect(await listRecords("note")).toHaveLength(3);
  const memberships = await listRecords("membership");
  expect(new Set(memberships.map(({ key }) => key.split(":")[0])).size).toBe(3);
});

test("seeding again keeps the user's edits", async () => {
  const { services, user, listRecords } = await startWithSampleAccount();
  const [deleted, ...remaining] = await listRecords("collection");
  await user.post(
    "/sync",
    buildSyncBody([
      { kind: "collection", key: deleted.key, value: null, baseEditId: deleted.editId },
    ]),
  );
  await seedSampleAccount(services);
  expect(await listRecords("collection")).toEqual(remaining);
});

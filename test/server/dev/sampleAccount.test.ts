import { expect, test } from "vitest";

import { buildResearchers } from "../../../dev/orcid/buildResearchers";
import { seedSampleAccount } from "../../../dev/run/seedSampleAccount";
import { SAMPLE_EMAIL } from "../../../dev/samples/sampleAccount";
import { sampleArticles } from "../../../dev/samples/sampleArticles";
import { buildSyncBody } from "../../support/edits";
import { startTestServer, TEST_NOW } from "../../support/testServer";

async function startWithSampleAccount() {
  const { services, signIn, pubmed, orcid, clock, runJobs, sql } = await startTestServer({
    articles: sampleArticles(new Date(TEST_NOW)),
  });
  orcid.addResearchers(buildResearchers(pubmed.listArticles(), clock.now()));
  await seedSampleAccount(services);
  const user = await signIn({ email: SAMPLE_EMAIL });
  async function listRecords(kind) {
    const { body } = await user.post("/sync", buildSyncBody([]));
    return body.records.filter((record) => record.kind === kind && record.value);
  }
  return { services, user, listRecords, runJobs, sql };
}

test("the sample account has topics, notes, and papers in every collection", async () => {
  const { user, listRecords } = await startWithSampleAccount();
  expect((await user.get("/topics")).body.items).toHaveLength(2);
  expect(await listRecords("note")).toHaveLength(3);
  const memberships = await listRecords("membership");
  expect(new Set(memberships.map(({ key }) => key.split(":")[0])).size).toBe(3);
});

test("the sample account's profile has sample papers and a career before them", async () => {
  const { user, runJobs } = await startWithSampleAccount();
  await runJobs();
  const { body } = await user.get("/profile");
  expect(body).toMatchObject({ name: "Ingrid Solvær", totals: { yearsActive: 13 } });
  expect(body.publications[0]).toMatchObject({ year: 2031, isStored: true });
});

test("the sample account follows two researchers", async () => {
  const { user, sql } = await startWithSampleAccount();
  expect(await sql("select from follows where user_id = $1", [user.id])).toHaveLength(2);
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

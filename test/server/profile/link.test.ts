import { expect, test, vi } from "vitest";

import { ANA, BEN, startProfileServer } from "./profileServer";

test("linking queues a sync that fills the profile", async () => {
  const { user, readProfile, runJobs, clock } = await startProfileServer();
  await user.patch("/me", { orcidId: `https://orcid.org/${ANA.orcid}` });
  expect(await readProfile()).toMatchObject({ orcidId: ANA.orcid, syncedAt: null, fault: null });
  await runJobs();
  expect(await readProfile()).toMatchObject({
    name: "Ana Gonçalves",
    syncedAt: clock.now().toISOString(),
    publications: [{ title: "First" }],
  });
});

test.each([
  [undefined, /no record/],
  ["locked", /locked/],
  ["deactivated", /deactivated/],
  ["unclaimed", /claimed/],
])("an unreadable record (state: %s) is refused and nothing changes", async (state, message) => {
  const { user, orcid, linkAndSync, readProfile } = await startProfileServer();
  const before = await linkAndSync();
  const orcidId = "0000-0001-5109-3700";
  if (state) orcid.addResearchers([{ orcid: orcidId, state }]);
  const { body } = await user.patch("/me", { role: "student", orcidId });
  expect(body).toEqual({
    code: "invalid_input",
    field: "orcidId",
    message: expect.stringMatching(message),
  });
  expect((await user.get("/me")).body.role).toBe("surgeon");
  expect(await readProfile()).toEqual(before);
});

test("an iD linked during an outage syncs after it", async () => {
  const { orcid, linkAndSync, runScheduleAfter, readProfile } = await startProfileServer();
  orcid.fail("outage");
  expect(await linkAndSync()).toMatchObject({
    orcidId: ANA.orcid,
    syncedAt: null,
    fault: "unavailable",
  });
  orcid.recover();
  await runScheduleAfter({ minutes: 15 });
  expect(await readProfile()).toMatchObject({ fault: null, publications: [{ title: "First" }] });
});

test("a merged iD links the record that replaced it", async () => {
  const { orcid, user } = await startProfileServer();
  orcid.addResearchers([{ ...ANA, mergedInto: BEN.orcid }]);
  expect((await user.patch("/me", { orcidId: ANA.orcid })).body.orcidId).toBe(BEN.orcid);
});

test.each([{ orcidId: ANA.orcid }, { role: "student" }])(
  "saving %j keeps the publications",
  async (changes) => {
    const { user, linkAndSync, readProfile } = await startProfileServer();
    const before = await linkAndSync();
    await user.patch("/me", changes);
    expect(await readProfile()).toEqual(before);
  },
);

test("unlinking deletes only that user's rows", async () => {
  const { user, signIn, linkAndSync, readProfile, sql } = await startProfileServer();
  const otherUser = await signIn({ orcidId: ANA.orcid });
  await linkAndSync();
  await user.patch("/me", { orcidId: null });
  expect(await readProfile()).toMatchObject({ orcidId: null, name: null, publications: [] });
  expect(await sql("select user_id from publications")).toEqual([{ user_id: otherUser.id }]);
});

test.each([
  [null, []],
  [BEN.orcid, [{ title: "By Ben" }]],
])("a sync in flight stores nothing after orcidId becomes %s", async (orcidId, expected) => {
  const { user, services, linkAndSync, runJobs, sql } = await startProfileServer();
  const { fetchWorks } = services.orcid;
  vi.spyOn(services.orcid, "fetchWorks").mockImplementationOnce(async (...args) => {
    await user.patch("/me", { orcidId });
    return fetchWorks(...args);
  });
  await linkAndSync();
  await runJobs();
  expect(await sql("select title from publications")).toEqual(expected);
});

test("a user can try 30 iDs an hour", async () => {
  const { user } = await startProfileServer();
  const tryUnknownId = () => user.patch("/me", { orcidId: "0000-0001-5109-3700" });
  const replies = await Promise.all(Array.from({ length: 31 }, tryUnknownId));
  expect(replies.filter(({ body }) => body.code === "rate_limited")).toHaveLength(1);
});

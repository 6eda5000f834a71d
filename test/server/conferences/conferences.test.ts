import { readFileSync } from "node:fs";

import { listConferences } from "@lamella/server/conferences/listConferences";
import { seedDatabase } from "@lamella/server/db/seed";
import { expect, test } from "vitest";

import { seedSampleConferences } from "../../../dev/conferences/seedSampleConferences";
import { startTestServer } from "../../support/testServer";

function readDocumentedSql(heading) {
  const manual = readFileSync(new URL("../../../docs/operations.md", import.meta.url), "utf8");
  return manual.split(`## ${heading}\n`)[1].match(/```sql\n(.*?)```/s)[1];
}

async function findConference({ services }, id) {
  return (await listConferences(services.db)).find((conference) => conference.id === id);
}

test("more than seventy meetings cover every subspecialty", async () => {
  const user = await (await startTestServer()).signIn();
  const { items } = (await user.get("/conferences")).body;
  const subspecialties = (await user.get("/subspecialties")).body.items;
  expect(items.length).toBeGreaterThan(70);
  expect(new Set(items.flatMap(({ subspecialtyIds }) => subspecialtyIds))).toEqual(
    new Set(subspecialties.map(({ id }) => id)),
  );
});

test("meetings are ordered by deadline, with unknown ones last", async () => {
  const { services } = await startTestServer();
  const deadlines = (await listConferences(services.db)).map((item) => item.abstractDeadline);
  const expected = deadlines.filter(Boolean).sort();
  expect(deadlines.slice(0, expected.length + 1)).toEqual([...expected, null]);
});

test("sample deadlines follow the clock on each start", async () => {
  const server = await startTestServer();
  await seedSampleConferences(server.services.db, new Date(2031, 2, 1));
  await seedSampleConferences(server.services.db, new Date(2031, 5, 25, 23));
  expect(await findConference(server, "sample-knee-congress")).toMatchObject({
    abstractDeadline: "2031-07-05",
  });
});

test("the documented conference edits apply and survive a restart", async () => {
  const server = await startTestServer();
  await server.sql(readDocumentedSql("Conferences"));
  await seedDatabase(server.services.db);
  expect(await findConference(server, "knee-forum")).toMatchObject({
    abstractDeadline: "2027-11-30",
    subspecialtyIds: ["knee", "sports"],
  });
  expect(await findConference(server, "ot-hawaii")).toBeUndefined();
});

test("the documented taxonomy edits apply", async () => {
  const server = await startTestServer();
  await server.sql(readDocumentedSql("The taxonomy"));
  const { items } = (await (await server.signIn()).get("/subspecialties")).body;
  expect(items.at(-1).name).toBe("Rehabilitation");
  expect(
    items
      .filter(({ isDefault }) => isDefault)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(["hip", "knee"]);
});

test("constraints refuse invalid conference values", async () => {
  const { sql } = await startTestServer();
  const constraintByAssignment = {
    "id = 'ORS 2027'": "id_is_a_slug",
    "name = ' '": "has_a_name",
    "city = ''": "city_is_not_blank",
    "end_date = null": "has_both_dates_or_neither",
    "end_date = start_date - 1": "lasts_1_to_31_days",
    "end_date = start_date + 365": "lasts_1_to_31_days",
    "abstract_deadline = start_date + 1": "deadline_is_not_after_start",
    "abstract_deadline = '0026-08-31'": "deadline_is_in_range",
    "url = 'www.example.org'": "url_is_http",
    "url = 'https://example.org/a b'": "url_is_http",
  };
  for (const [assignment, constraint] of Object.entries(constraintByAssignment)) {
    await expect(sql(`update conferences set ${assignment} where id = 'ors'`)).rejects.toThrow(
      constraint,
    );
  }
});

test("a conference can't reference an unknown subspecialty", async () => {
  const { sql } = await startTestServer();
  await expect(
    sql("insert into conference_subspecialties values ('ors', 'knees')"),
  ).rejects.toThrow("foreign key");
});

test("constraints refuse invalid subspecialty values", async () => {
  const { sql } = await startTestServer();
  for (const assignment of ["name = ' '", "query = ''", `terms = '{""}'`, "display_order = -1"]) {
    await expect(sql(`update subspecialties set ${assignment} where id = 'knee'`)).rejects.toThrow(
      "check constraint",
    );
  }
});

import { migrateDatabase } from "@lamella/server/db/migrate";
import { seedDatabase } from "@lamella/server/db/seed";
import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

test("a restart keeps the operator's edits and deletions", async () => {
  const { services, sql, signIn } = await startTestServer();
  await sql("update subspecialties set name = 'Knees' where id = 'knee'");
  await sql("delete from subspecialties where id = 'oncology'");
  await migrateDatabase(services.db);
  await seedDatabase(services.db);
  const { items } = (await (await signIn()).get("/subspecialties")).body;
  expect(items).toHaveLength(13);
  expect(items.find((item) => item.id === "knee").name).toBe("Knees");
});

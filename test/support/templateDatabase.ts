import { createTestDatabase } from "./database";

/** Migrates once a run; each test then copies the result. */
export default async function prepareTemplate() {
  const template = await createTestDatabase();
  await template.pool.end();
  process.env.TEST_DATABASE_TEMPLATE = template.name;
  return template.drop;
}

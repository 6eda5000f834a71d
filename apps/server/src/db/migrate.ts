import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger, runMigrations } from "graphile-worker";

import { MIGRATIONS_FOLDER } from "../folders";
import { withAdvisoryLock } from "./advisoryLock";
import type { Database } from "./database";

export async function migrateDatabase(db: Database): Promise<void> {
  await withAdvisoryLock(db, "migrate", "wait", async () => {
    await runMigrations({ pgPool: db.$client, logger: new Logger(() => () => {}) });
    await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
  });
}

import { openDatabase, type Database } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { seedDatabase } from "../db/seed";
import { explainError } from "../log";
import { loadEnvironment, readDatabaseUrl } from "../settings";

/** Runs an operator's command on an up-to-date database. A failure is one line and exit code 1. */
export async function runDatabaseCommand(command: (db: Database) => Promise<void>): Promise<void> {
  let db: Database | undefined;
  try {
    db = openDatabase(readDatabaseUrl(loadEnvironment()));
    await migrateDatabase(db);
    await seedDatabase(db);
    await command(db);
  } catch (error) {
    console.error(explainError(error));
    process.exitCode = 1;
  } finally {
    await db?.$client.end();
  }
}

import type { Database } from "./database";

/** Builds something, such as a prepared statement, on first use with each database. */
export function oncePerDatabase<Value>(build: (db: Database) => Value): (db: Database) => Value {
  const built = new WeakMap<Database, Value>();
  return (db) => {
    const value = built.get(db) ?? build(db);
    built.set(db, value);
    return value;
  };
}

import { reclassify } from "../papers/reclassify";
import { runDatabaseCommand } from "./databaseCommand";

await runDatabaseCommand((db) =>
  reclassify(db, ({ done, total, changed }) => {
    console.log(`${done} of ${Math.max(done, total)} papers classified, ${changed} changed`);
  }),
);

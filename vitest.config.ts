import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  // The sync client tests import the app's engine.
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
  test: {
    include: ["test/server/**/*.test.ts"],
    globalSetup: "test/support/templateDatabase.ts",
    // Each test has a database of its own and replaces no module, so files can share their imports.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

import { build } from "esbuild";

import manifest from "./package.json" with { type: "json" };

await build({
  entryPoints: { main: "src/main.ts", mp3Worker: "src/audio/mp3Worker.js" },
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  // The contract is TypeScript source, so it goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@lamella/")),
});

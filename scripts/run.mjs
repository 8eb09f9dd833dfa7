// node scripts/run.mjs FILE.ts [ARGUMENTS]: installs if needed, then runs a TypeScript file.
// Bundling first keeps module look-ups out of the hot loops that trace and the benchmarks time.
import "./install.mjs";
import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { fileURLToPath, pathToFileURL } from "node:url";

const { build } = await import("esbuild");
const [entry] = process.argv.splice(2, 1);
const cache = fileURLToPath(new URL("../.cache/run/", import.meta.url));
const bundle = `${cache}${entry.replace(/\W+/g, "-")}.mjs`;

const { outputFiles } = await build({
  entryPoints: [entry],
  bundle: true,
  platform: "node",
  format: "esm",
  write: false,
  external: ["esbuild", "workbox-build", "libavoid-js", "@playwright/test", "open"],
});

// Two commands may bundle the same file at once, so it is swapped in whole.
mkdirSync(cache, { recursive: true });
writeFileSync(`${bundle}.${process.pid}`, outputFiles[0].contents);
renameSync(`${bundle}.${process.pid}`, bundle);
await import(pathToFileURL(bundle).href);

import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";
import { build } from "esbuild";
import { licenceTexts } from "./licences";

export const WEB_FOLDER = "dist/web";
const STAMP = "dist/sources.sha256";
const SOURCES = ["apps", "packages", "scripts/lib", "pnpm-lock.yaml"];
const NOT_A_SOURCE = /^(node_modules|\.expo|android|ios|testing)$|\.test\.tsx?$|\.(jpg|ttf)$/;

function filesAt(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_A_SOURCE.test(name));
  return names.sort().flatMap((name) => filesAt(join(path, name)));
}

function hashSources(): string {
  const { findPhotos }: { findPhotos(): [string, string][] } = createRequire(import.meta.url)(
    resolve("apps/client/photo-pack.js"),
  );
  const hash = createHash("sha256");
  for (const file of [...SOURCES.flatMap(filesAt), ...findPhotos().map(([, path]) => path)]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Builds the desktop app and the bin into dist, unless dist was built from these very sources. */
export async function buildApp(): Promise<void> {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === sources) return;
  console.error("Building the app. The first time takes a minute or two.");
  rmSync("dist", { recursive: true, force: true });
  execSync(`node scripts/expo.mjs export --platform web --output-dir ../../${WEB_FOLDER}`, {
    stdio: ["ignore", process.stderr, process.stderr],
  });
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    globDirectory: WEB_FOLDER,
    globPatterns: ["**/*"],
    globIgnores: ["metadata.json"],
    swDest: `${WEB_FOLDER}/sw.js`,
    navigateFallback: "/index.html",
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  await build({
    entryPoints: ["apps/cli/src/main.ts"],
    outfile: "dist/cli.mjs",
    bundle: true,
    platform: "node",
    format: "esm",
    external: ["open"],
    banner: { js: "#!/usr/bin/env node" },
  });
  writeFileSync("dist/licences.txt", licenceTexts());
  writeFileSync(STAMP, sources);
}

// Installs the workspace with pnpm, unless it is already up to date. Needs only Node and npm.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

// pnpm 11 needs Node 22.
const PNPM = "npx --yes pnpm@10.34.11";
const root = new URL("..", import.meta.url);
const installedLockfile = new URL("node_modules/.installed-lock.yaml", root);
const lockfile = readFileSync(new URL("pnpm-lock.yaml", root), "utf8");

if (!existsSync(installedLockfile) || readFileSync(installedLockfile, "utf8") !== lockfile) {
  const { status } = spawnSync(`${PNPM} install --frozen-lockfile --prod=false --ignore-scripts`, {
    cwd: fileURLToPath(root),
    shell: true,
    // Standard output belongs to the command that follows, and CI keeps pnpm from asking questions.
    stdio: ["ignore", process.stderr, process.stderr],
    env: { ...process.env, CI: "true" },
  });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(installedLockfile, lockfile);
}
